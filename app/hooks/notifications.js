import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '../context/session';
import { inboxQuery, markRead } from '../services/push/inbox';
import { useList } from './queries';

/** The newest notifications, and `unreadCount`. */
export function useInbox() {
  const { api } = useSession();
  return useQuery(inboxQuery(api)).data;
}

export function useNotifications() {
  const { api } = useSession();
  return useList('notification', api.notifications.list);
}

/** Its `mutate` takes ids, or nothing for all. */
export function useMarkRead() {
  const session = useSession();
  return useMutation({ mutationFn: (ids) => markRead(session, ids) });
}
