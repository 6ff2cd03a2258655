import { Pressable, StyleSheet } from 'react-native';
import { focus } from '../../styles/focus';
import { size } from '../../styles/tokens';
import { keyProps } from './keyProps';

/** Anything that can be pressed: a button unless `role` says otherwise, and big enough for a thumb. */
export function Tap({ label, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, focus.ring, style, pressed && styles.pressed]}
      {...keyProps(props)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.7 },
});
