import { Button } from '../../components/common/Button';
import { otherParty } from '../../components/contracts/terms';
import { useSession } from '../../context/session';
import { useOpenConversation } from '../../hooks/useOpenConversation';

/** Opens the conversation with the other side of an offer or a contract. */
export function MessagePartyButton({ deal, ...props }) {
  const { role } = useSession();
  const { open, isPending } = useOpenConversation();
  return (
    <Button
      icon="chatbubble-ellipses-outline"
      title="Message"
      busy={isPending}
      onPress={() => open({ userId: otherParty(role, deal).id, jobId: deal.jobId })}
      {...props}
    />
  );
}
