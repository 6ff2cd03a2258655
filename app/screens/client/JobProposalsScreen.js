import { EmptyState } from '../../components/common/EmptyState';

export function JobProposalsScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
