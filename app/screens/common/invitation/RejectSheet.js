import { rejectionDraft } from '@freelancer-client-work/rules';
import { RejectionFields } from '../../../components/invitations/RejectionFields';
import { useRejectInvitation } from '../../../hooks/invitations';
import { FormSheet } from '../FormSheet';

const BLANK = { reasonCode: null, reason: '', counterAmount: '', availableFrom: null };

export function RejectSheet({ invitation, ...sheet }) {
  const { send } = useRejectInvitation(invitation.id);
  return (
    <FormSheet
      title="Reject this invitation?"
      subtitle={`${invitation.client.displayName} will read the reason and your note.`}
      schema={rejectionDraft}
      defaults={BLANK}
      action={{ kind: 'danger', title: 'Reject invitation' }}
      onSend={send}
      {...sheet}
    >
      {(control) => <RejectionFields control={control} invitation={invitation} />}
    </FormSheet>
  );
}
