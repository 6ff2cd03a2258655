// How each state of an invitation reads to each side.
import { invitationState } from '@freelancer-client-work/rules';
import { formatDate, timeLeft } from '../../utils/dates';

const LOOKS = {
  sent: { label: 'Sent', tone: 'pending', icon: 'paper-plane' },
  seen: { label: 'Seen', tone: 'info', icon: 'eye' },
  pending: { label: 'Pending', tone: 'info', icon: 'mail-open' },
  accepted: { label: 'Accepted', tone: 'success', icon: 'checkmark-circle' },
  proposed: { label: 'Proposal sent', tone: 'success', icon: 'document-text' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close-circle' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'arrow-undo' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'hourglass' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'lock-closed' },
};

const CLOSED_BECAUSE = {
  closed: 'The job was closed.',
  filled: 'The job was filled.',
  hired: 'It ended in a hire for this job.',
  deleted: 'The other account was deleted.',
};

const closed = ({ closedBecause }) => [
  'This invitation has closed',
  CLOSED_BECAUSE[closedBecause] ?? 'It can no longer be answered.',
];

const stillOpen = ({ job }) =>
  job.status === 'open' ? 'The job is still open, so you can apply.' : 'The job has since ended.';

const again = ({ canInviteAgain }) => (canInviteAgain ? ' You can invite them again.' : '');

/** Each takes the invitation, the other person's name and the time left, and gives a title and a line. */
const WORDS = {
  freelancer: {
    pending: (_, name) => [`${name} invited you`, 'Accept to write a proposal, or reject it.'],
    accepted: (_, name) => ['Finish your proposal', `${name} knows that it is on its way.`],
    proposed: (_, name) => ['Proposal sent', `${name} sees it marked as invited.`],
    rejected: (it, name) => ['You rejected this invitation', `${name} was told. ${stillOpen(it)}`],
    withdrawn: (it, name) => [`${name} withdrew this invitation`, stillOpen(it)],
    expired: (it) => ['This invitation has expired', stillOpen(it)],
    closed,
  },
  client: {
    sent: (_, name, left) => [`Waiting for ${name}`, `Not opened yet. ${left} left to answer.`],
    seen: (_, name, left) => [`${name} has seen it`, `${left} left to answer.`],
    accepted: (_, name, left) => [`${name} accepted`, `A proposal is on its way. ${left} left.`],
    proposed: ({ canInviteAgain }, name) => [
      `${name} sent a proposal`,
      canInviteAgain ? 'It has since ended. You can invite them again.' : 'Open it to see the bid.',
    ],
    rejected: (it, name) => [
      `${name} rejected this invitation`,
      it.canInviteAgain ? 'They named terms that you can take up.' : 'It needs nothing from you.',
    ],
    withdrawn: (it, name) => ['You withdrew this invitation', `${name} was told.${again(it)}`],
    expired: (it) => [
      'This invitation has expired',
      `It ran out on ${formatDate(it.expiresAt)}.${again(it)}`,
    ],
    closed,
  },
};

/** Its state, with a client's `pending` told apart as `sent` or `seen`. */
export function stageOf(invitation, role, now) {
  const state = invitationState(invitation, now);
  if (state !== 'pending' || role === 'freelancer') return state;
  return invitation.seenAt ? 'seen' : 'sent';
}

/** The stages on the way to a proposal, as the client sees them. */
export const STEPS = ['sent', 'seen', 'accepted', 'proposed'];

/** The props of its Badge. */
export const badgeOf = (invitation, role, now) => LOOKS[stageOf(invitation, role, now)];

/** The props of its Banner. */
export function bannerOf(invitation, role, now) {
  const stage = stageOf(invitation, role, now);
  const { displayName } = role === 'client' ? invitation.freelancer : invitation.client;
  const left = timeLeft(invitation.expiresAt, now);
  const [title, text] = WORDS[role][stage](invitation, displayName, left);
  return { tone: LOOKS[stage].tone, icon: LOOKS[stage].icon, title, text };
}
