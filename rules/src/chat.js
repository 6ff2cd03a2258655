import { z } from 'zod';
import { id, text, verbatimText } from './fields.js';
import { excerpt, formatCount } from './text.js';
import { HOUR, SECOND } from './time.js';

export const MESSAGE_LENGTH = 10_000;
export const REPORT_LENGTH = 1000;
const DELETE_WINDOW = HOUR;
/** How long a message sends itself before it waits for Retry. */
export const SEND_DEADLINE = 30 * SECOND;

const PREVIEW_LENGTH = 120;
// Blank space around a message is kept but not counted. This keeps it inside one socket frame.
const UNTRIMMED_LENGTH = 2 * MESSAGE_LENGTH + 1000;

/** Why nothing more can be sent in a conversation, by its `closedReason`. */
export const CLOSED_NOTICES = {
  blocked_by_you: 'You blocked this person. Unblock them to send a message.',
  blocked_by_peer: 'This person is not taking messages from you.',
  peer_deleted: 'This person has deleted their account.',
};

export const BLANK_MESSAGE = 'Write a message or attach a file.';

/** A message's text, kept as typed. A blank one becomes `null`. */
export const messageBody = verbatimText('A message', { max: MESSAGE_LENGTH })
  .refine(
    (body) => body.length <= UNTRIMMED_LENGTH,
    `A message can have at most ${formatCount(MESSAGE_LENGTH)} characters.`,
  )
  .nullish()
  .transform((body) => (body?.trim() ? body : null));

const UNREADABLE = { error: 'That request could not be read.' };

export const sendPayload = z
  .object(
    {
      id,
      conversationId: id,
      body: messageBody,
      attachmentId: id.nullish(),
      replyToId: id.nullish(),
    },
    UNREADABLE,
  )
  .refine(({ body, attachmentId }) => body || attachmentId, {
    path: ['body'],
    error: BLANK_MESSAGE,
  });

export const messageNumber = z.int('That is not a message number.').min(0);

export const readPayload = z.object({ conversationId: id, seq: messageNumber }, UNREADABLE);

export const typingPayload = z.object({ conversationId: id }, UNREADABLE);

export const startConversationForm = z.object({ userId: id, jobId: id.nullish() });

export const reportForm = z.object({ reason: text('The reason', { min: 1, max: REPORT_LENGTH }) });

/** `sentAt` is an ISO time or epoch milliseconds. An unconfirmed message has no `seq`. */
export const canDeleteMessage = ({ seq, senderId, deleted, sentAt }, userId, now) =>
  seq !== null &&
  senderId === userId &&
  !deleted &&
  now - new Date(sentAt).getTime() <= DELETE_WINDOW;

/** One line for a message in a list, a banner or a quote. An unconfirmed one has a `file`. */
export function messagePreview({ body, attachment, file = null, deleted }) {
  if (deleted) return 'Message deleted';
  if (body) return excerpt(body, PREVIEW_LENGTH);
  const { mimeType, fileName } = attachment ?? file;
  return mimeType.startsWith('image/') ? 'Photo' : excerpt(fileName, PREVIEW_LENGTH);
}

/** The `replyTo` of a message that answers this one. */
export const quoteOf = (message) => ({
  id: message.id,
  seq: message.seq,
  senderId: message.senderId,
  excerpt: message.deleted ? null : messagePreview(message),
  deleted: message.deleted,
});
