import { randomUUID } from 'node:crypto';
import { canDeleteMessage, EVENTS } from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { destroyAttachments } from '../attachments/records.js';
import { publish } from '../changes.js';
import { conflict, notFound } from '../errors.js';
import { settleMessageNotice } from '../notifications/messages.js';
import { DELETED, findMessage, messagePresenter, messageSearch } from './messages.js';
import { membersOf, sidesOf } from './sides.js';

async function empty(tx, message) {
  await tx.db.updateTable('messages').set(DELETED).where('n', '=', message.n).execute();
  await messageSearch.remove(tx, [message.n]);
  if (message.attachmentId) await destroyAttachments(tx, [message.attachmentId]);
}

/** The deletion takes the next number, so that a phone that was offline meets it in catching up. */
async function appendDeletion(tx, user, message, conversation) {
  const { theirs } = sidesOf(user);
  const seq = conversation.lastSeq + 1;
  const unread = conversation[theirs.unread] - Number(message.seq > conversation[theirs.readSeq]);
  await tx.db
    .updateTable('conversations')
    .set({ lastSeq: seq, [theirs.unread]: unread })
    .where('id', '=', conversation.id)
    .execute();
  if (unread === 0) await settleMessageNotice(tx, conversation.id, user.id);
  return tx.db
    .insertInto('messages')
    .values({
      id: randomUUID(),
      conversationId: conversation.id,
      seq,
      senderId: user.id,
      targetId: message.id,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirst();
}

export const deleteMessage = (ctx, user, id) =>
  transact(ctx, async (tx) => {
    const { message, conversation } = await findMessage(tx, user, id, { lock: true });
    if (message.senderId !== user.id) throw notFound('message');
    if (message.deleted) return;
    if (!canDeleteMessage({ ...message, sentAt: message.createdAt }, user.id, tx.now)) {
      throw conflict('A message can be deleted for an hour after it was sent.');
    }
    await empty(tx, message);
    const entry = await appendDeletion(tx, user, message, conversation);
    const present = await messagePresenter(tx, [entry]);
    publish(tx, membersOf(conversation), EVENTS.messageNew, present(entry, conversation));
  });
