import { BUDGET_TYPES, formatPrice, plural } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, size, space } from '../../styles/tokens';
import { timeAgo } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { JOB_BADGES } from './status';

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
      <View style={styles.top}>
        <IconTile icon="briefcase-outline" />
        <View style={layout.fill}>
          <Text variant="heading" numberOfLines={3}>
            {job.title}
          </Text>
          <Text variant="small" color="muted">
            {formatPrice(job.budget, job)} · {BUDGET_TYPES[job.budgetType]} ·{' '}
            {timeAgo(job.createdAt, now)}
          </Text>
        </View>
      </View>
      <View style={styles.tallies}>
        <Tally
          icon="document-text-outline"
          text={plural(job.proposalCount, 'proposal')}
          strong={job.proposalCount > 0}
        />
        <Tally icon="mail-outline" text={plural(job.invitationCount, 'invitation')} />
        <View style={styles.status}>
          <Badge {...JOB_BADGES[job.status]} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  tallies: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  status: { marginLeft: 'auto' },
  tally: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
