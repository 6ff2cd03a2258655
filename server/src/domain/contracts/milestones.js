import { randomUUID } from 'node:crypto';
import {
  canAddMilestone,
  canMoveMilestone,
  isPaid,
  MOST_MILESTONES,
  toHundredths,
} from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { announce } from '../dealings.js';
import { conflict, Refusal } from '../errors.js';
import { pointAtContract } from '../notifications/inbox.js';
import { contractNotices, milestoneNotices } from '../notifications/notices.js';
import { findPayment, passOn, recordPayment, settle } from './payments.js';
import {
  changeMilestone,
  CONTRACTS,
  findOwnMilestone,
  lockContract,
  lockOwnContract,
  presentMilestone,
  readMilestone,
  selectMilestones,
} from './records.js';

const ENDED = 'This contract has ended.';

/** Whether each move has already taken effect, in which case repeating it changes nothing. */
const DONE = {
  edit: () => false,
  fund: ({ status }) => status !== 'pending',
  submit: ({ status }) => status === 'submitted',
  requestChanges: ({ status, returnedAt }) => status === 'funded' && returnedAt !== null,
  approve: isPaid,
};

function obstacle({ status, charging }, contract) {
  if (contract.status !== 'active') return ENDED;
  if (charging) return 'A payment for this milestone is still being confirmed.';
  return status === 'pending'
    ? 'This milestone has not been funded yet.'
    : `This milestone is ${status}, so that can't be done now.`;
}

const withMilestone = (ctx, user, id, move, act) =>
  transact(ctx, async (tx) => {
    const contract = await lockContract(tx, (await findOwnMilestone(tx, user, id)).contractId);
    const milestone = await findOwnMilestone(tx, user, id);
    if (DONE[move](milestone)) return null;
    if (!canMoveMilestone(move, user.role, milestone, contract))
      throw conflict(obstacle(milestone, contract));
    announce(tx, CONTRACTS, contract);
    return act(tx, milestone, contract);
  });

export const storedMilestone = ({ amount, ...rest }) => ({
  ...rest,
  amount: amount && toHundredths(amount),
});

/** Repeating an `id` with the same terms, as after a lost reply, adds nothing. */
export const addMilestone = (ctx, user, contractId, { id, ...form }) =>
  transact(ctx, async (tx) => {
    const contract = await lockOwnContract(tx, user, contractId);
    if (!canAddMilestone(user.role, contract)) {
      throw conflict(
        contract.status === 'active' ? 'An hourly contract has no milestones.' : ENDED,
      );
    }
    const terms = { contractId, ...storedMilestone(form), dueDate: form.dueDate ?? null };
    const earlier = id && (await selectMilestones(tx).where('id', '=', id).executeTakeFirst());
    const others = await selectMilestones(tx).where('contractId', '=', contractId).execute();
    // Other terms under a used `id` are stored under a new one, and can be repeated too.
    const isRepeat = (row) =>
      row.n >= earlier.n && Object.keys(terms).every((name) => row[name] === terms[name]);
    const repeated = earlier && others.find(isRepeat);
    if (repeated) return presentMilestone(repeated);
    if (others.length >= MOST_MILESTONES) {
      throw new Refusal(
        'limit_reached',
        `A contract can have at most ${MOST_MILESTONES} milestones.`,
      );
    }
    const row = await tx.db
      .insertInto('milestones')
      .values({ ...terms, id: id && !earlier ? id : randomUUID(), createdAt: tx.now })
      .returningAll()
      .executeTakeFirst();
    announce(tx, CONTRACTS, contract);
    await milestoneNotices.add(tx, [contract], row);
    return presentMilestone(row);
  });

export const editMilestone = (ctx, user, id, form) =>
  withMilestone(ctx, user, id, 'edit', async (tx, milestone, contract) => {
    const changes = Object.entries(storedMilestone(form)).filter(
      ([name, value]) => value !== undefined && value !== milestone[name],
    );
    if (changes.length === 0) return presentMilestone(milestone);
    const row = await changeMilestone(tx, id, Object.fromEntries(changes));
    await milestoneNotices.edit(tx, [contract], row);
    return presentMilestone(row);
  });

export const deleteMilestone = (ctx, user, id) =>
  withMilestone(ctx, user, id, 'edit', async (tx, milestone, contract) => {
    await tx.db.deleteFrom('milestones').where('id', '=', id).execute();
    await pointAtContract(tx, id, contract);
    await contractNotices.milestoneRemoved(tx, [contract], milestone);
  });

export async function fundMilestone(ctx, user, id, { cardToken }) {
  // A charge that is in doubt is asked about again. A second one is never started beside it.
  const charge = await withMilestone(ctx, user, id, 'fund', (tx, milestone, contract) =>
    milestone.charging
      ? findPayment(tx, milestone.charging)
      : recordPayment(tx, 'charge', contract, milestone, cardToken),
  );
  const { status, reason } = charge ? await settle(ctx, charge) : {};
  if (status === 'declined') throw new Refusal('card_declined', reason);
  if (status === 'pending') {
    throw new Refusal(
      'unavailable',
      "The payment isn't confirmed yet. Trying again won't charge you twice.",
    );
  }
  const milestone = await readMilestone(ctx, user, id);
  if (milestone.status === 'pending') throw conflict(`${ENDED} Your payment is being refunded.`);
  return milestone;
}

const REVIEW_CHANGES = {
  submit: (note) => ({ status: 'submitted', note, returnedAt: null }),
  requestChanges: (note, now) => ({ status: 'funded', note, returnedAt: now }),
  // The note that came with the work may say where it is, so only another note replaces it.
  approve: (note) => ({ status: 'approved', ...(note && { note }) }),
};

/** `move` is `submit`, `requestChanges` or `approve`. */
export async function reviewMilestone(ctx, user, id, move, { note = null }) {
  await withMilestone(ctx, user, id, move, async (tx, _milestone, contract) => {
    const row = await changeMilestone(tx, id, REVIEW_CHANGES[move](note, tx.now));
    await milestoneNotices[move](tx, [contract], { ...row, note });
    if (move === 'approve') await passOn(tx, 'payout', contract, [row]);
  });
  return readMilestone(ctx, user, id);
}
