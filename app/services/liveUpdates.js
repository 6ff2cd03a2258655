import { EVENTS } from '@freelancer-client-work/rules';

// One move often changes several records at once.
const GATHER = 30;

// A move on any of these can alter the others: a hire changes a job, a proposal and an invitation.
const DEALS = ['job', 'freelancer', 'invitation', 'proposal', 'offer', 'contract', 'milestone'];

const FILES = { queryKey: ['file'] };

const without = (list, id) => ({
  ...list,
  pages: list.pages.map((page) => ({
    ...page,
    items: page.items.filter((item) => item.id !== id),
  })),
});

/** A deleted file's name and caption must not stay in the list that is saved for offline use. */
export const unlistFile = (queryClient, messageId) =>
  queryClient.setQueriesData(FILES, (list) => list && without(list, messageId));

/**
 * Marks queries stale after news. The library lets a first load, or a covered screen's, run on
 * and calls its answer fresh though it may predate the news, so those are marked again afterwards.
 */
export function markStale(queryClient, filters) {
  for (const query of queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })) {
    if (query.state.data !== undefined && query.isActive()) continue;
    const again = () => queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    query.promise.then(again, () => {});
  }
  return queryClient.invalidateQueries(filters);
}

/** Marks them all stale, with one `other` resource. Only what is on screen is fetched at once. */
export const refreshDeals = (queryClient, other) =>
  markStale(queryClient, {
    predicate: ({ queryKey: [resource] }) => resource === other || DEALS.includes(resource),
  });

/** Turns socket events into refetches. The chat client listens for its own. */
export function followChanges({ socket, queryClient }) {
  let timer = null;
  socket.on(EVENTS.changed, ({ resource }) => {
    if (!DEALS.includes(resource)) return;
    timer ??= setTimeout(() => {
      timer = null;
      refreshDeals(queryClient);
    }, GATHER);
  });

  socket.on(EVENTS.messageNew, ({ attachmentId, targetId }) => {
    if (targetId) unlistFile(queryClient, targetId);
    if (attachmentId || targetId) markStale(queryClient, FILES);
  });

  // Nothing was heard while the socket was down.
  for (const event of ['connect', EVENTS.resync]) socket.on(event, () => markStale(queryClient));
}
