import { QueryScreen } from '../../components/common/QueryScreen';
import { useEditJob, useJob } from '../../hooks/jobs';
import { JobEditor } from './JobEditor';

export function EditJobScreen({ route: { params } }) {
  const { send } = useEditJob(params.id);
  return (
    <QueryScreen query={useJob(params.id)}>
      {(job) => (
        <JobEditor job={job} action="Save changes" done="Your changes are saved." onSave={send} />
      )}
    </QueryScreen>
  );
}
