// Who is told of each move, and in what words.
import {
  excerpt,
  formatMoney,
  formatPrice,
  namedTerms,
  REJECT_REASONS,
} from '@freelancer-client-work/rules';
import { withParties } from '../dealings.js';
import { wireAmount } from '../wire.js';
import { deliver } from './deliver.js';

const QUOTE_LENGTH = 140;
// A banner has two lines, and the news comes after the job's title.
const TITLE_LENGTH = 50;

const sentences = (...parts) => parts.filter(Boolean).join(' · ');
const quote = (text) => text && `“${excerpt(text, QUOTE_LENGTH)}”`;
const price = (hundredths, job) => formatPrice(wireAmount(hundredths), job);

/**
 * Makes `(tx, rows, extra) => …`, which tells one side of each dealing in `rows`.
 * `words(dealing, name, extra)` gives the title and what follows the job's title in the body.
 */
const tell = (side, type, words) =>
  async function notify(tx, rows, extra) {
    const notices = (await withParties(tx, rows)).map((dealing) => {
      const other = dealing[side === 'client' ? 'freelancer' : 'client'];
      const [title, ...details] = words(dealing, other.displayName, extra);
      return {
        userId: dealing[side].id,
        actorId: other.id,
        type,
        refId: type === 'milestone' ? extra.id : dealing.id,
        title,
        body: sentences(excerpt(dealing.job.title, TITLE_LENGTH), ...details),
      };
    });
    await deliver(tx, notices);
  };

const ENDINGS = {
  closed: 'The job was closed',
  filled: 'The job was filled',
  deleted: 'Their account was deleted',
};

const invitationClosed = ({ closedBecause }, name) => [
  `Your invitation with ${name} has closed`,
  ENDINGS[closedBecause],
];

export const invitationNotices = {
  sent: tell('freelancer', 'invitation', ({ amount, job }, name) => [
    `${name} invited you to a job`,
    amount ? price(amount, job) : formatPrice(job.budget, job),
  ]),
  reminder: tell('freelancer', 'invitation', (_, name) => [`${name}'s invitation expires soon`]),
  withdraw: tell('freelancer', 'invitation', (_, name) => [`${name} withdrew their invitation`]),
  accept: tell('client', 'invitation_response', (_, name) => [
    `${name} accepted your invitation`,
    'A proposal is on its way',
  ]),
  proposed: tell('client', 'invitation_response', ({ job }, name, { bidAmount }) => [
    `${name} accepted your invitation`,
    `Proposal sent for ${price(bidAmount, job)}`,
  ]),
  reject: tell('client', 'invitation_response', (invitation, name) => [
    `${name} rejected your invitation`,
    REJECT_REASONS[invitation.reasonCode],
    quote(
      namedTerms(
        { ...invitation, counterAmount: wireAmount(invitation.counterAmount) },
        invitation.job,
      ),
    ),
    quote(invitation.reason),
  ]),
  expired: tell('client', 'invitation_response', (_, name) => [
    `Your invitation to ${name} expired`,
  ]),
  closedBy: {
    client: tell('freelancer', 'invitation', invitationClosed),
    freelancer: tell('client', 'invitation_response', invitationClosed),
  },
};

export const proposalNotices = {
  sent: tell('client', 'proposal', ({ bidAmount, job }, name) => [
    `${name} sent a proposal`,
    price(bidAmount, job),
  ]),
  withdraw: tell('client', 'proposal', (_, name, cause) => [
    `${name} withdrew their proposal`,
    ENDINGS[cause],
  ]),
  decline: tell('freelancer', 'proposal', (_, name, cause) => [
    `${name} declined your proposal`,
    ENDINGS[cause],
  ]),
};

export const offerNotices = {
  sent: tell('freelancer', 'offer', ({ rate, totalAmount, job }, name) => [
    `${name} sent you an offer`,
    price(rate ?? totalAmount, job),
  ]),
  withdraw: tell('freelancer', 'offer', (_, name, cause) => [
    `${name} withdrew their offer`,
    ENDINGS[cause],
  ]),
  accept: tell('client', 'offer_response', (_, name) => [
    `${name} accepted your offer`,
    'The contract has started',
  ]),
  decline: tell('client', 'offer_response', ({ reason }, name, cause) => [
    `${name} declined your offer`,
    quote(reason),
    ENDINGS[cause],
  ]),
  expired: tell('client', 'offer_response', (_, name) => [`Your offer to ${name} expired`]),
};

const milestone = (side, did) =>
  tell(side, 'milestone', ({ job }, name, { title, amount, note }) => [
    `${name} ${did} “${title}”`,
    formatMoney(wireAmount(amount), job.currency),
    quote(note),
  ]);

/** Each takes `(tx, [contract], milestone)`. */
export const milestoneNotices = {
  add: milestone('freelancer', 'added the milestone'),
  edit: milestone('freelancer', 'changed the milestone'),
  fund: milestone('freelancer', 'funded'),
  submit: milestone('client', 'submitted'),
  requestChanges: milestone('freelancer', 'asked for changes to'),
  approve: milestone('freelancer', 'approved'),
};

const ended = ({ job }, name, refund) => [
  `${name} ended your contract`,
  refund > 0 && `${formatMoney(wireAmount(refund), job.currency)} goes back to the client`,
];

export const contractNotices = {
  milestoneRemoved: tell('freelancer', 'contract', (_, name, { title }) => [
    `${name} removed the milestone “${title}”`,
  ]),
  endedBy: {
    client: tell('freelancer', 'contract', ended),
    freelancer: tell('client', 'contract', ended),
  },
};

export const tellOfNewJob = (tx, job, userIds) =>
  deliver(
    tx,
    userIds.map((userId) => ({
      userId,
      actorId: job.clientId,
      type: 'new_job',
      refId: job.id,
      title: `${job.client.displayName} posted a job that matches your skills`,
      body: sentences(job.title, formatPrice(job.budget, job)),
    })),
  );
