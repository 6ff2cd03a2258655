import { QueryScreen } from '../../components/common/QueryScreen';
import { useSession } from '../../context/session';
import { useInvitation } from '../../hooks/invitations';
import { ReceivedInvitation } from './invitation/ReceivedInvitation';
import { SentInvitation } from './invitation/SentInvitation';

export function InvitationDetailScreen({ route }) {
  const Invitation = useSession().role === 'client' ? SentInvitation : ReceivedInvitation;
  return (
    <QueryScreen query={useInvitation(route.params.id)}>
      {(invitation) => <Invitation invitation={invitation} />}
    </QueryScreen>
  );
}
