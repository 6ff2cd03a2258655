import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, size, space } from '../../styles/tokens';
import { announceShown } from '../../utils/announce';
import { Text } from '../common/Text';

function FieldError({ message }) {
  useEffect(() => announceShown(message), [message]);
  return (
    <Text role="alert" variant="small" color="dangerDeep" style={layout.shrink}>
      {message}
    </Text>
  );
}

/** The label above a control, and under it the error or else the hint. `aside` sits opposite them. */
export function Field({ label, hint, error, aside, children }) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {Boolean(error || hint || aside) && (
        <View style={styles.below}>
          <View style={styles.remark}>
            {error ? (
              <FieldError message={error} />
            ) : (
              Boolean(hint) && (
                <Text variant="small" color="muted">
                  {hint}
                </Text>
              )
            )}
          </View>
          {aside}
        </View>
      )}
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
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  remark: { flexGrow: 1, flexShrink: 1 },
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
