// Posting a job only queues its alerts. They go out in small batches, so that nobody waits on them.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { skillKey } from '@freelancer-client-work/rules';
import { logFailure } from '../../db/logFailure.js';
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

/** Gives whether more may be waiting. */
async function sendBatch(tx, jobId) {
  await lockJob(tx, jobId);
  const queued = await tx.db
    .selectFrom('jobAlerts')
    .selectAll()
    .where('jobId', '=', jobId)
    .executeTakeFirst();
  if (!queued) return false;
  const job = (await jobsById(tx, [jobId])).get(jobId);
  const batch = job?.status === 'open' ? await nextListeners(tx, job.skills, queued.lastUserN) : [];
  if (batch.length === 0) {
    await tx.db.deleteFrom('jobAlerts').where('jobId', '=', jobId).execute();
    return false;
  }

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
  return true;
}

/** Oldest job first. One that fails waits for the next sweep, and holds up no other. */
export async function sendJobAlerts(ctx, signal) {
  const queued = await ctx.db
    .selectFrom('jobAlerts')
    .leftJoin('jobs', 'jobs.id', 'jobId')
    .select('jobId')
    .orderBy('jobs.n')
    .execute();
  for (const { jobId } of queued) {
    try {
      while (!signal.aborted && (await transact(ctx, (tx) => sendBatch(tx, jobId))))
        await nextTurn();
    } catch (error) {
      logFailure(ctx.log, error);
    }
  }
}
