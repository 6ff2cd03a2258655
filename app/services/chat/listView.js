import { messagePreview } from '@freelancer-client-work/rules';
import { unconfirmedEntry } from './entries.js';
import { createStore, stable } from './store.js';

const SAVED_RECORDS = 100;

const activeAt = ({ lastMessageAt, unsent }) =>
  unsent && !(lastMessageAt > unsent.sentAt) ? unsent.sentAt : lastMessageAt;

function newestFirst(a, b) {
  if (activeAt(a) === activeAt(b)) return 0;
  return activeAt(a) > activeAt(b) ? -1 : 1;
}

function shortened(record) {
  const last = record.lastMessage;
  return last?.body ? { ...record, lastMessage: { ...last, body: messagePreview(last) } } : record;
}

/** The Messages tab: the list's records, with what this phone has yet to tell the server. */
export function createListView({ state }, { cache, outbox, readMarks }) {
  const store = createStore({
    items: [],
    status: 'loading',
    error: null,
    hasMore: false,
    loadingMore: false,
  });
  const unreadTotal = createStore(0);
  const rows = new WeakMap();

  function rowOf(record) {
    const unsent = outbox.itemsOf(record.id).at(-1);
    const row = {
      ...record,
      unreadCount: readMarks.waitingAt(record.id) >= record.lastSeq ? 0 : record.unreadCount,
      unsent: unsent ? unconfirmedEntry(unsent) : null,
    };
    rows.set(record, stable(rows.get(record), row));
    return rows.get(record);
  }

  const isPaged = ({ id }) => state.paged.has(id);
  const unreadIn = (list) => list.reduce((sum, { unreadCount }) => sum + unreadCount, 0);

  function toSave() {
    const { items } = store.get();
    const kept = items.filter((item, i) => i < SAVED_RECORDS || item.unsent);
    const records = kept.map(({ id }) => shortened(state.records.get(id)));
    return { records, unreadFurther: unreadTotal.get() - unreadIn(kept) };
  }

  function render() {
    const all = [...state.records.values()].map(rowOf);
    const floor = state.nextCursor && all.filter(isPaged).sort(newestFirst).at(-1);
    // One from beyond the pages fetched so far would be shown out of its place.
    const items = all
      .filter((row) => activeAt(row) && (!floor || newestFirst(row, floor) <= 0))
      .sort(newestFirst);
    const unloaded = state.error ? 'error' : 'loading';
    const before = store.get().items;
    store.set({
      items: stable(before, items),
      status: state.loaded || items.length > 0 ? 'ready' : unloaded,
      error: state.error,
      hasMore: state.nextCursor !== null,
      loadingMore: state.loadingMore,
    });
    unreadTotal.set(state.unreadFurther + unreadIn(all.filter(isPaged)));
    if (state.loaded) cache.save('list', toSave);
  }

  async function load() {
    const saved = await cache.load('list');
    if (!saved) return;
    for (const record of saved.records) {
      state.records.set(record.id, record);
      state.paged.add(record.id);
    }
    Object.assign(state, { loaded: true, unreadFurther: saved.unreadFurther });
  }

  return { store, unreadTotal, render, load };
}
