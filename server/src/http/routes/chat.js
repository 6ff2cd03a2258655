import {
  messageNumber,
  reportForm,
  searchText,
  startConversationForm,
} from '@freelancer-client-work/rules';
import { z } from 'zod';
import { block, listBlocked, unblock } from '../../domain/chat/blocks.js';
import { readConversation } from '../../domain/chat/conversations.js';
import { deleteMessage } from '../../domain/chat/deleting.js';
import { listEntries, listFiles, searchMessages } from '../../domain/chat/history.js';
import { listConversations } from '../../domain/chat/listing.js';
import { reportMessage } from '../../domain/chat/reports.js';
import { startConversation } from '../../domain/chat/starting.js';
import { count, listOf, pageSize, paging, person, time, uuid } from '../shapes.js';
import { attachmentRecord } from './attachments.js';

const HISTORY_PAGE = 50;

const words = z.string().nullable();

const messageRecord = z.object({
  id: uuid,
  conversationId: uuid,
  seq: count,
  kind: z.string().meta({ description: 'message, or deletion: `targetId` was deleted' }),
  targetId: uuid.nullable(),
  senderId: uuid,
  body: words,
  attachmentId: uuid.nullable(),
  attachment: attachmentRecord.nullable(),
  replyTo: z
    .object({ id: uuid, seq: count, senderId: uuid, excerpt: words, deleted: z.boolean() })
    .nullable(),
  deleted: z.boolean(),
  sentAt: time,
  readAt: time.nullable(),
});

const subject = z.object({
  id: uuid,
  peer: person,
  job: z.object({ id: uuid, title: z.string() }).nullable(),
});

const conversationRecord = subject.extend({
  clientId: uuid,
  freelancerId: uuid,
  jobId: uuid.nullable(),
  lastMessage: messageRecord.nullable(),
  lastMessageAt: time.nullable(),
  lastSeq: count,
  readSeq: count,
  peerReadSeq: count,
  unreadCount: count,
  canSend: z.boolean(),
  closedReason: words.meta({ description: 'blocked_by_you, blocked_by_peer or peer_deleted' }),
  deal: z.object({ type: z.string(), id: uuid, status: z.string() }).nullable(),
});

const seq = z.coerce.number('That is not a message number.').pipe(messageNumber).optional();

export const chatRoutes = [
  {
    method: 'POST',
    url: '/conversations',
    summary: 'Open the conversation with a person, about a job or direct',
    limit: 'newConversations',
    body: startConversationForm,
    response: conversationRecord,
    run: (ctx, { user, body }) => startConversation(ctx, user, body),
  },
  {
    method: 'GET',
    url: '/conversations',
    summary: 'List your conversations, or search them by person and job',
    query: z.object({ q: searchText.optional(), ...paging(2) }),
    response: listOf(conversationRecord).extend({ unreadTotal: count, unreadFurther: count }),
    run: (ctx, { user, query }) => listConversations(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/conversations/:id',
    summary: 'Read a conversation',
    response: conversationRecord,
    run: (ctx, { user, params }) => readConversation(ctx, user, params.id),
  },
  {
    method: 'GET',
    url: '/conversations/:id/messages',
    summary: 'Read a page of entries, oldest first: since a number, before one, or the newest',
    query: z.object({ since: seq, before: seq, limit: pageSize(HISTORY_PAGE) }),
    response: z.object({
      items: z.array(messageRecord),
      hasMore: z.boolean(),
      lastSeq: count,
      readSeq: count,
    }),
    run: (ctx, { user, params, query }) => listEntries(ctx, user, params.id, query),
  },
  {
    method: 'GET',
    url: '/conversations/:id/files',
    summary: 'List the messages that have a file, newest first',
    query: z.object(paging()),
    response: listOf(messageRecord),
    run: (ctx, { user, params, query }) => listFiles(ctx, user, params.id, query),
  },
  {
    method: 'GET',
    url: '/messages',
    summary: 'Search your messages by text and file name, newest first',
    query: z.object({ q: searchText.optional(), ...paging() }),
    response: listOf(messageRecord.extend({ conversation: subject })),
    run: (ctx, { user, query }) => searchMessages(ctx, user, query),
  },
  {
    method: 'DELETE',
    url: '/messages/:id',
    summary: 'Delete your message for both people, within an hour',
    run: (ctx, { user, params }) => deleteMessage(ctx, user, params.id),
  },
  {
    method: 'POST',
    url: '/messages/:id/report',
    summary: 'Report a message to the operator',
    limit: 'reports',
    body: reportForm,
    run: (ctx, { user, params, body }) => reportMessage(ctx, user, params.id, body),
  },
  {
    method: 'GET',
    url: '/blocks',
    summary: 'List the people you have blocked',
    query: z.object(paging()),
    response: listOf(person),
    run: (ctx, { user, query }) => listBlocked(ctx, user, query),
  },
  {
    method: 'PUT',
    url: '/blocks/:userId',
    summary: 'Block a person',
    run: (ctx, { user, params }) => block(ctx, user, params.userId),
  },
  {
    method: 'DELETE',
    url: '/blocks/:userId',
    summary: 'Unblock a person',
    run: (ctx, { user, params }) => unblock(ctx, user, params.userId),
  },
];
