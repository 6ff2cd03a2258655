import { id, jobFilters, jobForm } from '@freelancer-client-work/rules';
import { z } from 'zod';
import { closeJob, editJob, postJob } from '../../domain/jobs/posting.js';
import { listOwnJobs, readJob } from '../../domain/jobs/reading.js';
import { searchJobs } from '../../domain/jobs/search.js';
import { count, listOf, money, oneOf, paging, person, time, uuid } from '../shapes.js';

const jobRecord = z.object({
  id: uuid,
  clientId: uuid,
  client: person,
  title: z.string(),
  description: z.string(),
  skills: z.array(z.string()),
  budgetType: z.string(),
  budget: money,
  currency: z.string(),
  singleHire: z.boolean(),
  status: z.string(),
  deleted: z.boolean(),
  createdAt: time,
});

const forOwner = { proposalCount: count, invitationCount: count };

const jobDetail = jobRecord.extend(
  z
    .object({
      ...forOwner,
      budgetTypeLocked: z.boolean(),
      // These are for a freelancer.
      deal: z.object({ type: z.string(), id: uuid, status: z.string() }).nullable(),
      invitation: z.object({ id: uuid, message: z.string(), amount: money.nullable() }).nullable(),
      barToProposing: z.string().nullable(),
    })
    .partial().shape,
);

/** What an invitation, a proposal, an offer and a contract all have. */
export const dealingRecord = z.object({
  id: uuid,
  jobId: uuid,
  clientId: uuid,
  freelancerId: uuid,
  job: jobRecord,
  client: person,
  freelancer: person,
  partyDeleted: z.boolean(),
  status: z.string(),
});

export const jobRoutes = [
  {
    method: 'GET',
    url: '/jobs',
    summary: 'Search the open jobs, newest first. Descriptions are shortened',
    query: jobFilters.extend(paging()),
    response: listOf(jobRecord),
    run: (ctx, { user, query }) => searchJobs(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/me/jobs',
    summary: 'List your jobs. With a freelancerId, each says what bars inviting that person',
    role: 'client',
    query: z.object({
      status: oneOf(['open', 'closed', 'filled']),
      freelancerId: id.optional(),
      ...paging(),
    }),
    response: listOf(jobRecord.extend({ ...forOwner, barToInviting: z.string().nullish() })),
    run: (ctx, { user, query }) => listOwnJobs(ctx, user, query),
  },
  {
    method: 'POST',
    url: '/jobs',
    summary: 'Post a job. Sent again with the same id, it updates that job',
    role: 'client',
    limit: 'jobs',
    body: jobForm.extend({ id: id.optional() }),
    status: 201,
    response: jobDetail,
    run: (ctx, { user, body }) => postJob(ctx, user, body),
  },
  {
    method: 'GET',
    url: '/jobs/:id',
    summary: 'Read a job, with where you stand on it',
    response: jobDetail,
    run: (ctx, { user, params }) => readJob(ctx, user, params.id),
  },
  {
    method: 'PATCH',
    url: '/jobs/:id',
    summary: 'Edit a job',
    role: 'client',
    body: jobForm.partial(),
    response: jobDetail,
    run: (ctx, { user, params, body }) => editJob(ctx, user, params.id, body),
  },
  {
    method: 'POST',
    url: '/jobs/:id/close',
    summary: 'Close a job, ending its invitations, proposals and offers',
    role: 'client',
    response: jobDetail,
    run: (ctx, { user, params }) => closeJob(ctx, user, params.id),
  },
];
