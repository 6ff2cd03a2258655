import { formatMoney } from '@freelancer-client-work/rules';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useRoomyText } from '../../styles/useRoomyText';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';

/** `tally` comes from `tallyMilestones`. */
export function RunningTotal({ tally: { sum, total, short, over }, currency }) {
  const money = (amount) => formatMoney(amount, currency);
  return (
    <View aria-live="polite" style={layout.wrap}>
      <Text variant="label" style={useRoomyText()}>
        Milestones: {money(sum)}
        {total && ` of ${money(total)}`}
      </Text>
      {short && <Badge tone="danger" label={`${money(short)} short`} />}
      {over && <Badge tone="danger" label={`${money(over)} over`} />}
      {sum === total && <Badge tone="success" icon="checkmark" label="Adds up" />}
    </View>
  );
}
