import { EmptyState } from '../../components/common/EmptyState';

export function EditJobScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
