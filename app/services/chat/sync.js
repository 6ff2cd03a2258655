import { EVENTS } from '@freelancer-client-work/rules';
import { isMessage } from './run.js';

const DEAL_RESOURCES = ['invitation', 'proposal', 'offer', 'contract'];

/** Keeps the list and the threads level with the server. It listens first, and then fetches. */
export function createSync(env, { cache, list, threads, sender, recentFiles, idsInUse }) {
  const incomingListeners = new Set();

  async function syncAll() {
    sender.pump();
    recentFiles.check();
    const inUse = idsInUse();
    await Promise.all([list.refresh(), ...inUse.map((id) => threads(id).controls.reload())]);
    // What is saved for reading offline may have grown, or hold a message that was deleted.
    for (const [id, seq] of cache.savedRuns()) {
      const record = list.recordOf(id);
      if (record && record.lastSeq !== seq) await threads(id).timeline.catchUp();
    }
  }

  function startAfresh() {
    for (const thread of threads.made.values()) thread.timeline.distrust();
    syncAll();
  }

  async function receive(message) {
    const id = message.conversationId;
    const listed = list.hear(message);
    threads(id).receive(message);
    if (!isMessage(message) || message.senderId === env.userId) return;

    await listed;
    const conversation = list.recordOf(id);
    if (!conversation || env.signal.aborted) return;
    const incoming = { message, conversation, onScreen: threads(id).isOnScreen() };
    for (const listener of incomingListeners) listener(incoming);
  }

  function changed({ resource, id }) {
    if (DEAL_RESOURCES.includes(resource)) idsInUse().forEach(list.refetch);
    if (resource !== 'conversation') return;
    if (list.recordOf(id)) list.refetch(id);
    else list.refresh();
  }

  const handlers = Object.entries({
    connect: startAfresh,
    // The list must not wait for ever on a socket that cannot connect.
    connect_error: () => list.state.loaded || list.refresh(),
    [EVENTS.resync]: startAfresh,
    [EVENTS.messageNew]: receive,
    [EVENTS.messageRead]: list.hear,
    [EVENTS.changed]: changed,
    [EVENTS.typing]: ({ conversationId }) => threads.made.get(conversationId)?.typing.hear(),
  });

  return {
    syncAll,
    receive,

    listen() {
      if (env.signal.aborted) return;
      for (const [event, handler] of handlers) env.socket.on(event, handler);
      env.signal.addEventListener('abort', () => {
        for (const [event, handler] of handlers) env.socket.off(event, handler);
      });
    },

    onIncoming(listener) {
      incomingListeners.add(listener);
      return () => incomingListeners.delete(listener);
    },
  };
}
