import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../styles/tokens';

const BUBBLES = [
  { width: '55%' },
  { width: '40%', alignSelf: 'flex-end' },
  { width: '70%', height: 1.5 * size.touch },
  { width: '50%', alignSelf: 'flex-end' },
];

/** Bubbles in outline, for a conversation that is not saved on the phone. */
export function TimelineSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.page}>
      {BUBBLES.map((shape) => (
        <View key={shape.width} style={[styles.bubble, shape]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'flex-end', gap: space.md, padding: space.md, opacity: 0.6 },
  bubble: { height: size.touch, borderRadius: radius.hero, backgroundColor: colors.border },
});
