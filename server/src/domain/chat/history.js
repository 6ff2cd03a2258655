import { prepared } from '../../db/prepared.js';
import { page } from '../wire.js';
import { presentSubject, selectConversations } from './conversations.js';
import { messagePresenter, messageSearch } from './messages.js';
import { findConversation, sidesOf } from './sides.js';

const entriesBetween = prepared((db, $) =>
  db
    .selectFrom('messages')
    .select(['id', 'seq', 'senderId', 'body', 'attachmentId', 'replyToId', 'targetId'])
    .select(['deleted', 'createdAt'])
    .where('conversationId', '=', $.id)
    .where('seq', '>=', $.first)
    .where('seq', '<=', $.last)
    .orderBy('seq'),
);

/** Numbers have no gaps, so a page is a range of them. */
function rangeOf({ lastSeq }, { since, before = Infinity, limit }) {
  const end = Math.min(before - 1, lastSeq);
  const first = since === undefined ? Math.max(1, end - limit + 1) : since + 1;
  const last = Math.min(first + limit - 1, end);
  return { first, last, hasMore: since === undefined ? first > 1 : last < end };
}

export async function listEntries(ctx, user, id, query) {
  const conversation = await findConversation(ctx, user, id);
  const { first, last, hasMore } = rangeOf(conversation, query);
  const rows = first <= last ? await entriesBetween(ctx, { id, first, last }) : [];
  const present = await messagePresenter(ctx, rows);
  return {
    items: rows.map((row) => present(row, conversation)),
    hasMore,
    lastSeq: conversation.lastSeq,
    readSeq: conversation[sidesOf(user).mine.readSeq],
  };
}

export async function listFiles(ctx, user, id, { cursor, limit }) {
  const conversation = await findConversation(ctx, user, id);
  const rows = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', id)
    .where('attachmentId', 'is not', null)
    .$if(cursor, (query) => query.where('n', '<', cursor[0]))
    .orderBy('n', 'desc')
    .limit(limit + 1)
    .execute();
  const present = await messagePresenter(ctx, rows);
  return page(rows, limit, (row) => present(row, conversation));
}

export async function searchMessages(ctx, user, { q, cursor, limit }) {
  const { db, engine } = ctx;
  const query = q && messageSearch.query(ctx, q, [user.id]);
  if (!query) return page([], limit);
  const hits = messageSearch.newest(engine, { query, before: cursor?.[0], rows: limit + 1 });
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('n', 'in', hits)
    .orderBy('n', 'desc')
    .execute();
  if (rows.length === 0) return page([], limit);

  const ids = rows.map(({ conversationId }) => conversationId);
  const conversations = await selectConversations(db)
    .where('conversations.id', 'in', ids)
    .execute();
  const present = await messagePresenter(ctx, rows);
  return page(rows, limit, (row) => {
    const conversation = conversations.find(({ id }) => id === row.conversationId);
    return { ...present(row, conversation), conversation: presentSubject(conversation, user) };
  });
}
