// How each status of a proposal reads to each side.
const LOOKS = {
  submitted: { label: 'Submitted', tone: 'pending', icon: 'paper-plane' },
  shortlisted: { label: 'Shortlisted', tone: 'info', icon: 'star' },
  hired: { label: 'Hired', tone: 'success', icon: 'ribbon' },
  declined: { label: 'Declined', tone: 'danger', icon: 'close-circle' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'arrow-undo' },
};
const OFFERED = { tone: 'success', icon: 'gift' };

const ended = ({ status }) => `The job has been ${status}.`;
const stillOpen = (canReapply) =>
  canReapply
    ? 'The job is still open, so you can apply again.'
    : 'Open the job to see where you stand.';

/** Each takes the other person's name, the job and `canReapply`, and gives a title and a line. */
const WORDS = {
  freelancer: {
    submitted: (name) => ['Submitted', `You will be notified when ${name} answers.`],
    offered: (name) => [`${name} sent you an offer`, 'Read its terms, then accept or decline.'],
    hired: () => ['You are hired', 'The work carries on in your contract.'],
    declined: (name, job) => [
      `${name} declined this proposal`,
      job.status === 'open' ? 'You can apply again only if they invite you.' : ended(job),
    ],
    withdrawn: (_, job, canReapply) => [
      'This proposal was withdrawn',
      job.status === 'open' ? stillOpen(canReapply) : ended(job),
    ],
  },
  client: {
    submitted: () => ['Waiting for your answer', 'Hire, shortlist or decline.'],
    shortlisted: (name) => ['On your shortlist', `${name} is not told about this.`],
    offered: (name) => ['Offer sent', `Waiting for ${name} to answer it.`],
    hired: (name) => [`You hired ${name}`, 'The work carries on in your contract.'],
    declined: (name) => ['This proposal was declined', `${name} was told.`],
    withdrawn: (name) => [`${name} withdrew this proposal`, 'It needs nothing from you.'],
  },
};

/** The props of its Badge. */
export const badgeOf = ({ status }) => LOOKS[status];

/** The props of its Banner. */
export function bannerOf({ status, offerId, canReapply, job, client, freelancer }, role) {
  const { displayName } = role === 'client' ? freelancer : client;
  const { tone, icon } = offerId ? OFFERED : LOOKS[status];
  const [title, text] = WORDS[role][offerId ? 'offered' : status](displayName, job, canReapply);
  return { tone, icon, title, text };
}
