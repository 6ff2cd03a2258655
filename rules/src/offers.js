import { z } from 'zod';
import { milestoneForm, MOST_MILESTONES, totalOf } from './contracts.js';
import { amount, id, optional, text } from './fields.js';
import { REASON_NOTE } from './invitations.js';
import { parseAmount, sumAmounts, toAmount, toHundredths } from './money.js';
import { movesAllowedBy } from './moves.js';
import { DAY } from './time.js';

export const OFFER_LIFETIME = 7 * DAY;

export const OFFER_MOVES = {
  accept: { by: 'freelancer', from: ['sent'], to: 'accepted' },
  decline: { by: 'freelancer', from: ['sent'], to: 'declined' },
  withdraw: { by: 'client', from: ['sent'], to: 'withdrawn' },
};

export const canMoveOffer = movesAllowedBy(OFFER_MOVES);

export const offerState = ({ status, expiresAt }, now) =>
  status === 'sent' && new Date(expiresAt).getTime() <= now ? 'expired' : status;

/** Why a client cannot send an offer, or null. `offered` is whether one is already waiting. */
export function barToOffering({ job, offered, hired }) {
  if (hired) return 'You have already hired this freelancer for this job.';
  if (job.status !== 'open') return `This job has been ${job.status}.`;
  return offered ? 'This freelancer already has your offer for this job.' : null;
}

const milestones = z
  .array(milestoneForm, 'Add at least one milestone.')
  .min(1, 'Add at least one milestone.')
  .max(MOST_MILESTONES, `Add at most ${MOST_MILESTONES} milestones.`);

/** An offer's terms, by its job's budget type. */
export const OFFER_TERMS = {
  hourly: z.object({ rate: amount('The rate') }),
  fixed: z
    .object({ totalAmount: amount('The total'), milestones })
    .refine((terms) => totalOf(terms.milestones) === terms.totalAmount, {
      path: ['milestones'],
      error: 'The milestones must add up to the total.',
      when: ({ issues }) => issues.length === 0,
    }),
};

/**
 * Adds up a fixed-price offer as typed so far: the milestones' `sum`, the `total`, and what the sum
 * is `short` of it or `over` it by, each null where it does not apply. The sum is `wrong` only once
 * every amount can be read. Until then, the form's own messages say more.
 */
export function tallyMilestones(typed) {
  const read = (text) => parseAmount(text).amount ?? null;
  const amounts = typed.milestones.map((milestone) => read(milestone.amount));
  const sum = sumAmounts(amounts.filter(Boolean));
  const total = read(typed.totalAmount);
  const gap = total ? toHundredths(total) - toHundredths(sum) : 0;
  return {
    sum,
    total,
    short: gap > 0 ? toAmount(gap) : null,
    over: gap < 0 ? toAmount(-gap) : null,
    wrong: gap !== 0 && amounts.every(Boolean),
  };
}

/** What can be checked before the job is known. */
export const offerForm = z.object({
  jobId: id,
  freelancerId: id,
  rate: optional(amount('The rate')),
  totalAmount: optional(amount('The total')),
  milestones: z.array(milestoneForm, 'Add the milestones as a list.').nullish(),
});

export const offerAnswerForm = z.object({ reason: optional(text('The reason', REASON_NOTE)) });
