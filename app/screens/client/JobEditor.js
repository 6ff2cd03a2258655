import { jobForm } from '@freelancer-client-work/rules';
import { Screen } from '../../components/common/Screen';
import { JobFields } from '../../components/jobs/JobFields';
import { SubmitBar } from '../common/SubmitBar';
import { useEditor } from '../common/useEditor';

export function JobEditor({ job, action, done, onSave }) {
  const { title, description, skills, budgetType, budget, singleHire } = job;
  const { control, thenFocus, save, isSubmitting, dialog } = useEditor({
    schema: jobForm,
    values: { title, description, skills, budgetType, budget, singleHire },
    draftKey: `job:${job.id ?? 'new'}`,
    onSave,
    done,
  });

  return (
    <Screen footer={<SubmitBar title={action} busy={isSubmitting} onPress={save} />}>
      <JobFields
        control={control}
        thenFocus={thenFocus}
        currency={job.currency}
        budgetTypeLocked={job.budgetTypeLocked}
      />
      {dialog}
    </Screen>
  );
}
