import { rejectionDraft } from '@freelancer-client-work/rules';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { RejectionFields } from '../../../components/invitations/RejectionFields';
import { useRejectInvitation } from '../../../hooks/invitations';
import { useOnline } from '../../../hooks/useOnline';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const BLANK = { reasonCode: null, reason: '', counterAmount: '', availableFrom: null };

/** The form lives outside the sheet, so closing it by accident loses nothing. */
export function RejectSheet({ invitation, visible, onClose }) {
  const online = useOnline();
  const { send } = useRejectInvitation(invitation.id);
  const { control, submit, isSubmitting } = useSchemaForm(rejectionDraft, BLANK);

  return (
    <Sheet
      visible={visible}
      title="Reject this invitation?"
      subtitle={`${invitation.client.displayName} will read the reason and your note.`}
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          title={online ? 'Reject invitation' : 'You need a connection to answer'}
          disabled={!online}
          busy={isSubmitting}
          onPress={submit(send)}
        />
      }
    >
      <RejectionFields control={control} invitation={invitation} />
    </Sheet>
  );
}
