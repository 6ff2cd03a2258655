import { z } from 'zod';
import { amount, calendarDate, optional, text } from './fields.js';
import { sumAmounts } from './money.js';
import { movesAllowedBy } from './moves.js';
import { DAY } from './time.js';

export const MOST_MILESTONES = 50;
export const MILESTONE_NOTE = { max: 2000 };
const TIME_TO_REWORK = 14 * DAY;

export const TEST_CARDS = {
  tok_approved: 'Approved',
  tok_declined: 'Declined',
  tok_insufficient_funds: 'Insufficient funds',
};

export const MILESTONE_MOVES = {
  edit: { by: 'client', from: ['pending'], to: 'pending' },
  fund: { by: 'client', from: ['pending'], to: 'funded' },
  submit: { by: 'freelancer', from: ['funded'], to: 'submitted' },
  requestChanges: { by: 'client', from: ['submitted'], to: 'funded' },
  approve: { by: 'client', from: ['submitted'], to: 'approved' },
};

const canMove = movesAllowedBy(MILESTONE_MOVES);

/** While its charge is in doubt a milestone cannot be edited, and funding it only checks again. */
export const canMoveMilestone = (move, role, { status, charging }, contract) =>
  contract.status === 'active' && canMove(move, role, status) && !(charging && move === 'edit');

export const canAddMilestone = (role, { status, rate }) =>
  role === 'client' && status === 'active' && rate === null;

/** Funded but not approved: what ending the contract would refund. */
export const isHeld = ({ status }) => status === 'funded' || status === 'submitted';

/** An approved milestone is released sooner or later, whatever happens to the contract. */
export const isPaid = ({ status }) => status === 'approved' || status === 'released';

export const totalOf = (milestones) => sumAmounts(milestones.map((milestone) => milestone.amount));

/** Why this side cannot end the contract now, or null. */
export function barToEnding(role, milestones, now) {
  if (role !== 'client') return null;
  for (const { title, status, returnedAt } of milestones) {
    if (status === 'submitted') return `“${title}” is waiting for your review.`;
    if (
      status === 'funded' &&
      returnedAt &&
      now - new Date(returnedAt).getTime() < TIME_TO_REWORK
    ) {
      return `You asked for changes to “${title}”. The freelancer has 14 days to make them.`;
    }
  }
  return null;
}

export const milestoneForm = z.object({
  title: text('The title', { min: 1, max: 100 }),
  amount: amount('The amount', { min: '5.00' }),
  dueDate: optional(calendarDate),
});

export const fundingForm = z.object({ cardToken: text('The card', { min: 1, max: 200 }) });

export const milestoneNoteForm = z.object({ note: optional(text('The note', MILESTONE_NOTE)) });
