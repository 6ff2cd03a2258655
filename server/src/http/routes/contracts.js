import {
  fundingForm,
  id,
  MILESTONE_MOVES,
  milestoneForm,
  milestoneNoteForm,
} from '@freelancer-client-work/rules';
import { z } from 'zod';
import { endContract } from '../../domain/contracts/lifecycle.js';
import {
  addMilestone,
  deleteMilestone,
  editMilestone,
  fundMilestone,
  reviewMilestone,
} from '../../domain/contracts/milestones.js';
import { CONTRACTS, listContracts, readMilestone } from '../../domain/contracts/records.js';
import { readDealing } from '../../domain/dealings.js';
import { date, listOf, money, paging, time, uuid } from '../shapes.js';
import { dealingRecord } from './jobs.js';

export const milestoneTerms = z.object({
  id: uuid,
  title: z.string(),
  amount: money,
  dueDate: date.nullable(),
  status: z.string(),
});

const milestoneRecord = milestoneTerms.extend({
  contractId: uuid,
  paymentRef: z.string().nullable(),
  charging: z.boolean(),
  note: z.string().nullable(),
  returnedAt: time.nullable(),
});

const contractRecord = dealingRecord.extend({
  offerId: uuid,
  rate: money.nullable(),
  totalAmount: money.nullable(),
  milestones: z.array(milestoneRecord),
  startedAt: time,
  endedAt: time.nullable(),
});

const review = (move, path, summary) => ({
  method: 'POST',
  url: `/milestones/:id/${path}`,
  summary,
  role: MILESTONE_MOVES[move].by,
  body: milestoneNoteForm,
  response: milestoneRecord,
  run: (ctx, { user, params, body }) => reviewMilestone(ctx, user, params.id, move, body),
});

export const contractRoutes = [
  {
    method: 'GET',
    url: '/contracts',
    summary: 'List your contracts',
    query: z.object(paging()),
    response: listOf(contractRecord),
    run: (ctx, { user, query }) => listContracts(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/contracts/:id',
    summary: 'Read a contract',
    response: contractRecord,
    run: (ctx, { user, params }) => readDealing(ctx, CONTRACTS, user, params.id),
  },
  {
    method: 'POST',
    url: '/contracts/:id/end',
    summary: 'End a contract, refunding what is funded but not approved',
    response: contractRecord,
    run: (ctx, { user, params }) => endContract(ctx, user, params.id),
  },
  {
    method: 'POST',
    url: '/contracts/:id/milestones',
    summary: 'Add a milestone',
    role: 'client',
    body: milestoneForm.extend({ id: id.optional() }),
    status: 201,
    response: milestoneRecord,
    run: (ctx, { user, params, body }) => addMilestone(ctx, user, params.id, body),
  },
  {
    method: 'GET',
    url: '/milestones/:id',
    summary: 'Read a milestone',
    response: milestoneRecord,
    run: (ctx, { user, params }) => readMilestone(ctx, user, params.id),
  },
  {
    method: 'PATCH',
    url: '/milestones/:id',
    summary: 'Edit a pending milestone',
    role: 'client',
    body: milestoneForm.partial(),
    response: milestoneRecord,
    run: (ctx, { user, params, body }) => editMilestone(ctx, user, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/milestones/:id',
    summary: 'Delete a pending milestone',
    role: 'client',
    run: (ctx, { user, params }) => deleteMilestone(ctx, user, params.id),
  },
  {
    method: 'POST',
    url: '/milestones/:id/fund',
    summary: 'Fund a milestone. A declined card is a 402',
    role: 'client',
    body: fundingForm,
    response: milestoneRecord,
    run: (ctx, { user, params, body }) => fundMilestone(ctx, user, params.id, body),
  },
  review('submit', 'submit', "Mark a milestone's work as delivered"),
  review('requestChanges', 'request-changes', 'Send a submitted milestone back'),
  review('approve', 'approve', 'Approve a milestone, which pays it out'),
];
