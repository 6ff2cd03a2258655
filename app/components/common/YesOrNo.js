import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Button } from './Button';

/** The two answers to an invitation or an offer. `yes` and `no` are their buttons' props. */
export function YesOrNo({ yes, no }) {
  return (
    <View style={layout.wrap}>
      <Button grow kind="reject" icon="close-circle-outline" {...no} />
      <Button grow kind="accept" icon="checkmark-circle-outline" title="Accept" {...yes} />
    </View>
  );
}
