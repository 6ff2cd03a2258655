import { excerpt, messagePreview } from '@freelancer-client-work/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, size, space } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { Bubble, DeletedBubble } from './Bubble';
import { DayDivider, UnreadDivider } from './Dividers';
import { SwipeToReply } from './SwipeToReply';

const NAMED_BY = 40;

function Failure({ entry: { id, failure }, actions }) {
  return (
    <View style={styles.failure}>
      <Text role="alert" variant="small" color="dangerDeep" style={styles.reason}>
        {failure.code === 'timeout' ? 'Failed to send' : failure.message}
      </Text>
      {failure.retryable ? (
        <Button small kind="plain" icon="refresh" title="Retry" onPress={() => actions.retry(id)} />
      ) : (
        <Button small kind="plain" title="Discard" onPress={() => actions.discard(id)} />
      )}
    </View>
  );
}

function MenuButton({ entry, actions }) {
  const words = excerpt(messagePreview(entry), NAMED_BY);
  return (
    <Tap
      label={`Options for message from ${actions.nameOf(entry.senderId)}: ${words}`}
      style={layout.centred}
      onPress={() => actions.showMenu(entry)}
    >
      <Icon name="ellipsis-horizontal" size={size.iconSmall} color="inputEdge" />
    </Tap>
  );
}

// The list draws its rows through a callback, which the compiler cannot hold still.
export const MessageRow = memo(function MessageRow({
  entry,
  joined,
  first,
  firstUnread,
  lit,
  actions,
}) {
  const mine = entry.senderId === actions.userId;
  return (
    <>
      {first && <DayDivider time={entry.sentAt} />}
      {firstUnread && <UnreadDivider />}
      <SwipeToReply
        enabled={actions.canReply(entry)}
        onReply={() => actions.reply(entry)}
        style={[styles.row, mine && styles.mine, lit && styles.lit]}
      >
        {entry.deleted ? (
          <DeletedBubble />
        ) : (
          <>
            <Bubble entry={entry} mine={mine} joined={joined} actions={actions} />
            <MenuButton entry={entry} actions={actions} />
          </>
        )}
      </SwipeToReply>
      {entry.failure && <Failure entry={entry} actions={actions} />}
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 1,
  },
  mine: { flexDirection: 'row-reverse' },
  lit: { backgroundColor: colors.pendingTint },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: size.touch,
    paddingRight: space.xs,
  },
  reason: { flex: 1, textAlign: 'right' },
});
