import { id, INVITATION_MOVES, invitationForm, rejectionForm } from '@freelancer-client-work/rules';
import { z } from 'zod';
import { readDealing } from '../../domain/dealings.js';
import { invite, moveInvitation, seeInvitation } from '../../domain/invitations/moves.js';
import { INVITATIONS, listInvitations } from '../../domain/invitations/records.js';
import { count, date, listOf, money, oneOf, paging, person, time, uuid } from '../shapes.js';
import { dealingRecord } from './jobs.js';

const STATUSES = [
  'live',
  'past',
  'pending',
  'accepted',
  'rejected',
  'expired',
  'withdrawn',
  'closed',
];

const invitationRecord = dealingRecord.extend({
  client: person.extend({ createdAt: time, jobsPosted: count, hires: count }),
  message: z.string(),
  amount: money.nullable(),
  proposalId: uuid.nullable(),
  reasonCode: z.string().nullable(),
  reason: z.string().nullable(),
  counterAmount: money.nullable(),
  availableFrom: date.nullable(),
  closedBecause: z.string().nullable(),
  canInviteAgain: z.boolean(),
  seenAt: time.nullable(),
  expiresAt: time,
  createdAt: time,
});

const move = (name, summary, form) => ({
  method: 'POST',
  url: `/invitations/:id/${name}`,
  summary,
  role: INVITATION_MOVES[name].by,
  body: form,
  response: invitationRecord,
  run: (ctx, { user, params, body }) => moveInvitation(ctx, user, params.id, name, body),
});

export const invitationRoutes = [
  {
    method: 'POST',
    url: '/jobs/:id/invitations',
    summary: 'Invite a freelancer to a job',
    role: 'client',
    limit: 'invitations',
    body: invitationForm,
    status: 201,
    response: invitationRecord,
    run: (ctx, { user, params, body }) => invite(ctx, user, params.id, body),
  },
  {
    method: 'GET',
    url: '/invitations',
    summary: 'List invitations, newest first. Live ones come soonest to expire first',
    query: z.object({ status: oneOf(STATUSES), jobId: id.optional(), ...paging() }),
    response: listOf(invitationRecord),
    run: (ctx, { user, query }) => listInvitations(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/invitations/:id',
    summary: 'Read an invitation',
    response: invitationRecord,
    run: (ctx, { user, params }) => readDealing(ctx, INVITATIONS, user, params.id),
  },
  {
    method: 'POST',
    url: '/invitations/:id/seen',
    summary: 'Mark an invitation as seen',
    role: 'freelancer',
    response: invitationRecord,
    run: (ctx, { user, params }) => seeInvitation(ctx, user, params.id),
  },
  move('accept', 'Accept an invitation'),
  move('reject', 'Reject an invitation', rejectionForm),
  move('withdraw', 'Withdraw an invitation'),
];
