import { BUDGET_TYPES, formatPrice } from '@freelancer-client-work/rules';
import { timeAgo } from '../../utils/dates';
import { useNow } from '../../utils/useNow';
import { Badge } from '../common/Badge';
import { Hero } from '../common/Hero';
import { JOB_BADGES } from './wording';

/** `facts` replace the usual three. */
export function JobHero({ job, facts, brief }) {
  const now = useNow();
  const usual = [
    { icon: 'cash-outline', label: 'Budget', value: formatPrice(job.budget, job) },
    { icon: 'time-outline', label: 'Posted', value: timeAgo(job.createdAt, now) },
    { icon: 'pulse-outline', label: 'Status', value: JOB_BADGES[job.status].label },
  ];
  // All that is left of a deleted job is its title.
  if (job.deleted) return <Hero title={job.title} subtitle="This job has been deleted." />;
  return (
    <Hero
      badges={<Badge icon="pricetag-outline" label={BUDGET_TYPES[job.budgetType]} />}
      title={job.title}
      brief={brief}
      facts={facts ?? usual}
    />
  );
}
