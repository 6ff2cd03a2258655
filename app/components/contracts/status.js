import { canMoveMilestone, plural } from '@freelancer-client-work/rules';

export const CONTRACT_BADGES = {
  active: { label: 'Active', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
};

const MILESTONE_STATES = {
  pending: { label: 'Pending', tone: 'pending', freelancer: 'Wait for funding before you start.' },
  funded: {
    label: 'Funded',
    tone: 'info',
    client: 'The money is held until you approve the work.',
    freelancer: 'The money is held for you. Submit when the work is delivered.',
  },
  submitted: {
    label: 'Submitted',
    tone: 'info',
    client: 'The work is ready for your review.',
    freelancer: 'Waiting for the client to review it.',
  },
  approved: { label: 'Approved', tone: 'success' },
  released: { label: 'Released', tone: 'success' },
};

export function milestoneBadge({ status }, contract) {
  const { label, tone } = MILESTONE_STATES[status];
  // Once the contract has ended, nothing is waiting for funding.
  return { label, tone: status === 'pending' && contract.status === 'ended' ? 'neutral' : tone };
}

/** What comes next for a milestone, if that needs saying. */
export function milestoneHint(role, { status, charging }, contract) {
  if (status === 'approved') return 'The payout is on its way.';
  if (contract.status !== 'active') return null;
  if (charging && role === 'client') return 'Your payment is still being confirmed.';
  return MILESTONE_STATES[status][role];
}

const TO_DO = { approve: 'to review', submit: 'to deliver' };

/** One line on a contract: what waits for this side, or else how far it has come. */
export function contractProgress(role, contract) {
  const { rate, milestones } = contract;
  if (rate) return 'Hourly';
  for (const [move, words] of Object.entries(TO_DO)) {
    const { length } = milestones.filter((one) => canMoveMilestone(move, role, one, contract));
    if (length > 0) return `${plural(length, 'milestone')} ${words}`;
  }
  if (milestones.length === 0) return 'No milestones';
  const released = milestones.filter(({ status }) => status === 'released');
  return `${released.length} of ${milestones.length} released`;
}
