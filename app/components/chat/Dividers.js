import { MINUTE } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { dayName, isSameDay } from '../../utils/dates';
import { useNow } from '../../utils/useNow';
import { Text } from '../common/Text';

const GROUPED_WITHIN = 5 * MINUTE;

/** Whether `entry` goes on from `above`: the same person, moments later. */
export const continues = (above, entry) =>
  above?.senderId === entry.senderId &&
  Math.abs(Date.parse(entry.sentAt) - Date.parse(above.sentAt)) < GROUPED_WITHIN &&
  isSameDay(above.sentAt, entry.sentAt);

export function DayDivider({ time }) {
  const now = useNow();
  return (
    <View style={styles.day}>
      <Text role="heading" aria-level={2} variant="tag" color="secondary">
        {dayName(time, now)}
      </Text>
    </View>
  );
}

export function UnreadDivider() {
  return (
    <View style={[layout.wideRow, styles.unread]}>
      <View style={styles.rule} />
      <Text role="heading" aria-level={2} variant="tag" color="action">
        Unread messages
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

/** It belongs to the row above, so an older page never changes the height of a row in view. */
export function BetweenMessages({ leadingItem, trailingItem }) {
  if (!isSameDay(leadingItem.sentAt, trailingItem.sentAt)) {
    return <DayDivider time={trailingItem.sentAt} />;
  }
  return continues(leadingItem, trailingItem) ? null : <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'center',
    marginVertical: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  unread: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  rule: { flex: 1, height: 1, opacity: 0.3, backgroundColor: colors.action },
  gap: { height: space.sm },
});
