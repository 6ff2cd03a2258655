import { EmptyState } from '../../components/common/EmptyState';

export function PasswordScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
