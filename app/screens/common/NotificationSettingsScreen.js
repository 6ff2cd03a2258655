import { EmptyState } from '../../components/common/EmptyState';

export function NotificationSettingsScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
