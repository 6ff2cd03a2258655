import { EmptyState } from '../../components/common/EmptyState';

export function MyProfileScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
