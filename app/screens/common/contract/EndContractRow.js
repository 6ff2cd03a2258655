import { barToEnding, formatMoney, isHeld, totalOf } from '@freelancer-client-work/rules';
import { LinkRow } from '../../../components/common/LinkRow';
import { useConfirm } from '../../../components/common/useConfirm';
import { useSession } from '../../../context/session';
import { useEndContract } from '../../../hooks/contracts';
import { useOnline } from '../../../hooks/useOnline';
import { toast } from '../../../utils/toast';
import { useNow } from '../../../utils/useNow';

function consequence(role, { milestones, job, client }) {
  const held = milestones.filter(isHeld);
  if (held.length === 0) return 'No money is held, so nothing is refunded.';
  const amount = formatMoney(totalOf(held), job.currency);
  const payer = role === 'client' ? 'you' : client.displayName;
  return `${amount} is funded but not approved, and will be refunded to ${payer}.`;
}

export function EndContractRow({ contract }) {
  const { role } = useSession();
  const online = useOnline();
  const end = useEndContract();
  const [confirm, dialog] = useConfirm();
  const bar = barToEnding(role, contract.milestones, useNow());

  async function askToEnd() {
    const agreed = await confirm({
      title: 'End this contract?',
      text: `${consequence(role, contract)} This can't be undone.`,
      action: 'End it',
      cancel: 'Keep it',
      destructive: true,
    });
    if (agreed) end.run(contract.id, () => toast.success('Contract ended.'));
  }

  return (
    <>
      <LinkRow
        acts
        tone="danger"
        icon="stop-circle-outline"
        title="End contract"
        detail={bar}
        disabled={!online || Boolean(bar) || end.isPending}
        onPress={askToEnd}
      />
      {dialog}
    </>
  );
}
