import { matchingSkills, needsProfile } from '@freelancer-client-work/rules';
import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Hero } from '../../components/common/Hero';
import { QueryList } from '../../components/common/QueryList';
import { SearchField } from '../../components/common/SearchField';
import { JobCard } from '../../components/jobs/JobCard';
import { JobFilters } from '../../components/jobs/JobFilters';
import { ProfilePrompt } from '../../components/profile/ProfilePrompt';
import { ROUTES } from '../../constants/routes';
import { useMe } from '../../hooks/account';
import { useJobFeed } from '../../hooks/jobs';
import { useDebounced } from '../../utils/useDebounced';
import { useNow } from '../../utils/useNow';
import { InvitationsSection } from './InvitationsSection';
import { JobFilterSheet } from './JobFilterSheet';

const NO_FILTERS = { budgetType: null, minBudget: null, skill: null };

export function JobsScreen({ navigation }) {
  const { data: me } = useMe();
  const now = useNow();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [filtering, setFiltering] = useState(false);
  const q = useDebounced(search.trim());
  const inUse = Object.entries({ q, ...filters }).filter(([, value]) => value);
  const jobs = useJobFeed(Object.fromEntries(inUse));

  function clear() {
    setSearch('');
    setFilters(NO_FILTERS);
  }

  function apply(chosen) {
    setFilters(chosen);
    setFiltering(false);
  }

  return (
    <>
      <QueryList
        query={jobs}
        // Invitations can push the search field down to where the keyboard opens.
        renderScrollComponent={KeyboardAwareScrollView}
        header={
          <>
            <InvitationsSection />
            <Hero title="Find your next job" subtitle="The newest come first.">
              <SearchField label="Search jobs" value={search} onChangeText={setSearch} />
            </Hero>
            {me && needsProfile(me) && inUse.length === 0 && (
              <ProfilePrompt onPress={() => navigation.navigate(ROUTES.editProfile)} />
            )}
            <JobFilters
              filters={filters}
              currency={me?.currency}
              onChange={setFilters}
              onMore={() => setFiltering(true)}
            />
          </>
        }
        renderItem={(job) => (
          <JobCard
            job={job}
            now={now}
            matching={me && matchingSkills(job.skills, me.skills)}
            onPress={() => navigation.navigate(ROUTES.job, { id: job.id })}
          />
        )}
        empty={{
          icon: 'search-outline',
          title: 'No jobs match. Try fewer filters.',
          text: inUse.length === 0 && 'New jobs appear here as clients post them.',
          action: inUse.length > 0 && {
            title: 'Clear search and filters',
            kind: 'secondary',
            onPress: clear,
          },
        }}
      />
      <JobFilterSheet
        visible={filtering}
        filters={filters}
        currency={me?.currency}
        ownSkills={me?.skills ?? []}
        onApply={apply}
        onClose={() => setFiltering(false)}
      />
    </>
  );
}
