import { join } from 'node:path';
import Database from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
} from 'kysely';
import { sqliteText } from './sqliteText.js';

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = FAST',
  'cache_size = -32768',
  // A statement that writes many rows would otherwise keep its undo log in a file.
  'temp_store = MEMORY',
  'wal_autocheckpoint = 2000',
];
const KEPT_STATEMENTS = 500;

class Driver extends SqliteDriver {
  // Taking the write lock up front lets an operator's command wait its turn instead of failing.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class Compiler extends SqliteQueryCompiler {
  // A transaction here locks the whole database, so row locks compile to nothing.
  visitSelectModifier(node) {
    if (node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function connect(file) {
  const connection = new Database(file);
  for (const pragma of PRAGMAS) connection.pragma(pragma);
  const statements = new Map();
  return {
    prepare(text) {
      if (statements.size > KEPT_STATEMENTS) statements.clear();
      if (!statements.has(text)) statements.set(text, connection.prepare(text));
      return statements.get(text);
    },
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

export const sqliteFile = (dataDir) => join(dataDir, 'marketplace.sqlite');

export function openSqlite({ dataDir }) {
  const database = connect(sqliteFile(dataDir));
  const dialect = Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new Driver({ database }),
    createQueryCompiler: () => new Compiler(),
    createAdapter: () => new Adapter(),
  });
  return { db: new Kysely({ dialect }), engine };
}

const engine = {
  name: 'sqlite',
  idType: 'text',
  addRowNumber: (table) =>
    table.addColumn('n', 'integer', (column) => column.primaryKey().autoIncrement()),
  keepPrepared() {},
  isDeadlock: () => false,
  isConstraint: (error) => /^SQLITE_CONSTRAINT/.test(error.code),
  rowsOf(json, types) {
    const columns = Object.keys(types).map(
      (name) => sql`value ->> ${sql.lit(name)} ${sql.id(name)}`,
    );
    return sql`(select ${sql.join(columns)} from jsonb_each(${json}))`;
  },

  ...sqliteText,
};
