import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

/** Gives `{ db, engine }`: Kysely, and the few things that differ between the two databases. */
export async function openDatabase(config, log) {
  const database = config.databaseUrl ? openPostgres(config, log) : openSqlite(config);
  try {
    await migrate(database);
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
  return database;
}
