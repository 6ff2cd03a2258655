import { Card } from '../common/Card';
import { LinkRow } from '../common/LinkRow';

export function ProfilePrompt({ onPress }) {
  return (
    <Card>
      <LinkRow
        icon="sparkles-outline"
        tone="pending"
        title="Fill in your profile"
        detail="Clients invite people by their title and skills."
        onPress={onPress}
      />
    </Card>
  );
}
