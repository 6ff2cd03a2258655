import { z } from 'zod';
import { readAccount } from '../../domain/accounts/profile.js';
import { count, money, person, time } from '../shapes.js';

export const accountRecord = person.extend({
  role: z.string(),
  email: z.string(),
  title: z.string(),
  bio: z.string(),
  skills: z.array(z.string()),
  hourlyRate: money.nullable(),
  currency: z.string(),
  completedContracts: count,
  notify: z.record(z.string(), z.boolean()),
  pushToken: z.string().nullable(),
  createdAt: time,
});

export const accountRoutes = [
  {
    method: 'GET',
    url: '/me',
    summary: 'Read your account',
    response: accountRecord,
    run: (ctx, { user }) => readAccount(ctx, user),
  },
];
