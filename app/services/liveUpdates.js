import { EVENTS } from '@freelancer-client-work/rules';

// One move often changes several records at once.
const GATHER = 30;

// A move on any of these can alter the others: a hire changes a job, a proposal and an invitation.
const DEALS = ['job', 'freelancer', 'invitation', 'proposal', 'offer', 'contract', 'milestone'];

/** Marks them all stale, with one `other` resource. Only what is on screen is fetched at once. */
export const refreshDeals = (queryClient, other) =>
  queryClient.invalidateQueries({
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

  // Nothing was heard while the socket was down.
  for (const event of ['connect', EVENTS.resync])
    socket.on(event, () => queryClient.invalidateQueries());
}
