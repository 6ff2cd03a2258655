import { EmptyState } from '../../components/common/EmptyState';

export function JobDetailScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
