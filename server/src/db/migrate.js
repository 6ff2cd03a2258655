import { readdir } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);

/** What a migration builds with. Amounts, times and flags are all integers. */
function tools(db, engine) {
  const table = (name) => db.schema.createTable(name);
  const required = (column) => column.notNull();
  const belongsTo = (parent) => (column) => column.notNull().references(`${parent}.id`);
  const index = (name, columns) =>
    db.schema
      .createIndex([name, ...columns].join('_'))
      .on(name)
      .columns(columns);

  /** A table whose rows have a public `id`, and a rising `n` for order and cursors. */
  const records = (name) =>
    engine
      .addRowNumber(table(name))
      .addColumn('id', engine.idType, (column) => column.notNull().unique())
      .addColumn('createdAt', 'bigint', required);

  /** Makes a table of dealings between a job's client and a freelancer, who can have one `live` at a time. */
  async function createDealings(name, live, addColumns) {
    await addColumns(
      records(name)
        .addColumn('jobId', engine.idType, belongsTo('jobs'))
        .addColumn('clientId', engine.idType, belongsTo('users'))
        .addColumn('freelancerId', engine.idType, belongsTo('users'))
        .addColumn('status', 'text', required),
    ).execute();
    for (const key of ['jobId', 'clientId', 'freelancerId'])
      await index(name, [key, 'n']).execute();
    await index(name, ['jobId', 'freelancerId', 'n']).execute();
    await index(name, ['jobId', 'freelancerId'])
      .unique()
      .where(sql.ref('status'), 'in', live)
      .execute();
  }

  return {
    db,
    engine,
    ID: engine.idType,
    required,
    startsAt: (value) => (column) => column.notNull().defaultTo(value),
    belongsTo,
    table,
    records,
    index,
    createDealings,
    createTextIndex: (name, options) => engine.createTextIndex(db, name, options),
  };
}

export async function migrate({ db, engine }) {
  const migrations = {};
  for (const file of (await readdir(FOLDER)).filter((name) => name.endsWith('.js'))) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[file.replace('.js', '')] = { up: (trx) => up(tools(trx, engine)) };
  }
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error('This database was saved by a newer release. Upgrade the server to open it.');
  }
  if (error) throw error;
}
