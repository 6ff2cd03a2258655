import { excerpt } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/tokens';
import { Card } from '../common/Card';
import { LinkRow } from '../common/LinkRow';
import { LongText } from '../common/LongText';
import { Text } from '../common/Text';
import { priceAndType } from '../jobs/wording';

/** What a proposal answers, kept in view above its form: the job, and the client's message if invited. */
export function ProposalBrief({ job, onOpen }) {
  const { invitation, client } = job;
  return (
    <Card>
      <LinkRow
        icon={invitation ? 'mail-open-outline' : 'briefcase-outline'}
        title={excerpt(job.title, 60)}
        detail={priceAndType(job, invitation?.amount)}
        onPress={onOpen}
      />
      <View style={[layout.tight, styles.quote]}>
        <Text variant="tag" color="muted" numberOfLines={1}>
          {client.displayName} wrote
        </Text>
        <LongText text={invitation?.message || job.description} lines={3} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colors.border },
});
