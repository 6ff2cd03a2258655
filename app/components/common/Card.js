import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, shadows, space } from '../../styles/tokens';
import { IconTile } from './IconTile';
import { Tap } from './Tap';
import { Text } from './Text';

/** A `title` comes with an `icon` tile or as a small label. With `onPress` it is one button. */
export function Card({ title, icon, style, children, ...props }) {
  const Frame = props.onPress ? Tap : View;
  return (
    <Frame style={[styles.card, style]} {...props}>
      {title && (
        <View style={layout.wideRow}>
          {icon && <IconTile icon={icon} />}
          <Text
            role="heading"
            aria-level={2}
            variant={icon ? 'heading' : 'overline'}
            color={icon ? 'text' : 'muted'}
            style={layout.fill}
          >
            {title}
          </Text>
        </View>
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
