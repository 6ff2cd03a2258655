import { createStore } from '../utils/store';
import { toast } from '../utils/toast';

const VERSION = 1;
const PREFIX = 'draft/';

const warn = () => toast.error("Your draft couldn't be saved. This device may be out of space.");

/** What the user has typed and not yet sent, saved on every change. */
export async function loadDrafts(storage) {
  const keys = await storage.own.keys(PREFIX);
  const saved = await Promise.all(keys.map(storage.own.get));
  const store = createStore(
    Object.fromEntries(keys.map((key, i) => [key.slice(PREFIX.length), saved[i]?.value])),
  );

  return {
    subscribe: store.subscribe,
    get: (key) => store.get()[key],
    set(key, value) {
      store.set({ ...store.get(), [key]: value });
      storage.own.set(PREFIX + key, { version: VERSION, value }).catch(warn);
    },
    remove(key) {
      store.set({ ...store.get(), [key]: undefined });
      storage.own.remove(PREFIX + key).catch(warn);
    },
  };
}
