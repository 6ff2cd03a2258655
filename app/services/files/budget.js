const KEY = 'files';
const MOST_BYTES = 200 * 1024 * 1024;
const MOST_COPIES = 2000;

/** Keeps downloaded copies within a budget, by naming the least recently used for eviction. */
export function createBudget(cache, evict) {
  const loading = cache.get(KEY).then((saved) => new Map(Array.isArray(saved) ? saved : []));

  return {
    async noteUse(key, bytes) {
      const sizes = await loading;
      const isNew = !sizes.delete(key);
      sizes.set(key, bytes);
      // The order of use is saved along with the next new copy.
      if (!isNew) return;

      let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
      for (const [oldest, size] of sizes) {
        if (total <= MOST_BYTES && sizes.size <= MOST_COPIES) break;
        total -= size;
        sizes.delete(oldest);
        await evict(oldest);
      }
      await cache.set(KEY, [...sizes]);
    },

    async noteRemoval(key) {
      (await loading).delete(key);
    },
  };
}
