import assert from 'node:assert/strict';
import { readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { sqliteFile } from '../src/db/sqlite.js';
import { eventually, refused } from './support/checks.js';
import { scratchMarketplace } from './support/database.js';
import { startMarketplace } from './support/marketplace.js';
import { caller, PASSWORD } from './support/person.js';
import { command, startProcess } from './support/process.js';
import { upload } from './support/samples.js';
import { readEverything } from './support/snapshot.js';
import { buildWorld, everyRow } from './support/world.js';

const market = await startMarketplace();
after(market.close);

async function scratch(t) {
  const { env, remove } = await scratchMarketplace();
  const running = [];
  t.after(() => Promise.all(running.map((stop) => stop())).then(remove));
  return { env, running };
}

function assertPlainFailure({ code, stderr }, message) {
  assert.equal(code, 1);
  assert.match(stderr, message);
  assert.equal(stderr.trim().split('\n').length, 1);
}

test('--help names every command', async () => {
  const { code, stdout } = await command({}, '--help');
  assert.equal(code, 0);
  assert.match(stdout, /serve.*backup.*restore.*move-to-postgres.*reset-password.*reports/s);
});

test('a mistake stops the start with one plain line', async () => {
  const mistakes = [
    [{ PORT: 'four' }, /^PORT must be a number/],
    [{ PORT: new URL(market.url).port }, /^Port \d+ is in use/],
    [{ CURRENCY: 'dollars' }, /^CURRENCY must be three letters/],
    [{ TRUST_PROXY: 'yes' }, /^TRUST_PROXY must list addresses/],
    [{ DATABASE_URL: 'postgres://127.0.0.1/none', JWT_SECRET: '' }, /^JWT_SECRET is required/],
  ];
  for (const [env, message] of mistakes)
    assertPlainFailure(await command({ ...market.env, ...env }), message);
  assertPlainFailure(await command(market.env, 'dance'), /no command/);
  assertPlainFailure(await command(market.env, 'backup'), /^Usage: .* backup <folder>/);
});

test('the data folder is private, and the server ends cleanly with a socket open', async (t) => {
  const { env, running } = await scratch(t);
  const DATA_DIR = join(env.DATA_DIR, 'new');
  const server = await startProcess({ ...env, DATA_DIR });
  running.push(() => server.stop('SIGKILL'));
  const person = await server.client();
  await Promise.all([person.connect(), upload(person, 'notes.txt', 'Notes')]);
  const open = ['', ...readdirSync(DATA_DIR, { recursive: true })].filter(
    (path) => statSync(join(DATA_DIR, path)).mode & 0o077,
  );
  assert.equal(await server.stop(), 0);
  assert.deepEqual(open, []);
});

test('a database from a newer release is refused', async (t) => {
  const newer = await startMarketplace();
  t.after(newer.close);
  await newer.ctx.db
    .insertInto('kysely_migration')
    .values({ name: '999-future', timestamp: '2999-01-01T00:00:00.000Z' })
    .execute();
  assertPlainFailure(await command(newer.env), /saved by a newer release/);
});

test('reset-password lets the owner back in, and signs out every device', async () => {
  const person = await market.freelancer();
  const socket = await person.connect();
  const { stdout } = await command(market.env, 'reset-password', ` ${person.email.toUpperCase()}`);
  const signIn = (password) =>
    market.nobody.call('POST', '/auth/sign-in', { email: person.email, password });

  assert.equal((await signIn(stdout.trim().split(' ').at(-1))).status, 200);
  await refused(signIn(PASSWORD), 422);
  await refused(person.call('GET', '/me'), 401);
  await market.sweep();
  await eventually(() => assert.equal(socket.connected, false));
  assertPlainFailure(
    await command(market.env, 'reset-password', 'nobody@example.com'),
    /^No account/,
  );
});

test('reports lists what was reported, as inert text, even once it is deleted', async () => {
  assert.match((await command(market.env, 'reports')).stdout, /no reports/);
  const { client, freelancer } = await buildWorld(market);
  const { id } = await client.say('Pay me \u001b[2J\u009b outside\nthe app');
  await freelancer.post(`/messages/${id}/report`, { reason: 'A scam' });
  await client.delete(`/messages/${id}`);

  const { stdout } = await command(market.env, 'reports');
  for (const part of [
    '"A scam"',
    client.email,
    freelancer.email,
    String.raw`"Pay me \u001b[2J\u{9b} outside\nthe app"`,
  ]) {
    assert.ok(stdout.includes(part), part);
  }
});

async function restored(t, folder) {
  const { env: fresh, running } = await scratch(t);
  const env = { ...fresh, JWT_SECRET: market.env.JWT_SECRET };
  assert.equal((await command(env, 'restore', folder)).stderr, '');
  const copy = await startMarketplace({ env });
  running.push(copy.close);
  return { ...copy, env };
}

test('a restored backup has every row, file, search result and session', async (t) => {
  const world = await buildWorld(market);
  const folder = join((await scratch(t)).env.DATA_DIR, 'backup');
  assert.equal((await command(market.env, 'backup', folder)).stderr, '');

  const copy = await restored(t, folder);
  assert.deepEqual(await everyRow(copy.ctx), await everyRow(market.ctx));
  assert.deepEqual(await readEverything(copy.url, world), await readEverything(market.url, world));
  await buildWorld(copy);

  assertPlainFailure(await command(copy.env, 'restore', folder), /already a marketplace/);
  assertPlainFailure(await command(market.env, 'backup', folder), /not empty/);
});

test(
  "a restore refuses a folder that holds a crashed database's log",
  { skip: Boolean(market.env.DATABASE_URL) && 'Only SQLite keeps one there' },
  async (t) => {
    const { env, running } = await scratch(t);
    const folder = join((await scratch(t)).env.DATA_DIR, 'backup');
    await command(market.env, 'backup', folder);
    const server = await startProcess(env);
    running.push(() => server.stop('SIGKILL'));
    await server.client();
    await server.stop('SIGKILL');
    rmSync(sqliteFile(env.DATA_DIR));
    assertPlainFailure(await command(env, 'restore', folder), /already a marketplace/);
  },
);

test('a backup taken while files are being sent has the file of each of its messages', async (t) => {
  const { client, conversation } = await buildWorld(market);
  const folder = join((await scratch(t)).env.DATA_DIR, 'backup');
  let finished = false;
  const backup = command(market.env, 'backup', folder).finally(() => (finished = true));
  for (let i = 0; !finished && i < 2000; i++) {
    await client.say({
      body: `File ${i}`,
      attachmentId: (await upload(client, 'notes.txt', `File ${i}`)).id,
    });
  }
  assert.equal((await backup).stderr, '');

  const reader = caller((await restored(t, folder)).url, client.token);
  const { items } = await reader.get(`/conversations/${conversation.id}/messages?limit=100`);
  assert.ok(items.length > 1);
  for (const { body, attachmentId } of items.slice(1))
    assert.equal(String(await reader.get(`/attachments/${attachmentId}`)), body);
});
