import { LARGEST_PAGE } from '@freelancer-client-work/rules';
import { fetchMissed } from './catchUp.js';
import { deletedBy, erase, extend, firstSeq, lastSeq, touches } from './run.js';
import { oneAtATime } from './timing.js';

const SHOWN_BEFORE_JUMP = 20;
const KEPT_WHEN_CLOSED = 200;
const MOST_AT_ONCE = 4 * LARGEST_PAGE;

/**
 * The pages to put above `run`. Each batch costs the list a few frames, so a reader who has come a
 * long way gets as much again in one.
 */
function pagesBefore(run) {
  const wanted = Math.min(run.length, firstSeq(run), MOST_AT_ONCE);
  return Array.from({ length: Math.max(1, Math.floor(wanted / LARGEST_PAGE)) }, (_, i) => ({
    before: firstSeq(run) - i * LARGEST_PAGE,
    limit: LARGEST_PAGE,
  }));
}

/**
 * What the phone knows of one conversation's entries:
 *
 *   run       the unbroken run that ends at the newest; null until loaded
 *   early     by number, entries that arrived before the run could take them
 *   past      a second run, further back, for a jump; null once the two meet
 *   trusted   whether the run has been checked against the server since the socket connected
 *   swaps     how often the run was replaced
 */
export function createTimeline(env, conversationId, parts) {
  const { cache, recentFiles, onEntries, onDiverged, onChange } = parts;
  const state = {
    run: null,
    early: new Map(),
    past: null,
    trusted: false,
    swaps: 0,
    readSeq: 0,
    error: null,
  };
  // A page fetched before a deletion can arrive after it.
  const deletedIds = new Set();
  let connections = 0;

  const fetchPage = (params) => env.api.conversations.messages(conversationId, params);

  const restored = cache.loadRun(conversationId).then((run) => {
    if (run) merge([], () => (state.run = run));
  });

  function eraseDeleted() {
    const clean = (entry) => {
      const erased = erase(entry, deletedIds);
      if (entry.attachmentId && erased.deleted) recentFiles.forget(entry);
      return erased;
    };
    state.run &&= state.run.map(clean);
    state.past &&= state.past.map(clean);
    for (const [seq, entry] of state.early) state.early.set(seq, clean(entry));
    recentFiles.forgetAmong(deletedIds);
  }

  /** Acks, live events and pages all come through here. `place` puts them in the state. */
  function merge(entries, place) {
    if (env.signal.aborted) return;
    const before = state.run;
    place();
    if (state.trusted) {
      for (const seq of [...state.early.keys()].sort((a, b) => a - b)) {
        state.run = extend(state.run, [state.early.get(seq)]);
        if (seq <= lastSeq(state.run)) state.early.delete(seq);
      }
    }
    if (state.past && touches(state.run, state.past)) {
      state.run = extend(state.run, state.past);
      state.past = null;
    }
    recentFiles.note(entries);
    for (const id of deletedBy(entries)) deletedIds.add(id);
    if (deletedIds.size > 0) eraseDeleted();

    if (state.run !== before) cache.saveRun(conversationId, state.run);
    onEntries(entries, deletedIds);
    onChange();
  }

  function replaceRun(run) {
    if (state.run) state.swaps += 1;
    Object.assign(state, { run, past: null });
  }

  function forgetOldHistory() {
    deletedIds.clear();
    for (const id of deletedBy([...state.early.values()])) deletedIds.add(id);
    onDiverged();
  }

  async function fetchAndMerge() {
    await restored;
    const askedOn = connections;
    const earlier = [...state.early.keys()];
    const heldSeq = lastSeq(state.run ?? []);
    const { items, readSeq, outcome } = await fetchMissed(fetchPage, state.run);
    // These came after the request, so a page that replaces the run may lack them.
    const later = (state.run ?? []).filter(({ seq }) => seq > heldSeq);
    merge(items, () => {
      // These came before the request, so the answer has them unless the server has lost them.
      for (const seq of earlier) state.early.delete(seq);
      if (outcome === 'diverged') forgetOldHistory();
      if (outcome === 'follows') state.run = extend(state.run, items);
      else replaceRun(extend(items, later));
      Object.assign(state, { readSeq, error: null, trusted: askedOn === connections });
    });
  }

  const catchUp = oneAtATime(env, fetchAndMerge, (error) => {
    state.error = error;
    if (error.code === 'not_found') {
      replaceRun(null);
      state.trusted = false;
      cache.saveRun(conversationId, null);
    }
    onChange();
  });

  /** Fetches adjoining pages of history, and drops them if the run was replaced meanwhile. */
  async function fetchHistory(pages, place) {
    const { swaps } = state;
    const answers = await Promise.all(pages.map(fetchPage));
    const items = answers.map((answer) => answer.items).reduce(extend);
    if (state.run && state.swaps === swaps) merge(items, () => place(items));
  }

  function growHistory(items) {
    if (state.past) state.past = extend(state.past, items);
    else state.run = extend(state.run, items);
  }

  return {
    state,
    restored,
    catchUp,

    receive(entry) {
      merge([entry], () => state.early.set(entry.seq, entry));
      if (state.early.size > 0) catchUp();
    },

    /** The socket has been away, so the server may no longer hold what the run does. */
    distrust() {
      connections += 1;
      state.trusted = false;
    },

    fetchOlder: () => fetchHistory(pagesBefore(state.past ?? state.run), growHistory),

    fetchNewer: () => fetchHistory([{ since: lastSeq(state.past) }], growHistory),

    fetchAround: (seq, isWanted) =>
      fetchHistory([{ since: Math.max(0, seq - 1 - SHOWN_BEFORE_JUMP) }], (items) => {
        if (isWanted() && items.length > 0) state.past = items;
      }),

    leavePast: () => (state.past = null),

    trim() {
      state.run &&= state.run.slice(-KEPT_WHEN_CLOSED);
    },
  };
}
