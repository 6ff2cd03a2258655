import { Text as NativeText } from 'react-native';
import { colors, type } from '../../styles/tokens';

/** `variant` names a style in `type`, and `color` a colour in `colors`. */
export function Text({ variant = 'body', color = 'text', centred, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[type[variant], { color: colors[color] }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
