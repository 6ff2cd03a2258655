import { canMoveOffer, offerAnswerForm, REASON_NOTE } from '@freelancer-client-work/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BottomBar, NEEDS_CONNECTION } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { useConfirm } from '../../components/common/useConfirm';
import { YesOrNo } from '../../components/common/YesOrNo';
import { otherParty } from '../../components/contracts/terms';
import { TextField } from '../../components/form/TextField';
import { ROUTES } from '../../constants/routes';
import { useSession } from '../../context/session';
import { useOfferMove } from '../../hooks/offers';
import { useOnline } from '../../hooks/useOnline';
import { toast } from '../../utils/toast';
import { FormSheet } from './FormSheet';
import { MessageButton } from './MessageButton';

function DeclineSheet({ offer, ...sheet }) {
  const decline = useOfferMove(offer.id, 'decline');
  return (
    <FormSheet
      {...sheet}
      title="Decline this offer?"
      subtitle={`${offer.client.displayName} will read your reason.`}
      action={{ kind: 'danger', title: 'Decline offer' }}
      schema={offerAnswerForm}
      defaults={{ reason: '' }}
      onSend={decline.send}
    >
      {(control) => (
        <TextField
          control={control}
          name="reason"
          label="Reason (optional)"
          lines={3}
          counted={REASON_NOTE}
        />
      )}
    </FormSheet>
  );
}

/** What this side can do with an offer that is in `state`. */
export function OfferBar({ offer, state }) {
  const { role } = useSession();
  const navigation = useNavigation();
  const online = useOnline();
  const accept = useOfferMove(offer.id, 'accept');
  const withdraw = useOfferMove(offer.id, 'withdraw');
  const [declining, setDeclining] = useState(false);
  const [confirm, dialog] = useConfirm();

  const { jobId, freelancerId } = offer;
  const can = (move) => canMoveOffer(move, role, state);
  const lapsed = state !== 'sent' && state !== 'accepted';
  const openContract = ({ contractId }) => navigation.replace(ROUTES.contract, { id: contractId });

  function startContract(accepted) {
    toast.success('Offer accepted.');
    if (navigation.isFocused()) openContract(accepted);
  }

  async function askToWithdraw() {
    const agreed = await confirm({
      title: 'Withdraw this offer?',
      text: `${offer.freelancer.displayName} will be told, and can no longer accept it.`,
      action: 'Withdraw offer',
      cancel: 'Keep it',
      destructive: true,
    });
    if (agreed) withdraw.run();
  }

  return (
    <BottomBar note={!online && state === 'sent' && NEEDS_CONNECTION}>
      <MessageButton
        userId={otherParty(role, offer).id}
        jobId={jobId}
        kind={can('accept') ? 'primary' : 'secondary'}
      />
      {can('accept') && (
        <YesOrNo
          yes={{
            busy: accept.isPending,
            disabled: !online,
            onPress: () => accept.run(undefined, startContract),
          }}
          no={{
            title: 'Decline',
            disabled: !online || accept.isPending,
            onPress: () => setDeclining(true),
          }}
        />
      )}
      {can('withdraw') && (
        <Button
          kind="reject"
          title="Withdraw"
          busy={withdraw.isPending}
          disabled={!online}
          onPress={askToWithdraw}
        />
      )}
      {state === 'accepted' && <Button title="View contract" onPress={() => openContract(offer)} />}
      {lapsed && role === 'client' && offer.job.status === 'open' && (
        <Button
          title="Send a new offer"
          onPress={() => navigation.replace(ROUTES.sendOffer, { jobId, freelancerId })}
        />
      )}
      <DeclineSheet
        offer={offer}
        visible={declining && can('decline')}
        onClose={() => setDeclining(false)}
      />
      {dialog}
    </BottomBar>
  );
}
