import { formatPrice } from '@freelancer-client-work/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/tokens';
import { useRoomyText } from '../../styles/useRoomyText';
import { timeAgo } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { PersonRow } from '../common/PersonRow';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { Rejection } from './Rejection';
import { badgeOf, bannerOf, stageOf, STEPS } from './states';

/** Decoration only: the badge says the same in words. */
function Progress({ stage }) {
  return (
    <View style={styles.steps}>
      {STEPS.map((step, place) => (
        <View key={step} style={[styles.step, place <= STEPS.indexOf(stage) && styles.reached]} />
      ))}
    </View>
  );
}

/** A row of a job's Invited list. `children` is its button. */
export function SentInvitationCard({ invitation, now, onPress, children }) {
  const { freelancer, job, amount, createdAt } = invitation;
  const stage = stageOf(invitation, 'client', now);
  const detail = [timeAgo(createdAt, now), amount && `Offered ${formatPrice(amount, job)}`];
  const roomy = useRoomyText();
  const rejected = stage === 'rejected';
  return (
    <Card role="group" aria-label={freelancer.displayName}>
      <Tap style={layout.stack} onPress={onPress}>
        <PersonRow name={freelancer.displayName} detail={detail.filter(Boolean).join(' · ')}>
          <Badge {...badgeOf(invitation, 'client', now)} />
        </PersonRow>
        {STEPS.includes(stage) && <Progress stage={stage} />}
        {rejected && <Rejection invitation={invitation} lines={3} />}
      </Tap>
      {rejected ? (
        children
      ) : (
        <View style={layout.wrap}>
          <Text variant="small" color="secondary" style={roomy}>
            {bannerOf(invitation, 'client', now).text}
          </Text>
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, height: space.xs, borderRadius: radius.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.success },
});
