import { formatCount, MESSAGE_LENGTH, textLength } from '@freelancer-client-work/rules';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, size, space, type } from '../../styles/tokens';
import { useNews } from '../../utils/useNews';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { AttachButtons } from '../files/AttachButtons';
import { StagedFiles } from '../files/StagedFiles';
import { inputProps } from './inputProps';
import { Quote } from './Quote';

const COUNT_FROM = 0.9 * MESSAGE_LENGTH;
const MOST_LINES = 6;

function Remarks({ problem, length }) {
  useNews(problem);
  if (!problem && length < COUNT_FROM) return null;
  return (
    <View style={[layout.row, styles.remarks]}>
      <Text role="alert" variant="small" color="dangerDeep" style={layout.fill}>
        {problem}
      </Text>
      {length >= COUNT_FROM && (
        <Text variant="small" color={length > MESSAGE_LENGTH ? 'dangerDeep' : 'muted'}>
          {formatCount(length)} / {formatCount(MESSAGE_LENGTH)}
        </Text>
      )}
    </View>
  );
}

/** Its props are those of `useComposer`, and `ref` is the input's. */
export function Composer({ ref, text, type, staged, reply, cancelReply, problem, send, nameOf }) {
  const [focused, setFocused] = useState(false);
  const length = textLength(text);
  const hasFiles = staged.files.length > 0;
  // It can be pressed either way, and then says what is wrong.
  const ready = (length > 0 || hasFiles) && length <= MESSAGE_LENGTH;

  return (
    <>
      {reply && (
        <View style={styles.reply}>
          <Quote
            author={`Replying to ${nameOf(reply.senderId, 'yourself')}`}
            excerpt={reply.body}
            style={layout.fill}
          />
          <IconButton icon="close" label="Cancel reply" color="secondary" onPress={cancelReply} />
        </View>
      )}
      <StagedFiles staged={staged} />
      <Remarks problem={problem} length={length} />
      <View style={styles.row}>
        <AttachButtons staged={staged} />
        <TextInput
          ref={ref}
          multiline
          aria-label="Message"
          placeholder={hasFiles ? 'Add a caption' : 'Message'}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={1.6}
          value={text}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, focused && styles.focused]}
          {...inputProps({ send, cancelReply })}
        />
        <Tap
          label="Send"
          style={[layout.centred, styles.send, ready && styles.ready]}
          onPress={send}
        >
          <Icon name="send" color={ready ? 'onBrand' : 'muted'} style={styles.arrow} />
        </Tap>
      </View>
    </>
  );
}

const EDGE = 1;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  input: {
    ...type.large,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    maxHeight: size.touch + (MOST_LINES - 1) * type.large.lineHeight,
    marginLeft: space.xs,
    marginRight: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: (size.touch - type.large.lineHeight) / 2 - EDGE,
    paddingBottom: (size.touch - type.large.lineHeight) / 2 - EDGE,
    borderRadius: size.touch / 2,
    borderWidth: EDGE,
    borderColor: colors.inputEdge,
    backgroundColor: colors.page,
    color: colors.text,
  },
  focused: { borderColor: colors.action, backgroundColor: colors.surface },
  send: { borderRadius: radius.round, backgroundColor: colors.border },
  ready: { backgroundColor: colors.brand },
  // The arrow's weight is at its tail.
  arrow: { marginLeft: space.xxs },
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
  },
  remarks: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
