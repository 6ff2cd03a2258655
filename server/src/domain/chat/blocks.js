import { randomUUID } from 'node:crypto';
import { transact } from '../../db/transaction.js';
import { endDealsOfPair } from '../endings.js';
import { lockPair } from '../people.js';
import { page } from '../wire.js';
import { changeConversations } from './closing.js';
import { sidesOf } from './sides.js';

function pairOf(user, otherId) {
  const { mine, theirs } = sidesOf(user);
  return { [mine.id]: user.id, [theirs.id]: otherId };
}

const markConversations = (tx, user, otherId, blocks) =>
  changeConversations(tx, pairOf(user, otherId), { [sidesOf(user).mine.blocks]: Number(blocks) });

export const block = (ctx, user, blockedId) =>
  transact(ctx, async (tx) => {
    await lockPair(tx, user, blockedId);
    const added = await tx.db
      .insertInto('blocks')
      .values({ id: randomUUID(), userId: user.id, blockedId, createdAt: tx.now })
      .onConflict((clash) => clash.columns(['userId', 'blockedId']).doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) return;
    await endDealsOfPair(tx, pairOf(user, blockedId), user);
    await markConversations(tx, user, blockedId, true);
  });

export const unblock = (ctx, user, blockedId) =>
  transact(ctx, async (tx) => {
    const removed = await tx.db
      .deleteFrom('blocks')
      .where(({ and }) => and({ userId: user.id, blockedId }))
      .returning('id')
      .executeTakeFirst();
    if (removed) await markConversations(tx, user, blockedId, false);
  });

export async function listBlocked({ db }, user, { cursor, limit }) {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blocks.n', 'users.id', 'users.displayName'])
    .where('blocks.userId', '=', user.id)
    .where('users.deletedAt', 'is', null)
    .$if(cursor, (query) => query.where('blocks.n', '<', cursor[0]))
    .orderBy('blocks.n', 'desc')
    .limit(limit + 1)
    .execute();
  return page(rows, limit, ({ id, displayName }) => ({ id, displayName }));
}
