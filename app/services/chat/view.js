import { entriesOf } from './entries.js';
import { firstSeq, isMessage, lastSeq } from './run.js';
import { createStore, stable } from './store.js';

const CLOSED = {
  status: 'loading',
  error: null,
  entries: [],
  hasOlder: false,
  hasNewer: false,
  paging: null,
  pagingError: null,
  firstUnreadId: null,
  anchor: null,
  viewKey: '',
};

const IN_PLACE = { placing: false, hidden: false, unreadBeyond: Infinity };

/**
 * The part of a timeline that an open conversation shows, and where its list should stand.
 * `facts()` gives `{ readSeq, peerReadSeq, unsent }`.
 */
export function createView({ userId }, timeline, facts) {
  const store = createStore(CLOSED);
  const { state } = timeline;
  // Each opening has its own, so that a late answer cannot move a later one.
  let visit = null;
  let moves = 0;

  const shown = () => state.past ?? state.run;
  const startsAfter = (seq) => seq < firstSeq(shown() ?? []);
  const holds = (run, seq) => run && firstSeq(run) <= seq && seq <= lastSeq(run);
  const messageFrom = (seq, test = () => true) =>
    shown()?.find((entry) => entry.seq >= seq && isMessage(entry) && test(entry));
  const isUnread = ({ senderId, deleted }) => senderId !== userId && !deleted;

  function update(own, changes) {
    Object.assign(own, changes);
    render();
  }

  function leavePast() {
    if (state.past) moves += 1;
    timeline.leavePast();
  }

  /** Brings `seq` into what is shown, and then lets `arrive` name the entry to stand at. */
  async function travel(seq, arrive) {
    const own = visit;
    const trip = (own.trip = {});
    const isWanted = () => visit === own && own.trip === trip;
    let pagingError = null;
    if (holds(state.run, seq)) leavePast();
    else if (!holds(state.past, seq)) {
      const wantedFor = () => isWanted() && (moves += 1);
      await timeline.fetchAround(seq, wantedFor).catch((error) => (pagingError = error));
    }
    if (isWanted()) update(own, { ...arrive(), pagingError, hidden: false, trip: null });
  }

  const jumpTo = (seq) =>
    travel(seq, () => {
      const target = holds(shown(), seq) && messageFrom(seq);
      return target && { anchor: { id: target.id, reason: 'jump' } };
    });

  /** Saved entries are shown at once, but the place to open at may need the server's answer. */
  function place() {
    const settled = state.trusted || state.error;
    const { seq } = visit;
    const from = seq ?? Math.max(facts().readSeq, state.readSeq) + 1;
    const inRun = holds(state.run, from) && (seq || messageFrom(from, isUnread));
    const beforeRun = from < firstSeq(state.run) && (seq || messageFrom(from, isUnread));
    if (!inRun && !settled) return;

    visit.placing = false;
    if (!inRun && !beforeRun) return void (visit.hidden = false);
    visit.hidden = true;
    if (seq) return void jumpTo(seq);
    travel(from, () => {
      if (startsAfter(from)) return { unreadBeyond: from };
      const id = messageFrom(from, isUnread)?.id;
      return id && { firstUnreadId: id, anchor: { id, reason: 'unread' } };
    });
  }

  /** Whether later messages are showing only because the first unread one is not at hand. */
  function standsIn() {
    if (!visit) return false;
    return visit.placing || visit.hidden || startsAfter(visit.unreadBeyond);
  }

  function status() {
    if (state.run) return visit.hidden ? 'loading' : 'ready';
    return state.error ? 'error' : 'loading';
  }

  function render() {
    if (!visit) return store.set(CLOSED);
    if (visit.placing && state.run) place();
    const { paging, pagingError, firstUnreadId, anchor } = visit;
    const entries = visit.hidden && state.run ? [] : entriesOf(state, { userId, ...facts() });
    store.set({
      status: status(),
      error: state.run ? null : state.error,
      entries: stable(store.get().entries, entries),
      hasOlder: status() === 'ready' && firstSeq(shown()) > 1,
      hasNewer: state.past !== null,
      paging,
      pagingError,
      firstUnreadId,
      anchor,
      viewKey: `${state.swaps}.${moves}`,
    });
    // The newest page can hold nothing but deletions, and an empty list cannot be scrolled.
    if (entries.length === 0 && !pagingError) page('older');
  }

  async function page(direction) {
    const own = visit;
    const older = direction === 'older';
    const more = () => visit === own && store.get()[older ? 'hasOlder' : 'hasNewer'];
    if (!more() || own.paging) return;

    update(own, { paging: direction, pagingError: null });
    const edge = () => store.get().entries.at(older ? 0 : -1)?.id;
    const edgeBefore = edge();
    try {
      do await (older ? timeline.fetchOlder() : timeline.fetchNewer());
      while (more() && edge() === edgeBefore);
    } catch (error) {
      own.pagingError = error;
    }
    update(own, { paging: null });
  }

  return {
    store,
    render,
    standsIn,
    loadOlder: () => page('older'),
    loadNewer: () => page('newer'),
    jumpTo: async (seq) => visit && jumpTo(seq),

    jumpToLatest() {
      if (!visit) return;
      leavePast();
      update(visit, { ...IN_PLACE, anchor: null, trip: null });
    },

    open(seq) {
      leavePast();
      const blank = { paging: null, pagingError: null, firstUnreadId: null, anchor: null };
      visit = { ...blank, ...IN_PLACE, seq, placing: true, hidden: Boolean(seq) };
      render();
    },

    close() {
      visit = null;
      leavePast();
      timeline.trim();
      render();
    },
  };
}
