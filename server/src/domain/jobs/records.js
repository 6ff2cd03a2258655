import { notFound } from '../errors.js';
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
  deleted: Boolean(row.deletedAt),
  createdAt: isoTime(row.createdAt),
});

/** The jobs that some records belong to, as they are sent, by id. */
export async function jobsById({ db }, ids) {
  if (ids.length === 0) return new Map();
  const rows = await selectJobs(db).where('jobs.id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, presentJob(row)]));
}

const jobWithId = ({ db }, id) => db.selectFrom('jobs').selectAll().where('id', '=', id);

export async function findJob(ctx, id) {
  const job = await jobWithId(ctx, id).executeTakeFirst();
  if (!job || job.deletedAt) throw notFound('job');
  return job;
}

/** Every move of a job's invitations, proposals and offers takes this lock, then reads them. */
export const lockJob = (tx, id) => jobWithId(tx, id).forNoKeyUpdate().executeTakeFirst();

export async function lockOwnJob(tx, user, id) {
  const job = await lockJob(tx, id);
  if (job?.clientId !== user.id) throw notFound('job');
  return job;
}
