import { afterEvent } from './records.js';
import { keyed } from './store.js';
import { oneAtATime } from './timing.js';

const PAGE = 50;

/**
 * The records of this person's conversations. `paged` names those on the pages fetched so far,
 * and `unreadFurther` counts what is unread beyond them. Those in `idsInUse()` are held
 * even if they are on none of those pages.
 */
export function createList(env, { idsInUse, onChange }) {
  const state = {
    records: new Map(),
    paged: new Set(),
    nextCursor: null,
    unreadFurther: 0,
    loaded: false,
    loadingMore: false,
    error: null,
  };
  const { records } = state;
  const journals = new Set();
  const answeredBy = new Map();
  let requests = 0;

  function apply(event) {
    const id = event.conversationId;
    const { record, exact } = records.has(id) ? afterEvent(records.get(id), event) : {};
    if (record) records.set(id, record);
    if (record && !exact) refetch(id);
  }

  /**
   * An answer replaces what is held, even with less, since the server may have been restored.
   * Events heard while it was on its way are then applied again, so that none is overwritten.
   */
  async function request(fetch, keep) {
    const number = (requests += 1);
    const journal = [];
    journals.add(journal);
    const answer = await fetch().finally(() => journals.delete(journal));
    if (env.signal.aborted) return { answer, heard: [] };
    keep(answer, (record) => {
      if (answeredBy.get(record.id) > number) return;
      answeredBy.set(record.id, number);
      const same = JSON.stringify(records.get(record.id)) === JSON.stringify(record);
      if (!same) records.set(record.id, record);
    });
    journal.forEach(apply);
    onChange();
    return { answer, heard: journal };
  }

  function keepPage({ items, nextCursor, unreadFurther }, put) {
    items.forEach(put);
    for (const { id } of items) state.paged.add(id);
    Object.assign(state, { nextCursor, unreadFurther, loaded: true, error: null });
  }

  const fetchPage = (cursor) => env.api.conversations.list({ cursor, limit: PAGE });

  /** As many pages as are held, so that the list does not shrink under someone's finger. */
  async function fetchHeldPages() {
    let page = await fetchPage();
    const items = [...page.items];
    while (page.nextCursor && items.length < state.paged.size) {
      page = await fetchPage(page.nextCursor);
      items.push(...page.items);
    }
    return { ...page, items };
  }

  async function replacePages() {
    const { heard } = await request(fetchHeldPages, (answer, put) => {
      state.paged.clear();
      keepPage(answer, put);
      const wanted = new Set([...state.paged, ...idsInUse()]);
      for (const id of records.keys()) if (!wanted.has(id)) records.delete(id);
    });
    if (heard.some(isUncounted)) refresh();
  }

  const isUncounted = ({ conversationId }) => !state.paged.has(conversationId);

  function report(error) {
    state.error = error;
    onChange();
  }

  const refresh = oneAtATime(env, replacePages, report);

  const keepOne = (record, put) => put(record);
  const refetchers = keyed((id) =>
    oneAtATime(
      env,
      () => request(() => env.api.conversations.get(id), keepOne),
      ({ code }) => code === 'not_found' && records.delete(id) && onChange(),
    ),
  );
  const refetch = (id) => refetchers(id)();

  return {
    state,
    refresh,
    refetch,
    recordOf: (id) => records.get(id) ?? null,

    /** Takes an entry or a read mark. Resolves once its conversation is known, if it can be. */
    async hear(event) {
      for (const journal of journals) journal.push(event);
      apply(event);
      onChange();
      if (isUncounted(event)) await refresh();
    },

    async loadMore() {
      const cursor = state.nextCursor;
      if (!cursor || state.loadingMore) return;
      state.loadingMore = true;
      report(null);
      const keep = (page, put) => cursor === state.nextCursor && keepPage(page, put);
      await request(() => fetchPage(cursor), keep).catch(report);
      state.loadingMore = false;
      onChange();
    },

    async start(body) {
      const { answer } = await request(() => env.api.conversations.start(body), keepOne);
      return answer;
    },
  };
}
