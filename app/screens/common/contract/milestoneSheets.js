import {
  formatMoney,
  fundingForm,
  MILESTONE_NOTE,
  milestoneForm,
  milestoneNoteForm,
  TEST_CARDS,
} from '@freelancer-client-work/rules';
import { Banner } from '../../../components/common/Banner';
import { BLANK_MILESTONE, MilestoneFields } from '../../../components/contracts/MilestoneFields';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { useAddMilestone, useMilestoneMove } from '../../../hooks/contracts';
import { FormSheet } from '../FormSheet';

/** Edits `milestone`, or without one adds one. */
function TermsSheet({ contract, milestone, ...sheet }) {
  const add = useAddMilestone(contract.id);
  const edit = useMilestoneMove(milestone?.id, 'edit');
  const save = milestone ? edit : add;
  return (
    <FormSheet
      {...sheet}
      title={milestone ? 'Edit milestone' : 'New milestone'}
      action={{ title: 'Save milestone' }}
      schema={milestoneForm}
      defaults={milestone ?? BLANK_MILESTONE}
      onSend={save.send}
    >
      {(control) => <MilestoneFields control={control} currency={contract.job.currency} />}
    </FormSheet>
  );
}

function showUnderCard(error) {
  if (error.code === 'card_declined') error.fields = { cardToken: error.message };
  throw error;
}

function FundSheet({ contract, milestone, ...sheet }) {
  const fund = useMilestoneMove(milestone.id, 'fund');
  const amount = formatMoney(milestone.amount, contract.job.currency);
  return (
    <FormSheet
      {...sheet}
      title={`Fund “${milestone.title}”`}
      subtitle={`${amount} is held until you approve the work.`}
      action={{ title: `Pay ${amount}` }}
      schema={fundingForm}
      defaults={{ cardToken: 'tok_approved' }}
      onSend={(card) => fund.send(card).catch(showUnderCard)}
    >
      {(control) => (
        <>
          <Banner icon="flask-outline" title="Test payment" text="No real money moves." />
          <ChoiceField control={control} name="cardToken" label="Test card" options={TEST_CARDS} />
        </>
      )}
    </FormSheet>
  );
}

function NoteSheet({ move, milestone, label, ...sheet }) {
  const review = useMilestoneMove(milestone.id, move);
  return (
    <FormSheet {...sheet} schema={milestoneNoteForm} defaults={{ note: '' }} onSend={review.send}>
      {(control) => (
        <TextField control={control} name="note" label={label} lines={3} counted={MILESTONE_NOTE} />
      )}
    </FormSheet>
  );
}

function SubmitSheet({ contract, ...sheet }) {
  return (
    <NoteSheet
      {...sheet}
      move="submit"
      title={`Submit “${sheet.milestone.title}”`}
      subtitle={`${contract.client.displayName} will be asked to review it. Send any files in the chat.`}
      label="Note (optional)"
      action={{ title: 'Submit for review' }}
    />
  );
}

function ChangesSheet({ contract, ...sheet }) {
  return (
    <NoteSheet
      {...sheet}
      move="requestChanges"
      title={`Send back “${sheet.milestone.title}”`}
      subtitle={`The money stays held while ${contract.freelancer.displayName} makes the changes.`}
      label="What should change?"
      action={{ title: 'Send request' }}
    />
  );
}

/** The sheet of each move that has a form. Each takes `contract`, `milestone`, `visible`, `onClose`. */
export const MILESTONE_SHEETS = {
  add: TermsSheet,
  edit: TermsSheet,
  fund: FundSheet,
  submit: SubmitSheet,
  requestChanges: ChangesSheet,
};
