import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/tokens';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

/** The message that another answers. With `onPress` it leads there. */
export function Quote({ author, excerpt, onBrand, onPress, onLongPress, style }) {
  const Frame = onPress ? Tap : View;
  const button = onPress && {
    label: `Go to quoted message. ${author}: ${excerpt}`,
    onPress,
    onLongPress,
  };
  return (
    <Frame style={[styles.quote, onBrand && styles.onBrand, style]} {...button}>
      <View style={[styles.edge, { backgroundColor: onBrand ? colors.gold : colors.action }]} />
      <View style={styles.words}>
        <Text variant="tag" color={onBrand ? 'onBrand' : 'action'} numberOfLines={1}>
          {author}
        </Text>
        <Text variant="small" color={onBrand ? 'onBrandMuted' : 'secondary'} numberOfLines={1}>
          {excerpt}
        </Text>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  onBrand: { backgroundColor: colors.glass },
  edge: { width: 3, borderRadius: radius.round },
  words: { flexShrink: 1, paddingRight: space.xs },
});
