import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pino from 'pino';
import { ROUTES } from '../src/http/routes/index.js';
import { SOCKET_EVENTS } from '../src/realtime/events.js';
import { bodyOf, EVENT_CALLS, EVERYONE, pathOf, ROUTE_CALLS } from './support/calls.js';
import { refused } from './support/checks.js';
import { startMarketplace } from './support/marketplace.js';
import { PASSWORD } from './support/person.js';
import { buildWorld, everyRow, PRIVATE } from './support/world.js';

const logged = [];
const market = await startMarketplace({
  log: pino({ level: 'debug' }, { write: (line) => logged.push(line) }),
});
after(market.close);
const spare = await market.freelancer();

const STRANGERS = ['otherClient', 'otherFreelancer'];

async function newWorld() {
  const [world, otherClient, otherFreelancer] = await Promise.all([
    buildWorld(market),
    market.client(),
    market.freelancer(),
  ]);
  const overheard = [];
  for (const person of [otherClient, otherFreelancer]) person.socket = await person.connect();
  const all = { ...world, otherClient, otherFreelancer, spare, nobody: market.nobody, overheard };
  for (const name of EVERYONE) all[name].socket?.onAny((...event) => overheard.push([name, event]));
  return all;
}

function assertNoLeak(world, name, answer) {
  const text = Buffer.isBuffer(answer) ? String(answer) : JSON.stringify(answer);
  const others = EVERYONE.filter((other) => other !== name && other !== 'nobody').map(
    (other) => world[other],
  );
  const secrets = ['$argon2', PASSWORD, ...others.flatMap(({ email, token }) => [email, token])];
  if (name !== 'client' && name !== 'freelancer') secrets.push(PRIVATE, world.conversation.id);
  for (const secret of secrets) assert.ok(!text.includes(secret), `${name} was given ${secret}`);
}

function finish(world) {
  for (const [name, event] of world.overheard) assertNoLeak(world, name, event);
  for (const name of EVERYONE) world[name].socket?.disconnect();
}

const routes = Object.values(ROUTES).flat();
const nameOf = ({ method, url }) => `${method} ${url}`;

test('every route and event has a row here', () => {
  assert.deepEqual(Object.keys(ROUTE_CALLS).sort(), routes.map(nameOf).sort());
  assert.deepEqual(Object.keys(EVENT_CALLS).sort(), SOCKET_EVENTS.map(({ name }) => name).sort());
});

for (const route of routes) {
  test(nameOf(route), async () => {
    const row = ROUTE_CALLS[nameOf(route)];
    const world = await newWorld();
    if (row.endContractFirst) await world.freelancer.post(`/contracts/${world.contract.id}/end`);
    const attempt = async (name) => {
      const answer = await world[name].call(
        route.method,
        pathOf(route.url, row, world),
        bodyOf(row, world, world[name]),
      );
      assertNoLeak(world, name, answer.body);
      return answer.status;
    };

    const before = await everyRow(market.ctx);
    for (const name of EVERYONE.filter((who) => !row.allowed.includes(who))) {
      const expected = name === 'nobody' ? [401] : [403, 404];
      assert.ok(expected.includes(await attempt(name)), `${name} was not refused`);
    }
    assert.deepEqual(await everyRow(market.ctx), before, 'a refused call changed something');
    for (const name of row.allowed) assert.ok((await attempt(name)) < 300, `${name} was refused`);
    finish(world);
  });
}

for (const { name: event } of SOCKET_EVENTS) {
  test(event, async () => {
    const row = EVENT_CALLS[event];
    const world = await newWorld();
    await assert.rejects(world.nobody.connect(), { message: 'unauthorized' });
    const before = await everyRow(market.ctx);
    for (const name of STRANGERS) {
      const ack = await world[name].socket.emitWithAck(event, bodyOf(row, world));
      assert.equal(ack.error.code, 'not_found');
      assertNoLeak(world, name, ack);
    }
    assert.deepEqual(await everyRow(market.ctx), before);
    assert.deepEqual(
      world.overheard.filter(([, [name]]) => name === event && name !== 'message:send'),
      [],
    );
    for (const name of row.allowed)
      assert.ok((await world[name].socket.emitWithAck(event, bodyOf(row, world))).ok);
    finish(world);
  });
}

test("a file that is not yet sent is its uploader's alone, to read or to send", async () => {
  const world = await newWorld();
  await refused(world.freelancer.call('GET', `/attachments/${world.unused.id}`), 404);
  assert.equal(
    (await world.freelancer.trySay({ attachmentId: world.unused.id })).error.code,
    'attachment_missing',
  );
  finish(world);
});

test('a token that this server did not sign is refused', async () => {
  const { token } = await market.client();
  const [, claims] = token.split('.');
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
  for (const bad of [unsigned, `${token}x`, 'nonsense']) {
    const response = await fetch(`${market.url}/me`, {
      headers: { authorization: `Bearer ${bad}` },
    });
    assert.equal(response.status, 401);
  }
});

test("none of that put anyone's words or credentials in the log", () => {
  assert.doesNotMatch(
    logged.join(''),
    new RegExp(`@example\\.com|argon2|eyJ|${PRIVATE}|${PASSWORD}`),
  );
});
