import { BLOCKED } from '@freelancer-client-work/rules';
import { notFound, Refusal, unauthorized } from './errors.js';

/** Selects the people whom `userId` has blocked or is blocked by. */
export const blockedWith = (db, userId) =>
  db
    .selectFrom('blocks')
    .select('blockedId as id')
    .where('userId', '=', userId)
    .unionAll(db.selectFrom('blocks').select('userId as id').where('blockedId', '=', userId));

/**
 * Locks the caller and another person, so that neither can block or be deleted meanwhile.
 * The other must exist and have the other role.
 */
export async function lockPair(tx, user, otherId) {
  const people = await tx.db
    .selectFrom('users')
    .select(['id', 'role', 'deletedAt'])
    .where('id', 'in', [user.id, otherId])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (people.find(({ id }) => id === user.id).deletedAt) throw unauthorized();
  const other = people.find(({ role }) => role !== user.role);
  if (!other || other.deletedAt) throw notFound('person');
}

/** Those of `otherIds` who block this person or are blocked by them. */
export async function blockedAmong({ db }, userId, otherIds) {
  if (otherIds.length === 0) return new Set();
  const rows = await db
    .selectFrom(blockedWith(db, userId).as('blocked'))
    .select('id')
    .where('id', 'in', otherIds)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export const eitherBlocks = async (ctx, userId, otherId) =>
  (await blockedAmong(ctx, userId, [otherId])).size > 0;

export async function refuseIfBlocked(ctx, userId, otherId) {
  if (await eitherBlocks(ctx, userId, otherId)) throw new Refusal('blocked', BLOCKED);
}

/** Locks the caller's own row and gives it, unless the account has just been deleted. */
export async function lockSelf(tx, user) {
  const row = await tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', user.id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (row.deletedAt) throw unauthorized();
  return row;
}
