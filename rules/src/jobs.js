import { z } from 'zod';
import { amount, optional, searchText, skill, skills, text } from './fields.js';
import { formatMoney } from './money.js';

export const BUDGET_TYPES = { fixed: 'Fixed price', hourly: 'Hourly' };

export const JOB_LIMITS = {
  title: { min: 5, max: 100 },
  description: { min: 20, max: 5000 },
  skills: { min: 1, max: 10 },
};

/** How many code points of its description a job has in the feed. */
export const ROW_DESCRIPTION = 240;

const budgetType = z.enum(Object.keys(BUDGET_TYPES), { error: 'Choose fixed price or hourly.' });

export const jobForm = z.object({
  title: text('The title', JOB_LIMITS.title),
  description: text('The description', JOB_LIMITS.description),
  skills: skills(JOB_LIMITS.skills),
  budgetType,
  budget: amount('The budget'),
  singleHire: z.boolean().optional(),
});

export const jobFilters = z.object({
  q: optional(searchText),
  budgetType: optional(budgetType),
  minBudget: optional(amount('The minimum budget', { min: '0.00' })),
  skill: optional(skill),
});

/** An amount as it reads on this job: "$300", or "$45/hr". */
export const formatPrice = (price, job) =>
  `${formatMoney(price, job.currency)}${job.budgetType === 'hourly' ? '/hr' : ''}`;
