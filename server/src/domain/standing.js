import {
  ACTIVE_PROPOSAL,
  invitationState,
  LIVE_INVITATION,
  offerState,
  proposalStatusFor,
} from '@freelancer-client-work/rules';

const COLUMNS = {
  invitations: ['proposalId', 'expiresAt', 'counterAmount', 'availableFrom'],
  proposals: [],
  offers: ['expiresAt'],
  contracts: [],
};

const keyOf = ({ jobId, freelancerId }) => jobId + freelancerId;

async function latestOf({ db }, table, pairs) {
  const rows = await db
    .selectFrom(table)
    .select(['n', 'id', 'jobId', 'freelancerId', 'status', 'createdAt', ...COLUMNS[table]])
    .where('jobId', 'in', [...new Set(pairs.map(({ jobId }) => jobId))])
    .where('freelancerId', 'in', [...new Set(pairs.map(({ freelancerId }) => freelancerId))])
    .execute();
  const latest = new Map();
  for (const row of rows.sort((a, b) => a.n - b.n)) latest.set(keyOf(row), row);
  return latest;
}

/**
 * Where each `{ jobId, freelancerId }` stands: their latest `invitation`, `proposal`, `offer` and
 * `contract`, and whether they are now `invited`, have `applied`, are `offered` or `hired`.
 */
export async function standingsOf(ctx, pairs) {
  if (pairs.length === 0) return [];
  const now = ctx.clock.now();
  const tables = [];
  for (const table of Object.keys(COLUMNS)) tables.push(await latestOf(ctx, table, pairs));
  return pairs.map((pair) => {
    const [invitation, proposal, offer, contract] = tables.map((latest) => latest.get(keyOf(pair)));
    return {
      invitation,
      proposal,
      offer,
      contract,
      invited: Boolean(invitation) && LIVE_INVITATION.includes(invitationState(invitation, now)),
      applied: ACTIVE_PROPOSAL.includes(proposal?.status),
      offered: Boolean(offer) && offerState(offer, now) === 'sent',
      hired: contract?.status === 'active',
    };
  });
}

export const standingOf = async (ctx, jobId, freelancerId) =>
  (await standingsOf(ctx, [{ jobId, freelancerId }]))[0];

/** The one dealing that says most about a standing: the furthest that is live, else the newest. */
export function dealOf(standing, role, now) {
  const { invitation, proposal, offer, contract, invited, applied, offered, hired } = standing;
  const state = invitation && invitationState(invitation, now);
  const deals = [
    contract && { ...contract, type: 'contract', live: hired },
    offer && { ...offer, type: 'offer', status: offerState(offer, now), live: offered },
    proposal && {
      ...proposal,
      type: 'proposal',
      status: proposalStatusFor(role, proposal.status),
      live: applied && proposal.status !== 'hired',
    },
    invitation && {
      ...invitation,
      type: 'invitation',
      status: state === 'proposed' ? 'accepted' : state,
      live: invited,
    },
  ].filter(Boolean);
  const deal = deals.find(({ live }) => live) ?? deals.sort((a, b) => b.createdAt - a.createdAt)[0];
  return deal ? { type: deal.type, id: deal.id, status: deal.status } : null;
}

export const dealsOf = async (ctx, pairs, role) =>
  (await standingsOf(ctx, pairs)).map((standing) => dealOf(standing, role, ctx.clock.now()));

/** Whether the job's client has ever invited or made an offer to this freelancer. */
export async function hasApproached(ctx, { jobId, freelancerId }) {
  const { invitation, offer } = await standingOf(ctx, jobId, freelancerId);
  return Boolean(invitation || offer);
}
