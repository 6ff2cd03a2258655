import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { focus } from '../../styles/focus';
import { colors, size, space, type } from '../../styles/tokens';
import { InputBox } from './Field';

/** A text input in its outline. `start` and `end` sit inside it. */
export function Input({ label, invalid, start, end, lines, onBlur, ...props }) {
  const [focused, setFocused] = useState(false);
  const tall = lines && [
    styles.multiline,
    { minHeight: lines * type.large.lineHeight + 2 * space.md },
  ];
  return (
    <InputBox focused={focused} invalid={invalid}>
      {start}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        multiline={Boolean(lines)}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, focus.room, tall]}
        {...props}
      />
      {end}
    </InputBox>
  );
}

// A line height would push the text of a one-line input off centre on iOS.
const { lineHeight, ...lettering } = type.large;

const styles = StyleSheet.create({
  input: {
    ...lettering,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingLeft: 0,
    paddingRight: space.md,
    color: colors.text,
  },
  multiline: {
    lineHeight,
    maxHeight: 12 * lineHeight,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
});
