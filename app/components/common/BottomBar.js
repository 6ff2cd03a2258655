import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../styles/tokens';
import { DoubleTapShield } from './DoubleTapShield';
import { Text } from './Text';

export const NEEDS_CONNECTION = 'You need a connection for this.';

/** Says why the buttons under it are disabled. */
export function BarNote({ note }) {
  if (!note) return null;
  return (
    <Text variant="small" color="muted" centred>
      {note}
    </Text>
  );
}

/** A screen's main actions. `note` says why they are disabled, when they are. */
export function BottomBar({ note, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: space.md + bottom }]}>
      <BarNote note={note} />
      {children}
      <DoubleTapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
