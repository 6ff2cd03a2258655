import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { timeAgo } from '../../utils/dates';
import { notificationIcon } from '../../utils/notifications';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';

export function NotificationRow({ notification, now, onPress }) {
  const { title, body, read, createdAt } = notification;
  const when = timeAgo(createdAt, now);
  return (
    <Card
      label={[!read && 'Unread', title, body, when].filter(Boolean).join('. ')}
      style={[styles.row, !read && styles.unread]}
      onPress={onPress}
    >
      <IconTile icon={notificationIcon(notification)} tone={read ? 'neutral' : 'info'} />
      <View style={[layout.fill, layout.tight]}>
        <Text variant="label" color={read ? 'secondary' : 'text'}>
          {title}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={4}>
          {body}
        </Text>
        <Text variant="caption" color="muted">
          {when}
        </Text>
      </View>
      {!read && <View style={styles.dot} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  unread: { borderLeftWidth: space.xs, borderLeftColor: colors.action, paddingLeft: space.lg - 3 },
  dot: {
    width: space.sm,
    height: space.sm,
    marginTop: space.xs + space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
});
