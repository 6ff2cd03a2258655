import { formatMoney, matchingSkills, plural } from '@freelancer-client-work/rules';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useRoomyText } from '../../styles/useRoomyText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { PersonRow } from '../common/PersonRow';
import { SkillChips } from '../common/SkillChips';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

function Standing({ freelancer, onInvite }) {
  const { displayName, hired, applied, invited, barToInviting } = freelancer;
  if (hired) return <Badge label="Hired" tone="success" icon="ribbon" />;
  if (applied) return <Badge label="Applied" tone="success" icon="document-text" />;
  if (invited) return <Badge label="Invited" tone="pending" icon="mail" />;
  if (barToInviting) return <Badge label="Not available" tone="neutral" />;
  return (
    <Button
      small
      kind="secondary"
      icon="person-add-outline"
      title="Invite"
      label={`Invite ${displayName}`}
      onPress={onInvite}
    />
  );
}

/** A result of the search for people to invite to `job`. */
export function FreelancerCard({ freelancer, job, onPress, onInvite }) {
  const { displayName, title, skills, hourlyRate, currency, completedContracts } = freelancer;
  const matching = matchingSkills(skills, job.skills);
  return (
    <Card>
      <Tap style={layout.stack} onPress={onPress}>
        <PersonRow name={displayName} detail={title}>
          {hourlyRate && (
            <Text variant="label" color="success">
              {formatMoney(hourlyRate, currency)}/hr
            </Text>
          )}
        </PersonRow>
        <SkillChips skills={skills} matching={matching} most={4} />
      </Tap>
      <View style={[layout.wrap, layout.divided]}>
        <View style={useRoomyText()}>
          <Text variant="label" color={matching.length > 0 ? 'success' : 'muted'}>
            {`${matching.length} of ${plural(job.skills.length, 'skill')}`}
          </Text>
          <Text variant="small" color="muted">
            {plural(completedContracts, 'completed contract')}
          </Text>
        </View>
        <Standing freelancer={freelancer} onInvite={onInvite} />
      </View>
    </Card>
  );
}
