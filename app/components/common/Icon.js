import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import { colors, size as sizes } from '../../styles/tokens';

export const ICON_FONT = Ionicons.font;

/**
 * Decoration only: the control around it carries the name. `color` is a token or a value. The
 * library's own component is two more layers, which wait for a font that the app has loaded.
 */
export function Icon({ name, size = sizes.icon, color = 'text', style }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] ?? color }, style]}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name] ?? Ionicons.glyphMap.help)}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
