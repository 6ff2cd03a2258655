// A conversation has one row for each person. It never quotes a message, which could be deleted,
// and raises no event, because `message:new` and `message:read` already say what happened.
import { randomUUID } from 'node:crypto';
import { MINUTE } from '@freelancer-client-work/rules';
import { sql } from 'kysely';

// Written into the statement, since a parameter cannot select the partial index.
const isAboutMessages = sql`type = 'message'`;

/** A subquery: when the unread row about a sender's messages was raised. It takes column names. */
export const unreadNoticeTime = (selectFrom, conversationId, senderId) =>
  selectFrom('notifications')
    .select('notifications.createdAt')
    .where(isAboutMessages)
    .whereRef('refId', '=', conversationId)
    .whereRef('actorId', '=', senderId)
    .where('read', '=', 0);

/** A burst of unread messages moves the row to the top once a minute, not once each. */
export const isNoticeDue = (tx, noticedAt, unreadBefore) =>
  unreadBefore === 0 || noticedAt === null || tx.now - noticedAt > MINUTE;

/** Raises the other person's row for each `{ user, conversation }` that sent a message. */
export async function noticeMessages({ db, now }, sends) {
  if (sends.length === 0) return;
  const senders = [...new Set(sends.map(({ user }) => user.id))];
  const conversationIds = [...new Set(sends.map(({ conversation }) => conversation.id))];
  const subjects = await db
    .selectFrom('conversations')
    .innerJoin('users as sender', (join) =>
      join.on(sql`sender.id in (conversations."clientId", conversations."freelancerId")`),
    )
    .leftJoin('jobs', 'jobs.id', 'conversations.jobId')
    .select(['conversations.id', 'conversations.clientId', 'conversations.freelancerId'])
    .select(['sender.id as senderId', 'sender.displayName', 'jobs.title'])
    .where('conversations.id', 'in', conversationIds)
    .where('sender.id', 'in', senders)
    .execute();
  const sent = new Set(sends.map(({ user, conversation }) => user.id + conversation.id));
  const rows = subjects
    .filter(({ senderId, id }) => sent.has(senderId + id))
    .map(({ id, clientId, freelancerId, senderId, displayName, title }) => ({
      id: randomUUID(),
      userId: senderId === clientId ? freelancerId : clientId,
      actorId: senderId,
      type: 'message',
      refId: id,
      title: `${displayName} sent you a message`,
      body: title ?? 'Direct message',
      createdAt: now,
    }));
  await db
    .insertInto('notifications')
    .values(rows)
    .onConflict((clash) =>
      clash
        .columns(['refId', 'actorId'])
        .where(isAboutMessages)
        .doUpdateSet(({ ref }) => ({
          title: ref('excluded.title'),
          body: ref('excluded.body'),
          createdAt: now,
          read: 0,
        })),
    )
    .execute();
}

/** Marks as read the row about what `senderId` sent in a conversation. */
export const settleMessageNotice = ({ db }, conversationId, senderId) =>
  db
    .updateTable('notifications')
    .set({ read: 1 })
    .where(isAboutMessages)
    .where('refId', '=', conversationId)
    .where('actorId', '=', senderId)
    .execute();
