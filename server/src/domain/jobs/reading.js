import { barToInviting, barToProposing } from '@freelancer-client-work/rules';
import { notFound } from '../errors.js';
import { eitherBlocks } from '../people.js';
import { dealOf, standingOf, standingsOf } from '../standing.js';
import { page, wireAmount } from '../wire.js';
import { presentJob, selectJobs } from './records.js';

const countIn = (eb, table) =>
  eb
    .selectFrom(table)
    .select(eb.fn.countAll().as('count'))
    .whereRef(`${table}.jobId`, '=', 'jobs.id');

const selectCounted = (db) =>
  selectJobs(db).select((eb) => [
    countIn(eb, 'proposals').where('proposals.status', '!=', 'withdrawn').as('proposalCount'),
    countIn(eb, 'invitations').as('invitationCount'),
  ]);

const presentCounted = (row) => ({
  ...presentJob(row),
  proposalCount: row.proposalCount,
  invitationCount: row.invitationCount,
});

export async function listOwnJobs(ctx, user, { status, freelancerId, cursor, limit }) {
  const rows = await selectCounted(ctx.db)
    .where('jobs.clientId', '=', user.id)
    .$if(status, (query) => query.where('jobs.status', '=', status))
    .$if(cursor, (query) => query.where('jobs.n', '<', cursor[0]))
    .orderBy('jobs.n', 'desc')
    .limit(limit + 1)
    .execute();
  const list = page(rows, limit, presentCounted);
  if (!freelancerId) return list;
  const standings = await standingsOf(
    ctx,
    list.items.map(({ id }) => ({ jobId: id, freelancerId })),
  );
  const blocked = await eitherBlocks(ctx, user.id, freelancerId);
  const items = list.items.map((job, i) => ({
    ...job,
    barToInviting: barToInviting({ ...standings[i], job, blocked }, ctx.clock.now()),
  }));
  return { ...list, items };
}

/** A price that someone named is a rate or a total, and would be misread if the budget type changed. */
export async function isBudgetTypeLocked({ db }, jobId) {
  const on = (table) => db.selectFrom(table).select('id').where('jobId', '=', jobId);
  const priced = on('invitations').where((eb) =>
    eb('amount', 'is not', null).or('counterAmount', 'is not', null),
  );
  const prices = on('proposals').unionAll(on('offers')).unionAll(priced);
  return Boolean(await prices.limit(1).executeTakeFirst());
}

async function freelancersView(ctx, user, job) {
  const standing = await standingOf(ctx, job.id, user.id);
  const blocked = await eitherBlocks(ctx, user.id, job.clientId);
  const invitation =
    standing.invited &&
    (await ctx.db
      .selectFrom('invitations')
      .select(['id', 'message', 'amount'])
      .where('id', '=', standing.invitation.id)
      .executeTakeFirst());
  return {
    deal: dealOf(standing, user.role, ctx.clock.now()),
    invitation: invitation ? { ...invitation, amount: wireAmount(invitation.amount) } : null,
    barToProposing: barToProposing({ ...standing, job, blocked }),
  };
}

/** The job, with where the caller stands on it. */
export async function readJob(ctx, user, id) {
  const row = await selectCounted(ctx.db).where('jobs.id', '=', id).executeTakeFirst();
  if (!row || row.deletedAt) throw notFound('job');
  if (user.role === 'freelancer')
    return { ...presentJob(row), ...(await freelancersView(ctx, user, row)) };
  if (row.clientId !== user.id) return presentJob(row);
  return { ...presentCounted(row), budgetTypeLocked: await isBudgetTypeLocked(ctx, id) };
}
