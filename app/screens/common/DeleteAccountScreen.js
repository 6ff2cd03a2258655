import { EmptyState } from '../../components/common/EmptyState';

export function DeleteAccountScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
