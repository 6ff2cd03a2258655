import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { LinkRow } from '../../components/common/LinkRow';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { AttachedFile } from '../../components/files/AttachedFile';
import { FileHost } from '../../components/files/FileHost';
import { JobHero } from '../../components/jobs/JobHero';
import { ProfileCards } from '../../components/profile/ProfileCards';
import { ProfileHero } from '../../components/profile/ProfileHero';
import { BidRow } from '../../components/proposals/BidRow';
import { bannerOf } from '../../components/proposals/states';
import { ROUTES } from '../../constants/routes';
import { useSession } from '../../context/session';
import { useFileHost } from '../../hooks/files';
import { useProposal } from '../../hooks/proposals';
import { formatDate } from '../../utils/dates';
import { ProposalBar } from './ProposalBar';

function Proposal({ proposal, navigation }) {
  const { job, freelancer, coverLetter, attachment, createdAt } = proposal;
  const { role } = useSession();
  const received = role === 'client';
  return (
    <Screen footer={<ProposalBar proposal={proposal} />}>
      <Banner {...bannerOf(proposal, role)} />
      {received ? <ProfileHero profile={freelancer} badges={null} /> : <JobHero job={job} />}
      <Card title={`Sent on ${formatDate(createdAt)}`}>
        <BidRow proposal={proposal} />
        {coverLetter !== '' && (
          <Text selectable color="secondary">
            {coverLetter}
          </Text>
        )}
        {attachment && <AttachedFile file={attachment} />}
      </Card>
      {received && <ProfileCards profile={freelancer} job={job} />}
      {!job.deleted && (
        <Card>
          <LinkRow
            icon="briefcase-outline"
            title="View job"
            detail={received ? job.title : `Posted by ${job.client.displayName}`}
            onPress={() => navigation.navigate(ROUTES.job, { id: job.id })}
          />
        </Card>
      )}
    </Screen>
  );
}

export function ProposalDetailScreen({ route, navigation }) {
  return (
    <FileHost {...useFileHost()}>
      <QueryScreen query={useProposal(route.params.id)}>
        {(proposal) => <Proposal proposal={proposal} navigation={navigation} />}
      </QueryScreen>
    </FileHost>
  );
}
