import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from '../../src/config.js';
import { openDatabase } from '../../src/db/index.js';
import { scratchMarketplace } from '../support/database.js';
import { command, startProcess } from '../support/process.js';
import { readEverything } from '../support/snapshot.js';
import { buildWorld, everyRow } from '../support/world.js';

async function rowsIn(env) {
  const database = await openDatabase(loadConfig(env), console);
  return everyRow(database).finally(() => database.db.destroy());
}

test('a SQLite marketplace moves to PostgreSQL whole, and carries on there', async (t) => {
  const { env: postgres, remove } = await scratchMarketplace();
  const sqlite = { ...postgres, DATABASE_URL: '' };
  let server = await startProcess(sqlite);
  t.after(() => server.stop().then(remove));
  const world = await buildWorld(server);
  const before = await readEverything(server.url, world);

  assert.match((await command(postgres, 'move-to-postgres')).stderr, /Stop the server first/);
  await server.stop();
  assert.equal((await command(postgres, 'move-to-postgres')).stderr, '');
  assert.deepEqual(await rowsIn(postgres), await rowsIn(sqlite));
  assert.match((await command(postgres, 'move-to-postgres')).stderr, /already holds a marketplace/);

  server = await startProcess(postgres);
  assert.deepEqual(await readEverything(server.url, world), before);
  const { message } = await buildWorld(server);
  assert.equal(message.seq, 1);
});
