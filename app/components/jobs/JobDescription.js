import { Card } from '../common/Card';
import { Text } from '../common/Text';

export function JobDescription({ job, children }) {
  if (job.deleted) return null;
  return (
    <Card title="Description" icon="document-text-outline">
      <Text selectable color="secondary">
        {job.description}
      </Text>
      {children}
    </Card>
  );
}
