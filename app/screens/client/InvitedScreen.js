import { EmptyState } from '../../components/common/EmptyState';

export function InvitedScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
