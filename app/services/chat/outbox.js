import { BLANK_MESSAGE, messageBody, quoteOf } from '@freelancer-client-work/rules';
import { erase } from './run.js';

const VERSION = 1;
const PREFIX = 'outbox:';

/**
 * What the server has not confirmed, oldest first. Each item is saved under its own key:
 *
 *   version, id, conversationId, senderId, body, file, replyTo, writtenAt
 *   order      its place in the queue, which no clock can change
 *   queuedAt   when its 30 s began
 *   uploaded   whether the server has its file
 *   failure    null while it is sending, then `{ code, message, retryable }`
 */
export function createOutbox(env, { onChange }) {
  const storage = env.storage.own;
  const items = new Map();
  const unsaved = new Set();
  let lastOrder = 0;

  // Only the first write must succeed. If a later one is lost, the server ignores the repeat.
  const ignore = () => {};

  function update(id, changes) {
    if (!items.has(id)) return;
    const item = { ...items.get(id), ...changes };
    items.set(id, item);
    storage.set(PREFIX + id, item).catch(ignore);
    onChange();
  }

  function take(id) {
    const item = items.get(id);
    if (!item) return null;
    items.delete(id);
    storage.remove(PREFIX + id).catch(ignore);
    onChange();
    return item;
  }

  function remove(id) {
    const file = take(id)?.file;
    if (file) env.files.release(file);
  }

  /** Each file is a message of its own. The text and the quote go with the first. */
  function compose(conversationId, { body, files = [], replyTo }) {
    const { data: text, error } = messageBody.safeParse(body);
    if (error) throw new Error(error.issues[0].message);
    if (!text && files.length === 0) throw new Error(BLANK_MESSAGE);
    const now = env.clock.now();
    return (files.length > 0 ? files : [null]).map((file, i) => ({
      version: VERSION,
      id: env.newId(),
      conversationId,
      senderId: env.userId,
      body: i === 0 ? text : null,
      file,
      replyTo: i === 0 && replyTo ? quoteOf(replyTo) : null,
      writtenAt: now,
      order: (lastOrder += 1),
      queuedAt: now,
      uploaded: false,
      failure: null,
    }));
  }

  const all = () => [...items.values()];

  return {
    all,
    update,
    remove,
    get: (id) => items.get(id),
    isSaved: ({ id }) => !unsaved.has(id),
    itemsOf: (conversationId) => all().filter((item) => item.conversationId === conversationId),

    /** The bubbles show at once, after `onAccepted`, and may be sent once they are saved. */
    async add(conversationId, draft, onAccepted) {
      const added = compose(conversationId, draft);
      for (const item of added) {
        items.set(item.id, item);
        unsaved.add(item.id);
      }
      onAccepted();
      onChange();
      try {
        await Promise.all(added.map((item) => storage.set(PREFIX + item.id, item)));
      } catch (cause) {
        for (const { id } of added) take(id);
        throw new Error('This phone could not save the message. Free some space and try again.', {
          cause,
        });
      } finally {
        for (const { id } of added) unsaved.delete(id);
      }
      onChange();
    },

    /** Drops the items that are among the server's `entries`, and quotes of deleted messages. */
    reconcile(entries, deletedIds) {
      for (const { id } of entries) remove(id);
      for (const item of all()) {
        const { replyTo } = erase(item, deletedIds);
        if (replyTo !== item.replyTo) update(item.id, { replyTo });
      }
    },

    async load() {
      const saved = await Promise.all((await storage.keys(PREFIX)).map((key) => storage.get(key)));
      // An item in a later release's format stays in storage, untouched.
      const readable = saved.filter((item) => item?.version === VERSION);
      for (const item of readable.sort((a, b) => a.order - b.order)) {
        items.set(item.id, item);
        lastOrder = item.order;
      }
    },
  };
}
