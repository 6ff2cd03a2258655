import { QueryList } from '../../components/common/QueryList';
import { SentProposalCard } from '../../components/proposals/ProposalCard';
import { ROUTES } from '../../constants/routes';
import { useProposals } from '../../hooks/proposals';
import { useNow } from '../../utils/useNow';
import { OffersSection } from '../common/OffersSection';

export function ProposalsScreen({ navigation }) {
  const now = useNow();
  return (
    <QueryList
      query={useProposals()}
      header={<OffersSection above="Your proposals" />}
      empty={{
        icon: 'document-text-outline',
        title: 'No proposals yet',
        text: 'Apply to a job, and follow its answer here.',
        action: { title: 'Find jobs', onPress: () => navigation.navigate(ROUTES.jobs) },
      }}
      renderItem={(proposal) => (
        <SentProposalCard
          proposal={proposal}
          now={now}
          onPress={() => navigation.navigate(ROUTES.proposal, { id: proposal.id })}
        />
      )}
    />
  );
}
