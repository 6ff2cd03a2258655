// How a conversation's record follows from events. Each gives `{ record, exact }`: where the
// record is not exact, only the server can count what is unread.
import { erase, isMessage } from './run.js';

function afterEntry(record, entry) {
  if (entry.seq <= record.lastSeq) return { record, exact: true };
  if (!isMessage(entry)) {
    const lastMessage = record.lastMessage && erase(record.lastMessage, new Set([entry.targetId]));
    return { record: { ...record, lastSeq: entry.seq, lastMessage }, exact: false };
  }
  const unread = entry.senderId === record.peer.id && entry.seq > record.readSeq;
  return {
    record: {
      ...record,
      lastSeq: entry.seq,
      lastMessage: entry,
      lastMessageAt: entry.sentAt,
      unreadCount: record.unreadCount + Number(unread),
    },
    exact: entry.seq === record.lastSeq + 1,
  };
}

function afterRead(record, { userId, seq }) {
  const mark = userId === record.peer.id ? 'peerReadSeq' : 'readSeq';
  if (seq <= record[mark]) return { record, exact: true };
  const raised = { ...record, [mark]: seq };
  if (mark === 'peerReadSeq') return { record: raised, exact: true };
  if (seq < record.lastSeq) return { record: raised, exact: record.unreadCount === 0 };
  return { record: { ...raised, unreadCount: 0 }, exact: seq === record.lastSeq };
}

/** `event` is an entry or a read mark. One that the record already reflects changes nothing. */
export const afterEvent = (record, event) => (event.kind ? afterEntry : afterRead)(record, event);
