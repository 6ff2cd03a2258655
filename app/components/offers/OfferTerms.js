import { BUDGET_TYPES } from '@freelancer-client-work/rules';
import { timeAgo, timeLeft } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Hero } from '../common/Hero';
import { Text } from '../common/Text';
import { MilestoneTerms } from '../contracts/MilestoneTerms';
import { HOURLY_NOTE, priceFact } from '../contracts/terms';

export function OfferTerms({ offer, waiting, now }) {
  const { job, rate, milestones, createdAt, expiresAt } = offer;
  const facts = [
    priceFact(offer),
    { icon: 'paper-plane-outline', label: 'Sent', value: timeAgo(createdAt, now) },
    waiting && { icon: 'time-outline', label: 'Time left', value: timeLeft(expiresAt, now) },
  ];
  return (
    <>
      <Hero
        badges={<Badge icon="pricetag-outline" label={BUDGET_TYPES[rate ? 'hourly' : 'fixed']} />}
        title={job.title}
        facts={facts.filter(Boolean)}
      />
      <Card title={rate ? 'Billing' : 'Milestones'}>
        {rate && <Text color="secondary">{HOURLY_NOTE}</Text>}
        {milestones.map((milestone) => (
          <MilestoneTerms key={milestone.id} milestone={milestone} currency={job.currency} />
        ))}
      </Card>
    </>
  );
}
