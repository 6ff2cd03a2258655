import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, type } from '../../styles/tokens';

/** `variant` names a style in `type`, and `color` a colour in `colors`. */
export function Text({ variant = 'body', color = 'text', centred, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[variants[variant], inks[color], centred && styles.centred, style]}
      {...props}
    />
  );
}

// A browser turns these into classes once, and a plain object into an inline style at each render.
const variants = StyleSheet.create(type);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
