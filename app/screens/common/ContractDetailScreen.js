import { EmptyState } from '../../components/common/EmptyState';

export function ContractDetailScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
