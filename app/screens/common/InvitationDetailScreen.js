import { EmptyState } from '../../components/common/EmptyState';

export function InvitationDetailScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
