import { Button } from '../../components/common/Button';
import { useOpenConversation } from '../../hooks/useOpenConversation';

/** Opens the conversation with `userId`, about `jobId` if there is one. */
export function MessageButton({ userId, jobId, ...button }) {
  const { open, canOpen, isPending } = useOpenConversation({ userId, jobId });
  return (
    <Button
      kind="secondary"
      icon="chatbubble-ellipses-outline"
      title="Message"
      disabled={!canOpen}
      busy={isPending}
      onPress={open}
      {...button}
    />
  );
}
