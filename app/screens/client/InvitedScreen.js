import { invitationState } from '@freelancer-client-work/rules';
import { BottomBar } from '../../components/common/BottomBar';
import { Hero } from '../../components/common/Hero';
import { QueryList } from '../../components/common/QueryList';
import { SentInvitationCard } from '../../components/invitations/SentInvitationCard';
import { ROUTES } from '../../constants/routes';
import { useInvitations } from '../../hooks/invitations';
import { useJob } from '../../hooks/jobs';
import { toast } from '../../utils/toast';
import { useNow } from '../../utils/useNow';
import { ClientMove } from '../common/invitation/ClientMove';
import { LinkButton } from '../common/LinkButton';

const EMPTY = {
  icon: 'mail-outline',
  title: 'Nobody invited yet',
  text: 'You will see here who has opened your invitation, and what they answered.',
};

export function InvitedScreen({ route, navigation }) {
  const { jobId } = route.params;
  const { data: job } = useJob(jobId);
  const now = useNow();

  function open({ id, proposalId }) {
    if (proposalId) navigation.navigate(ROUTES.proposal, { id: proposalId });
    else navigation.navigate(ROUTES.invitation, { id });
  }

  return (
    <>
      <QueryList
        query={useInvitations({ jobId })}
        header={
          job && <Hero brief title={job.title} subtitle="Answers appear here as they come." />
        }
        empty={EMPTY}
        renderItem={(invitation) => (
          <SentInvitationCard invitation={invitation} now={now} onPress={() => open(invitation)}>
            {/* The list reuses a row for other people, who must not inherit its open question. */}
            <ClientMove
              small
              key={invitation.id}
              invitation={invitation}
              state={invitationState(invitation, now)}
              onInvited={() => toast.success('Invitation sent.')}
            />
          </SentInvitationCard>
        )}
      />
      {job?.status === 'open' && (
        <BottomBar>
          <LinkButton
            title="Invite freelancers"
            icon="person-add-outline"
            to={ROUTES.findFreelancers}
            params={{ jobId }}
          />
        </BottomBar>
      )}
    </>
  );
}
