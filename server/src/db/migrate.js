import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);

/** What a migration builds with. Amounts, times and flags are all integers. */
function tools(db, engine) {
  const table = (name) => db.schema.createTable(name);
  return {
    db,
    ID: engine.idType,
    required: (column) => column.notNull(),
    startsAt: (value) => (column) => column.notNull().defaultTo(value),
    belongsTo: (parent) => (column) => column.notNull().references(`${parent}.id`),
    table,
    /** A table whose rows have a public `id`, and a rising `n` for order and cursors. */
    records: (name) =>
      engine
        .addRowNumber(table(name))
        .addColumn('id', engine.idType, (column) => column.notNull().unique())
        .addColumn('createdAt', 'bigint', (column) => column.notNull()),
    index: (name, columns) =>
      db.schema
        .createIndex([name, ...columns].join('_'))
        .on(name)
        .columns(columns),
    createTextIndex: (name) => engine.createTextIndex(db, name),
  };
}

export async function migrate({ db, engine }) {
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[file.replace('.js', '')] = { up: (trx) => up(tools(trx, engine)) };
  }
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
