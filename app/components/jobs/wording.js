import { BUDGET_TYPES, formatPrice } from '@freelancer-client-work/rules';

export const JOB_BADGES = {
  open: { label: 'Open', tone: 'success' },
  filled: { label: 'Filled', tone: 'info' },
  closed: { label: 'Closed', tone: 'neutral' },
};

/** "$300 · Fixed price". `amount` stands in for the job's budget. */
export const priceAndType = (job, amount) =>
  `${formatPrice(amount ?? job.budget, job)} · ${BUDGET_TYPES[job.budgetType]}`;
