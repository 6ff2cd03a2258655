import { plural } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { size, space } from '../../styles/tokens';
import { useRoomyText } from '../../styles/useRoomyText';
import { timeAgo } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { JOB_BADGES, priceAndType } from './wording';

function Tally({ icon, text, strong }) {
  const color = strong ? 'action' : 'muted';
  return (
    <View style={styles.tally}>
      <Icon name={icon} size={size.iconSmall} color={color} />
      <Text variant={strong ? 'label' : 'body'} color={color}>
        {text}
      </Text>
    </View>
  );
}

export function OwnJobCard({ job, now, onPress }) {
  return (
    <Card onPress={onPress}>
      <View style={layout.tight}>
        <View style={layout.titleRow}>
          <Text variant="heading" numberOfLines={3} style={useRoomyText()}>
            {job.title}
          </Text>
          <Badge {...JOB_BADGES[job.status]} />
        </View>
        <Text variant="small" color="muted">
          {`${priceAndType(job)} · ${timeAgo(job.createdAt, now)}`}
        </Text>
      </View>
      <View style={[layout.wrap, layout.wideRow, layout.divided]}>
        <Tally
          icon="document-text-outline"
          text={plural(job.proposalCount, 'proposal')}
          strong={job.proposalCount > 0}
        />
        <Tally icon="mail-outline" text={plural(job.invitationCount, 'invitation')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
