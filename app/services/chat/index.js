import { createCache } from './cache.js';
import { createList } from './list.js';
import { createListView } from './listView.js';
import { createOutbox } from './outbox.js';
import { createReadMarks } from './readMarks.js';
import { createRecentFiles } from './recentFiles.js';
import { createSender } from './sender.js';
import { keyed } from './store.js';
import { createSync } from './sync.js';
import { createThread } from './thread.js';
import { systemClock } from './timing.js';
import { createUploads } from './uploads.js';

/**
 * One person's chat. The database is the truth, the socket only makes it prompt, and the outbox
 * holds what the server has not confirmed. docs/chat.md has the design and what screens can call.
 * `parts` are `{ userId, api, socket, storage, files, newId, onFileDeleted(messageId) }`.
 */
export function createChat({ clock = systemClock, ...parts }) {
  const lifetime = new AbortController();
  let foreground = true;
  const env = {
    ...parts,
    clock,
    signal: lifetime.signal,
    isForeground: () => foreground,
  };

  function render() {
    listView.render();
    for (const thread of threads.made.values()) thread.render();
  }

  /** The conversations that are open, or have something to tell the server. */
  const idsInUse = () => [
    ...new Set([
      ...[...threads.made.keys()].filter((id) => threads(id).isOpen()),
      ...outbox.all().map((item) => item.conversationId),
      ...readMarks.conversationIds(),
    ]),
  ];

  const cache = createCache(env);
  const list = createList(env, { idsInUse, onChange: render });
  const readMarks = createReadMarks(env, { cache, onRead: list.hear, onChange: render });
  const recentFiles = createRecentFiles(env, { cache });
  const uploads = createUploads(env);
  const outbox = createOutbox(env, {
    onChange() {
      render();
      sender.pump();
    },
  });
  const sender = createSender(env, {
    outbox,
    uploads,
    onSent: (message) => sync.receive(message),
    onRefused: list.refetch,
  });
  const listView = createListView(list, { cache, outbox, readMarks });
  const threads = keyed((id) =>
    createThread(env, id, { cache, list, outbox, sender, readMarks, recentFiles }),
  );
  const sync = createSync(env, { cache, list, threads, sender, recentFiles, idsInUse });

  return {
    list: listView.store,
    unreadTotal: listView.unreadTotal,
    refreshList: list.refresh,
    loadMoreList: list.loadMore,
    startConversation: list.start,
    thread: (id) => threads(id).controls,
    progress: uploads.progress,
    onIncoming: sync.onIncoming,
    unsentCount: () => outbox.all().length,

    /** Loads what was saved. The socket is connected afterwards, and that starts the first sync. */
    async start() {
      await Promise.all([
        cache.start(),
        listView.load(),
        readMarks.load(),
        recentFiles.load(),
        outbox.load(),
      ]);
      render();
      sender.pump();
      sync.listen();
    },

    setForeground(inFront) {
      if (inFront === foreground) return;
      foreground = inFront;
      if (!inFront) return cache.flush();
      sync.syncAll();
      for (const thread of threads.made.values()) thread.markSeen();
    },

    close: () => lifetime.abort(),
  };
}
