import { LARGEST_PAGE } from '@freelancer-client-work/rules';
import { lastSeq } from './run.js';

/** With more entries than this to fetch, starting again from the newest page is quicker. */
const FAR_BEHIND = 300;

/**
 * Fetches what follows `run`, which may be null. Gives `{ items, readSeq, outcome }`, where
 * `outcome` is `follows`, or for a newest page that must replace the run, `fresh` or `diverged`.
 *
 * Each page starts with the last entry already held. A server restored from a backup lacks that
 * entry, or has given its number to another, and this is how the phone finds out.
 */
export async function fetchMissed(fetchPage, run) {
  const startOver = async (outcome) => ({ ...(await fetchPage()), outcome });
  if (!run?.length) return startOver('fresh');

  const items = [run.at(-1)];
  for (;;) {
    const held = items.at(-1);
    const page = await fetchPage({ since: held.seq - 1, limit: LARGEST_PAGE });
    const [overlap, ...missed] = page.items;
    if (overlap?.id !== held.id || overlap.sentAt !== held.sentAt) return startOver('diverged');
    if (page.lastSeq - lastSeq(run) > FAR_BEHIND) return startOver('fresh');
    items.push(...missed);
    if (!page.hasMore) return { items, readSeq: page.readSeq, outcome: 'follows' };
  }
}
