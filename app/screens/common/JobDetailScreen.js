import { QueryScreen } from '../../components/common/QueryScreen';
import { useSession } from '../../context/session';
import { useJobOrRow } from '../../hooks/jobs';
import { OwnJob } from './OwnJob';
import { PostedJob } from './PostedJob';

export function JobDetailScreen({ route }) {
  const { userId } = useSession();
  const query = useJobOrRow(route.params.id);
  return (
    <QueryScreen query={query}>
      {(job) =>
        job.clientId === userId ? <OwnJob job={job} /> : <PostedJob job={job} query={query} />
      }
    </QueryScreen>
  );
}
