import { EmptyState } from '../../components/common/EmptyState';

export function MessagesScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
