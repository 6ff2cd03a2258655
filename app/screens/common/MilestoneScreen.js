import { EmptyState } from '../../components/common/EmptyState';

export function MilestoneScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
