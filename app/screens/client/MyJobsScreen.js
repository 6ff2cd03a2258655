import { EmptyState } from '../../components/common/EmptyState';

export function MyJobsScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
