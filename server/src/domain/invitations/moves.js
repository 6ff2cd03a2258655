import {
  barToInviting,
  hasPassedEverywhere,
  INVITATION_LIFETIME,
} from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { changeDealings, createDealing, findOwn, moveDealing, presentOne } from '../dealings.js';
import { conflict, invalid } from '../errors.js';
import { lockOwnJob } from '../jobs/records.js';
import { invitationNotices } from '../notifications/notices.js';
import { lockPair, refuseIfBlocked } from '../people.js';
import { standingOf } from '../standing.js';
import { storedAmount } from '../wire.js';
import { expireInvitations } from './ending.js';
import { INVITATIONS } from './records.js';

export const invite = (ctx, user, jobId, { freelancerId, message, amount }) =>
  transact(ctx, async (tx) => {
    await lockPair(tx, user, freelancerId);
    const job = await lockOwnJob(tx, user, jobId);
    await refuseIfBlocked(tx, user.id, freelancerId);
    await expireInvitations(tx, { jobId, freelancerId });
    const bar = barToInviting({ ...(await standingOf(tx, jobId, freelancerId)), job }, tx.now);
    if (bar) throw conflict(bar);

    const row = await createDealing(tx, INVITATIONS, job, freelancerId, {
      status: 'pending',
      message,
      amount: storedAmount(amount),
      expiresAt: tx.now + INVITATION_LIFETIME,
    });
    await invitationNotices.sent(tx, [row]);
    return presentOne(tx, INVITATIONS, user, row);
  });

const markSeen = (tx, id) =>
  changeDealings(tx, INVITATIONS, { id }, { seenAt: tx.now }, (query) =>
    query.where('seenAt', 'is', null),
  );

export const seeInvitation = (ctx, user, id) =>
  transact(ctx, async (tx) => {
    const row = await findOwn(tx, INVITATIONS, user, id);
    const [seen] = await markSeen(tx, id);
    return presentOne(tx, INVITATIONS, user, seen ?? row);
  });

/** `move` is `accept`, `reject` or `withdraw`. Only a rejection has a `form`. */
export const moveInvitation = (ctx, user, id, move, form) =>
  moveDealing(ctx, INVITATIONS, user, id, move, {
    changes: form && { ...form, counterAmount: storedAmount(form.counterAmount) },
    async effect(tx, row) {
      if (row.availableFrom && hasPassedEverywhere(row.availableFrom, tx.now)) {
        throw invalid({ availableFrom: 'Pick a day from today on.' });
      }
      if (user.role === 'freelancer') await markSeen(tx, id);
      await invitationNotices[move](tx, [row]);
    },
  });

/** A proposal answers the live invitation to its job, whether or not that was accepted first. */
export async function answerWithProposal(tx, id, proposal) {
  await markSeen(tx, id);
  return changeDealings(tx, INVITATIONS, { id }, { status: 'proposed', proposalId: proposal.id });
}
