import { z } from 'zod';
import { BLOCKED } from './accounts.js';
import { amount, calendarDate, id, optional, text } from './fields.js';
import { formatPrice } from './jobs.js';
import { movesAllowedBy } from './moves.js';
import { DAY, formatDay, HOUR } from './time.js';

export const INVITATION_LIFETIME = 14 * DAY;
export const INVITATION_REMINDER = 48 * HOUR;
export const INVITATION_MESSAGE = { max: 2000 };
export const REASON_NOTE = { max: 500 };

export const REJECT_REASONS = {
  skills: 'Not my skills',
  time: 'No time right now',
  budget: 'Budget too low',
  detail: 'Not enough detail',
  interest: 'Not interested',
  other: 'Other',
};

/** An accepted invitation stays live until its proposal is sent. */
export const LIVE_INVITATION = ['pending', 'accepted'];

export const INVITATION_MOVES = {
  accept: { by: 'freelancer', from: ['pending'], to: 'accepted' },
  reject: { by: 'freelancer', from: LIVE_INVITATION, to: 'rejected' },
  withdraw: { by: 'client', from: LIVE_INVITATION, to: 'withdrawn' },
};

export const canMoveInvitation = movesAllowedBy(INVITATION_MOVES);

/** Its status at `now`, or `proposed` once an accepted invitation has its proposal. */
export function invitationState({ status, proposalId, expiresAt }, now) {
  if (proposalId) return 'proposed';
  return LIVE_INVITATION.includes(status) && new Date(expiresAt).getTime() <= now
    ? 'expired'
    : status;
}

export const namesTerms = ({ counterAmount, availableFrom }) =>
  Boolean(counterAmount || availableFrom);

/** "I would do it for $450", "Free from 12 March 2027", or null. */
export function namedTerms({ counterAmount, availableFrom }, job) {
  if (counterAmount) return `I would do it for ${formatPrice(counterAmount, job)}`;
  return availableFrom ? `Free from ${formatDay(availableFrom)}` : null;
}

/**
 * Why a client cannot invite someone to a job, or null. `invitation` is that
 * person's latest on it.
 */
export function barToInviting({ job, invitation, applied, hired, blocked }, now) {
  if (blocked) return BLOCKED;
  if (job.status !== 'open') return `This job has been ${job.status}.`;
  if (hired) return 'You have already hired this freelancer for this job.';
  if (applied) return 'This freelancer has already applied to this job.';
  const state = invitation && invitationState(invitation, now);
  if (LIVE_INVITATION.includes(state)) return 'This freelancer is already invited to this job.';
  if (state === 'rejected' && !namesTerms(invitation)) {
    return 'This freelancer has rejected an invitation to this job.';
  }
  return null;
}

export const openingMessage = ({ displayName }) =>
  `Hi ${displayName}, your profile looks like a good fit for this job. Would you like to send a proposal?`;

/** The new invitation that agrees to the terms of a rejection. */
export function takingUpTerms({ job, freelancerId, amount, counterAmount, availableFrom }) {
  const agreement = counterAmount
    ? `${formatPrice(counterAmount, job)} works for me`
    : `Starting on ${formatDay(availableFrom)} works for me`;
  return {
    freelancerId,
    message: `${agreement}. Would you like to send a proposal?`,
    amount: counterAmount ?? amount,
  };
}

export const invitationForm = z.object({
  freelancerId: id,
  message: text('The message', INVITATION_MESSAGE).default(''),
  // The price offered to this person, when it is not the job's budget.
  amount: optional(amount('The amount')),
});

export const rejectionForm = z
  .object({
    reasonCode: optional(z.enum(Object.keys(REJECT_REASONS), 'Choose one of the reasons.')),
    reason: optional(text('The note', REASON_NOTE)),
    counterAmount: optional(amount('The amount')),
    availableFrom: optional(calendarDate),
  })
  .refine(({ counterAmount, reasonCode }) => !counterAmount || reasonCode === 'budget', {
    path: ['counterAmount'],
    error: `An amount goes only with “${REJECT_REASONS.budget}”.`,
  })
  .refine(({ availableFrom, reasonCode }) => !availableFrom || reasonCode === 'time', {
    path: ['availableFrom'],
    error: `A date goes only with “${REJECT_REASONS.time}”.`,
  });

/** The same, but for a form: terms typed under one reason are dropped when another is chosen. */
export const rejectionDraft = z.preprocess(
  (draft) => ({
    ...draft,
    counterAmount: draft.reasonCode === 'budget' ? draft.counterAmount : null,
    availableFrom: draft.reasonCode === 'time' ? draft.availableFrom : null,
  }),
  rejectionForm,
);
