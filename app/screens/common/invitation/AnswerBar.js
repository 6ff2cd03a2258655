import { canMoveInvitation } from '@freelancer-client-work/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BottomBar } from '../../../components/common/BottomBar';
import { YesOrNo } from '../../../components/common/YesOrNo';
import { ROUTES } from '../../../constants/routes';
import { useAcceptInvitation } from '../../../hooks/invitations';
import { useJob } from '../../../hooks/jobs';
import { useHasProposalDraft } from '../../../hooks/proposals';
import { useOnline } from '../../../hooks/useOnline';
import { LinkButton } from '../LinkButton';
import { MessageButton } from '../MessageButton';
import { RejectSheet } from './RejectSheet';

function Answers({ invitation, state }) {
  const { id, jobId, clientId } = invitation;
  const navigation = useNavigation();
  const online = useOnline();
  const accepting = useAcceptInvitation();
  const [rejecting, setRejecting] = useState(false);
  // Fetched ahead, so that Accept opens the form at once.
  useJob(jobId);

  const openForm = () => navigation.navigate(ROUTES.proposalForm, { jobId });
  const accept = () => accepting.run(id, () => navigation.isFocused() && openForm());
  const yes = canMoveInvitation('accept', 'freelancer', state)
    ? { disabled: !online, onPress: accept }
    : { title: 'Finish proposal', icon: null, onPress: openForm };

  return (
    <BottomBar note={!online && 'You need a connection to answer.'}>
      <MessageButton kind="primary" title="Ask a question" userId={clientId} jobId={jobId} />
      <YesOrNo
        yes={{ ...yes, busy: accepting.isPending }}
        no={{ title: 'Reject', disabled: !online, onPress: () => setRejecting(true) }}
      />
      <RejectSheet
        invitation={invitation}
        visible={rejecting}
        onClose={() => setRejecting(false)}
      />
    </BottomBar>
  );
}

function NextStep({ invitation: { job, jobId, proposalId, closedBecause } }) {
  const hasDraft = useHasProposalDraft(jobId);
  const form = { to: ROUTES.proposalForm, params: { jobId } };
  if (proposalId) {
    return (
      <LinkButton title="View your proposal" to={ROUTES.proposal} params={{ id: proposalId }} />
    );
  }
  if (closedBecause === 'hired') {
    return (
      <LinkButton title="Go to contracts" to={ROUTES.tabs} params={{ screen: ROUTES.contracts }} />
    );
  }
  return (
    <>
      {hasDraft && <LinkButton kind="secondary" title="View your draft" {...form} />}
      {!hasDraft && job.status === 'open' && !closedBecause && (
        <LinkButton kind="secondary" title="Apply anyway" {...form} />
      )}
      <LinkButton title="Find other jobs" to={ROUTES.tabs} params={{ screen: ROUTES.jobs }} />
    </>
  );
}

/** The freelancer's answers while the invitation is live, and afterwards what to do next. */
export function AnswerBar({ invitation, state }) {
  if (canMoveInvitation('reject', 'freelancer', state)) {
    return <Answers invitation={invitation} state={state} />;
  }
  return (
    <BottomBar>
      <NextStep invitation={invitation} />
    </BottomBar>
  );
}
