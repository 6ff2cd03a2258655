import { announceChange } from '../changes.js';
import { membersOf, sidesOf } from './sides.js';

/** Changes the conversations that match `where`, locked in the order that sends lock them. */
export async function changeConversations(tx, where, changes) {
  const locked = tx.db
    .selectFrom('conversations')
    .select('id')
    .where(({ and }) => and(where))
    .orderBy('id')
    .forNoKeyUpdate();
  const changed = await tx.db
    .updateTable('conversations')
    .set(changes)
    .where('id', 'in', locked)
    .returning(['id', 'clientId', 'freelancerId'])
    .execute();
  for (const row of changed) announceChange(tx, membersOf(row), 'conversation', row.id);
}

/** For an account that is being deleted: the other side keeps its conversations, read-only. */
export const closeConversations = (tx, user) =>
  changeConversations(tx, { [sidesOf(user).mine.id]: user.id }, { deserted: 1 });
