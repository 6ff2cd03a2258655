import { id, OFFER_MOVES, offerAnswerForm, offerForm } from '@freelancer-client-work/rules';
import { z } from 'zod';
import { readDealing } from '../../domain/dealings.js';
import { moveOffer, sendOffer } from '../../domain/offers/moves.js';
import { listOffers, OFFERS } from '../../domain/offers/records.js';
import { listOf, money, oneOf, paging, time, uuid } from '../shapes.js';
import { milestoneTerms } from './contracts.js';
import { dealingRecord } from './jobs.js';

const STATUSES = ['sent', 'accepted', 'declined', 'withdrawn', 'expired'];

const offerRecord = dealingRecord.extend({
  proposalId: uuid.nullable(),
  contractId: uuid.nullable(),
  rate: money.nullable(),
  totalAmount: money.nullable(),
  milestones: z.array(milestoneTerms.extend({ offerId: uuid })),
  reason: z.string().nullable(),
  expiresAt: time,
  createdAt: time,
});

const move = (name, summary) => ({
  method: 'POST',
  url: `/offers/:id/${name}`,
  summary,
  role: OFFER_MOVES[name].by,
  body: offerAnswerForm,
  response: offerRecord,
  run: (ctx, { user, params, body }) => moveOffer(ctx, user, params.id, name, body),
});

export const offerRoutes = [
  {
    method: 'POST',
    url: '/offers',
    summary: 'Send an offer: a rate on an hourly job, else a total and its milestones',
    role: 'client',
    limit: 'offers',
    body: offerForm,
    status: 201,
    response: offerRecord,
    run: (ctx, { user, body }) => sendOffer(ctx, user, body),
  },
  {
    method: 'GET',
    url: '/offers',
    summary: 'List the offers that you sent or received',
    query: z.object({ status: oneOf(STATUSES), jobId: id.optional(), ...paging() }),
    response: listOf(offerRecord),
    run: (ctx, { user, query }) => listOffers(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/offers/:id',
    summary: 'Read an offer',
    response: offerRecord,
    run: (ctx, { user, params }) => readDealing(ctx, OFFERS, user, params.id),
  },
  move('accept', 'Accept an offer, which starts its contract'),
  move('decline', 'Decline an offer'),
  move('withdraw', 'Withdraw an offer'),
];
