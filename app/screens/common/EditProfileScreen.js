import { EmptyState } from '../../components/common/EmptyState';

export function EditProfileScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
