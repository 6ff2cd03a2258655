import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Hero } from '../../components/common/Hero';
import { QueryList } from '../../components/common/QueryList';
import { QueryScreen } from '../../components/common/QueryScreen';
import { SearchField } from '../../components/common/SearchField';
import { SectionTitle } from '../../components/common/SectionTitle';
import { FreelancerCard } from '../../components/profile/FreelancerCard';
import { ROUTES } from '../../constants/routes';
import { useFreelancerSearch } from '../../hooks/freelancers';
import { useJob } from '../../hooks/jobs';
import { useDebounced } from '../../utils/useDebounced';

const NO_MATCH = {
  icon: 'search-outline',
  title: 'Nobody matches',
  text: 'Try another name, title or skill.',
};
const NOBODY = {
  icon: 'people-outline',
  title: 'No freelancers yet',
  text: 'They appear here as they sign up. Your job is open to them all.',
};

export function FindFreelancersScreen({ route, navigation }) {
  const { jobId } = route.params;
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const freelancers = useFreelancerSearch({ jobId, q });

  const header = ({ title, invitationCount }) => (
    <>
      <Hero brief title={title}>
        <SearchField label="Name, title or skill" value={search} onChangeText={setSearch} />
      </Hero>
      <SectionTitle title="Best match first">
        {invitationCount > 0 && (
          <Button
            small
            flush
            kind="plain"
            title={`Invited (${invitationCount})`}
            onPress={() => navigation.navigate(ROUTES.invited, { jobId })}
          />
        )}
      </SectionTitle>
    </>
  );

  return (
    <QueryScreen query={useJob(jobId)}>
      {(job) => (
        <QueryList
          query={freelancers}
          header={header(job)}
          empty={q ? NO_MATCH : NOBODY}
          renderItem={(freelancer) => (
            <FreelancerCard
              freelancer={freelancer}
              job={job}
              onPress={() => navigation.navigate(ROUTES.freelancer, { id: freelancer.id, jobId })}
              onInvite={() =>
                navigation.navigate(ROUTES.invite, { freelancerId: freelancer.id, jobId })
              }
            />
          )}
        />
      )}
    </QueryScreen>
  );
}
