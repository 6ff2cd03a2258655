// Posting a job only queues its alerts. They go out in small batches, so that nobody waits on them.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { skillKey } from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { tellOfNewJob } from '../notifications/notices.js';
import { blockedWith } from '../people.js';
import { jobsById, lockJob } from './records.js';

const PER_BATCH = 200;

const listeners = (db, skills) =>
  db
    .selectFrom('freelancerSkills')
    .select('userN')
    .where('alerts', '=', 1)
    .where('skill', 'in', skills.map(skillKey));

export async function queueAlerts(tx, jobId, skills) {
  if (await listeners(tx.db, skills).limit(1).executeTakeFirst()) {
    await tx.db.insertInto('jobAlerts').values({ jobId }).execute();
  }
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
  const batch =
    job?.status === 'open'
      ? await listeners(tx.db, job.skills)
          .distinct()
          .where('userN', '>', queued.lastUserN)
          .orderBy('userN')
          .limit(PER_BATCH)
          .execute()
      : [];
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
