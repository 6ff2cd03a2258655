import { deleteAccountForm, passwordForm, profileForm, text } from '@freelancer-client-work/rules';
import { z } from 'zod';
import { deleteAccount } from '../../domain/accounts/deletion.js';
import { changePassword } from '../../domain/accounts/passwords.js';
import { readAccount, setPushToken, updateAccount } from '../../domain/accounts/profile.js';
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
  {
    method: 'PATCH',
    url: '/me',
    summary: 'Change your profile or your alerts',
    body: profileForm,
    response: accountRecord,
    run: (ctx, { user, body }) => updateAccount(ctx, user, body),
  },
  {
    method: 'PUT',
    url: '/me/password',
    summary: 'Change your password, and end your other sessions',
    body: passwordForm,
    run: (ctx, { user, body }) => changePassword(ctx, user, body),
  },
  {
    method: 'PUT',
    url: '/me/push-token',
    summary: "Register this device's push token",
    body: z.object({ token: text('The token', { min: 1, max: 500 }) }),
    run: (ctx, { user, body }) => setPushToken(ctx, user, body),
  },
  {
    method: 'DELETE',
    url: '/me',
    summary: 'Delete your account',
    body: deleteAccountForm,
    run: (ctx, { user, body }) => deleteAccount(ctx, user, body),
  },
];
