import { id, optional, searchText, skill } from '@freelancer-client-work/rules';
import { z } from 'zod';
import { readProfile } from '../../domain/freelancers/profiles.js';
import { searchFreelancers } from '../../domain/freelancers/search.js';
import { count, listOf, money, paging, person, time, uuid } from '../shapes.js';

export const profileRecord = person.extend({
  userId: uuid,
  title: z.string(),
  bio: z.string(),
  skills: z.array(z.string()),
  hourlyRate: money.nullable(),
  currency: z.string(),
  completedContracts: count,
  deleted: z.boolean(),
  createdAt: time,
});

const onJob = z.object({
  invited: z.boolean(),
  applied: z.boolean(),
  hired: z.boolean(),
  barToInviting: z.string().nullable(),
});

export const freelancerRoutes = [
  {
    method: 'GET',
    url: '/freelancers',
    summary: "Search freelancers. With a jobId, those with most of the job's skills come first",
    role: 'client',
    query: z.object({
      q: optional(searchText),
      skill: optional(skill),
      jobId: id.optional(),
      ...paging(2),
    }),
    response: listOf(profileRecord.extend(onJob.partial().shape)),
    run: (ctx, { user, query }) => searchFreelancers(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/freelancers/:id',
    summary: "Read a freelancer's profile",
    response: profileRecord,
    run: (ctx, { params }) => readProfile(ctx, params.id),
  },
];
