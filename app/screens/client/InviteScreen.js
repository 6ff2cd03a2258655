import {
  DAY,
  INVITATION_LIFETIME,
  INVITATION_MESSAGE,
  invitationForm,
  LARGEST_PAGE,
  openingMessage,
} from '@freelancer-client-work/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { PersonRow } from '../../components/common/PersonRow';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/form/TextField';
import { JobChoice } from '../../components/invitations/JobChoice';
import { ROUTES } from '../../constants/routes';
import { useFreelancer } from '../../hooks/freelancers';
import { useInvite } from '../../hooks/invitations';
import { useMyJobs } from '../../hooks/jobs';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toast } from '../../utils/toast';
import { SubmitBar } from '../common/SubmitBar';
import { useLeaveGuard } from '../common/useLeaveGuard';

const whyNoJob = (jobs) =>
  jobs.every(({ barToInviting }) => barToInviting)
    ? "They can't be invited to any of your open jobs."
    : 'Choose another job.';

function InviteForm({ freelancer, jobs, jobId }) {
  const navigation = useNavigation();
  const inviting = useInvite();
  const [chosenId, setChosenId] = useState(jobId);
  const job = jobs.find(({ id, barToInviting }) => !barToInviting && id === (chosenId ?? id));
  const form = useSchemaForm(invitationForm, {
    freelancerId: freelancer.id,
    message: openingMessage(freelancer),
  });
  const { control, submit, isSubmitting } = form;
  const dialog = useLeaveGuard(form);

  /** Back to the job's own list if that is where this began, ready for the next person. */
  function leave({ id }) {
    const list = navigation
      .getState()
      .routes.findLast(({ name }) => [ROUTES.findFreelancers, ROUTES.invited].includes(name));
    if (list?.params.jobId !== job.id) return navigation.replace(ROUTES.invitation, { id });
    toast.success('Invitation sent.');
    navigation.popTo(list.name, list.params);
  }

  const send = submit(async (values) => {
    const invitation = await inviting.send({ ...values, jobId: job.id });
    if (navigation.isFocused()) leave(invitation);
  });

  if (jobs.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="briefcase-outline"
          title="You have no open job"
          text={`Post one, and then invite ${freelancer.displayName} to it.`}
          action={{ title: 'Post a job', onPress: () => navigation.navigate(ROUTES.postJob) }}
        />
        {dialog}
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <SubmitBar
          title="Send invitation"
          note={!job && whyNoJob(jobs)}
          disabled={!job}
          busy={isSubmitting}
          onPress={send}
        />
      }
    >
      <Card>
        <PersonRow name={freelancer.displayName} detail={freelancer.title} />
      </Card>
      <JobChoice jobs={jobs} chosen={job} settled={Boolean(jobId)} onChoose={setChosenId} />
      <Card>
        <TextField
          control={control}
          name="message"
          label="Message"
          hint={`They have ${INVITATION_LIFETIME / DAY} days to answer.`}
          lines={5}
          counted={INVITATION_MESSAGE}
        />
      </Card>
      {dialog}
    </Screen>
  );
}

export function InviteScreen({ route }) {
  const { freelancerId, jobId } = route.params;
  const jobs = useMyJobs({ status: 'open', freelancerId, limit: LARGEST_PAGE });
  return (
    <QueryScreen query={useFreelancer(freelancerId)}>
      {(freelancer) => (
        <QueryScreen query={jobs}>
          {({ items }) => <InviteForm freelancer={freelancer} jobs={items} jobId={jobId} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
