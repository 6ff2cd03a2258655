import { randomUUID } from 'node:crypto';
import { LIVE_INVITATION, toHundredths } from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { announceChange } from '../changes.js';
import { endJob } from '../endings.js';
import { conflict } from '../errors.js';
import { lockSelf } from '../people.js';
import { queueAlerts } from './alerts.js';
import { isBudgetTypeLocked, readJob } from './reading.js';
import { lockJob, lockOwnJob, presentJob } from './records.js';
import { indexJob, jobIndex } from './search.js';

/** Fields that were left out stay undefined, which Kysely skips. */
const stored = ({ skills, budget, singleHire, ...rest }) => ({
  ...rest,
  skills: skills && JSON.stringify(skills),
  budget: budget && toHundredths(budget),
  singleHire: singleHire === undefined ? undefined : Number(singleHire),
});

/** A repeat of the client's own `id`, as after a lost reply, updates the job that it made. */
export const postJob = (ctx, user, { id, ...form }) =>
  transact(ctx, async (tx) => {
    await lockSelf(tx, user);
    if (id && (await lockJob(tx, id))) return changeJob(tx, user, id, form);
    const row = await tx.db
      .insertInto('jobs')
      .values({
        ...stored({ singleHire: true, ...form }),
        id: id ?? randomUUID(),
        clientId: user.id,
        currency: tx.config.currency,
        createdAt: tx.now,
      })
      .returningAll()
      .executeTakeFirst();
    await indexJob(tx, row);
    await queueAlerts(tx, row.id, form.skills);
    announceChange(tx, [user.id], 'job', row.id);
    return {
      ...presentJob({ ...row, clientName: user.displayName }),
      proposalCount: 0,
      invitationCount: 0,
    };
  });

/** They may be reading the job, or bidding on its old terms. */
async function announceToInvited(tx, jobId) {
  const invitations = await tx.db
    .selectFrom('invitations')
    .select(['id', 'freelancerId'])
    .where('jobId', '=', jobId)
    .where('status', 'in', LIVE_INVITATION)
    .execute();
  for (const { id, freelancerId } of invitations)
    announceChange(tx, [freelancerId], 'invitation', id);
}

async function changeJob(tx, user, id, form) {
  const { budgetType } = await lockOwnJob(tx, user, id);
  if (form.budgetType && form.budgetType !== budgetType && (await isBudgetTypeLocked(tx, id))) {
    throw conflict("The budget type can't change once someone has named a price.");
  }
  const row = await tx.db
    .updateTable('jobs')
    .set({ budgetType, ...stored(form) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (row.status === 'open') {
    await jobIndex.remove(tx, [row.n]);
    await indexJob(tx, row);
  }
  announceChange(tx, [user.id], 'job', id);
  await announceToInvited(tx, id);
  return readJob(tx, user, id);
}

export const editJob = (ctx, user, id, form) =>
  transact(ctx, (tx) => changeJob(tx, user, id, form));

export const closeJob = (ctx, user, id) =>
  transact(ctx, async (tx) => {
    const job = await lockOwnJob(tx, user, id);
    if (job.status === 'filled') throw conflict('This job has been filled.');
    if (job.status === 'open') await endJob(tx, job, 'closed');
    return readJob(tx, user, id);
  });
