import { INVITATION_REMINDER, LIVE_INVITATION } from '@freelancer-client-work/rules';
import { changeDealings, eachDue } from '../dealings.js';
import { invitationNotices } from '../notifications/notices.js';
import { INVITATIONS } from './records.js';

const live = (query) => query.where('status', 'in', LIVE_INVITATION);
const expiringBy = (time) => (query) => live(query).where('expiresAt', '<=', time);

/** Readers work expiry out for themselves. Storing it is what sends its notice, once. */
export async function expireInvitations(tx, scope) {
  const rows = await changeDealings(
    tx,
    INVITATIONS,
    scope,
    { status: 'expired' },
    expiringBy(tx.now),
  );
  await invitationNotices.expired(tx, rows);
}

/** `side` is the role whose doing it is. The other side is told, unless it ends in a hire. */
export async function closeInvitations(tx, scope, side, closedBecause) {
  await expireInvitations(tx, scope);
  const rows = await changeDealings(
    tx,
    INVITATIONS,
    scope,
    { status: 'closed', closedBecause },
    live,
  );
  if (closedBecause !== 'hired') await invitationNotices.closedBy[side](tx, rows);
}

export async function sweepInvitations(ctx) {
  const now = ctx.clock.now();
  await eachDue(ctx, INVITATIONS, expiringBy(now), expireInvitations);

  const unreminded = (query) =>
    expiringBy(now + INVITATION_REMINDER)(query).where('reminded', '=', 0);
  await eachDue(ctx, INVITATIONS, unreminded, async (tx, scope) =>
    invitationNotices.reminder(
      tx,
      await changeDealings(tx, INVITATIONS, scope, { reminded: 1 }, unreminded),
    ),
  );
}
