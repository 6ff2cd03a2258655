import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { postgresText } from '../db/postgresText.js';
import { requireSqliteFile, withDatabase } from './database.js';

const ROWS_PER_INSERT = 1000;

/** In WAL mode, this lock can only be had while nothing else has the database open. */
function openAlone(file) {
  const source = new Database(file, { timeout: 0 });
  try {
    source.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    throw error.code === 'SQLITE_BUSY' ? new Error('Stop the server first.') : error;
  }
  return source;
}

/** In the order that they were made, which puts each table after those that it refers to. */
const tablesOf = (source) =>
  source
    .prepare(
      `select name, list.type = 'virtual' as isTextIndex
       from sqlite_schema join pragma_table_list as list using (name)
       where list.type in ('table', 'virtual') and name not like 'sqlite%' and name not like 'kysely%'
       order by sqlite_schema.rowid`,
    )
    .all();

/** A text index keeps no text, but it can list each row's tokens. */
function* rowsOf(source, { name, isTextIndex }) {
  if (!isTextIndex) return yield* source.prepare(`select * from "${name}"`).iterate();
  source.exec(
    `create virtual table temp."${name}Tokens" using fts5vocab(main, "${name}", instance)`,
  );
  const documents = source.prepare(
    `select doc, group_concat(term, ' ') as tokens from "${name}Tokens" group by doc`,
  );
  for (const { doc, tokens } of documents.iterate()) {
    yield { rowid: doc, words: postgresText.textDocument(tokens.split(' ')) };
  }
}

async function copyTable(source, db, table) {
  let batch = [];
  const insert = () => db.insertInto(table.name).values(batch).execute();
  for (const row of rowsOf(source, table)) {
    if (batch.push(row) < ROWS_PER_INSERT) continue;
    await insert();
    batch = [];
  }
  if (batch.length > 0) await insert();
}

async function copyAll(source, db) {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error('That PostgreSQL database already holds a marketplace.');
  }
  for (const table of tablesOf(source)) await copyTable(source, db, table);
  for (const { name, seq } of source.prepare('select * from sqlite_sequence where seq > 0').all()) {
    await sql`select setval(pg_get_serial_sequence(${`"${name}"`}, 'n'), ${seq})`.execute(db);
  }
  await sql`analyze`.execute(db);
}

/** The SQLite file stays as it is, and the uploads stay where they are. */
export async function moveToPostgres(config) {
  if (!config.databaseUrl) throw new Error('Set DATABASE_URL to an empty PostgreSQL database.');
  // Opening it brings it to this release's format, which is the one that PostgreSQL will have.
  await withDatabase({ ...config, databaseUrl: undefined }, () => {});
  const source = openAlone(requireSqliteFile(config));
  await withDatabase(config, ({ db }) =>
    db.transaction().execute((trx) => copyAll(source, trx)),
  ).finally(() => source.close());
  console.log('Moved. Start the server with the same DATABASE_URL and DATA_DIR.');
}
