import { randomUUID } from 'node:crypto';
import { DAY, SECOND } from '@freelancer-client-work/rules';
import { prepared } from '../../db/prepared.js';
import { unauthorized } from '../errors.js';

const LIFETIME = 30 * DAY;

const tokenFor = ({ tokens }, user, sessionId, expiresAt) =>
  tokens.sign({
    sub: user.id,
    role: user.role,
    sid: sessionId,
    exp: Math.floor(expiresAt / SECOND),
  });

export async function startSession(tx, user) {
  const session = {
    id: randomUUID(),
    userId: user.id,
    createdAt: tx.now,
    expiresAt: tx.now + LIFETIME,
  };
  await tx.db.insertInto('sessions').values(session).execute();
  return tokenFor(tx, user, session.id, session.expiresAt);
}

/** The new token belongs to the same session, so one sign-out revokes them all. */
export async function renewSession(ctx, user) {
  const expiresAt = ctx.clock.now() + LIFETIME;
  await ctx.db
    .updateTable('sessions')
    .set({ expiresAt })
    .where('id', '=', user.sessionId)
    .execute();
  return tokenFor(ctx, user, user.sessionId, expiresAt);
}

/** Ends an account's sessions and closes their sockets: all of them, `only` one, or all `except` one. */
export async function endSessions(tx, userId, { only, except } = {}) {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(only, (query) => query.where('id', '=', only))
    .$if(except, (query) => query.where('id', '!=', except))
    .returning('id')
    .execute();
  tx.afterCommit(() => tx.publisher.closeSessions(ended.map(({ id }) => id)));
}

const sessionUser = prepared((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('users.displayName')
    .where('sessions.id', '=', $.sid),
);

/** Gives the caller that every domain function takes as `user`. */
export async function authenticate(ctx, token) {
  const claims = ctx.tokens.verify(token);
  if (!claims || claims.exp * SECOND <= ctx.clock.now()) throw unauthorized();
  const [row] = await sessionUser(ctx, { sid: claims.sid });
  if (!row) throw unauthorized();
  return {
    id: claims.sub,
    role: claims.role,
    displayName: row.displayName,
    sessionId: claims.sid,
    expiresAt: claims.exp * SECOND,
  };
}

export async function liveSessionIds({ db }, ids) {
  const rows = await db.selectFrom('sessions').select('id').where('id', 'in', ids).execute();
  return new Set(rows.map(({ id }) => id));
}

export const removeExpiredSessions = ({ db, clock }) =>
  db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
