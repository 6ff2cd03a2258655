import { prepared } from '../../db/prepared.js';
import { notFound } from '../errors.js';
import { dealsOf } from '../standing.js';
import { isoTime } from '../wire.js';
import { messagePresenter } from './messages.js';
import { closedReason, sidesOf } from './sides.js';

export const selectConversations = (db) =>
  db
    .selectFrom('conversations')
    .innerJoin('users as client', 'client.id', 'conversations.clientId')
    .innerJoin('users as freelancer', 'freelancer.id', 'conversations.freelancerId')
    .leftJoin('jobs', 'jobs.id', 'conversations.jobId')
    .selectAll('conversations')
    .select(['client.displayName as clientName', 'freelancer.displayName as freelancerName'])
    .select('jobs.title as jobTitle');

/** Whom and what a conversation is about. */
export function presentSubject(row, user) {
  const { theirs } = sidesOf(user);
  return {
    id: row.id,
    peer: { id: row[theirs.id], displayName: row[theirs.name] },
    job: row.jobId && { id: row.jobId, title: row.jobTitle },
  };
}

const LAST_MESSAGE = { id: 'uuid', lastMessageSeq: 'integer' };

/** By the numbers already read, so that a message sent meanwhile is not shown without its count. */
const lastMessagesOf = prepared((db, $, engine) =>
  db
    .selectFrom(engine.rowsOf($.rows, LAST_MESSAGE).as('last'))
    .innerJoin('messages', (join) =>
      join.onRef('conversationId', '=', 'last.id').onRef('seq', '=', 'last.lastMessageSeq'),
    )
    .selectAll('messages'),
);

/** Those of `ids` that `user` is in, as they are sent, by id. */
export async function conversationsById(ctx, user, ids) {
  if (ids.length === 0) return new Map();
  const { mine, theirs } = sidesOf(user);
  const found = await selectConversations(ctx.db).where('conversations.id', 'in', ids).execute();
  const rows = found.filter((row) => row[mine.id] === user.id);
  const aboutJobs = rows.filter(({ jobId }) => jobId);
  const [lastMessages, deals] = await Promise.all([
    lastMessagesOf(ctx, { rows: JSON.stringify(rows, Object.keys(LAST_MESSAGE)) }),
    dealsOf(ctx, aboutJobs, user.role),
  ]);
  const presentMessage = await messagePresenter(ctx, lastMessages);

  function present(row) {
    const last = lastMessages.find(({ conversationId }) => conversationId === row.id);
    return {
      ...presentSubject(row, user),
      clientId: row.clientId,
      freelancerId: row.freelancerId,
      jobId: row.jobId,
      lastMessage: last ? presentMessage(last, row) : null,
      lastMessageAt: isoTime(row.lastMessageAt),
      lastSeq: row.lastSeq,
      readSeq: row[mine.readSeq],
      peerReadSeq: row[theirs.readSeq],
      unreadCount: row[mine.unread],
      canSend: !closedReason(row, user),
      closedReason: closedReason(row, user),
      deal: deals[aboutJobs.indexOf(row)] ?? null,
    };
  }
  return new Map(rows.map((row) => [row.id, present(row)]));
}

export async function readConversation(ctx, user, id) {
  const conversation = (await conversationsById(ctx, user, [id])).get(id);
  if (!conversation) throw notFound('conversation');
  return conversation;
}
