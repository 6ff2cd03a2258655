import { invitationState, matchingSkills } from '@freelancer-client-work/rules';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { Screen } from '../../../components/common/Screen';
import { ClientCard } from '../../../components/invitations/ClientCard';
import { InvitationHero } from '../../../components/invitations/InvitationHero';
import { Rejection } from '../../../components/invitations/Rejection';
import { bannerOf } from '../../../components/invitations/states';
import { JobDescription } from '../../../components/jobs/JobDescription';
import { JobSkills } from '../../../components/jobs/JobSkills';
import { useMe } from '../../../hooks/account';
import { useMarkSeen } from '../../../hooks/invitations';
import { useNow } from '../../../utils/useNow';
import { AnswerBar } from './AnswerBar';

export function ReceivedInvitation({ invitation }) {
  const now = useNow();
  const { job } = invitation;
  const state = invitationState(invitation, now);
  const matching = matchingSkills(job.skills, useMe().data?.skills ?? []);
  const match = {
    icon: 'construct-outline',
    label: 'Your skills',
    value: `${matching.length} of ${job.skills.length}`,
  };
  useMarkSeen(invitation);

  return (
    <Screen footer={<AnswerBar invitation={invitation} state={state} />}>
      <Banner {...bannerOf(invitation, 'freelancer', now)} />
      {state === 'rejected' && (
        <Card title="Your answer">
          <Rejection invitation={invitation} />
        </Card>
      )}
      <InvitationHero invitation={invitation} fact={match} now={now} />
      {!job.deleted && <ClientCard invitation={invitation} />}
      <JobDescription job={job} />
      <JobSkills job={job} matching={matching} />
    </Screen>
  );
}
