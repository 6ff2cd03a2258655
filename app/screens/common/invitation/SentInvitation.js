import { invitationState } from '@freelancer-client-work/rules';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/common/Banner';
import { BottomBar, NEEDS_CONNECTION } from '../../../components/common/BottomBar';
import { Card } from '../../../components/common/Card';
import { LinkRow } from '../../../components/common/LinkRow';
import { LongText } from '../../../components/common/LongText';
import { Screen } from '../../../components/common/Screen';
import { InvitationHero } from '../../../components/invitations/InvitationHero';
import { Rejection } from '../../../components/invitations/Rejection';
import { bannerOf } from '../../../components/invitations/states';
import { ROUTES } from '../../../constants/routes';
import { useOnline } from '../../../hooks/useOnline';
import { timeAgo } from '../../../utils/dates';
import { useNow } from '../../../utils/useNow';
import { MessageButton } from '../MessageButton';
import { ClientMove } from './ClientMove';

export function SentInvitation({ invitation }) {
  const { job, jobId, freelancer, message, seenAt, closedBecause } = invitation;
  const navigation = useNavigation();
  const online = useOnline();
  const now = useNow();
  const state = invitationState(invitation, now);
  const reachable = !['blocked', 'deleted'].includes(closedBecause);
  const seen = {
    icon: 'eye-outline',
    label: 'Seen',
    value: seenAt ? timeAgo(seenAt, now) : 'Not yet',
  };
  const to = (route, params) => () => navigation.navigate(route, params);
  const showNew = ({ id }) =>
    navigation.isFocused() && navigation.replace(ROUTES.invitation, { id });

  const footer = reachable && (
    <BottomBar note={!online && NEEDS_CONNECTION}>
      <MessageButton userId={freelancer.id} jobId={jobId} />
      <ClientMove invitation={invitation} state={state} onInvited={showNew} />
    </BottomBar>
  );

  return (
    <Screen footer={footer}>
      <Banner {...bannerOf(invitation, 'client', now)} />
      {state === 'rejected' && (
        <Card title="Their answer">
          <Rejection invitation={invitation} />
        </Card>
      )}
      <InvitationHero invitation={invitation} fact={seen} now={now} />
      {message !== '' && (
        <Card title="Your message">
          <LongText text={message} />
        </Card>
      )}
      <Card>
        {reachable && (
          <LinkRow
            icon="person-outline"
            title={freelancer.displayName}
            detail="View profile"
            onPress={to(ROUTES.freelancer, { id: freelancer.id, jobId })}
          />
        )}
        <LinkRow
          icon="mail-outline"
          title="Everyone invited"
          onPress={to(ROUTES.invited, { jobId })}
        />
        {job.status === 'open' && (
          <LinkRow
            icon="person-add-outline"
            title="Invite someone else"
            onPress={to(ROUTES.findFreelancers, { jobId })}
          />
        )}
      </Card>
    </Screen>
  );
}
