import { id, PROPOSAL_MOVES, proposalForm } from '@freelancer-client-work/rules';
import { z } from 'zod';
import { readDealing } from '../../domain/dealings.js';
import { moveProposal, propose } from '../../domain/proposals/moves.js';
import { listProposals, PROPOSALS } from '../../domain/proposals/records.js';
import { listOf, money, paging, time, uuid } from '../shapes.js';
import { attachmentRecord } from './attachments.js';
import { profileRecord } from './freelancers.js';
import { dealingRecord } from './jobs.js';

const proposalRecord = dealingRecord.extend({
  freelancer: profileRecord,
  coverLetter: z.string(),
  bidAmount: money,
  attachmentId: uuid.nullable(),
  attachment: attachmentRecord.nullable(),
  invitationId: uuid.nullable(),
  offerId: uuid.nullable(),
  contractId: uuid.nullable(),
  canHire: z.boolean(),
  canReapply: z.boolean(),
  canMessage: z.boolean(),
  createdAt: time,
});

const move = (name, summary) => ({
  method: 'POST',
  url: `/proposals/:id/${name}`,
  summary,
  role: PROPOSAL_MOVES[name].by,
  response: proposalRecord,
  run: (ctx, { user, params }) => moveProposal(ctx, user, params.id, name),
});

export const proposalRoutes = [
  {
    method: 'POST',
    url: '/jobs/:id/proposals',
    summary: 'Send a proposal. It accepts a pending invitation to the job',
    role: 'freelancer',
    limit: 'proposals',
    body: proposalForm,
    status: 201,
    response: proposalRecord,
    run: (ctx, { user, params, body }) => propose(ctx, user, params.id, body),
  },
  {
    method: 'GET',
    url: '/proposals',
    summary: 'List the proposals that you sent or received',
    query: z.object({ jobId: id.optional(), ...paging() }),
    response: listOf(proposalRecord),
    run: (ctx, { user, query }) => listProposals(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/proposals/:id',
    summary: 'Read a proposal',
    response: proposalRecord,
    run: (ctx, { user, params }) => readDealing(ctx, PROPOSALS, user, params.id),
  },
  move('withdraw', 'Withdraw a proposal'),
  move('shortlist', 'Shortlist a proposal'),
  move('decline', 'Decline a proposal'),
];
