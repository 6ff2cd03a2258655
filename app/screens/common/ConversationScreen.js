import { EmptyState } from '../../components/common/EmptyState';

export function ConversationScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
