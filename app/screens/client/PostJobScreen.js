import { useMe } from '../../hooks/account';
import { usePostJob } from '../../hooks/jobs';
import { JobEditor } from './JobEditor';

const BLANK = {
  title: '',
  description: '',
  skills: [],
  budgetType: 'fixed',
  budget: '',
  singleHire: true,
};

export function PostJobScreen() {
  const currency = useMe().data?.currency;
  const { send } = usePostJob();
  return (
    <JobEditor
      job={{ ...BLANK, currency }}
      action="Post job"
      done="Your job is open."
      onSave={send}
    />
  );
}
