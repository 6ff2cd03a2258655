import {
  canMoveInvitation,
  formatDay,
  formatPrice,
  namesTerms,
  takingUpTerms,
} from '@freelancer-client-work/rules';
import { Button } from '../../../components/common/Button';
import { useConfirm } from '../../../components/common/useConfirm';
import { ROUTES } from '../../../constants/routes';
import { useInvite, useWithdrawInvitation } from '../../../hooks/invitations';
import { useOnline } from '../../../hooks/useOnline';
import { LinkButton } from '../LinkButton';

function Withdraw({ invitation: { id, freelancer }, ...look }) {
  const withdrawing = useWithdrawInvitation();
  const [confirm, dialog] = useConfirm();

  async function withdraw() {
    const agreed = await confirm({
      title: 'Withdraw this invitation?',
      text: `${freelancer.displayName} will be told. You can invite them again later.`,
      action: 'Withdraw invitation',
      cancel: 'Keep it',
      destructive: true,
    });
    if (agreed) withdrawing.run(id);
  }

  return (
    <>
      <Button
        title="Withdraw"
        disabled={!useOnline()}
        busy={withdrawing.isPending}
        onPress={withdraw}
        {...look}
      />
      {dialog}
    </>
  );
}

function TakeUpTerms({ invitation, onInvited, ...look }) {
  const { job, counterAmount, availableFrom } = invitation;
  const inviting = useInvite();
  const terms = counterAmount
    ? `at ${formatPrice(counterAmount, job)}`
    : `for ${formatDay(availableFrom)}`;
  return (
    <Button
      kind="accept"
      title={`Invite again ${terms}`}
      disabled={!useOnline()}
      busy={inviting.isPending}
      onPress={() => inviting.run({ jobId: job.id, ...takingUpTerms(invitation) }, onInvited)}
      {...look}
    />
  );
}

/** The one move that the client has in this `state`, if any. `onInvited` gets a new invitation. */
export function ClientMove({ invitation, state, onInvited, small }) {
  const { jobId, freelancerId, proposalId, canInviteAgain } = invitation;
  if (canMoveInvitation('withdraw', 'client', state)) {
    return (
      <Withdraw
        invitation={invitation}
        small={small}
        flush={small}
        kind={small ? 'plain' : 'reject'}
      />
    );
  }
  if (canInviteAgain && namesTerms(invitation)) {
    return <TakeUpTerms invitation={invitation} small={small} onInvited={onInvited} />;
  }
  const link = canInviteAgain
    ? { title: 'Invite again', to: ROUTES.invite, params: { jobId, freelancerId } }
    : proposalId && { title: 'View proposal', to: ROUTES.proposal, params: { id: proposalId } };
  return link && <LinkButton small={small} kind={small ? 'secondary' : 'primary'} {...link} />;
}
