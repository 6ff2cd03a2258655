import { randomUUID } from 'node:crypto';
import { transact } from '../../db/transaction.js';
import { invalid } from '../errors.js';
import { indexFreelancer } from '../freelancers/search.js';
import { checkPassword, hashPassword } from './passwords.js';
import { presentAccount, readAccount } from './profile.js';
import { endSessions, renewSession, startSession } from './sessions.js';

const WRONG_CREDENTIALS = 'That email and password do not match.';

const enter = async (tx, row) => ({
  token: await startSession(tx, row),
  user: presentAccount(tx, row),
});

export async function signUp(ctx, { password, ...account }) {
  const passwordHash = await hashPassword(password);
  return transact(ctx, async (tx) => {
    const row = await tx.db
      .insertInto('users')
      .values({ ...account, id: randomUUID(), passwordHash, createdAt: tx.now })
      .onConflict((clash) => clash.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) throw invalid({ email: 'That email already has an account. Sign in instead.' });
    await indexFreelancer(tx, row);
    return enter(tx, row);
  });
}

export async function signIn(ctx, { email, password }) {
  const byEmail = ({ db }) => db.selectFrom('users').selectAll().where('email', '=', email);
  const checked = await byEmail(ctx).executeTakeFirst();
  await checkPassword(ctx, checked ?? { email }, password, WRONG_CREDENTIALS);
  return transact(ctx, async (tx) => {
    // The password may have been changed, or the account deleted, during the slow check.
    const row = await byEmail(tx).forNoKeyUpdate().executeTakeFirst();
    if (row?.passwordHash !== checked.passwordHash) throw invalid({ password: WRONG_CREDENTIALS });
    return enter(tx, row);
  });
}

export const refresh = async (ctx, user) => ({
  token: await renewSession(ctx, user),
  user: await readAccount(ctx, user),
});

export const signOut = (ctx, user) =>
  transact(ctx, (tx) => endSessions(tx, user.id, { only: user.sessionId }));
