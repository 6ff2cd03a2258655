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

// One number exceeds another where, after the same leading bits, it has a 1 and the other a 0. So
// tags for those runs of leading bits let the index apply a minimum budget exactly.
const BUDGET_BITS = 30;
function budgetTags(hundredths, bit) {
  const bits = hundredths.toString(2).padStart(BUDGET_BITS, '0');
  return [...bits].flatMap((each, place) => (each === bit ? `budget:${bits.slice(0, place)}` : []));
}
const tagsOfBudget = (hundredths) => budgetTags(hundredths, '1');
const tagsReaching = (minimum) => budgetTags(minimum - 1, '0');

export function indexJob(tx, job) {
  const skills = JSON.parse(job.skills);
  const tags = [typeTag(job.budgetType), ...skills.map(skillTag), ...tagsOfBudget(job.budget)];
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
  const tags = [skill && skillTag(skill), minBudget && tagsReaching(minBudget)].filter(Boolean);
  let query;
  if (q || tags.length > 0) {
    query = jobIndex.query(ctx, q, budgetType ? [...tags, typeTag(budgetType)] : tags);
    if (!query) return page([], limit);
  }
  const rows = await openJobs(ctx, {
    userId: user.id,
    query,
    budgetType,
    before: cursor?.[0],
    rows: limit + 1,
  });
  return page(rows, limit, presentJob);
}
