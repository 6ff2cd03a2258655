import { QueryList } from '../../components/common/QueryList';
import { JobHero } from '../../components/jobs/JobHero';
import { ReceivedProposalCard } from '../../components/proposals/ProposalCard';
import { ROUTES } from '../../constants/routes';
import { useJob } from '../../hooks/jobs';
import { useProposals } from '../../hooks/proposals';
import { useNow } from '../../utils/useNow';

export function JobProposalsScreen({ route, navigation }) {
  const { jobId } = route.params;
  const { data: job } = useJob(jobId);
  const now = useNow();
  const open = job?.status === 'open';
  return (
    <QueryList
      query={useProposals({ jobId })}
      header={job && <JobHero brief job={job} />}
      empty={{
        icon: 'document-text-outline',
        title: open ? 'No proposals yet' : 'No proposals',
        text: open && 'Inviting people is the quickest way to get some.',
        action: open && {
          title: 'Invite freelancers',
          onPress: () => navigation.navigate(ROUTES.findFreelancers, { jobId }),
        },
      }}
      renderItem={(proposal) => (
        <ReceivedProposalCard
          proposal={proposal}
          now={now}
          onPress={() => navigation.navigate(ROUTES.proposal, { id: proposal.id })}
        />
      )}
    />
  );
}
