import {
  formatPrice,
  INVITATION_REMINDER,
  invitationState,
  LIVE_INVITATION,
  matchingSkills,
  plural,
} from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/tokens';
import { timeAgo, timeLeft } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PersonRow } from '../common/PersonRow';
import { Text } from '../common/Text';
import { badgeOf } from './states';

function TimeLeft({ until, now }) {
  const soon = new Date(until) - now <= INVITATION_REMINDER;
  const label = `${timeLeft(until, now)} left`;
  return <Badge icon="time-outline" tone={soon ? 'danger' : 'pending'} label={label} />;
}

/** An invitation in a freelancer's list. With their `skills`, it says how well the job fits. */
export function InvitationCard({ invitation, skills = [], now, onPress }) {
  const { job, client, amount, seenAt, expiresAt, createdAt } = invitation;
  const state = invitationState(invitation, now);
  const live = LIVE_INVITATION.includes(state);
  const matches = matchingSkills(job.skills, skills).length;
  const fit = matches > 0 ? ` · ${matches} of ${plural(job.skills.length, 'skill')}` : '';
  return (
    <Card style={live && styles.live} onPress={onPress}>
      <PersonRow name={client.displayName} detail={timeAgo(createdAt, now) + fit}>
        {!job.deleted && (
          <Text variant="heading" color={live ? 'success' : 'muted'}>
            {formatPrice(amount ?? job.budget, job)}
          </Text>
        )}
      </PersonRow>
      <Text variant="heading" numberOfLines={2}>
        {job.title}
      </Text>
      <View style={layout.row}>
        <View style={[layout.wrap, layout.fill]}>
          {state === 'pending' && !seenAt && <Badge label="New" icon="sparkles" />}
          {state === 'accepted' && (
            <Badge label="Finish your proposal" tone="success" icon="create" />
          )}
          {live ? (
            <TimeLeft until={expiresAt} now={now} />
          ) : (
            <Badge {...badgeOf(invitation, 'freelancer', now)} />
          )}
        </View>
        <Icon name="chevron-forward" color="inputEdge" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  live: { gap: space.sm, borderColor: colors.action },
});
