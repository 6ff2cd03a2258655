import { plural } from '@freelancer-client-work/rules';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatMonth } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { LongText } from '../common/LongText';
import { PersonRow } from '../common/PersonRow';

/** Who is inviting, and what they wrote. */
export function ClientCard({ invitation: { client, message } }) {
  return (
    <Card>
      <PersonRow
        name={client.displayName}
        detail={`Member since ${formatMonth(client.createdAt)}`}
      />
      {message !== '' && <LongText text={message} />}
      <View style={layout.wrap}>
        <Badge
          tone="neutral"
          icon="briefcase-outline"
          label={`${plural(client.jobsPosted, 'job')} posted`}
        />
        <Badge tone="neutral" icon="ribbon-outline" label={plural(client.hires, 'hire')} />
      </View>
    </Card>
  );
}
