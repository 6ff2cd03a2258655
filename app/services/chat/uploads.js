import { createStore, keyed } from './store.js';

/** The uploads under way, one at a time in each conversation. */
export function createUploads(env) {
  const progress = keyed(() => createStore(null));
  const active = new Map();

  env.signal.addEventListener('abort', () => {
    for (const { controller } of active.values()) controller.abort();
  });

  return {
    progress,
    /** The outbox item whose file is going up in this conversation. */
    activeIn: (conversationId) => active.get(conversationId)?.item,

    /** Gives `{ error }`, or `{}` once the server has the file, or null if it was cancelled. */
    async upload(item) {
      const controller = new AbortController();
      const { signal } = controller;
      const onProgress = (fraction) => signal.aborted || progress(item.id).set(fraction);
      active.set(item.conversationId, { item, controller });
      onProgress(0);
      const error = await env.files.upload(item.file, { onProgress, signal }).then(
        () => undefined,
        (reason) => reason,
      );
      active.delete(item.conversationId);
      progress(item.id).set(null);
      return signal.aborted ? null : { error };
    },

    cancelUnless(isWanted) {
      for (const { item, controller } of active.values()) if (!isWanted(item)) controller.abort();
    },
  };
}
