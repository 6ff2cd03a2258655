import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { RATES } from '../src/domain/limits.js';
import { ROUTES } from '../src/http/routes/index.js';
import { SOCKETS_PER_ACCOUNT } from '../src/realtime/index.js';
import { startChat } from './support/chat.js';
import { eventually, refused } from './support/checks.js';
import { startMarketplace } from './support/marketplace.js';
import { PASSWORD } from './support/person.js';

const market = await startMarketplace({ env: { RATE_LIMITS: 'on' } });
after(market.close);

async function useUp(name, key) {
  for (let i = 0; i < RATES[name].points; i++)
    await market.ctx.limits.spend(name, key).catch(() => {});
}

const limited = Object.values(ROUTES)
  .flat()
  .filter(({ limit, open }) => limit && !open);

for (const route of [...limited, { method: 'GET', url: '/me', limit: 'requests' }]) {
  test(`${route.limit} are limited for one account, and not for its neighbour`, async () => {
    const [heavy, neighbour] = await Promise.all(
      [1, 2].map(() => market[route.role ?? 'client']()),
    );
    const attempt = (person) => person.call(route.method, route.url.replace(':id', randomUUID()));
    await useUp(route.limit, heavy.id);

    const answer = await attempt(heavy);
    await refused(answer, 429, /^Too many .*\. Try again in \d+ \w+\.$/);
    assert.ok(answer.headers.get('retry-after') > 0);
    assert.notEqual((await attempt(neighbour)).status, 429);
  });
}

const fromBehindProxy = (server, path, address, body) =>
  fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
    body: JSON.stringify(body),
  }).then(({ status }) => status);

const newAccount = () => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  role: 'client',
  displayName: 'Dana',
});

test('behind a proxy, sign-ups and sign-ins count by the address that it reports', async () => {
  const account = newAccount();
  await useUp('signUps', 'office');
  await useUp('signIns', 'office');
  for (const [path, success] of [
    ['/auth/sign-up', 201],
    ['/auth/sign-in', 200],
  ]) {
    assert.equal(await fromBehindProxy(market, path, 'office', account), 429);
    assert.equal(await fromBehindProxy(market, path, 'home, office', account), 429);
    assert.equal(await fromBehindProxy(market, path, 'home', account), success);
  }
});

test('only a trusted proxy can report an address', async (t) => {
  const direct = await startMarketplace({ env: { RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.2' } });
  t.after(direct.close);
  for (let i = 0; i < RATES.signUps.points; i++)
    await fromBehindProxy(direct, '/auth/sign-up', `place${i}`, {});
  assert.equal(await fromBehindProxy(direct, '/auth/sign-up', 'elsewhere', newAccount()), 429);
});

test('a flood of messages is refused in a way that can be retried', async () => {
  const { client, freelancer } = await startChat(market);
  const acks = await Promise.all(
    Array.from({ length: RATES.messages.points + 1 }, () => client.trySay('Hello')),
  );
  assert.deepEqual(
    acks.filter(({ ok }) => !ok).map(({ error }) => error.code),
    ['rate_limited'],
  );
  assert.equal((await freelancer.say('Slow down')).seq, RATES.messages.points + 1);
});

test('an account has a limited number of sockets, and a closed one frees its place', async () => {
  const person = await market.client();
  const sockets = await Promise.all(Array.from({ length: SOCKETS_PER_ACCOUNT }, person.connect));
  await assert.rejects(person.connect(), { message: 'limit_reached' });
  sockets[0].disconnect();
  assert.ok((await eventually(person.connect)).connected);
});

test('an oversized frame closes that socket alone, and stores nothing', async () => {
  const { client, freelancer } = await startChat(market);
  client.socket.emit('message:send', { body: 'x'.repeat(200_000) });
  await once(client.socket, 'disconnect');
  assert.equal((await freelancer.say('Hello?')).seq, 1);
});
