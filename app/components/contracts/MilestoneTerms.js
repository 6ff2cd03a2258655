import { formatMoney } from '@freelancer-client-work/rules';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useRoomyText } from '../../styles/useRoomyText';
import { formatDate } from '../../utils/dates';
import { Text } from '../common/Text';

/** A milestone's title, amount and due date. `children` go opposite the date. */
export function MilestoneTerms({ milestone, currency, children }) {
  const { title, dueDate, amount } = milestone;
  return (
    <View style={layout.tight}>
      <View style={layout.titleRow}>
        <Text variant="heading" style={layout.roomy}>
          {title}
        </Text>
        <Text variant="heading">{formatMoney(amount, currency)}</Text>
      </View>
      <View style={layout.wrap}>
        <Text variant="small" color="muted" style={useRoomyText()}>
          {dueDate ? `Due ${formatDate(dueDate)}` : 'No due date'}
        </Text>
        {children}
      </View>
    </View>
  );
}
