import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, size, space, tones } from '../../styles/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const CALM = { color: colors.brand, tint: colors.actionTint };

/** `action` is the props of its one button. A `tone` sets a failure apart from an empty list. */
export function EmptyState({ icon, tone, title, text, action }) {
  const { color, tint } = tones[tone] ?? CALM;
  return (
    <View style={styles.state}>
      <View style={[styles.circle, layout.centred, { backgroundColor: tint }]}>
        <Icon name={icon} size={size.iconHuge} color={color} />
      </View>
      <Text variant="title" centred>
        {title}
      </Text>
      {Boolean(text) && (
        <Text color="secondary" centred>
          {text}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl + space.lg,
  },
  circle: {
    width: 2 * size.iconHuge + space.sm,
    aspectRatio: 1,
    marginBottom: space.sm,
    borderRadius: radius.round,
  },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
