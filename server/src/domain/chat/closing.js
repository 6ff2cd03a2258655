import { destroyAttachments } from '../attachments/records.js';
import { announceChange } from '../changes.js';
import { DELETED, messageSearch } from './messages.js';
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

/** The rows stay, empty, because reports point to them. */
async function eraseMessages(tx, conversationIds) {
  const within = (query) => query.where('conversationId', 'in', conversationIds);
  const messages = within(tx.db.selectFrom('messages'));
  await destroyAttachments(tx, messages.select('attachmentId'));
  await messageSearch.remove(tx, messages.select('n'));
  await within(tx.db.updateTable('messages')).set(DELETED).execute();
}

/**
 * For an account that is being deleted: the other side keeps its conversations, read-only, until
 * it goes too. `deserted` counts those who have gone.
 */
export async function closeConversations(tx, user) {
  const own = { [sidesOf(user).mine.id]: user.id };
  await changeConversations(tx, own, (eb) => ({ deserted: eb('deserted', '+', 1) }));
  const abandoned = tx.db
    .selectFrom('conversations')
    .select('id')
    .where(({ and }) => and({ ...own, deserted: 2 }));
  await eraseMessages(tx, abandoned);
}
