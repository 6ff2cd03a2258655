import {
  barToProposing,
  OPEN_PROPOSAL,
  PROPOSAL_MOVES,
  toHundredths,
} from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { claimAttachment } from '../attachments/records.js';
import { changeDealings, createDealing, moveDealing, presentOne } from '../dealings.js';
import { conflict } from '../errors.js';
import { answerWithProposal } from '../invitations/moves.js';
import { findJob, lockJob } from '../jobs/records.js';
import { invitationNotices, proposalNotices } from '../notifications/notices.js';
import { endOffers } from '../offers/ending.js';
import { lockPair, refuseIfBlocked } from '../people.js';
import { standingOf } from '../standing.js';
import { PROPOSALS } from './records.js';

export const propose = (ctx, user, jobId, { coverLetter, bidAmount, attachmentId }) =>
  transact(ctx, async (tx) => {
    const { clientId } = await findJob(tx, jobId);
    await lockPair(tx, user, clientId);
    const job = await lockJob(tx, jobId);
    await refuseIfBlocked(tx, user.id, clientId);
    const standing = await standingOf(tx, jobId, user.id);
    const bar = barToProposing({ ...standing, job });
    if (bar) throw conflict(bar);

    if (attachmentId)
      await claimAttachment(tx, { id: attachmentId, ownerId: user.id, readerId: clientId });
    const invitation = standing.invited ? standing.invitation : null;
    const row = await createDealing(tx, PROPOSALS, job, user.id, {
      status: 'submitted',
      coverLetter,
      bidAmount: toHundredths(bidAmount),
      attachmentId,
      invitationId: invitation?.id,
    });

    const answered = invitation && (await answerWithProposal(tx, invitation.id, row));
    // One tap that both accepts and proposes is one piece of news.
    if (invitation?.status === 'pending') await invitationNotices.proposed(tx, answered, row);
    else await proposalNotices.sent(tx, [row]);
    return presentOne(tx, PROPOSALS, user, row);
  });

/** `move` is `withdraw`, `decline` or `shortlist`, of which the freelancer is not told. */
export const moveProposal = (ctx, user, id, move) =>
  moveDealing(ctx, PROPOSALS, user, id, move, {
    async effect(tx, row) {
      const { jobId, freelancerId } = row;
      // Someone who has been turned down must not be able to start a contract.
      if (move === 'decline') await endOffers(tx, { jobId, freelancerId }, 'client');
      await proposalNotices[move]?.(tx, [row]);
    },
  });

const open = (query) => query.where('status', 'in', OPEN_PROPOSAL);

export const hireProposal = (tx, scope) =>
  changeDealings(tx, PROPOSALS, scope, { status: 'hired' }, open);

/** Ends the open proposals in `scope` as `side` would: a client declines, a freelancer withdraws. */
export async function endProposals(tx, scope, side, cause) {
  const move = side === 'client' ? 'decline' : 'withdraw';
  const rows = await changeDealings(
    tx,
    PROPOSALS,
    scope,
    { status: PROPOSAL_MOVES[move].to },
    open,
  );
  await proposalNotices[move](tx, rows, cause);
}
