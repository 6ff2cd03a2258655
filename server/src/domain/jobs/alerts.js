// Posting a job only queues its alerts. They go out in small batches, so that nobody waits on them.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { skillKey } from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { tellOfNewJob } from '../notifications/notices.js';
import { blockedWith } from '../people.js';
import { jobsById, lockJob } from './records.js';

const PER_BATCH = 50;

const listeners = (db) => db.selectFrom('freelancerSkills').select('userN').where('alerts', '=', 1);

export async function queueAlerts(tx, jobId, skills) {
  const anyone = listeners(tx.db).where('skill', 'in', skills.map(skillKey)).limit(1);
  if (await anyone.executeTakeFirst()) {
    await tx.db.insertInto('jobAlerts').values({ jobId }).execute();
  }
}

/** Each skill gives one batch at most, so the cost does not grow with the people still waiting. */
function nextListeners({ db }, skills, after) {
  const withSkill = (skill) =>
    listeners(db)
      .where('skill', '=', skillKey(skill))
      .where('userN', '>', after)
      .orderBy('userN')
      .limit(PER_BATCH);
  return skills
    .map((skill) => db.selectFrom(withSkill(skill).as('some')).select('userN'))
    .reduce((all, some) => all.union(some))
    .orderBy('userN')
    .limit(PER_BATCH)
    .execute();
}

async function sendBatch(tx, jobId) {
  await lockJob(tx, jobId);
  const queued = await tx.db
    .selectFrom('jobAlerts')
    .selectAll()
    .where('jobId', '=', jobId)
    .executeTakeFirst();
  if (!queued) return;
  const job = (await jobsById(tx, [jobId])).get(jobId);
  const batch = job?.status === 'open' ? await nextListeners(tx, job.skills, queued.lastUserN) : [];
  if (batch.length === 0) return tx.db.deleteFrom('jobAlerts').where('jobId', '=', jobId).execute();

  const people = await tx.db
    .selectFrom('users')
    .select('id')
    .where(
      'n',
      'in',
      batch.map(({ userN }) => userN),
    )
    .where('id', 'not in', blockedWith(tx.db, job.clientId))
    .execute();
  await tellOfNewJob(
    tx,
    job,
    people.map(({ id }) => id),
  );
  await tx.db
    .updateTable('jobAlerts')
    .set({ lastUserN: batch.at(-1).userN })
    .where('jobId', '=', jobId)
    .execute();
}

export async function sendJobAlerts(ctx) {
  const next = () => ctx.db.selectFrom('jobAlerts').select('jobId').limit(1).executeTakeFirst();
  for (let queued = await next(); queued; queued = await next()) {
    await transact(ctx, (tx) => sendBatch(tx, queued.jobId));
    await nextTurn();
  }
}
