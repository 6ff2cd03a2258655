import { EmptyState } from '../../components/common/EmptyState';

export function PastInvitationsScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
