// What invitations, proposals, offers and contracts share: each is between a job's client and one
// freelancer. A `kind` is `{ noun, table, … }`, from that noun's records.js.
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { transact } from '../db/transaction.js';
import { announceChange } from './changes.js';
import { conflict, notFound } from './errors.js';
import { jobsById, lockJob } from './jobs/records.js';
import { page } from './wire.js';

/** The column that makes a dealing the caller's. */
export const partyColumn = (user) => `${user.role}Id`;

export const announce = (tx, { noun }, row) =>
  announceChange(tx, [row.clientId, row.freelancerId], noun, row.id);

export const selectOwn = ({ db }, { table }, user) =>
  db
    .selectFrom(table)
    .selectAll(table)
    .where(`${table}.${partyColumn(user)}`, '=', user.id);

export async function findOwn(ctx, kind, user, id) {
  const row = await selectOwn(ctx, kind, user).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound(kind.noun);
  return row;
}

async function namesOf({ db }, ids) {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'deletedAt'])
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

const distinct = (rows, key) => [...new Set(rows.map((row) => row[key]))];

/** The rows, each with its `job`, `client` and `freelancer` as they are sent. */
export async function withParties(ctx, rows) {
  if (rows.length === 0) return [];
  const jobs = await jobsById(ctx, distinct(rows, 'jobId'));
  const freelancers = await namesOf(ctx, distinct(rows, 'freelancerId'));
  return rows.map((row) => {
    const job = jobs.get(row.jobId);
    const { deletedAt, ...freelancer } = freelancers.get(row.freelancerId);
    const partyDeleted = job.deleted || deletedAt !== null;
    return { ...row, job, client: job.client, freelancer, partyDeleted };
  });
}

const presentAll = async (ctx, kind, user, rows) =>
  rows.length === 0 ? [] : kind.present(ctx, await withParties(ctx, rows), user);

export const presentOne = async (ctx, kind, user, row) =>
  (await presentAll(ctx, kind, user, [row]))[0];

export const readDealing = async (ctx, kind, user, id) =>
  presentOne(ctx, kind, user, await findOwn(ctx, kind, user, id));

/** A page of the caller's dealings, newest first unless `oldestFirst`. `narrow` adds conditions. */
export async function listDealings(
  ctx,
  kind,
  user,
  { jobId, cursor, limit, oldestFirst },
  narrow = (query) => query,
) {
  const rows = await narrow(selectOwn(ctx, kind, user))
    .$if(jobId, (query) => query.where('jobId', '=', jobId))
    .$if(cursor, (query) => query.where('n', oldestFirst ? '>' : '<', cursor[0]))
    .orderBy('n', oldestFirst ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = page(rows, limit, (row) => row);
  return { items: await presentAll(ctx, kind, user, items), nextCursor };
}

export async function createDealing(tx, kind, job, freelancerId, values) {
  const row = await tx.db
    .insertInto(kind.table)
    .values({
      id: randomUUID(),
      jobId: job.id,
      clientId: job.clientId,
      freelancerId,
      createdAt: tx.now,
      ...values,
    })
    .returningAll()
    .executeTakeFirst();
  announce(tx, kind, row);
  return row;
}

/** Changes the rows that match `scope`, such as `{ jobId }`, and `narrow`. Gives them. */
export async function changeDealings(tx, kind, scope, changes, narrow = (query) => query) {
  const rows = await narrow(tx.db.updateTable(kind.table))
    .set(changes)
    .where((eb) => eb.and(scope))
    .returningAll()
    .execute();
  for (const row of rows) announce(tx, kind, row);
  return rows;
}

/**
 * Makes one of the kind's `moves`, and gives the record. Repeating a move changes nothing.
 * `effect(tx, row, job)` runs only when the move is new.
 */
export const moveDealing = (ctx, kind, user, id, move, { changes, effect }) =>
  transact(ctx, async (tx) => {
    const { from, to } = kind.moves[move];
    const job = await lockJob(tx, (await findOwn(tx, kind, user, id)).jobId);
    let row = await findOwn(tx, kind, user, id);
    const state = kind.stateOf(row, tx.now);
    if (from.includes(state)) {
      [row] = await changeDealings(tx, kind, { id }, { status: to, ...changes });
      await effect?.(tx, row, job);
      row = await findOwn(tx, kind, user, id);
    } else if ((kind.wireStatus?.(state) ?? state) !== to) {
      throw conflict(kind.outcomes[state]);
    }
    return presentOne(tx, kind, user, row);
  });

const DUE_PER_QUERY = 200;

/** Runs `act(tx, { id })` under its job's lock for each row that `due` selects. */
export async function eachDue(ctx, { table }, due, act) {
  for (let after = 0; ;) {
    const rows = await due(ctx.db.selectFrom(table).select(['n', 'id', 'jobId']))
      .where('n', '>', after)
      .orderBy('n')
      .limit(DUE_PER_QUERY)
      .execute();
    if (rows.length === 0) return;
    for (const { id, jobId } of rows) {
      await transact(ctx, async (tx) => {
        await lockJob(tx, jobId);
        await act(tx, { id });
      });
      await nextTurn();
    }
    after = rows.at(-1).n;
  }
}
