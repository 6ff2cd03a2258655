import { EmptyState } from '../../components/common/EmptyState';

export function FreelancerProfileScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
