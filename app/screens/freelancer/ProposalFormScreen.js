import { EmptyState } from '../../components/common/EmptyState';

export function ProposalFormScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
