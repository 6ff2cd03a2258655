import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../styles/tokens';
import { formatTime } from '../../utils/dates';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { AttachedFile } from '../files/AttachedFile';
import { thumbnailWidth } from '../files/ImageAttachment';
import { MessageText } from './MessageText';
import { Quote } from './Quote';
import { Ticks } from './Ticks';

const HOLD_FOR = 350;

function Stamp({ entry, mine }) {
  return (
    <View style={styles.stamp}>
      <Text variant="caption" color={mine ? 'onBrandMuted' : 'muted'}>
        {formatTime(entry.sentAt)}
      </Text>
      {mine && <Ticks state={entry.state} />}
    </View>
  );
}

export function DeletedBubble() {
  return (
    <View style={styles.deleted}>
      <Icon name="trash-outline" size={size.iconSmall} color="muted" />
      <Text color="muted">Message deleted</Text>
    </View>
  );
}

/** `joined` is whether it continues the bubble above. */
export function Bubble({ entry, mine, joined, actions }) {
  const { id, body, replyTo } = entry;
  const file = entry.attachment ?? entry.file;
  const onLongPress = () => actions.hold(entry);
  const side = mine
    ? [styles.mine, joined && styles.mineJoined]
    : [styles.theirs, joined && styles.theirsJoined];
  // A caption wraps under its picture.
  const fit = file?.width && { maxWidth: thumbnailWidth(file) + 2 * (space.xs + 1) };

  return (
    // Not a control itself: it holds links and buttons, and has a button beside it for its menu.
    <Pressable
      testID="bubble"
      accessible={false}
      tabIndex={-1}
      delayLongPress={HOLD_FOR}
      onLongPress={onLongPress}
      style={[styles.bubble, side, fit]}
    >
      {replyTo && (
        <Quote
          author={actions.nameOf(replyTo.senderId)}
          excerpt={replyTo.deleted ? 'Message deleted' : replyTo.excerpt}
          onBrand={mine}
          onPress={() => actions.jumpTo(replyTo.seq)}
          onLongPress={onLongPress}
        />
      )}
      {file && (
        <AttachedFile
          file={file}
          onBrand={mine}
          upload={entry.state === 'sending' && !entry.uploaded ? actions.progressOf(id) : undefined}
          onCancel={() => actions.discard(id)}
          onLongPress={onLongPress}
        />
      )}
      <View style={[styles.words, !body && styles.stampOnly]}>
        {body && <MessageText body={body} author={actions.nameOf(entry.senderId)} mine={mine} />}
        <Stamp entry={entry} mine={mine} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    gap: space.xxs,
    padding: space.xs,
    borderRadius: radius.hero,
    borderWidth: 1,
    cursor: 'auto',
  },
  mine: {
    borderBottomRightRadius: space.sm,
    borderColor: colors.brand,
    backgroundColor: colors.brand,
  },
  theirs: {
    borderBottomLeftRadius: space.sm,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  mineJoined: { borderTopRightRadius: space.sm },
  theirsJoined: { borderTopLeftRadius: space.sm },
  // The time shares the line of a short text, and drops below a long one.
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  stampOnly: { paddingVertical: space.xxs },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  deleted: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
});
