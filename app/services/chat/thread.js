import { isMessage, lastSeq } from './run.js';
import { createStore } from './store.js';
import { createTimeline } from './timeline.js';
import { createTyping } from './typing.js';
import { createView } from './view.js';

/** One conversation. Its `controls` are what a screen gets; the rest is for the chat client. */
export function createThread(env, id, { cache, list, outbox, sender, readMarks, recentFiles }) {
  const conversation = createStore(list.recordOf(id));
  const typing = createTyping(env, id);
  // Counts, since the same conversation can be in the stack twice.
  let opened = 0;
  let shown = 0;
  let seenSeq = 0;

  const timeline = createTimeline(env, id, {
    cache,
    recentFiles,
    onEntries: outbox.reconcile,
    onDiverged() {
      seenSeq = 0;
      readMarks.drop(id);
    },
    onChange() {
      view.render();
      if (timeline.state.trusted) readMarks.send(id);
    },
  });

  const readSeq = () => Math.max(list.recordOf(id)?.readSeq ?? 0, readMarks.waitingAt(id));
  const view = createView(env, timeline, () => ({
    readSeq: readSeq(),
    peerReadSeq: list.recordOf(id)?.peerReadSeq ?? 0,
    unsent: outbox.itemsOf(id),
  }));

  const isOnScreen = () => shown > 0 && env.isForeground();

  function markSeen() {
    const { run, trusted } = timeline.state;
    if (!isOnScreen() || !run) return;
    // Deletion entries after the last message are never in view, and are read along with it.
    const seq = seenSeq >= run.findLast(isMessage)?.seq ? lastSeq(run) : seenSeq;
    const record = list.recordOf(id);
    const nothingUnread = record?.unreadCount === 0 && record.lastSeq >= seq;
    if (seq <= readSeq() || nothingUnread) return;
    readMarks.raise(id, seq);
    if (trusted) readMarks.send(id);
  }

  const sync = () => Promise.all([timeline.catchUp(), list.refetch(id)]);

  const controls = {
    conversation,
    timeline: view.store,
    peerTyping: typing.peerTyping,
    noteTyping: typing.note,
    loadOlder: view.loadOlder,
    loadNewer: view.loadNewer,
    jumpTo: view.jumpTo,
    jumpToLatest: view.jumpToLatest,
    reload: sync,
    retry: (messageId) => sender.retry([messageId]),
    retryAll: () => sender.retry(outbox.itemsOf(id).map((item) => item.id)),
    discard: outbox.remove,

    /** From mounting to unmounting. Gives the function that closes. */
    open({ seq } = {}) {
      opened += 1;
      seenSeq = 0;
      view.open(seq);
      sync();
      return () => {
        opened -= 1;
        if (opened === 0) view.close();
      };
    },

    /** From gaining focus to losing it. Gives the function that hides. */
    show() {
      shown += 1;
      markSeen();
      return () => void (shown -= 1);
    },

    markRead(seq) {
      // A mark covers all before it, including unread messages that have not been shown.
      if (view.standsIn()) return;
      seenSeq = Math.max(seenSeq, seq);
      markSeen();
    },

    async send(draft) {
      await outbox.add(id, draft, view.jumpToLatest);
      typing.stop();
    },

    /** A page of the messages that have a file, newest first. */
    async fetchFiles(params) {
      const page = await env.api.conversations.files(id, params);
      recentFiles.note(page.items);
      return page;
    },

    async remove(messageId) {
      await env.api.messages.remove(messageId);
      await sync();
    },
  };

  return {
    controls,
    timeline,
    typing,
    markSeen,
    isOnScreen,
    isOpen: () => opened > 0,

    receive(entry) {
      if (entry.senderId !== env.userId) typing.hearNothing();
      timeline.receive(entry);
      if (opened === 0) timeline.trim();
    },

    render() {
      conversation.set(list.recordOf(id));
      view.render();
    },
  };
}
