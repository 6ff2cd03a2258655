import { StyleSheet } from 'react-native';
import { colors, space } from './tokens';

/** The arrangements that nearly every component needs. */
export const layout = StyleSheet.create({
  // Without the minimum, a browser lets one long word push its neighbours out of the row.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  // In a wrapping row, what does not fit beside these words moves below them.
  roomy: { flex: 1, minWidth: '65%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  tight: { gap: space.xs },
  stack: { gap: space.md },
  divided: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
