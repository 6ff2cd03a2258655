import { EVENTS } from '@freelancer-client-work/rules';
import { prepared } from '../../db/prepared.js';
import { transact } from '../../db/transaction.js';
import { publish } from '../changes.js';
import { settleMessageNotice } from '../notifications/messages.js';
import { findConversation, membersOf, sidesOf } from './sides.js';

const countMessages = prepared((db, $) =>
  db
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('conversationId', '=', $.conversationId)
    .where('seq', '>', $.after)
    .where('seq', '<=', $.upTo)
    .where('senderId', '=', $.senderId)
    .where('targetId', 'is', null)
    .where('deleted', '=', 0),
);

async function unreadAfter(tx, conversation, { mine, theirs }, seq) {
  if (seq >= conversation.lastMessageSeq) return 0;
  const [{ count }] = await countMessages(tx, {
    conversationId: conversation.id,
    senderId: conversation[theirs.id],
    after: conversation[mine.readSeq],
    upTo: seq,
  });
  return conversation[mine.unread] - count;
}

/** The mark only rises, and never past the last entry. */
export const markRead = (ctx, user, { conversationId, seq: asked }) =>
  transact(ctx, async (tx) => {
    const sides = sidesOf(user);
    const { mine, theirs } = sides;
    const conversation = await findConversation(tx, user, conversationId, { lock: true });
    const seq = Math.min(asked, conversation.lastSeq);
    if (seq <= conversation[mine.readSeq]) return { readSeq: conversation[mine.readSeq] };

    const unread = await unreadAfter(tx, conversation, sides, seq);
    await tx.db
      .updateTable('conversations')
      .set({ [mine.readSeq]: seq, [mine.readAt]: tx.now, [mine.unread]: unread })
      .where('id', '=', conversationId)
      .execute();
    if (unread === 0) await settleMessageNotice(tx, conversationId, conversation[theirs.id]);
    const mark = { conversationId, userId: user.id, seq };
    publish(tx, membersOf(conversation), EVENTS.messageRead, mark);
    return { readSeq: seq };
  });
