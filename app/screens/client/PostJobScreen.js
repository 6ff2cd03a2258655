import { EmptyState } from '../../components/common/EmptyState';

export function PostJobScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
