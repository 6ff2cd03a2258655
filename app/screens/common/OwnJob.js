import { plural } from '@freelancer-client-work/rules';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { LinkRow } from '../../components/common/LinkRow';
import { Screen } from '../../components/common/Screen';
import { useConfirm } from '../../components/common/useConfirm';
import { JobDescription } from '../../components/jobs/JobDescription';
import { JobHero } from '../../components/jobs/JobHero';
import { JobSkills } from '../../components/jobs/JobSkills';
import { ROUTES } from '../../constants/routes';
import { useCloseJob } from '../../hooks/jobs';
import { useOnline } from '../../hooks/useOnline';
import { layout } from '../../styles/layout';

const CLOSE = {
  title: 'Close this job?',
  text: "Its open invitations, proposals and offers will end, and it can't be reopened. Contracts carry on.",
  action: 'Close job',
  cancel: 'Keep it',
  destructive: true,
};

export function OwnJob({ job }) {
  const navigation = useNavigation();
  const online = useOnline();
  const closing = useCloseJob();
  const [confirm, dialog] = useConfirm();
  const open = job.status === 'open';
  const to = (route) => () => navigation.navigate(route, { jobId: job.id });

  async function close() {
    if (await confirm(CLOSE)) closing.run(job.id);
  }

  const footer = (
    <BottomBar note={!online && open && 'You need a connection to close it.'}>
      {open && (
        <Button
          title="Invite freelancers"
          icon="person-add-outline"
          onPress={to(ROUTES.findFreelancers)}
        />
      )}
      <View style={layout.wrap}>
        <Button
          grow
          kind="secondary"
          title="Edit"
          icon="create-outline"
          onPress={() => navigation.navigate(ROUTES.editJob, { id: job.id })}
        />
        {open && (
          <Button
            grow
            kind="reject"
            title="Close"
            icon="lock-closed-outline"
            disabled={!online}
            busy={closing.isPending}
            onPress={close}
          />
        )}
      </View>
    </BottomBar>
  );

  return (
    <Screen footer={footer}>
      <JobHero job={job} />
      <Card>
        <LinkRow
          icon="document-text-outline"
          title="View proposals"
          detail={plural(job.proposalCount, 'proposal')}
          onPress={to(ROUTES.jobProposals)}
        />
        <LinkRow
          icon="mail-outline"
          title="Invited"
          detail={plural(job.invitationCount, 'invitation')}
          onPress={to(ROUTES.invited)}
        />
      </Card>
      <JobDescription job={job} />
      <JobSkills job={job} />
      {dialog}
    </Screen>
  );
}
