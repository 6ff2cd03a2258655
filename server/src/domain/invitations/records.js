import {
  barToInviting,
  INVITATION_MOVES,
  invitationState,
  LIVE_INVITATION,
} from '@freelancer-client-work/rules';
import { listDealings } from '../dealings.js';
import { blockedWith } from '../people.js';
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

/** For each of a client's invitations, whether it is that person's latest and a new one is allowed. */
async function renewable(ctx, rows, client, now) {
  const { db } = ctx;
  const standings = await standingsOf(ctx, rows);
  const reachable = await db
    .selectFrom('users')
    .select('id')
    .where(
      'id',
      'in',
      rows.map(({ freelancerId }) => freelancerId),
    )
    .where('deletedAt', 'is', null)
    .where('id', 'not in', blockedWith(db, client.id))
    .execute();
  return rows.map(
    ({ id, freelancerId, job }, i) =>
      standings[i].invitation.id === id &&
      reachable.some((person) => person.id === freelancerId) &&
      !barToInviting({ ...standings[i], job }, now),
  );
}

async function present(ctx, rows, user) {
  const now = ctx.clock.now();
  const facts = await clientFacts(
    ctx,
    rows.map(({ clientId }) => clientId),
  );
  const again = user.role === 'client' ? await renewable(ctx, rows, user, now) : [];
  return rows.map((row, i) => ({
    ...row,
    client: { ...row.client, ...facts.get(row.clientId) },
    status: wireStatus(invitationState(row, now)),
    amount: wireAmount(row.amount),
    counterAmount: wireAmount(row.counterAmount),
    canInviteAgain: again[i] ?? false,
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
