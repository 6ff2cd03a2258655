import { Switch, View } from 'react-native';
import { colors } from '../../styles/tokens';

const TRACK = { true: colors.success, false: colors.inputEdge };

/** The picture of a switch. The row around it is the control. */
export function Toggle({ on, disabled }) {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={on} disabled={disabled} trackColor={TRACK} thumbColor={colors.surface} />
    </View>
  );
}
