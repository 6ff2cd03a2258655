import Database from 'better-sqlite3';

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
const CHANGES_COLUMNS = /^\s*(alter|drop) /i;

/** The driver is slow to make objects: naming the values here takes a third off a page of jobs. */
function withNamedRows(statement) {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  const named = (values) => {
    const row = { ...blank };
    for (let i = 0; i < names.length; i++) row[names[i]] = values[i];
    return row;
  };
  statement.raw();
  return { reader: true, all: (parameters) => statement.all(parameters).map(named) };
}

/** The `database` of Kysely's dialect. It keeps its statements, which Kysely would prepare anew. */
export function connect(file) {
  const connection = new Database(file);
  for (const pragma of PRAGMAS) connection.pragma(pragma);
  const statements = new Map();
  return {
    prepare(text) {
      if (statements.size > KEPT_STATEMENTS || CHANGES_COLUMNS.test(text)) statements.clear();
      if (!statements.has(text)) {
        const statement = connection.prepare(text);
        statements.set(text, statement.reader ? withNamedRows(statement) : statement);
      }
      return statements.get(text);
    },
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}
