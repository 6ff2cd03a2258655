// A backup is a folder: the database as one file, `uploads/`, and the signing secret.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, stat, utimes } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { secretFile } from '../config.js';
import { openPostgres } from '../db/postgres.js';
import { sqliteFile } from '../db/sqlite.js';
import { requireSqliteFile } from './database.js';

const dumpFile = (folder) => join(folder, 'marketplace.dump');
const snapshotIn = (folder, { databaseUrl }) => (databaseUrl ? dumpFile : sqliteFile)(folder);

const unlessMissing = (error) => (error.code === 'ENOENT' ? null : Promise.reject(error));

/** Copies the uploads that `to` lacks or has an older form of. One may be deleted at any moment. */
async function copyUploads(from, to) {
  const entries = await readdir(join(from, 'uploads'), {
    recursive: true,
    withFileTypes: true,
  }).catch(unlessMissing);
  for (const entry of entries?.filter((found) => found.isFile()) ?? []) {
    const source = join(entry.parentPath, entry.name);
    const target = join(to, relative(from, source));
    const [original, copy] = await Promise.all(
      [source, target].map((path) => stat(path).catch(unlessMissing)),
    );
    if (!original || (copy?.size === original.size && +copy.mtime === +original.mtime)) continue;
    await mkdir(dirname(target), { recursive: true });
    await copyFile(source, target).then(
      () => utimes(target, original.atime, original.mtime),
      unlessMissing,
    );
  }
}

/** The password goes in the environment, since anyone on the machine can read a command line. */
async function runPostgresTool(tool, { databaseUrl }, args) {
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  await promisify(execFile)(tool, ['--dbname', url.href, '--no-owner', '--no-acl', ...args], {
    env,
  }).catch((error) => {
    throw new Error(
      error.code === 'ENOENT'
        ? `${tool} was not found. Install PostgreSQL's client tools.`
        : error.stderr.trim(),
    );
  });
}

function snapshotSqlite(config, file) {
  const database = new Database(requireSqliteFile(config));
  database.prepare('vacuum into ?').run(file);
  database.close();
}

export async function backup(config, folder) {
  if (!config.databaseUrl) requireSqliteFile(config);
  await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).length > 0) throw new Error(`${folder} is not empty.`);

  // Before the snapshot for files that are about to be deleted, and after it for those just sent.
  await copyUploads(config.dataDir, folder);
  const partial = join(folder, 'unfinished');
  if (config.databaseUrl) {
    await runPostgresTool('pg_dump', config, [
      '--format=custom',
      '--no-unlogged-table-data',
      '--file',
      partial,
    ]);
  } else snapshotSqlite(config, partial);
  await copyUploads(config.dataDir, folder);
  await copyFile(secretFile(config.dataDir), secretFile(folder)).catch(unlessMissing);

  // Named last, so that a backup that was cut short cannot be restored.
  await rename(partial, snapshotIn(folder, config));
  console.log(`Backed up to ${folder}.`);
}

async function holdsMarketplace(config) {
  if (!config.databaseUrl) {
    // SQLite would replay a log that a crash left behind onto the restored file, and corrupt it.
    return ['', '-wal'].some((ending) => existsSync(sqliteFile(config.dataDir) + ending));
  }
  const { db } = openPostgres(config, console);
  const tables = await db.introspection.getTables().finally(() => db.destroy());
  return tables.length > 0;
}

export async function restore(config, folder) {
  const snapshot = snapshotIn(folder, config);
  if (!existsSync(snapshot)) {
    throw new Error(
      `${folder} holds no finished ${config.databaseUrl ? 'PostgreSQL' : 'SQLite'} backup.`,
    );
  }
  if (await holdsMarketplace(config)) {
    throw new Error(
      `There is already a marketplace here. Restore to a new ${config.databaseUrl ? 'database' : 'DATA_DIR'}.`,
    );
  }

  await copyUploads(folder, config.dataDir);
  await copyFile(secretFile(folder), secretFile(config.dataDir)).catch(unlessMissing);
  if (config.databaseUrl)
    await runPostgresTool('pg_restore', config, ['--single-transaction', snapshot]);
  else {
    const partial = join(config.dataDir, 'unfinished');
    await copyFile(snapshot, partial);
    await rename(partial, sqliteFile(config.dataDir));
  }
  console.log(`Restored from ${folder}.`);
}
