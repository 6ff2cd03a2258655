import { find } from 'linkifyjs';
import { StyleSheet } from 'react-native';
import { Text } from '../common/Text';
import { linkProps } from './linkProps';

const HAS_LINK = /https?:\/\//i;
const IS_LINK = /^https?:\/\//i;
// Up to three, each with its skin tone and whatever is joined to it.
const FEW_EMOJI =
  /^(?:\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|\u200D\p{Extended_Pictographic})* ?){1,3}$/u;

/** The text in pieces, with each `http(s)` address as a link. Everything else stays text. */
function withLinks(body, color) {
  const pieces = [];
  let from = 0;
  for (const { value, start, end } of find(body, 'url')) {
    if (!IS_LINK.test(value)) continue;
    pieces.push(
      body.slice(from, start),
      <Text key={start} variant="large" color={color} style={styles.link} {...linkProps(value)}>
        {value}
      </Text>,
    );
    from = end;
  }
  return [...pieces, body.slice(from)];
}

export function MessageText({ body, author, mine }) {
  const shown = body.trimEnd();
  return (
    <Text
      variant={FEW_EMOJI.test(shown) ? 'emoji' : 'large'}
      color={mine ? 'onBrand' : 'text'}
      accessibilityHint={`From ${author}`}
      style={styles.text}
    >
      {HAS_LINK.test(shown) ? withLinks(shown, mine ? 'onBrand' : 'action') : shown}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
});
