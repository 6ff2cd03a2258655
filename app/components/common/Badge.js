import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, space, tones, type } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted pill, for a status or a skill. A long label is cut unless it `wraps`. */
export function Badge({ label, tone = 'info', icon, wraps, style }) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={type.body.fontSize} color={color} />}
      <Text variant="tag" numberOfLines={wraps ? 0 : 1} style={[layout.shrink, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md - space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.hero,
  },
});
