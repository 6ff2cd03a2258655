import { barToInviting, skillKey } from '@freelancer-client-work/rules';
import { textIndex } from '../../db/textIndex.js';
import { notFound } from '../errors.js';
import { findJob } from '../jobs/records.js';
import { blockedWith } from '../people.js';
import { standingsOf } from '../standing.js';
import { page } from '../wire.js';
import { PROFILE_COLUMNS, presentProfile } from './profiles.js';

const index = textIndex('freelancerSearch');
const EVERYONE = 'freelancer';
const FROM_THE_TOP = [1000, 0];

const skillTag = (key) => `skill:${key}`;

/** Brings the search up to date with an account's row. A deleted account leaves it. */
export async function indexFreelancer(tx, row) {
  if (row.role !== 'freelancer') return;
  await index.remove(tx, [row.n]);
  await tx.db.deleteFrom('freelancerSkills').where('userN', '=', row.n).execute();
  if (row.deletedAt) return;

  const skills = JSON.parse(row.skills);
  const keys = skills.map(skillKey);
  const text = [row.displayName, row.title, ...skills].join(' ');
  await index.add(tx, [{ n: row.n, text, tags: [EVERYONE, ...keys.map(skillTag)] }]);
  const alerts = Number(JSON.parse(row.notify).new_job === true);
  if (keys.length > 0) {
    await tx.db
      .insertInto('freelancerSkills')
      .values(keys.map((skill) => ({ skill, userN: row.n, alerts })))
      .execute();
  }
}

/** Those who have some of the `wanted` skills, most first. */
function overlapping({ db, engine }, { wanted, narrowedTo, hidden, cursor, rows }) {
  const holders = wanted
    .map((key) => index.matching(db, engine, narrowedTo([skillTag(key)])).select('rowid as userN'))
    .reduce((all, some) => all.unionAll(some));
  const overlap = db.fn.countAll();
  const ranked = db
    .selectFrom(holders.as('holders'))
    .select(['userN', overlap.as('overlap')])
    .groupBy('userN')
    .having((eb) => eb(eb.refTuple(overlap, 'userN'), '<', eb.tuple(...cursor)))
    .having('userN', 'not in', hidden)
    .orderBy('overlap', 'desc')
    .orderBy('userN', 'desc')
    .limit(rows);
  return db
    .selectFrom(ranked.as('ranked'))
    .innerJoin('users', 'users.n', 'ranked.userN')
    .select([...PROFILE_COLUMNS, 'overlap'])
    .orderBy('overlap', 'desc')
    .orderBy('userN', 'desc')
    .execute();
}

/** Everyone else, newest first. */
function others({ db, engine }, { wanted, words, hidden, cursor: [overlap, n], rows }) {
  const shared = (userN) =>
    db
      .selectFrom('freelancerSkills')
      .select('userN')
      .where('userN', '=', userN)
      .where('skill', 'in', wanted);
  const keep = (userN) =>
    db.selectNoFrom((eb) => {
      const visible = eb(userN, 'not in', hidden);
      return (wanted.length > 0 ? visible.and(eb.not(eb.exists(shared(userN)))) : visible).as(
        'kept',
      );
    });
  const before = overlap === 0 ? n : null;
  return db
    .selectFrom('users')
    .select(PROFILE_COLUMNS)
    .where('n', 'in', index.newest(engine, { query: words, before, rows, keep }))
    .orderBy('n', 'desc')
    .execute();
}

export async function searchFreelancers(
  ctx,
  user,
  { q, skill, jobId, cursor = FROM_THE_TOP, limit },
) {
  const job = jobId && (await findJob(ctx, jobId));
  if (job && job.clientId !== user.id) throw notFound('job');
  const chosen = skill ? [skillTag(skillKey(skill))] : [];
  const narrowedTo = (tags) => index.query(ctx, q, [...chosen, ...tags]);
  const words = narrowedTo(q || skill ? [] : [EVERYONE]);
  if (!words) return { items: [], nextCursor: null };

  const search = {
    wanted: job ? JSON.parse(job.skills).map(skillKey) : [],
    words,
    narrowedTo,
    hidden: ctx.db.selectFrom('users').select('n').where('id', 'in', blockedWith(ctx.db, user.id)),
    cursor,
    rows: limit + 1,
  };
  const rows = search.wanted.length > 0 && cursor[0] > 0 ? await overlapping(ctx, search) : [];
  if (rows.length <= limit)
    rows.push(...(await others(ctx, { ...search, rows: limit + 1 - rows.length })));

  const list = page(
    rows,
    limit,
    (row) => presentProfile(ctx, row),
    (row) => [row.overlap ?? 0, row.n],
  );
  if (!job) return list;
  const standings = await standingsOf(
    ctx,
    list.items.map(({ id }) => ({ jobId, freelancerId: id })),
  );
  const items = standings.map((standing, i) => ({
    ...list.items[i],
    invited: standing.invited,
    applied: standing.applied,
    hired: standing.hired,
    barToInviting: barToInviting({ ...standing, job }, ctx.clock.now()),
  }));
  return { ...list, items };
}
