// The one line that a ConversationCard shows.
import { excerpt, messagePreview } from '@freelancer-client-work/rules';

const LINE = 120;
const BEFORE_MATCH = 14;

const leadOf = (message, userId) =>
  message.senderId === userId && !message.deleted ? 'You: ' : null;

/** What most needs attention: a failure, then a draft unless there is news, then the last message. */
export function latestLine({ lastMessage, unsent, unreadCount }, { draft, userId }) {
  if (unsent?.failure) return { lead: 'Not sent: ', alarming: true, text: messagePreview(unsent) };
  if (draft.trim() && unreadCount === 0) {
    return { lead: 'Draft: ', alarming: true, text: excerpt(draft, LINE) };
  }
  if (unsent) return { lead: 'Sending: ', text: messagePreview(unsent) };
  if (!lastMessage) return { text: 'No messages yet' };
  return { lead: leadOf(lastMessage, userId), text: messagePreview(lastMessage) };
}

// Letter for letter, so that a place in the result is the same place in the text.
const fold = (text) =>
  text.replace(/[^ -@[-~]/g, (letter) => letter.normalize('NFD').toLowerCase()[0]);

/** The part of a message, or of its file's name, where the search `q` found it. */
export function matchingLine(message, { q, userId }) {
  const lead = leadOf(message, userId);
  const [word] = fold(q).split(/\s/);
  const whole = [message.body, message.attachment?.fileName].join(' ').trim().replace(/\s+/g, ' ');
  const at = fold(whole).indexOf(word);
  if (at < 0) return { lead, text: messagePreview(message) };

  const end = at + word.length;
  const from = at > BEFORE_MATCH ? whole.indexOf(' ', at - BEFORE_MATCH) + 1 : 0;
  const before = at > BEFORE_MATCH ? `…${whole.slice(from || at, at)}` : whole.slice(0, at);
  return { lead, before, match: whole.slice(at, end), text: whole.slice(end, end + LINE) };
}
