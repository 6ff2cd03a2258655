import { canMoveProposal } from '@freelancer-client-work/rules';
import { View } from 'react-native';
import { BottomBar, NEEDS_CONNECTION } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { useConfirm } from '../../components/common/useConfirm';
import { ROUTES } from '../../constants/routes';
import { useSession } from '../../context/session';
import { useMoveProposal } from '../../hooks/proposals';
import { useOnline } from '../../hooks/useOnline';
import { layout } from '../../styles/layout';
import { LinkButton } from './LinkButton';
import { MessageButton } from './MessageButton';

const MOVES = {
  decline: {
    title: 'Decline',
    kind: 'reject',
    question: {
      title: 'Decline this proposal?',
      text: 'The freelancer will be told, and can apply again only if you invite them. An offer that they have not answered is withdrawn.',
      action: 'Decline proposal',
      cancel: 'Keep it',
    },
  },
  withdraw: {
    title: 'Withdraw',
    kind: 'reject',
    question: {
      title: 'Withdraw your proposal?',
      text: 'The client will be told. You can apply again while the job is open.',
      action: 'Withdraw proposal',
      cancel: 'Keep it',
    },
  },
  shortlist: { title: 'Shortlist', kind: 'secondary' },
};

function Move({ move, id, small }) {
  const { question, ...look } = MOVES[move];
  const { run, isPending } = useMoveProposal(move);
  const [confirm, dialog] = useConfirm();

  async function press() {
    if (!question || (await confirm({ ...question, destructive: true }))) run(id);
  }

  return (
    <>
      <Button
        small={small}
        grow
        disabled={!useOnline()}
        busy={isPending}
        onPress={press}
        {...look}
      />
      {dialog}
    </>
  );
}

function nextStep(proposal) {
  const { contractId, offerId, canHire, canReapply, jobId, freelancerId, bidAmount } = proposal;
  if (contractId)
    return { title: 'View contract', to: ROUTES.contract, params: { id: contractId } };
  if (offerId) return { title: 'View offer', to: ROUTES.offer, params: { id: offerId } };
  if (canHire)
    return { title: 'Hire', to: ROUTES.sendOffer, params: { jobId, freelancerId, bid: bidAmount } };
  return canReapply && { title: 'Apply again', to: ROUTES.proposalForm, params: { jobId } };
}

export function ProposalBar({ proposal }) {
  const { id, status, jobId, job, client, freelancer } = proposal;
  const { role } = useSession();
  const online = useOnline();
  const moves = Object.keys(MOVES).filter((move) => canMoveProposal(move, role, status));
  const canMessage = proposal.canMessage && !freelancer.deleted && !job.deleted;
  const other = role === 'client' ? freelancer : client;
  const next = nextStep(proposal);
  const hasRow = canMessage || moves.length > 0;
  const crowded = moves.length > 1;
  if (!hasRow && !next) return null;

  return (
    <BottomBar note={!online && hasRow && NEEDS_CONNECTION}>
      {hasRow && (
        <View style={layout.wrap}>
          {moves.map((move) => (
            <Move key={move} move={move} id={id} small={crowded} />
          ))}
          {canMessage && (
            <MessageButton
              grow
              {...(crowded && { small: true, icon: null })}
              userId={other.id}
              jobId={jobId}
            />
          )}
        </View>
      )}
      {next && <LinkButton {...next} />}
    </BottomBar>
  );
}
