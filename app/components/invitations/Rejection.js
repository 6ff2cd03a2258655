import { namedTerms, REJECT_REASONS } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** The reason, the note and the terms of a rejection. `lines` shortens the note. */
export function Rejection({ invitation, lines }) {
  const { reasonCode, reason, counterAmount, job } = invitation;
  const terms = namedTerms(invitation, job);
  if (!reasonCode && !reason) return <Text color="muted">No reason given.</Text>;
  return (
    <View style={layout.tight}>
      {Boolean(reasonCode) && <Text variant="label">{REJECT_REASONS[reasonCode]}</Text>}
      {Boolean(reason) && (
        <Text color="secondary" numberOfLines={lines}>
          “{reason}”
        </Text>
      )}
      {terms && (
        <View style={[layout.row, styles.terms]}>
          <Icon name={counterAmount ? 'cash-outline' : 'calendar-outline'} color="pending" />
          <Text variant="label" color="pending" style={layout.fill}>
            {terms}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: {
    marginTop: space.xs,
    padding: space.md,
    borderRadius: radius.small,
    backgroundColor: colors.pendingTint,
  },
});
