import { ROW_DESCRIPTION, skillKey } from '@freelancer-client-work/rules';
import { prepared } from '../../db/prepared.js';
import { textIndex } from '../../db/textIndex.js';
import { blockedWith } from '../people.js';
import { page, storedAmount } from '../wire.js';
import { presentJob } from './records.js';

/** Holds the open jobs only. */
export const jobIndex = textIndex('jobSearch');

const typeTag = (budgetType) => `type:${budgetType}`;
const skillTag = (skill) => `skill:${skillKey(skill)}`;

// A job is tagged with each power of two that its budget reaches, so that a search with a high
// minimum skips the cheaper jobs inside the index.
const budgetStep = (hundredths) => Math.floor(Math.log2(hundredths));
const budgetTag = (step) => `budget:${step}`;
const LOWEST_STEP = 10;

export function indexJob(tx, job) {
  const skills = JSON.parse(job.skills);
  const tags = [typeTag(job.budgetType), ...skills.map(skillTag)];
  for (let step = LOWEST_STEP; step <= budgetStep(job.budget); step++) tags.push(budgetTag(step));
  return jobIndex.add(tx, [
    { n: job.n, text: [job.title, job.description, ...skills].join(' '), tags },
  ]);
}

const ROW_COLUMNS =
  'n id clientId title skills budgetType budget currency singleHire status createdAt'
    .split(' ')
    .map((name) => `jobs.${name}`);

const openJobs = prepared((db, $, engine) => {
  const wanted = (eb) =>
    eb.and(
      [
        eb('jobs.clientId', 'not in', blockedWith(db, $.userId)),
        $.budgetType && eb('jobs.budgetType', '=', $.budgetType),
        $.minBudget && eb('jobs.budget', '>=', $.minBudget),
      ].filter(Boolean),
    );
  const rows = db
    .selectFrom('jobs')
    .innerJoin('users as client', 'client.id', 'jobs.clientId')
    .select((eb) => [
      ...ROW_COLUMNS,
      eb.fn('substr', ['jobs.description', eb.lit(1), eb.lit(ROW_DESCRIPTION)]).as('description'),
      'client.displayName as clientName',
    ])
    .orderBy('jobs.n', 'desc');

  if ($.query) {
    const keep = (n) =>
      db
        .selectFrom('jobs')
        .select((eb) => eb.parens(wanted(eb)).as('wanted'))
        .where('n', '=', n);
    const found = jobIndex.newest(engine, { query: $.query, before: $.before, rows: $.rows, keep });
    return rows.where('jobs.n', 'in', found);
  }
  return rows
    .where('jobs.status', '=', 'open')
    .where(wanted)
    .$if($.before, (query) => query.where('jobs.n', '<', $.before))
    .limit($.rows);
});

export async function searchJobs(ctx, user, { q, skill, budgetType, cursor, limit, ...filters }) {
  const minBudget = storedAmount(filters.minBudget);
  const step = budgetStep(minBudget);
  const tags = [skill && skillTag(skill), step >= LOWEST_STEP && budgetTag(step)].filter(Boolean);
  let query;
  if (q || tags.length > 0) {
    query = jobIndex.query(ctx, q, budgetType ? [...tags, typeTag(budgetType)] : tags);
    if (!query) return page([], limit);
  }
  const rows = await openJobs(ctx, {
    userId: user.id,
    query,
    budgetType,
    minBudget,
    before: cursor?.[0],
    rows: limit + 1,
  });
  return page(rows, limit, presentJob);
}
