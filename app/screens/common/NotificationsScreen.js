import { EmptyState } from '../../components/common/EmptyState';

export function NotificationsScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
