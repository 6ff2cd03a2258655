import { COVER_LETTER, formatPrice } from '@freelancer-client-work/rules';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { AttachmentField } from '../../components/files/AttachmentField';
import { AmountField } from '../../components/form/AmountField';
import { TextField } from '../../components/form/TextField';
import { ProposalBrief } from '../../components/proposals/ProposalBrief';
import { ROUTES } from '../../constants/routes';
import { useJob } from '../../hooks/jobs';
import { useProposalForm } from '../../hooks/proposals';
import { toast } from '../../utils/toast';
import { LinkButton } from '../common/LinkButton';
import { SubmitBar } from '../common/SubmitBar';

function ProposalForm({ job, bar, navigation }) {
  const { control, attachment, submit, send, isSubmitting } = useProposalForm(job);
  const { invitation, deal } = job;
  const hourly = job.budgetType === 'hourly';
  // The news of this very proposal can arrive before the reply to it.
  const barred = Boolean(bar) && !isSubmitting;

  const onSubmit = submit(async (values) => {
    await send(values);
    toast.success('Proposal sent.');
    if (navigation.isFocused()) navigation.popTo(ROUTES.tabs, { screen: ROUTES.proposals });
  });

  function openSubject() {
    if (invitation) navigation.navigate(ROUTES.invitation, { id: invitation.id });
    else navigation.navigate(ROUTES.job, { id: job.id });
  }

  return (
    <Screen
      footer={
        <SubmitBar title="Send proposal" busy={isSubmitting} disabled={barred} onPress={onSubmit} />
      }
    >
      {barred && (
        <Banner tone="pending" icon="lock-closed" title={bar} text="What you typed is kept here.">
          {deal?.type === 'proposal' && (
            <LinkButton
              small
              title="View your proposal"
              to={ROUTES.proposal}
              params={{ id: deal.id }}
            />
          )}
        </Banner>
      )}
      <ProposalBrief job={job} onOpen={openSubject} />
      <Card>
        <TextField
          control={control}
          name="coverLetter"
          label="Cover letter"
          placeholder="How you would go about it, and similar work that you have done."
          hint="Saved as you type."
          lines={5}
          counted={COVER_LETTER}
        />
        <AmountField
          control={control}
          name="bidAmount"
          label={hourly ? 'Your hourly rate' : 'Your bid'}
          hint={
            invitation?.amount
              ? `The client offered you ${formatPrice(invitation.amount, job)}.`
              : `The client's budget is ${formatPrice(job.budget, job)}.`
          }
          currency={job.currency}
          hourly={hourly}
        />
        <AttachmentField attachment={attachment} />
      </Card>
    </Screen>
  );
}

export function ProposalFormScreen({ route, navigation }) {
  const query = useJob(route.params.jobId);
  const { data: job, error } = query;
  if (!job) return <QueryScreen query={query} />;
  // Even if the job is deleted meanwhile, the form stays, so that its text can be copied.
  const bar = error?.status === 404 ? 'This job has been deleted.' : job.barToProposing;
  return <ProposalForm job={job} bar={bar} navigation={navigation} />;
}
