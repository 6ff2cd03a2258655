import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { postgresText } from './postgresText.js';

const { INT8, NUMERIC } = pg.types.builtins;
const DEADLOCK = '40P01';
const CONNECTIONS = 10;

// Every number stored is a whole one that fits a double, but pg gives these types as strings.
const types = new pg.TypeOverrides();
for (const type of [INT8, NUMERIC]) types.setTypeParser(type, Number);

const statementNames = new Map();

/** Has PostgreSQL parse and plan the statements in `statementNames` once per connection. */
class Client extends pg.Client {
  constructor(options) {
    super(options);
    // A connection that drops while in use fails its query. Unheard, it would also end the process.
    this.on('error', () => {});
  }

  query(text, values, callback) {
    const name = statementNames.get(text);
    return super.query(name ? { name, text } : text, values, callback);
  }
}

export function createPool({ databaseUrl }, log, size) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    Client,
    types,
  });
  pool.on('error', (error) => log.warn(`A database connection dropped: ${error.message}`));
  return pool;
}

export function openPostgres(config, log) {
  const pool = createPool(config, log, CONNECTIONS);
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), engine };
}

const engine = {
  name: 'postgres',
  idType: 'uuid',
  addRowNumber: (table) => table.addColumn('n', 'bigserial', (column) => column.primaryKey()),
  keepPrepared(text) {
    if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  },
  isDeadlock: (error) => error.code === DEADLOCK,
  isConstraint: (error) => /^23/.test(error.code),
  /** A JSON list of records as a table, so that one prepared statement serves any number of them. */
  rowsOf(json, types) {
    const columns = Object.entries(types).map(
      ([name, type]) => sql`${sql.id(name)} ${sql.raw(type)}`,
    );
    return sql`(select * from json_to_recordset(${json}) as record(${sql.join(columns)}))`;
  },

  ...postgresText,
};
