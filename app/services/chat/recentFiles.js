import { canDeleteMessage, HOUR, LARGEST_PAGE } from '@freelancer-client-work/rules';
import { oneAtATime } from './timing.js';

// The phone's clock may be ahead of the server's.
const SLACK = HOUR;

/**
 * Notes which file each message has, for as long as the message can be deleted. A deletion names
 * only the message, which may not be loaded by then, and a phone that was away may never fetch it.
 */
export function createRecentFiles(env, { cache }) {
  const notes = new Map();

  const changed = () => cache.save('recentFiles', () => [...notes.values()]);
  const isDeletable = (message, now) => canDeleteMessage(message, message.senderId, now - SLACK);

  function note(entries) {
    for (const { id, conversationId, seq, senderId, sentAt, attachmentId } of entries) {
      const message = { id, conversationId, seq, senderId, sentAt, attachmentId };
      if (!attachmentId || notes.has(id) || !isDeletable(message, env.clock.now())) continue;
      notes.set(id, message);
      changed();
    }
  }

  function forget({ id, attachmentId }) {
    env.files.forget(attachmentId);
    env.onFileDeleted(id);
    if (notes.delete(id)) changed();
  }

  /** The ids of the conversation's messages that still have a file, back to number `seq`. */
  async function fetchSurvivors(conversationId, seq) {
    const found = [];
    let cursor;
    do {
      const page = await env.api.conversations.files(conversationId, {
        cursor,
        limit: LARGEST_PAGE,
      });
      found.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor && found.at(-1).seq > seq);
    return new Set(found.map(({ id }) => id));
  }

  async function checkConversation(conversationId) {
    const askedAt = env.clock.now();
    const noted = [...notes.values()].filter((one) => one.conversationId === conversationId);
    const oldest = Math.min(...noted.map(({ seq }) => seq));
    const survivors = await fetchSurvivors(conversationId, oldest).catch((error) =>
      error.code === 'not_found' ? new Set() : Promise.reject(error),
    );
    if (env.signal.aborted) return;
    for (const message of noted.filter(({ id }) => notes.has(id))) {
      if (!survivors.has(message.id)) forget(message);
      else if (!isDeletable(message, askedAt) && notes.delete(message.id)) changed();
    }
  }

  async function checkAll() {
    const ids = new Set([...notes.values()].map(({ conversationId }) => conversationId));
    for (const id of ids) await checkConversation(id);
  }

  return {
    note,
    /** Removes this phone's copies of a deleted message's file. */
    forget,
    /** Asks the server about deletions that the phone may have missed. */
    check: oneAtATime(env, checkAll),

    forgetAmong(deletedIds) {
      for (const message of notes.values()) if (deletedIds.has(message.id)) forget(message);
    },

    async load() {
      for (const message of (await cache.load('recentFiles')) ?? []) notes.set(message.id, message);
    },
  };
}
