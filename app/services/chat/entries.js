// What a screen draws. Each entry is made once, so that a bubble is redrawn only when it changes.
import { isMessage } from './run.js';

const made = new WeakMap();

function once(source, state, make) {
  if (made.get(source)?.state !== state) made.set(source, { ...make(), state });
  return made.get(source);
}

export const unconfirmedEntry = (item) =>
  once(item, item.failure ? 'failed' : 'sending', () => ({
    id: item.id,
    conversationId: item.conversationId,
    seq: null,
    kind: 'message',
    senderId: item.senderId,
    body: item.body,
    attachment: null,
    file: item.file,
    uploaded: item.uploaded,
    replyTo: item.replyTo,
    deleted: false,
    sentAt: new Date(item.writtenAt).toISOString(),
    failure: item.failure,
  }));

/** A timeline's messages, followed by what this person has sent that is not among them yet. */
export function entriesOf({ run, past, early }, { userId, peerReadSeq, unsent }) {
  const confirmed = (message) => {
    const seen = message.senderId === userId && message.seq <= peerReadSeq;
    return once(message, seen ? 'seen' : 'sent', () => message);
  };
  if (past) return past.filter(isMessage).map(confirmed);

  const entries = (run ?? []).filter(isMessage).map(confirmed);
  const ownEarly = [...early.values()]
    .filter((entry) => isMessage(entry) && entry.senderId === userId)
    .sort((a, b) => a.seq - b.seq);
  for (const entry of [...ownEarly.map(confirmed), ...unsent.map(unconfirmedEntry)]) {
    if (!entries.some(({ id }) => id === entry.id)) entries.push(entry);
  }
  return entries;
}
