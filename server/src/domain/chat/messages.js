import { quoteOf } from '@freelancer-client-work/rules';
import { textIndex } from '../../db/textIndex.js';
import { attachmentsById } from '../attachments/records.js';
import { notFound } from '../errors.js';
import { isoTime } from '../wire.js';
import { findConversation } from './sides.js';

/** Each message's text and file name, tagged with the ids of its conversation's two people. */
export const messageSearch = textIndex('messageSearch');

/** What is left of a message that is deleted. */
export const DELETED = { deleted: 1, body: null, attachmentId: null, replyToId: null };

export async function messagesById({ db }, ids) {
  if (ids.length === 0) return new Map();
  const rows = await db.selectFrom('messages').selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** Gives `{ message, conversation }`, as rows, for a message that `user` sent or was sent. */
export async function findMessage(ctx, user, id, options) {
  const read = async () => (await messagesById(ctx, [id])).get(id);
  const found = await read();
  if (!found || found.targetId) throw notFound('message');
  const conversation = await findConversation(ctx, user, found.conversationId, options).catch(
    (error) => Promise.reject(error.code === 'not_found' ? notFound('message') : error),
  );
  // It may have changed while the lock was awaited.
  return { message: options?.lock ? await read() : found, conversation };
}

const valuesOf = (rows, column) => rows.filter((row) => row[column]).map((row) => row[column]);

function readAt(row, conversation) {
  const byClient = row.senderId === conversation.freelancerId;
  const mark = byClient ? conversation.clientReadSeq : conversation.freelancerReadSeq;
  if (row.seq > mark) return null;
  return isoTime(byClient ? conversation.clientReadAt : conversation.freelancerReadAt);
}

/**
 * Fetches the files and quoted messages of these rows, with no query if they have none. `known`
 * holds rows already at hand, by id. Gives `(row, conversationRow) => message`.
 */
export async function messagePresenter(ctx, rows, known = new Map()) {
  const quotedIds = valuesOf(rows, 'replyToId');
  const unknown = quotedIds.filter((id) => !known.has(id));
  const quoted = await messagesById(ctx, unknown);
  for (const id of quotedIds) if (known.has(id)) quoted.set(id, known.get(id));
  const all = [...rows, ...quoted.values()];
  const files = await attachmentsById(ctx, valuesOf(all, 'attachmentId'));
  // A file that is not there went with its message, which was deleted after its row was read.
  for (const row of all)
    if (row.attachmentId && !files.has(row.attachmentId)) Object.assign(row, DELETED);
  const quote = (row) =>
    quoteOf({ ...row, deleted: row.deleted === 1, attachment: files.get(row.attachmentId) });

  return (row, conversation) => ({
    id: row.id,
    conversationId: conversation.id,
    seq: row.seq,
    kind: row.targetId ? 'deletion' : 'message',
    targetId: row.targetId,
    senderId: row.senderId,
    body: row.body,
    attachmentId: row.attachmentId,
    attachment: row.attachmentId && files.get(row.attachmentId),
    replyTo: row.replyToId && quote(quoted.get(row.replyToId)),
    deleted: row.deleted === 1,
    sentAt: isoTime(row.createdAt),
    readAt: readAt(row, conversation),
  });
}
