import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sqliteFile } from '../../src/db/sqlite.js';
import { scratchMarketplace } from './database.js';
import { startMarketplace } from './marketplace.js';

export const RELEASES = join(import.meta.dirname, '../releases');
export const RELEASE_ENV = {
  DATABASE_URL: '',
  JWT_SECRET: 'signs the tokens of made-up people in tests',
};
export const releasedVersions = () => readdirSync(RELEASES);

/** Today's server on a copy of what that release saved, with its clock set back to then. */
export async function openRelease(version) {
  const folder = join(RELEASES, version);
  const saved = JSON.parse(gunzipSync(readFileSync(join(folder, 'saved.json.gz'))));
  const { env, remove } = await scratchMarketplace();
  const { DATA_DIR } = env;
  cpSync(join(folder, 'uploads'), join(DATA_DIR, 'uploads'), { recursive: true });
  writeFileSync(sqliteFile(DATA_DIR), gunzipSync(readFileSync(`${sqliteFile(folder)}.gz`)));

  const market = await startMarketplace({
    env: { ...RELEASE_ENV, DATA_DIR },
    clock: { now: () => saved.at },
  });
  return { ...saved, market, close: () => market.close().then(remove) };
}
