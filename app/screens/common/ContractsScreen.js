import { EmptyState } from '../../components/common/EmptyState';

export function ContractsScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
