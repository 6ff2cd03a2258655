import { QueryList } from '../../components/common/QueryList';
import { InvitationCard } from '../../components/invitations/InvitationCard';
import { ROUTES } from '../../constants/routes';
import { useInvitations } from '../../hooks/invitations';
import { useNow } from '../../utils/useNow';

const EMPTY = {
  icon: 'mail-open-outline',
  title: 'No past invitations',
  text: 'Those that you answer, or that end, are kept here.',
};

export function PastInvitationsScreen({ navigation }) {
  const now = useNow();
  return (
    <QueryList
      query={useInvitations({ status: 'past' })}
      empty={EMPTY}
      renderItem={(invitation) => (
        <InvitationCard
          invitation={invitation}
          now={now}
          onPress={() => navigation.navigate(ROUTES.invitation, { id: invitation.id })}
        />
      )}
    />
  );
}
