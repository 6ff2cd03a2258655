import { formatMoney, plural } from '@freelancer-client-work/rules';
import { formatMonth } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Hero } from '../common/Hero';

export function ProfileHero({ profile, badges = <Badge label="Freelancer" /> }) {
  const { displayName, title, hourlyRate, currency, completedContracts, createdAt } = profile;
  const facts = [
    {
      icon: 'cash-outline',
      label: 'Hourly rate',
      value: hourlyRate ? formatMoney(hourlyRate, currency) : 'Not set',
    },
    { icon: 'ribbon-outline', label: 'Completed', value: plural(completedContracts, 'contract') },
    { icon: 'calendar-outline', label: 'Joined', value: formatMonth(createdAt) },
  ];
  if (profile.deleted) return <Hero title={displayName} />;
  return <Hero badges={badges} title={displayName} subtitle={title} facts={facts} />;
}
