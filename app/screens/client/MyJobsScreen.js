import { FLOATING_BUTTON_ROOM, FloatingButton } from '../../components/common/FloatingButton';
import { Hero } from '../../components/common/Hero';
import { QueryList } from '../../components/common/QueryList';
import { OwnJobCard } from '../../components/jobs/OwnJobCard';
import { ROUTES } from '../../constants/routes';
import { useMe } from '../../hooks/account';
import { useMyJobs } from '../../hooks/jobs';
import { useNow } from '../../utils/useNow';

export function MyJobsScreen({ navigation }) {
  const { data: me } = useMe();
  const jobs = useMyJobs();
  const now = useNow();
  const post = () => navigation.navigate(ROUTES.postJob);

  return (
    <>
      <QueryList
        query={jobs}
        header={
          <Hero
            brief
            title={me ? `Hello, ${me.displayName}` : 'Hello'}
            subtitle="Post a job, invite the people you like, and hire."
          />
        }
        renderItem={(job) => (
          <OwnJobCard
            job={job}
            now={now}
            onPress={() => navigation.navigate(ROUTES.job, { id: job.id })}
          />
        )}
        empty={{
          icon: 'briefcase-outline',
          title: 'No jobs yet',
          text: 'Say what you need, and freelancers can send you proposals.',
          // Small, to stay clear of the floating button on a narrow phone.
          action: { title: 'Post your first job', small: true, onPress: post },
        }}
        roomBelow={FLOATING_BUTTON_ROOM}
      />
      <FloatingButton icon="add" label="Post a job" onPress={post} />
    </>
  );
}
