import { EmptyState } from '../../components/common/EmptyState';

export function BlockedPeopleScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
