import { EVENTS, readPayload, sendPayload, typingPayload } from '@freelancer-client-work/rules';
import { markRead } from '../domain/chat/reading.js';
import { sendMessage } from '../domain/chat/sending.js';
import { tellTyping } from '../domain/chat/typing.js';

/**
 * Every event that the app can send. An event is:
 *
 *   name
 *   payload   its zod schema
 *   limit     the rate that it counts against
 *   run(ctx, { user, payload, socketId })   gives the fields of its ack
 */
export const SOCKET_EVENTS = [
  { name: EVENTS.messageSend, payload: sendPayload, limit: 'messages', run: sendMessage },
  {
    name: EVENTS.messageRead,
    payload: readPayload,
    limit: 'chatSignals',
    run: (ctx, { user, payload }) => markRead(ctx, user, payload),
  },
  {
    name: EVENTS.typing,
    payload: typingPayload,
    limit: 'chatSignals',
    run: (ctx, { user, payload }) => tellTyping(ctx, user, payload),
  },
];
