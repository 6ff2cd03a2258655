import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings for an empty marketplace: on PostgreSQL when TEST_DATABASE_URL is set, else on SQLite.
 * Gives `{ env, remove }`.
 */
export async function scratchMarketplace() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'marketplace-'));
  const env = { DATA_DIR, PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error' };
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!process.env.TEST_DATABASE_URL) return { env, remove: removeFolder };

  const name = `marketplace_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    env: { ...env, DATABASE_URL: url.href, JWT_SECRET: randomBytes(32).toString('hex') },
    remove: () => Promise.all([removeFolder(), administer(`drop database ${name} with (force)`)]),
  };
}
