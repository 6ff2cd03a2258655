import {
  barToInviting,
  INVITATION_MOVES,
  invitationState,
  LIVE_INVITATION,
} from '@freelancer-client-work/rules';
import { listDealings } from '../dealings.js';
import { standingsOf } from '../standing.js';
import { isoTime, wireAmount } from '../wire.js';

// It is stored as `proposed`, so that the database can tell a live invitation by its status alone.
const wireStatus = (state) => (state === 'proposed' ? 'accepted' : state);

async function clientFacts({ db }, ids) {
  const countOf = (eb, table) =>
    eb.selectFrom(table).select(eb.fn.countAll().as('count')).whereRef('clientId', '=', 'users.id');
  const rows = await db
    .selectFrom('users')
    .select((eb) => [
      'id',
      'createdAt',
      countOf(eb, 'jobs').as('jobsPosted'),
      countOf(eb, 'contracts').as('hires'),
    ])
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, { ...row, createdAt: isoTime(row.createdAt) }]));
}

async function present(ctx, rows, user) {
  const now = ctx.clock.now();
  const facts = await clientFacts(
    ctx,
    rows.map(({ clientId }) => clientId),
  );
  const standings = user.role === 'client' ? await standingsOf(ctx, rows) : [];
  return rows.map((row, i) => ({
    ...row,
    client: { ...row.client, ...facts.get(row.clientId) },
    status: wireStatus(invitationState(row, now)),
    amount: wireAmount(row.amount),
    counterAmount: wireAmount(row.counterAmount),
    canInviteAgain:
      standings[i]?.invitation.id === row.id &&
      !['blocked', 'deleted'].includes(row.closedBecause) &&
      !barToInviting({ ...standings[i], job: row.job }, now),
    seenAt: isoTime(row.seenAt),
    expiresAt: isoTime(row.expiresAt),
    createdAt: isoTime(row.createdAt),
  }));
}

export const INVITATIONS = {
  noun: 'invitation',
  table: 'invitations',
  moves: INVITATION_MOVES,
  stateOf: invitationState,
  wireStatus,
  present,
  outcomes: {
    proposed: 'A proposal has already been sent for this invitation.',
    rejected: 'This invitation has been rejected.',
    withdrawn: 'The client has withdrawn this invitation.',
    expired: 'This invitation has expired.',
    closed: 'This invitation has closed.',
  },
};

function withStatus(eb, status, now) {
  const is = (...statuses) => eb('status', 'in', statuses);
  const inTime = eb('expiresAt', '>', now);
  const live = is(...LIVE_INVITATION).and(inTime);
  const conditions = {
    live,
    past: eb.not(live),
    pending: is('pending').and(inTime),
    accepted: is('proposed').or(is('accepted').and(inTime)),
    expired: is('expired').or(is(...LIVE_INVITATION).and(eb.not(inTime))),
  };
  return conditions[status] ?? is(status);
}

/** All invitations last equally long, so the oldest live one is the soonest to expire. */
export const listInvitations = (ctx, user, { status, ...rest }) =>
  listDealings(ctx, INVITATIONS, user, { ...rest, oldestFirst: status === 'live' }, (query) =>
    query.$if(status, (all) => all.where((eb) => withStatus(eb, status, ctx.clock.now()))),
  );
