import { EVENTS, SECOND } from '@freelancer-client-work/rules';
import { markStale } from '../liveUpdates';
import { deviceAlerts } from './deviceAlerts';

// A lively chat would otherwise refetch the bell for every message.
const CHAT_PAUSE = SECOND / 2;

/** The newest page of notifications with the unread count, which the bell and the alerts share. */
export const inboxQuery = (api) => ({
  queryKey: ['notification', 'newest'],
  queryFn: () => api.notifications.list(),
});

const refreshInbox = (queryClient) => markStale(queryClient, { queryKey: ['notification'] });

/** Marks the notifications with these `ids` read, or all of them, and dismisses their alerts. */
export async function markRead({ api, queryClient }, ids) {
  await api.notifications.markRead(ids);
  const inbox = () => queryClient.getQueryData(inboxQuery(api).queryKey);
  for (const { id, refId } of inbox()?.items ?? [])
    if (ids?.includes(id)) deviceAlerts.dismiss(refId);
  await refreshInbox(queryClient);
  // An alert that sums up several has no subject to be dismissed by.
  if (!ids || inbox()?.unreadCount === 0) deviceAlerts.clear();
}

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
  socket.on(EVENTS.messageRead, (mark) => {
    if (mark.userId !== userId) return;
    deviceAlerts.dismiss(mark.conversationId);
    refreshSoon();
  });
  signal.addEventListener('abort', () => clearTimeout(timer));
}
