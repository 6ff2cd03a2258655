import { formatPrice, invitationState, LIVE_INVITATION } from '@freelancer-client-work/rules';
import { layout } from '../../styles/layout';
import { timeAgo } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { PersonRow } from '../common/PersonRow';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { Rejection } from './Rejection';
import { badgeOf, bannerOf } from './states';

/** A row of a job's Invited list. `children` are its buttons. */
export function SentInvitationCard({ invitation, now, onPress, children }) {
  const { freelancer, job, amount, createdAt } = invitation;
  const state = invitationState(invitation, now);
  const detail = [timeAgo(createdAt, now), amount && `Offered ${formatPrice(amount, job)}`];
  return (
    <Card>
      <Tap style={layout.stack} onPress={onPress}>
        <PersonRow name={freelancer.displayName} detail={detail.filter(Boolean).join(' · ')}>
          <Badge {...badgeOf(invitation, 'client', now)} />
        </PersonRow>
        {state === 'rejected' && <Rejection invitation={invitation} lines={3} />}
        {[...LIVE_INVITATION, 'closed'].includes(state) && (
          <Text color="secondary">{bannerOf(invitation, 'client', now).text}</Text>
        )}
      </Tap>
      {children}
    </Card>
  );
}
