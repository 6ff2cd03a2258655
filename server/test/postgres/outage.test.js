import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import pino from 'pino';
import { startChat } from '../support/chat.js';
import { eventually, refused } from '../support/checks.js';
import { scratchMarketplace } from '../support/database.js';
import { startMarketplace } from '../support/marketplace.js';

/** A way to the database that the test can cut. */
async function cuttableLink(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const open = new Set();
  const link = createServer((near) => {
    const far = connect(port || 5432, hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      open.add(from.on('error', () => {}).on('close', () => to.destroy()));
      from.pipe(to);
    }
  });
  const listen = (on) => once(link.listen(on, '127.0.0.1'), 'listening');
  await listen(0);
  const url = Object.assign(new URL(databaseUrl), {
    hostname: '127.0.0.1',
    port: link.address().port,
  });
  return {
    url: url.href,
    mend: () => listen(url.port),
    cut() {
      link.close();
      for (const socket of open) socket.destroy();
    },
  };
}

test('while the database is away every call says so, nobody is signed out, and all resumes', async (t) => {
  const { env, remove } = await scratchMarketplace();
  const link = await cuttableLink(env.DATABASE_URL);
  const market = await startMarketplace({
    env: { DATABASE_URL: link.url },
    log: pino({ level: 'silent' }),
  });
  t.after(() => market.close().then(link.cut).then(remove));
  const { client, freelancer } = await startChat(market);
  const message = { id: randomUUID(), body: 'Are you there?' };

  link.cut();
  await refused(market.nobody.call('GET', '/health'), 503);
  await refused(client.call('GET', '/me'), 503, /can't reach its database/);
  assert.equal((await client.trySay(message)).error.code, 'unavailable');
  await assert.rejects(client.connect(), { message: 'unavailable' });
  await market.sweep();

  await link.mend();
  assert.equal((await client.say(message)).seq, 1);
  await eventually(() =>
    assert.equal(freelancer.socket.heard('message:new')[0].body, message.body),
  );
});
