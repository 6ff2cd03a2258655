import { formatPrice } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';
import { badgeOf } from './states';

/** A proposal's bid and where it stands. */
export function BidRow({ proposal }) {
  const { bidAmount, job, invitationId } = proposal;
  return (
    <View style={[layout.wrap, styles.row]}>
      <View style={styles.bid}>
        <Text variant="caption" color="muted">
          Bid
        </Text>
        <Text variant="title" color="success">
          {formatPrice(bidAmount, job)}
        </Text>
      </View>
      {invitationId && <Badge label="Invited" icon="mail" />}
      <Badge {...badgeOf(proposal)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  bid: { flexGrow: 1 },
});
