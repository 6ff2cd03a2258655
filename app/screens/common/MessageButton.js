import { Button } from '../../components/common/Button';
import { useOnline } from '../../hooks/useOnline';
import { useOpenConversation } from '../../hooks/useOpenConversation';

/** Opens the conversation with `userId`, about `jobId` if there is one. */
export function MessageButton({ userId, jobId, ...button }) {
  const { open, isPending } = useOpenConversation();
  return (
    <Button
      kind="secondary"
      icon="chatbubble-ellipses-outline"
      title="Message"
      disabled={!useOnline()}
      busy={isPending}
      onPress={() => open({ userId, jobId })}
      {...button}
    />
  );
}
