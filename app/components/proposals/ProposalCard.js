import { excerpt, matchingSkills } from '@freelancer-client-work/rules';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { timeAgo } from '../../utils/dates';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PersonRow } from '../common/PersonRow';
import { SkillChips } from '../common/SkillChips';
import { Text } from '../common/Text';
import { BidRow } from './BidRow';

/** A row of the freelancer's own list. */
export function SentProposalCard({ proposal, now, onPress }) {
  return (
    <Card onPress={onPress}>
      <View>
        <Text variant="heading" numberOfLines={2}>
          {proposal.job.title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {timeAgo(proposal.createdAt, now)} · {proposal.client.displayName}
        </Text>
      </View>
      <BidRow proposal={proposal} />
    </Card>
  );
}

/** A row of a job's proposals, for its client. */
export function ReceivedProposalCard({ proposal, now, onPress }) {
  const { freelancer, job, coverLetter, attachment, createdAt } = proposal;
  const matching = matchingSkills(job.skills, freelancer.skills);
  return (
    <Card onPress={onPress}>
      <PersonRow name={freelancer.displayName} detail={freelancer.title}>
        <View style={layout.row}>
          {attachment && <Icon name="attach" color="muted" />}
          <Text variant="caption" color="muted">
            {timeAgo(createdAt, now)}
          </Text>
        </View>
      </PersonRow>
      <SkillChips skills={matching} matching={matching} most={4} />
      <Text color="secondary" numberOfLines={3}>
        {excerpt(coverLetter, 200)}
      </Text>
      <BidRow proposal={proposal} />
    </Card>
  );
}
