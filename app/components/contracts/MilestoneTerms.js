import { formatMoney } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { useRoomyText } from '../../styles/useRoomyText';
import { formatDate } from '../../utils/dates';
import { Text } from '../common/Text';

/** A milestone's title, due date and amount. `children` go under the amount. */
export function MilestoneTerms({ milestone, currency, children }) {
  const { title, dueDate, amount } = milestone;
  return (
    <View style={styles.terms}>
      <View style={[useRoomyText(), layout.tight]}>
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="muted">
          {dueDate ? `Due ${formatDate(dueDate)}` : 'No due date'}
        </Text>
      </View>
      <View style={styles.end}>
        <Text variant="heading">{formatMoney(amount, currency)}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  end: { alignItems: 'flex-end', gap: space.xs },
});
