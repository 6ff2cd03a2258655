import { skillKey, toHundredths } from '@freelancer-client-work/rules';
import { prepared } from '../../db/prepared.js';
import { textIndex } from '../../db/textIndex.js';
import { blockedWith } from '../people.js';
import { page } from '../wire.js';
import { presentJob } from './records.js';

const ROW_DESCRIPTION = 240;
const NOTHING = { items: [], nextCursor: null };

/** Holds the open jobs only. */
export const jobIndex = textIndex('jobSearch');

// A job is tagged with each power of two that its budget reaches, so that a search with a high
// minimum skips the cheaper jobs inside the index.
const budgetStep = (hundredths) => Math.floor(Math.log2(hundredths));
const budgetTag = (step) => `budget:${step}`;
const LOWEST_STEP = 10;

export function indexJob(tx, job) {
  const skills = JSON.parse(job.skills);
  const tags = [`type:${job.budgetType}`, ...skills.map((skill) => `skill:${skillKey(skill)}`)];
  for (let step = LOWEST_STEP; step <= budgetStep(job.budget); step++) tags.push(budgetTag(step));
  return jobIndex.add(tx, [
    { n: job.n, text: [job.title, job.description, ...skills].join(' '), tags },
  ]);
}

const openJobs = prepared((db, $, engine) => {
  const order = $.words ? 'jobSearch.rowid' : 'jobs.n';
  const jobs = $.words
    ? jobIndex.matching(db, engine, $.words).innerJoin('jobs', 'jobs.n', 'jobSearch.rowid')
    : db.selectFrom('jobs').where('jobs.status', '=', 'open');
  return jobs
    .innerJoin('users as client', 'client.id', 'jobs.clientId')
    .select((eb) => [
      ...[
        'n',
        'id',
        'clientId',
        'title',
        'skills',
        'budgetType',
        'budget',
        'currency',
        'singleHire',
        'status',
        'createdAt',
      ].map((name) => `jobs.${name}`),
      eb.fn('substr', ['jobs.description', eb.lit(1), eb.lit(ROW_DESCRIPTION)]).as('description'),
      'client.displayName as clientName',
    ])
    .where('jobs.clientId', 'not in', blockedWith(db, $.userId))
    .$if($.budgetType, (query) => query.where('jobs.budgetType', '=', $.budgetType))
    .$if($.minBudget, (query) => query.where('jobs.budget', '>=', $.minBudget))
    .$if($.before, (query) => query.where(order, '<', $.before))
    .orderBy(order, 'desc')
    .limit($.rows);
});

export async function searchJobs(
  ctx,
  user,
  { q, skill, budgetType, minBudget: typed, cursor, limit },
) {
  const minBudget = typed && toHundredths(typed);
  let words;
  if (q || skill) {
    const tags = [
      skill && `skill:${skillKey(skill)}`,
      budgetType && `type:${budgetType}`,
      budgetStep(minBudget) >= LOWEST_STEP && budgetTag(budgetStep(minBudget)),
    ];
    words = jobIndex.query(ctx, q, tags.filter(Boolean));
    if (!words) return NOTHING;
  }
  const rows = await openJobs(ctx, {
    userId: user.id,
    words,
    budgetType,
    minBudget,
    before: cursor?.[0],
    rows: limit + 1,
  });
  return page(rows, limit, presentJob);
}
