import { formatMoney, isHeld, isPaid, totalOf } from '@freelancer-client-work/rules';
import { formatDate } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Hero } from '../common/Hero';
import { CONTRACT_BADGES } from './status';
import { priceFact } from './terms';

export function ContractHero({ contract }) {
  const { job, status, rate, milestones, startedAt, endedAt } = contract;
  const sum = (counts) => formatMoney(totalOf(milestones.filter(counts)), job.currency);
  const money = [
    { icon: 'lock-closed-outline', label: 'Held', value: sum(isHeld) },
    { icon: 'checkmark-done-outline', label: 'Paid', value: sum(isPaid) },
  ];
  return (
    <Hero
      badges={<Badge {...CONTRACT_BADGES[status]} />}
      title={job.title}
      subtitle={endedAt ? `Ended ${formatDate(endedAt)}` : `Started ${formatDate(startedAt)}`}
      facts={[priceFact(contract), ...(rate ? [] : money)]}
    />
  );
}
