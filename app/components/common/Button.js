import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { brandGradient, colors, radius, size, space } from '../../styles/tokens';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const KINDS = {
  primary: { color: 'onBrand', backgroundColor: colors.brand },
  accept: { color: 'onBrand', backgroundColor: colors.success },
  danger: { color: 'onBrand', backgroundColor: colors.danger },
  reject: { color: 'dangerDeep', backgroundColor: colors.dangerTint },
  secondary: { color: 'brand', backgroundColor: colors.actionTint },
  plain: { color: 'action' },
  disabled: { color: 'muted', backgroundColor: colors.border },
};

/**
 * `label` names it for screen readers where `title` alone is not enough. `grow` shares a wrapping
 * row, and `flush` lines a plain button's words up with the edge beside it.
 */
export function Button({
  title,
  icon,
  kind = 'primary',
  busy,
  disabled,
  small,
  grow,
  flush,
  style,
  ...props
}) {
  const look = disabled && kind !== 'plain' ? 'disabled' : kind;
  const { backgroundColor } = KINDS[look];
  const color = disabled ? 'muted' : KINDS[look].color;
  return (
    <Tap
      label={title}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        flush && styles.flush,
        grow && styles.grow,
        { backgroundColor },
        style,
      ]}
      {...props}
    >
      {look === 'primary' && <LinearGradient colors={brandGradient} style={styles.gradient} />}
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && (
        <Icon name={icon} color={color} size={small ? size.iconSmall : size.icon} />
      )}
      <Text variant={small ? 'label' : 'heading'} color={color} centred style={layout.shrink}>
        {title}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    justifyContent: 'center',
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.md },
  flush: { paddingHorizontal: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radius.control },
});
