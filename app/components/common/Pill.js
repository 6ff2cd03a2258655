import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, size, space } from '../../styles/tokens';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** A choice or filter: white, and navy when `on`. Give it the role "radio" or "checkbox" if it is one. */
export function Pill({ title, on, icon, endIcon, role = 'button', ...props }) {
  const color = on ? 'onBrand' : 'secondary';
  return (
    <Tap
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(on)}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, on && styles.on]}>
        {icon && <Icon name={icon} size={size.iconSmall} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={layout.shrink}>
          {title}
        </Text>
        {endIcon && <Icon name={endIcon} size={size.iconSmall} color={color} />}
      </View>
    </Tap>
  );
}

/** Their touch targets already keep rows of pills apart. */
export function PillRow(props) {
  return <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.tile,
    paddingHorizontal: space.md,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  on: { borderColor: colors.brand, backgroundColor: colors.brand },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
