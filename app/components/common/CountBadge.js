import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { Text } from './Text';

/** Decoration only: the control that it sits on says the count in its name. */
export function CountBadge({ count, color = 'danger', style }) {
  if (!count) return null;
  return (
    <View
      aria-hidden
      style={[styles.badge, layout.centred, { backgroundColor: colors[color] }, style]}
    >
      <Text variant="tab" color="onBrand" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, minHeight: 18, paddingHorizontal: space.xs, borderRadius: radius.round },
});
