import { EmptyState } from '../../components/common/EmptyState';

export function JobsScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
