import { CLOSED_NOTICES, EVENTS } from '@freelancer-client-work/rules';
import { groupCommit } from '../../db/groupCommit.js';
import { prepared } from '../../db/prepared.js';
import { claimAttachment } from '../attachments/records.js';
import { conflict, notFound, Refusal } from '../errors.js';
import { isNoticeDue, noticeMessages, unreadNoticeTime } from '../notifications/messages.js';
import { messagePresenter, messagesById, messageSearch } from './messages.js';
import { closedReason, isMember, membersOf, sidesOf } from './sides.js';

const ASKED = { i: 'integer', id: 'uuid', conversationId: 'uuid', senderId: 'uuid' };
const STORED = {
  id: 'uuid',
  conversationId: 'uuid',
  seq: 'integer',
  senderId: 'uuid',
  body: 'text',
  attachmentId: 'uuid',
  replyToId: 'uuid',
  createdAt: 'bigint',
};
const COUNTED = {
  lastSeq: 'integer',
  lastMessageSeq: 'integer',
  lastMessageAt: 'bigint',
  clientUnread: 'integer',
  freelancerUnread: 'integer',
};

/** A row for each send whose conversation exists. Locking in order keeps processes from deadlock. */
const lockConversations = prepared((db, $, engine) =>
  db
    .selectFrom(engine.rowsOf($.sends, ASKED).as('send'))
    .innerJoin('conversations', 'conversations.id', 'send.conversationId')
    .selectAll('conversations')
    .select(({ selectFrom }) => [
      'send.i',
      selectFrom('messages').select('id').whereRef('messages.id', '=', 'send.id').as('takenId'),
      unreadNoticeTime(selectFrom, 'conversations.id', 'send.senderId').as('noticedAt'),
    ])
    .orderBy('conversations.id')
    .forNoKeyUpdate('conversations'),
);

const insertMessages = prepared((db, $, engine) =>
  db
    .insertInto('messages')
    .columns(Object.keys(STORED))
    .expression(db.selectFrom(engine.rowsOf($.rows, STORED).as('message')).selectAll())
    .returning(['n', 'id']),
);

const updateConversations = prepared((db, $, engine) =>
  db
    .updateTable('conversations')
    .from(engine.rowsOf($.rows, { id: 'uuid', ...COUNTED }).as('counted'))
    .set(({ ref }) =>
      Object.fromEntries(Object.keys(COUNTED).map((name) => [name, ref(`counted.${name}`)])),
    )
    .whereRef('conversations.id', '=', 'counted.id'),
);

/** Gives each send its locked `conversation`, and gives the stored messages that they name. */
async function gather(tx, sends) {
  const asked = sends.map(({ user, payload: { id, conversationId } }, i) => {
    return { i, id, conversationId, senderId: user.id };
  });
  const conversations = new Map();
  const named = [];
  for (const row of await lockConversations(tx, { sends: JSON.stringify(asked) })) {
    if (!conversations.has(row.id)) conversations.set(row.id, row);
    const send = sends[row.i];
    send.conversation = conversations.get(row.id);
    send.noticedAt = row.noticedAt;
    if (row.takenId) named.push(row.takenId);
    if (send.payload.replyToId) named.push(send.payload.replyToId);
  }
  return messagesById(tx, named);
}

/** The row that an earlier send with this id stored, if any. Refuses a send that may not be made. */
function checkSend({ user, payload, conversation }, known) {
  if (!isMember(conversation, user)) throw notFound('conversation');
  const isHere = (row) => row?.conversationId === conversation.id && !row.targetId;

  const earlier = known.get(payload.id);
  if (isHere(earlier) && earlier.senderId === user.id) return earlier;
  if (earlier) throw conflict('That message id is already in use.');

  const reason = closedReason(conversation, user);
  if (reason) {
    throw new Refusal(reason === 'peer_deleted' ? 'forbidden' : 'blocked', CLOSED_NOTICES[reason]);
  }
  if (payload.replyToId && !isHere(known.get(payload.replyToId))) throw notFound('quoted message');
}

const claimFile = (tx, { user, payload, conversation }) =>
  claimAttachment(tx, {
    id: payload.attachmentId,
    ownerId: user.id,
    readerId: conversation[sidesOf(user).theirs.id],
  });

/** Takes the conversation's next number, in memory, and gives the row to store. */
function number(tx, { user, payload, conversation }) {
  const { theirs } = sidesOf(user);
  conversation.lastSeq += 1;
  conversation.lastMessageSeq = conversation.lastSeq;
  conversation.lastMessageAt = tx.now;
  conversation[theirs.unread] += 1;
  return {
    id: payload.id,
    conversationId: conversation.id,
    seq: conversation.lastSeq,
    senderId: user.id,
    body: payload.body,
    attachmentId: payload.attachmentId ?? null,
    replyToId: payload.replyToId ?? null,
    targetId: null,
    createdAt: tx.now,
  };
}

async function store(tx, accepted) {
  const rows = JSON.stringify(accepted.map(({ row }) => row));
  const numbers = new Map((await insertMessages(tx, { rows })).map(({ id, n }) => [id, n]));
  await messageSearch.add(
    tx,
    accepted.map(({ conversation, message }) => ({
      n: numbers.get(message.id),
      text: `${message.body ?? ''} ${message.attachment?.fileName ?? ''}`,
      tags: membersOf(conversation),
    })),
  );
  const changed = [...new Set(accepted.map(({ conversation }) => conversation))];
  await updateConversations(tx, { rows: JSON.stringify(changed, ['id', ...Object.keys(COUNTED)]) });
  const due = accepted.filter(({ noticeDue }) => noticeDue);
  await noticeMessages(tx, due);

  tx.afterCommit(() => {
    for (const { conversation, message, socketId } of accepted) {
      tx.publisher.emit(membersOf(conversation), EVENTS.messageNew, message, socketId);
    }
  });
}

/** Four statements for any number of text messages. Files, quotes and repeats add their own. */
async function sendGroup(tx, requests) {
  const sends = requests.map((request) => ({ ...request }));
  const known = await gather(tx, sends);
  const accepted = [];
  for (const send of sends) {
    const { user, payload, conversation } = send;
    try {
      send.row = checkSend(send, known);
      if (send.row) continue;
      if (payload.attachmentId) await claimFile(tx, send);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      send.refusal = error;
      continue;
    }
    send.noticeDue = isNoticeDue(tx, send.noticedAt, conversation[sidesOf(user).theirs.unread]);
    send.row = number(tx, send);
    known.set(payload.id, send.row);
    accepted.push(send);
  }

  const answered = sends.filter(({ row }) => row);
  const rows = answered.map(({ row }) => row);
  const present = await messagePresenter(tx, rows, known);
  for (const send of answered) send.message = present(send.row, send.conversation);
  if (accepted.length > 0) await store(tx, accepted);
  return sends.map(({ message, refusal }) => refusal ?? { message });
}

/** `(ctx, { user, payload, socketId })` gives `{ message }` once it is on disk. */
export const sendMessage = groupCommit(sendGroup);
