import { focusManager } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useSession } from '../context/session';
import { useMe } from '../hooks/account';
import { useInbox, useMarkRead } from '../hooks/notifications';
import { useOnline } from '../hooks/useOnline';
import { deviceAlerts } from '../services/push/deviceAlerts';
import { destinationOf, notificationIcon } from '../utils/notifications';
import { hideToast, hideToastAbout, toast } from '../utils/toast';
import { useNews } from '../utils/useNews';

const isInFront = () => focusManager.isFocused();
const subjectOf = (navigation) => navigation.getCurrentRoute()?.params?.id;

/** A notification counts as read once its subject has been on screen, however it was reached. */
function useReadOnArrival(subjectId) {
  const { mutate: markRead } = useMarkRead();
  const inFront = useSyncExternalStore(focusManager.subscribe, isInFront);
  const online = useOnline();
  // A conversation's row is read when its messages are.
  const unread = useInbox()
    ?.items.filter(({ read, refId, type }) => !read && refId === subjectId && type !== 'message')
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (unread && inFront && online) markRead(unread.split(','));
  }, [unread, inFront, online, markRead]);
}

/** Shows what the PushService raises: as a banner, or as the system's alert if the app is behind. */
export function Alerts({ navigation }) {
  const { userId, push } = useSession();
  const subjectId = useSyncExternalStore(
    (listener) => navigation.addListener('state', listener),
    () => subjectOf(navigation),
  );
  // Deferred, so that the request is not part of the tap that opens the screen.
  useReadOnArrival(useDeferredValue(subjectId));
  // On every move, since a conversation and its Files page have the same subject.
  useEffect(
    () => navigation.addListener('state', () => hideToastAbout(subjectOf(navigation))),
    [navigation],
  );
  // The PushService reads the alert switches from the account, so it is kept fresh.
  useMe();
  // Every screen has its own Offline banner, so it is announced here, once.
  useNews(useOnline() ? 'Back online' : 'Offline');

  function open(notification) {
    const { name, params } = destinationOf(notification);
    navigation.navigate(name, params);
  }

  const announce = useEffectEvent((notification) => {
    if (!isInFront()) return deviceAlerts.show({ ...notification, userId });
    // The subject's own screen already shows the news. A message is raised only if it is out of
    // sight, as it is from its conversation's Files page.
    if (subjectId && notification.refId === subjectId && notification.type !== 'message') return;
    toast.notice(notification.title, {
      about: notification.refId,
      detail: notification.body,
      icon: notificationIcon(notification),
      onPress: () => open(notification),
    });
  });
  const openTapped = useEffectEvent((alert) => alert.userId === userId && open(alert));

  useEffect(() => {
    push.register();
    const stops = [
      push.onNotification((notification) => announce(notification)),
      deviceAlerts.onTap((alert) => openTapped(alert)),
      hideToast,
    ];
    return () => stops.forEach((stop) => stop());
  }, [push]);

  return null;
}
