import { barToEnding, isHeld, isPaid } from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { changeDealings, createDealing, presentOne } from '../dealings.js';
import { conflict } from '../errors.js';
import { contractNotices } from '../notifications/notices.js';
import { storedMilestone } from './milestones.js';
import { passOn } from './payments.js';
import { changeMilestone, CONTRACTS, lockOwnContract, selectMilestones } from './records.js';

export async function startContract(tx, job, offer) {
  const contract = await createDealing(tx, CONTRACTS, job, offer.freelancerId, {
    status: 'active',
    offerId: offer.id,
    rate: offer.rate,
  });
  const milestones = JSON.parse(offer.milestones).map((milestone) => ({
    ...storedMilestone(milestone),
    contractId: contract.id,
    createdAt: tx.now,
  }));
  if (milestones.length > 0) await tx.db.insertInto('milestones').values(milestones).execute();
  return contract;
}

const countAsCompleted = (tx, freelancerId) =>
  tx.db
    .updateTable('users')
    .set((eb) => ({ completedContracts: eb('completedContracts', '+', 1) }))
    .where('id', '=', freelancerId)
    .execute();

const UNFUNDED = { status: 'pending', paymentRef: null, returnedAt: null, note: null };

export const endContract = (ctx, user, id) =>
  transact(ctx, async (tx) => {
    const contract = await lockOwnContract(tx, user, id);
    if (contract.status === 'ended') return presentOne(tx, CONTRACTS, user, contract);
    const milestones = await selectMilestones(tx).where('contractId', '=', id).execute();
    const bar = barToEnding(user.role, milestones, tx.now);
    if (bar) throw conflict(bar);

    if (milestones.some(isPaid) || contract.rate !== null)
      await countAsCompleted(tx, contract.freelancerId);

    const [ended] = await changeDealings(
      tx,
      CONTRACTS,
      { id },
      { status: 'ended', endedAt: tx.now },
    );
    const held = milestones.filter(isHeld);
    const refund = held.reduce((sum, { amount }) => sum + amount, 0);
    await contractNotices.endedBy[user.role](tx, [ended], refund);
    for (const milestone of held) await changeMilestone(tx, milestone.id, UNFUNDED);
    // Last, so that a slow processor does not hold up the news.
    await passOn(tx, 'refund', contract, held);
    return presentOne(tx, CONTRACTS, user, ended);
  });
