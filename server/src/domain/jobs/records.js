import { conflict, notFound } from '../errors.js';
import { isoTime, wireAmount } from '../wire.js';

export const selectJobs = (db) =>
  db
    .selectFrom('jobs')
    .innerJoin('users as client', 'client.id', 'jobs.clientId')
    .selectAll('jobs')
    .select('client.displayName as clientName');

export const presentJob = (row) => ({
  id: row.id,
  clientId: row.clientId,
  client: { id: row.clientId, displayName: row.clientName },
  title: row.title,
  description: row.description,
  skills: JSON.parse(row.skills),
  budgetType: row.budgetType,
  budget: wireAmount(row.budget),
  currency: row.currency,
  singleHire: row.singleHire === 1,
  status: row.status,
  createdAt: isoTime(row.createdAt),
});

/** The jobs that some records belong to, as they are sent, by id. */
export async function jobsById({ db }, ids) {
  if (ids.length === 0) return new Map();
  const rows = await selectJobs(db).where('jobs.id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, presentJob(row)]));
}

/** Every move of a job's invitations, proposals and offers takes this lock, then reads them. */
export async function lockJob(tx, id) {
  const job = await tx.db
    .selectFrom('jobs')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!job) throw notFound('job');
  return job;
}

export function refuseUnlessOpen(job) {
  if (job.status !== 'open') throw conflict(`This job has been ${job.status}.`);
}
