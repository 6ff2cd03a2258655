import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, size, space } from '../../styles/tokens';
import { Announced } from '../common/Announced';
import { Text } from '../common/Text';

/**
 * The label above a control with `aside` opposite, and under it the error or else the hint. A `tall`
 * control has its error above it, since the keyboard can cover its foot.
 */
export function Field({ label, hint, error, aside, tall, children }) {
  const problem = Boolean(error) && (
    <Announced text={error}>
      <Text variant="small" color="dangerDeep">
        {error}
      </Text>
    </Announced>
  );
  const advice = Boolean(hint) && (
    <Text variant="small" color="muted">
      {hint}
    </Text>
  );
  return (
    <View style={styles.field}>
      <View style={styles.head}>
        <Text variant="label" color="secondary" style={layout.shrink}>
          {label}
        </Text>
        {aside}
      </View>
      {tall && problem}
      {children}
      {problem && !tall ? problem : advice}
    </View>
  );
}

/** The outline around an input. */
export function InputBox({ focused, invalid, children }) {
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + space.xxs },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.inputEdge,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand, backgroundColor: colors.actionTint },
  invalid: { borderColor: colors.danger },
});
