import { randomBytes, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { transact } from '../../db/transaction.js';
import { invalid } from '../errors.js';
import { lockSelf } from '../people.js';
import { endSessions } from './sessions.js';

const NOT_YOURS = 'That is not your password.';

// An unknown email is checked against this, so that it takes as long as a wrong password.
const DECOY_HASH = await hash(randomUUID());

export { hash as hashPassword };

/** Refuses with `message` unless `password` is the account's. */
export async function checkPassword(ctx, { email, passwordHash }, password, message) {
  // Spent first and given back, so that guesses made at once are all counted.
  await ctx.limits.spend('wrongPasswords', email);
  if (!(await verify(passwordHash ?? DECOY_HASH, password))) throw invalid({ password: message });
  await ctx.limits.refund('wrongPasswords', email);
}

/** Checks the signed-in user's own password, and gives its hash. */
export async function confirmPassword(ctx, user, password) {
  const row = await ctx.db
    .selectFrom('users')
    .select(['email', 'passwordHash'])
    .where('id', '=', user.id)
    .executeTakeFirst();
  await checkPassword(ctx, row, password, NOT_YOURS);
  return row.passwordHash;
}

async function storePassword(tx, userId, passwordHash, except) {
  await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await endSessions(tx, userId, { except });
}

/** For the operator: gives the account a new random password, or null if there is no such account. */
export async function resetPassword(ctx, email) {
  const user = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) return null;
  const password = randomBytes(12).toString('base64url');
  const passwordHash = await hash(password);
  await transact(ctx, (tx) => storePassword(tx, user.id, passwordHash));
  return password;
}

export async function changePassword(ctx, user, { password, newPassword }) {
  const confirmed = await confirmPassword(ctx, user, password);
  const passwordHash = await hash(newPassword);
  await transact(ctx, async (tx) => {
    // Another change won meanwhile. It may be this session's own, so this is no 401.
    if ((await lockSelf(tx, user)).passwordHash !== confirmed)
      throw invalid({ password: NOT_YOURS });
    await storePassword(tx, user.id, passwordHash, user.sessionId);
  });
}
