import { join } from 'node:path';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
} from 'kysely';
import { connect } from './sqliteConnection.js';
import { sqliteText } from './sqliteText.js';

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
