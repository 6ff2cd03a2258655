import { existsSync } from 'node:fs';
import { openDatabase } from '../db/index.js';
import { sqliteFile } from '../db/sqlite.js';

/** A mistyped DATA_DIR must not pass for an empty marketplace. */
export function requireSqliteFile({ dataDir }) {
  if (!existsSync(sqliteFile(dataDir)))
    throw new Error(`There is no marketplace in ${dataDir}. Check DATA_DIR.`);
  return sqliteFile(dataDir);
}

/** Runs `work(ctx)` beside the server, which notices ended sessions within seconds by itself. */
export async function withDatabase(config, work) {
  if (!config.databaseUrl) requireSqliteFile(config);
  const database = await openDatabase(config, console);
  const publisher = { closeSessions() {} };
  try {
    return await work({ ...database, config, publisher, log: console, clock: { now: Date.now } });
  } finally {
    await database.db.destroy();
  }
}
