import { StyleSheet } from 'react-native';
import { colors, space } from './tokens';

export const focus = StyleSheet.create({
  ring: { outlineColor: colors.action, outlineOffset: space.xxs },
  // A field is scrolled into view with its label and its error.
  room: { scrollMarginBlock: 2 * space.xxl },
});
