import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../styles/tokens';

// The browser's Switch holds an input, which would be a second control inside the row.
export function Toggle({ on, disabled }) {
  return (
    <View style={[styles.track, on && styles.on, disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: size.control,
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.inputEdge,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.success },
  disabled: { opacity: 0.5 },
  thumb: {
    width: size.iconLarge,
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});
