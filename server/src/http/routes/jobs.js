import { jobForm } from '@freelancer-client-work/rules';
import { z } from 'zod';
import { postJob } from '../../domain/jobs/posting.js';
import { money, person, time, uuid } from '../shapes.js';

export const jobRecord = z.object({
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
  createdAt: time,
});

export const jobRoutes = [
  {
    method: 'POST',
    url: '/jobs',
    summary: 'Post a job',
    role: 'client',
    body: jobForm,
    status: 201,
    response: jobRecord,
    run: (ctx, { user, body }) => postJob(ctx, user, body),
  },
];
