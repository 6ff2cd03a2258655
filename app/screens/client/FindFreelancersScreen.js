import { EmptyState } from '../../components/common/EmptyState';

export function FindFreelancersScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
