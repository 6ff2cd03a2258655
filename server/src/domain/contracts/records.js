import { totalOf } from '@freelancer-client-work/rules';
import { findOwn, listDealings, selectOwn } from '../dealings.js';
import { notFound } from '../errors.js';
import { isoTime, wireAmount } from '../wire.js';

/** `charging` marks a milestone whose charge has no known outcome yet. */
export const selectMilestones = ({ db }) =>
  db
    .selectFrom('milestones')
    .selectAll('milestones')
    .select((eb) =>
      eb
        .selectFrom('payments')
        .select('payments.id')
        .whereRef('milestoneId', '=', 'milestones.id')
        .where('payments.status', '=', 'pending')
        .where('kind', '=', 'charge')
        .as('charging'),
    )
    .orderBy('milestones.n');

export const presentMilestone = (row) => ({
  ...row,
  amount: wireAmount(row.amount),
  charging: Boolean(row.charging),
  returnedAt: isoTime(row.returnedAt),
});

async function present(ctx, rows) {
  const all = await selectMilestones(ctx)
    .where(
      'contractId',
      'in',
      rows.map(({ id }) => id),
    )
    .execute();
  return rows.map((row) => {
    const milestones = all.filter(({ contractId }) => contractId === row.id).map(presentMilestone);
    return {
      ...row,
      milestones,
      rate: wireAmount(row.rate),
      totalAmount: row.rate === null ? totalOf(milestones) : null,
      startedAt: isoTime(row.createdAt),
      endedAt: isoTime(row.endedAt),
    };
  });
}

export const CONTRACTS = { noun: 'contract', table: 'contracts', present };

export const listContracts = (ctx, user, query) => listDealings(ctx, CONTRACTS, user, query);

/** Every move of a contract's milestones and money takes this lock, then reads them. */
export const lockContract = (tx, id) =>
  tx.db
    .selectFrom('contracts')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();

export const lockOwnContract = async (tx, user, id) =>
  lockContract(tx, (await findOwn(tx, CONTRACTS, user, id)).id);

export async function findOwnMilestone(ctx, user, id) {
  const row = await selectMilestones(ctx).where('id', '=', id).executeTakeFirst();
  const own =
    row &&
    (await selectOwn(ctx, CONTRACTS, user).where('id', '=', row.contractId).executeTakeFirst());
  if (!own) throw notFound('milestone');
  return row;
}

export const readMilestone = async (ctx, user, id) =>
  presentMilestone(await findOwnMilestone(ctx, user, id));

export const changeMilestone = (tx, id, changes) =>
  tx.db
    .updateTable('milestones')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
