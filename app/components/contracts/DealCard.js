import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useRoomyText } from '../../styles/useRoomyText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { PersonRow } from '../common/PersonRow';
import { Text } from '../common/Text';
import { otherParty, priceOf } from './terms';

/** An offer or a contract in a list. `status` is the props of its badge. */
export function DealCard({ deal, role, status, detail, onPress }) {
  return (
    <Card onPress={onPress}>
      <View style={layout.titleRow}>
        <Text variant="heading" numberOfLines={2} style={useRoomyText()}>
          {deal.job.title}
        </Text>
        <Badge {...status} />
      </View>
      <PersonRow name={otherParty(role, deal).displayName} detail={detail}>
        <Text variant="heading" color="success">
          {priceOf(deal)}
        </Text>
      </PersonRow>
    </Card>
  );
}
