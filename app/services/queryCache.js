import { isRetryable, SECOND } from '@freelancer-client-work/rules';
import { QueryCache, QueryClient } from '@tanstack/react-query';

const PREFIX = 'query/';
// Raise it when a key or a response changes shape, so that what was saved before is not shown.
const VERSION = 2;

// In characters, which take up to three bytes. Android cannot read back a value of 2 MB.
const LARGEST_QUERY = 300_000;
const BUDGET = 1_000_000;
const SAVED_PAGES = 2;
const SAVE_DELAY = SECOND / 4;
const RETRY_EVERY = 15 * SECOND;

const mayRecover = ({ state }) => state.fetchStatus === 'idle' && isRetryable(state.error?.code);

export function createQueryClient() {
  // Once the server answers again, one "Try again" brings back every part of the screen.
  const onSuccess = () => void client.refetchQueries({ type: 'active', predicate: mayRecover });
  const client = new QueryClient({
    queryCache: new QueryCache({ onSuccess }),
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND,
        // Kept for the whole session, since they are what shows offline.
        gcTime: Infinity,
        retry: (failures, { code }) => failures < 1 && code !== 'timeout' && isRetryable(code),
        // Otherwise a section that failed to load, such as the invitations, would stay away unseen.
        refetchInterval: ({ state }) => isRetryable(state.error?.code) && RETRY_EVERY,
      },
      // By default a mutation would wait offline and run later, which could queue a payment.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return client;
}

const firstPages = (data) =>
  data.pages
    ? { pages: data.pages.slice(0, SAVED_PAGES), pageParams: data.pageParams.slice(0, SAVED_PAGES) }
    : data;

/**
 * Restores the saved queries, then saves each under its own key as it changes, dropping the
 * oldest beyond the budget. The library's persister would rewrite them all as one value.
 */
export async function persistQueries(queryClient, cache, signal) {
  const sizes = new Map();
  const changed = new Set();
  let timer;

  const keys = await cache.keys(PREFIX);
  const entries = await Promise.all(keys.map(async (key) => ({ key, ...(await cache.get(key)) })));
  for (const { key, version, queryKey, data, size } of entries.sort((a, b) => a.at - b.at)) {
    const usable = version === VERSION && Array.isArray(queryKey) && data;
    // Dated long ago, so that it shows at once and is fetched afresh.
    if (usable) queryClient.setQueryData(queryKey, data, { updatedAt: 1 });
    sizes.set(key, usable ? size : BUDGET);
  }

  function drop(key) {
    sizes.delete(key);
    return cache.remove(key);
  }

  function save(query) {
    const key = PREFIX + query.queryHash;
    const data = query.state.error?.status === 404 ? null : firstPages(query.state.data);
    const size = JSON.stringify(data).length;
    if (!data || size > LARGEST_QUERY) return drop(key);
    sizes.delete(key);
    sizes.set(key, size);
    return cache.set(key, {
      version: VERSION,
      queryKey: query.queryKey,
      data,
      size,
      at: Date.now(),
    });
  }

  function flush() {
    timer = null;
    const writes = [...changed].map(save);
    changed.clear();
    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [key, size] of sizes) {
      if (total <= BUDGET) break;
      total -= size;
      writes.push(drop(key));
    }
    // A cache that cannot be written only costs the next offline start.
    return Promise.allSettled(writes);
  }

  const stop = queryClient.getQueryCache().subscribe(({ action, query }) => {
    const settled = action?.type === 'success' || action?.type === 'error';
    if (!settled || !query.state.data || query.meta?.passing) return;
    changed.add(query);
    timer ??= setTimeout(flush, SAVE_DELAY);
  });
  signal.addEventListener('abort', () => {
    stop();
    clearTimeout(timer);
  });
}
