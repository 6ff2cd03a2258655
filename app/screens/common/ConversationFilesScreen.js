import { EmptyState } from '../../components/common/EmptyState';

export function ConversationFilesScreen() {
  return <EmptyState icon="construct-outline" title="Not built yet" />;
}
