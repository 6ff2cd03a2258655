import { focusManager, onlineManager } from '@tanstack/react-query';
import { ApiError } from '../../api/errors';
import { createStore } from '../../utils/store';
import { createBudget } from './budget';
import { transfer } from './transfer';

const THUMBNAIL_BYTES = 80_000;
const IDLE = { uri: null, progress: null, error: null };

export const FILE_GONE = {
  code: 'file_gone',
  message: 'This file is no longer on this device. Attach it again.',
};
const NO_ROOM = { code: 'no_room', message: 'This device has no room for the file.' };

function keyOf({ id, local }, thumbnail) {
  if (local) return `${id}-own`;
  return thumbnail ? `${id}-thumbnail` : id;
}

/** Names one copy of a file on this device. A file that is not yet sent has no thumbnail. */
export const copyName = (file, thumbnail = false) => ({
  key: keyOf(file, thumbnail),
  file,
  thumbnail: thumbnail && !file.local,
});

/** The copies of files on this device, downloaded when they are first wanted. */
export function createCopies({ disk, storage, signal }) {
  const copies = new Map();
  const budget = createBudget(storage.cache, drop);

  async function drop(key) {
    await copies.get(key)?.reset();
    await disk.remove({ key });
  }

  async function fetchCopy(name, options) {
    const { key, file, thumbnail } = name;
    const noteUse = () => budget.noteUse(key, thumbnail ? THUMBNAIL_BYTES : file.sizeBytes);
    const found = await disk.find(name);
    if (file.local) return found ?? Promise.reject(new ApiError(FILE_GONE));
    if (found) {
      noteUse().catch(() => {});
      return found;
    }
    try {
      await transfer((link) => disk.download(name, link), options);
      await noteUse();
      // The session may have ended, and wiped its files, while the last bytes were written.
      if (signal.aborted) await disk.remove(name);
      return await disk.find(name);
    } catch (error) {
      await disk.remove(name);
      throw error instanceof ApiError ? error : new ApiError(NO_ROOM);
    }
  }

  function createCopy(name) {
    const state = createStore(IDLE);
    let attempt = null;
    let watchers = 0;

    async function run(controller, earlier) {
      // A cancelled attempt must have cleared its folder before the next one writes there.
      await earlier?.catch(() => {});
      try {
        const uri = await fetchCopy(name, {
          signals: [signal, controller.signal],
          onProgress: (progress) => state.set({ ...IDLE, progress }),
        });
        if (uri !== state.get().uri) state.set({ ...IDLE, uri });
        return uri;
      } catch (error) {
        state.set(error.code === 'cancelled' ? IDLE : { ...IDLE, error });
        throw error;
      } finally {
        if (attempt.controller === controller) attempt = null;
      }
    }

    function load() {
      if (attempt && !attempt.controller.signal.aborted) return attempt.result;
      const controller = new AbortController();
      attempt = { controller, result: run(controller, attempt?.result) };
      return attempt.result;
    }
    // The state carries the failure.
    const loadQuietly = () => void load().catch(() => {});
    const cancel = () => attempt?.controller.abort();

    return {
      get: state.get,
      subscribe: state.subscribe,
      load,
      cancel,
      retry: loadQuietly,
      resume: () => watchers > 0 && state.get().error && loadQuietly(),

      /** Loads it for as long as something shows it. Gives the function that says it no longer does. */
      show() {
        watchers += 1;
        loadQuietly();
        return () => {
          watchers -= 1;
          if (watchers === 0) cancel();
        };
      },

      async reset() {
        cancel();
        await attempt?.result.catch(() => {});
        state.set(IDLE);
      },
    };
  }

  // A download is cut off by going offline, and by the app being suspended.
  for (const manager of [onlineManager, focusManager]) {
    const stop = manager.subscribe((isBack) => {
      if (isBack) for (const copy of copies.values()) copy.resume();
    });
    signal.addEventListener('abort', stop);
  }

  return {
    /** A store of `{ uri, progress, error }`, with `load`, `show`, `retry` and `cancel`. */
    copyOf(file, { thumbnail } = {}) {
      const name = copyName(file, thumbnail);
      if (!copies.has(name.key)) copies.set(name.key, createCopy(name));
      return copies.get(name.key);
    },

    forget: (id) =>
      Promise.allSettled(
        [keyOf({ id }, true), keyOf({ id }, false)].flatMap((key) => [
          drop(key),
          budget.noteRemoval(key),
        ]),
      ),
  };
}
