import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import pino from 'pino';
import { startChat } from './support/chat.js';
import { refused } from './support/checks.js';
import { startMarketplace } from './support/marketplace.js';
import { fileForm, upload } from './support/samples.js';

async function start(t, env) {
  const market = await startMarketplace({ env, log: pino({ level: 'silent' }) });
  t.after(market.close);
  return market;
}

test('a commit is synced to disk before it is acknowledged', async (t) => {
  const { db, engine } = (await start(t)).ctx;
  const [query, expected] =
    engine.name === 'sqlite'
      ? [sql`pragma synchronous`, { synchronous: 2 }]
      : [sql`show synchronous_commit`, { synchronous_commit: 'on' }];
  assert.deepEqual((await query.execute(db)).rows, [expected]);
});

test('a full SQLite file refuses a message clearly, and takes it once there is room', async (t) => {
  const market = await start(t, { DATABASE_URL: '' });
  const { client } = await startChat(market);
  const allow = (pages) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(market.ctx.db);
  const message = { id: crypto.randomUUID(), body: '字'.repeat(10_000) };

  await allow(1);
  const { error } = await client.trySay(message);
  assert.equal(error.code, 'unavailable');
  assert.match(error.message, /out of storage space/);
  assert.deepEqual((await client.history()).items, []);

  await allow(1e6);
  assert.equal((await client.say(message)).seq, 1);
});

test('a disk that fills during an upload gives a clear error, and keeps no part of the file', async (t) => {
  const market = await start(t);
  const person = await market.client();
  const { fileStore } = market.ctx;
  const { write } = fileStore;
  async function* untilFull(chunks) {
    yield (await chunks.next()).value;
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  }

  fileStore.write = (path, chunks) => write(path, untilFull(chunks));
  await refused(
    person.call('POST', '/attachments', fileForm('notes.txt', 'x'.repeat(5e6))),
    503,
    /out of storage space/,
  );
  const left = readdirSync(join(market.env.DATA_DIR, 'uploads'), {
    recursive: true,
    withFileTypes: true,
  });
  assert.deepEqual(
    left.filter((entry) => entry.isFile()),
    [],
  );

  fileStore.write = write;
  assert.equal((await upload(person, 'notes.txt', 'Notes')).sizeBytes, 5);
});
