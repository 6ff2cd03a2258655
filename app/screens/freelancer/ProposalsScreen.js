import { EmptyState } from '../../components/common/EmptyState';

export function ProposalsScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
