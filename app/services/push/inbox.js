import { EVENTS, SECOND } from '@freelancer-client-work/rules';
import { markStale } from '../liveUpdates';

// A lively chat would otherwise refetch the bell for every message.
const CHAT_PAUSE = SECOND / 2;

/** The newest page of notifications with the unread count, which the bell and the alerts share. */
export const inboxQuery = (api) => ({
  queryKey: ['notification', 'newest'],
  queryFn: () => api.notifications.list(),
});

export const refreshInbox = (queryClient) => markStale(queryClient, { queryKey: ['notification'] });

export function followInbox({ userId, socket, queryClient, signal }) {
  let timer = null;
  function refreshSoon() {
    timer ??= setTimeout(() => {
      timer = null;
      refreshInbox(queryClient);
    }, CHAT_PAUSE);
  }

  socket.on(EVENTS.notificationNew, () => refreshInbox(queryClient));
  socket.on(EVENTS.changed, ({ resource }) => resource === 'notification' && refreshSoon());
  socket.on(EVENTS.messageNew, ({ senderId }) => senderId !== userId && refreshSoon());
  socket.on(EVENTS.messageRead, (mark) => mark.userId === userId && refreshSoon());
  signal.addEventListener('abort', () => clearTimeout(timer));
}
