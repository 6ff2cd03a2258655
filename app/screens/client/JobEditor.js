import { jobForm } from '@freelancer-client-work/rules';
import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/common/Screen';
import { JobFields } from '../../components/jobs/JobFields';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toast } from '../../utils/toast';
import { SubmitBar } from '../common/SubmitBar';
import { useLeaveGuard } from '../common/useLeaveGuard';

export function JobEditor({ job, action, done, onSave }) {
  const navigation = useNavigation();
  const { title, description, skills, budgetType, budget, singleHire } = job;
  const form = useSchemaForm(jobForm, {
    title,
    description,
    skills,
    budgetType,
    budget,
    singleHire,
  });
  const { control, thenFocus, submit, isSubmitting } = form;
  const dialog = useLeaveGuard(form);

  const save = submit(async (values) => {
    await onSave(values);
    toast.success(done);
    if (navigation.isFocused()) navigation.goBack();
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
