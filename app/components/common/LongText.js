import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';

// A little more than a phone's line holds, so that "Read more" always has more to show.
const LINE_LENGTH = 75;

const linesIn = (text) =>
  text.split('\n').reduce((sum, line) => sum + Math.max(1, line.length / LINE_LENGTH), 0);

/** Someone's words, folded to `lines` if they would push the rest of the screen away. */
export function LongText({ text, lines = 6 }) {
  const [open, setOpen] = useState(false);
  const long = linesIn(text) > lines;
  return (
    <View>
      <Text selectable={!long || open} color="secondary" numberOfLines={long && !open ? lines : 0}>
        {text}
      </Text>
      {long && (
        <Tap aria-expanded={open} style={styles.toggle} onPress={() => setOpen(!open)}>
          <Text variant="label" color="action">
            {open ? 'Show less' : 'Read more'}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', justifyContent: 'center' } });
