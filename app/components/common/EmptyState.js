import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, size, space } from '../../styles/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** `action` is the props of its one button. */
export function EmptyState({ icon, title, text, action }) {
  return (
    <View style={styles.state}>
      <View style={[styles.circle, layout.centred]}>
        <Icon name={icon} size={size.iconHuge} color="brand" />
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
    backgroundColor: colors.actionTint,
  },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
