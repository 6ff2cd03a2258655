import { StyleSheet, View } from 'react-native';
import { colors, shadows, size } from '../../styles/tokens';

/** Keeps the app as wide as a phone on a tablet or in a wide window. */
export function PhoneColumn({ children }) {
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colors.page,
    boxShadow: shadows.raised,
  },
});
