import { formatPrice, invitationState, LIVE_INVITATION } from '@freelancer-client-work/rules';
import { timeAgo, timeLeft } from '../../utils/dates';
import { JobHero } from '../jobs/JobHero';

/** The job, with the price, the time, and one more `fact` that matters to the reader. */
export function InvitationHero({ invitation, fact, now }) {
  const { job, amount, expiresAt, createdAt } = invitation;
  const price = {
    icon: 'cash-outline',
    label: amount ? 'Offered' : 'Budget',
    value: formatPrice(amount ?? job.budget, job),
  };
  const time = LIVE_INVITATION.includes(invitationState(invitation, now))
    ? { label: 'Time left', value: timeLeft(expiresAt, now) }
    : { label: 'Invited', value: timeAgo(createdAt, now) };
  return <JobHero job={job} facts={[price, { icon: 'time-outline', ...time }, fact]} />;
}
