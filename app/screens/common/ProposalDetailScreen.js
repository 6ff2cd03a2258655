import { EmptyState } from '../../components/common/EmptyState';

export function ProposalDetailScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
