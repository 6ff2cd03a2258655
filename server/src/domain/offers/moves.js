import { randomUUID } from 'node:crypto';
import { barToOffering, OFFER_LIFETIME, OFFER_TERMS } from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { startContract } from '../contracts/lifecycle.js';
import { changeDealings, createDealing, moveDealing, presentOne } from '../dealings.js';
import { endJob } from '../endings.js';
import { conflict, parse } from '../errors.js';
import { closeInvitations } from '../invitations/ending.js';
import { lockOwnJob } from '../jobs/records.js';
import { offerNotices } from '../notifications/notices.js';
import { lockPair, refuseIfBlocked } from '../people.js';
import { hireProposal } from '../proposals/moves.js';
import { standingOf } from '../standing.js';
import { storedAmount } from '../wire.js';
import { expireOffers } from './ending.js';
import { OFFERS } from './records.js';

export const sendOffer = (ctx, user, { jobId, freelancerId, ...form }) =>
  transact(ctx, async (tx) => {
    await lockPair(tx, user, freelancerId);
    const job = await lockOwnJob(tx, user, jobId);
    const { rate, totalAmount, milestones = [] } = parse(OFFER_TERMS[job.budgetType], form);
    await refuseIfBlocked(tx, user.id, freelancerId);
    await expireOffers(tx, { jobId, freelancerId });
    const standing = await standingOf(tx, jobId, freelancerId);
    const bar = barToOffering({ ...standing, job });
    if (bar) throw conflict(bar);

    const row = await createDealing(tx, OFFERS, job, freelancerId, {
      status: 'sent',
      proposalId: standing.applied ? standing.proposal.id : null,
      rate: storedAmount(rate),
      totalAmount: storedAmount(totalAmount),
      milestones: JSON.stringify(
        milestones.map((milestone) => ({ id: randomUUID(), dueDate: null, ...milestone })),
      ),
      expiresAt: tx.now + OFFER_LIFETIME,
    });
    await offerNotices.sent(tx, [row]);
    return presentOne(tx, OFFERS, user, row);
  });

async function hire(tx, offer, job) {
  const pair = { jobId: job.id, freelancerId: offer.freelancerId };
  const contract = await startContract(tx, job, offer);
  const [proposal] = await hireProposal(tx, pair);
  await changeDealings(
    tx,
    OFFERS,
    { id: offer.id },
    { contractId: contract.id, proposalId: proposal?.id },
  );
  await closeInvitations(tx, pair, 'freelancer', 'hired');
  if (job.singleHire) await endJob(tx, job, 'filled');
}

/** `move` is `accept`, `decline` or `withdraw`. */
export const moveOffer = (ctx, user, id, move, { reason }) =>
  moveDealing(ctx, OFFERS, user, id, move, {
    changes: move === 'decline' && { reason },
    async effect(tx, offer, job) {
      if (move === 'accept') await hire(tx, offer, job);
      await offerNotices[move](tx, [offer]);
    },
  });
