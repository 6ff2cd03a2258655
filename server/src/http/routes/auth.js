import { signInForm, signUpForm } from '@freelancer-client-work/rules';
import { z } from 'zod';
import { refresh, signIn, signOut, signUp } from '../../domain/accounts/signIn.js';
import { accountRecord } from './accounts.js';

const signedIn = z.object({ token: z.string(), user: accountRecord });

export const authRoutes = [
  {
    method: 'POST',
    url: '/auth/sign-up',
    summary: 'Make an account and sign in',
    open: true,
    limit: 'signUps',
    body: signUpForm,
    status: 201,
    response: signedIn,
    run: (ctx, { body }) => signUp(ctx, body),
  },
  {
    method: 'POST',
    url: '/auth/sign-in',
    summary: 'Sign in',
    open: true,
    limit: 'signIns',
    body: signInForm,
    response: signedIn,
    run: (ctx, { body }) => signIn(ctx, body),
  },
  {
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Get a token that lasts another 30 days',
    response: signedIn,
    run: (ctx, { user }) => refresh(ctx, user),
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End this session',
    run: (ctx, { user }) => signOut(ctx, user),
  },
];
