import { matchingSkills, ROW_DESCRIPTION } from '@freelancer-client-work/rules';
import { Banner } from '../../components/common/Banner';
import { BottomBar, NEEDS_CONNECTION } from '../../components/common/BottomBar';
import { Card } from '../../components/common/Card';
import { NotLoaded } from '../../components/common/NotLoaded';
import { PersonRow } from '../../components/common/PersonRow';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { JobDescription } from '../../components/jobs/JobDescription';
import { JobHero } from '../../components/jobs/JobHero';
import { JobSkills } from '../../components/jobs/JobSkills';
import { ROUTES } from '../../constants/routes';
import { useSession } from '../../context/session';
import { useMe } from '../../hooks/account';
import { useHasProposalDraft } from '../../hooks/proposals';
import { useOnline } from '../../hooks/useOnline';
import { formatDate } from '../../utils/dates';
import { LinkButton } from './LinkButton';

function Actions({ job: { id, deal, barToProposing, partial } }) {
  const stranded = !useOnline() && partial;
  // A draft stays within reach after the job stops taking proposals.
  const onlyDraft = useHasProposalDraft(id) && Boolean(barToProposing);
  return (
    <BottomBar note={stranded ? NEEDS_CONNECTION : barToProposing}>
      {deal && (
        <LinkButton
          kind="secondary"
          title={`View your ${deal.type}`}
          to={ROUTES[deal.type]}
          params={{ id: deal.id }}
        />
      )}
      <LinkButton
        title={onlyDraft ? 'View your draft' : 'Submit proposal'}
        icon="paper-plane-outline"
        disabled={partial || (Boolean(barToProposing) && !onlyDraft)}
        to={ROUTES.proposalForm}
        params={{ jobId: id }}
      />
    </BottomBar>
  );
}

/** A feed's row may have only the start of the description. The rest waits for `query`. */
function Description({ job, query }) {
  const cut = job.partial && [...job.description].length === ROW_DESCRIPTION;
  if (!cut) return <JobDescription job={job} />;
  return (
    <JobDescription job={{ description: `${job.description.trimEnd()}…` }}>
      {query.isPaused && (
        <Text variant="small" color="muted">
          The rest will load when you are back online.
        </Text>
      )}
    </JobDescription>
  );
}

/** Someone else's job. */
export function PostedJob({ job, query }) {
  const { role } = useSession();
  const { data: me } = useMe();
  const freelancer = role === 'freelancer';
  return (
    <Screen footer={freelancer && <Actions job={job} />}>
      {job.invitation && (
        <Banner
          icon="mail-open-outline"
          title="You are invited"
          text="Sending a proposal accepts the invitation."
        />
      )}
      <JobHero job={job} />
      {job.partial && query.isError && <NotLoaded query={query} cards={1} />}
      <Description job={job} query={query} />
      <JobSkills
        job={job}
        matching={freelancer && me ? matchingSkills(job.skills, me.skills) : undefined}
      />
      <Card title="Client">
        <PersonRow
          name={job.client.displayName}
          detail={`Posted on ${formatDate(job.createdAt)}`}
        />
      </Card>
    </Screen>
  );
}
