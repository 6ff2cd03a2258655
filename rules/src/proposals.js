import { z } from 'zod';
import { BLOCKED } from './accounts.js';
import { amount, id, optional, text } from './fields.js';
import { movesAllowedBy } from './moves.js';

export const COVER_LETTER = { min: 50, max: 5000 };

export const OPEN_PROPOSAL = ['submitted', 'shortlisted'];
export const ACTIVE_PROPOSAL = [...OPEN_PROPOSAL, 'hired'];

export const PROPOSAL_MOVES = {
  withdraw: { by: 'freelancer', from: OPEN_PROPOSAL, to: 'withdrawn' },
  shortlist: { by: 'client', from: ['submitted'], to: 'shortlisted' },
  decline: { by: 'client', from: OPEN_PROPOSAL, to: 'declined' },
};

export const canMoveProposal = movesAllowedBy(PROPOSAL_MOVES);

/** The shortlist is the client's own business. */
export const proposalStatusFor = (role, status) =>
  role === 'freelancer' && status === 'shortlisted' ? 'submitted' : status;

/**
 * Why a freelancer cannot send a proposal, or null. `proposal` is their latest on the job, and
 * `invited` is whether they hold a live invitation to it.
 */
export function barToProposing({ job, proposal, invited, hired, blocked }) {
  if (blocked) return BLOCKED;
  if (hired) return 'You are already hired for this job.';
  if (ACTIVE_PROPOSAL.includes(proposal?.status))
    return 'You have already sent a proposal for this job.';
  if (job.status !== 'open') return `This job has been ${job.status}.`;
  if (proposal?.status === 'declined' && !invited)
    return 'The client declined your proposal for this job.';
  return null;
}

/** The price that the client offered, else the freelancer's own hourly rate, else the budget. */
export const suggestedBid = ({ invitation, budgetType, budget }, freelancer) =>
  invitation?.amount ?? ((budgetType === 'hourly' && freelancer?.hourlyRate) || budget);

export const proposalForm = z.object({
  coverLetter: text('The cover letter', COVER_LETTER),
  bidAmount: amount('The bid'),
  attachmentId: optional(id),
});
