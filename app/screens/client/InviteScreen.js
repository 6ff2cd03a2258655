import { EmptyState } from '../../components/common/EmptyState';

export function InviteScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
