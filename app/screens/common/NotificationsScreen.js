import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { QueryList } from '../../components/common/QueryList';
import { SectionTitle } from '../../components/common/SectionTitle';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { ROUTES } from '../../constants/routes';
import { useMarkRead, useNotifications } from '../../hooks/notifications';
import { useOnline } from '../../hooks/useOnline';
import { destinationOf } from '../../utils/notifications';
import { toast } from '../../utils/toast';
import { useNow } from '../../utils/useNow';

const EMPTY = {
  icon: 'notifications-outline',
  title: 'No notifications yet',
  text: 'Invitations, answers, offers and messages will show up here.',
};

export const notificationsHeader = ({ navigation }) => ({
  headerRight: () => (
    <IconButton
      icon="settings-outline"
      label="Alert settings"
      onPress={() => navigation.navigate(ROUTES.notificationSettings)}
    />
  ),
});

export function NotificationsScreen({ navigation }) {
  const query = useNotifications();
  const markRead = useMarkRead();
  const online = useOnline();
  const now = useNow();
  const unreadCount = query.data?.unreadCount;

  function open(notification) {
    if (!notification.read) markRead.mutate([notification.id]);
    const { name, params } = destinationOf(notification);
    navigation.navigate(name, params);
  }

  const header = query.data?.items.length > 0 && (
    <SectionTitle title={unreadCount ? `${unreadCount} unread` : 'All caught up'}>
      <Button
        small
        flush
        kind="plain"
        icon="checkmark-done"
        title="Mark all read"
        disabled={!online || !unreadCount}
        onPress={() => markRead.mutate(undefined, { onError: toast.failure })}
      />
    </SectionTitle>
  );

  return (
    <QueryList
      query={query}
      header={header || null}
      empty={EMPTY}
      renderItem={(notification) => (
        <NotificationRow notification={notification} now={now} onPress={() => open(notification)} />
      )}
    />
  );
}
