import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ERROR_STATUS } from '@freelancer-client-work/rules';
import fc from 'fast-check';
import { ROUTES } from '../src/http/routes/index.js';
import { bodyOf, EVENT_CALLS, pathOf, ROUTE_CALLS } from './support/calls.js';
import { startMarketplace } from './support/marketplace.js';
import { fileForm } from './support/samples.js';
import { buildWorld } from './support/world.js';

const RUNS = {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? 40),
  endOnFailure: true,
};

const market = await startMarketplace();
after(market.close);
const spare = await market.freelancer();

const AWKWARD = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '__proto__',
    'constructor',
    "'; --",
    '"',
    '%',
    '*',
    '\\',
    '../x',
    'NaN',
    '1e400',
    '-1',
    '0',
    '1.5',
  ],
  ...[
    '9'.repeat(15),
    '9'.repeat(30),
    '1.1',
    `${'9'.repeat(15)}.${'9'.repeat(15)}`,
    '0000-01-01',
    '2027-02-30',
    '😀'.repeat(300),
    'a '.repeat(90),
    'x'.repeat(6000),
  ],
  ...[
    null,
    true,
    -1,
    0.5,
    2 ** 31,
    2 ** 53 - 1,
    1e308,
    [],
    {},
    [[]],
    [null],
    { length: 1 },
    { trim: 1 },
    { toString: 1 },
  ],
];

/** Odd values, and real ids in the wrong place. */
const valuesIn = (world) =>
  fc.oneof(
    { arbitrary: fc.constantFrom(...AWKWARD), weight: 3 },
    fc.constantFrom(...Object.values(world).map(({ id }) => id)),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
  );

/** A valid body with up to two fields spoilt, so that most of them get past the first check. */
const spoilt = (names, values) =>
  fc.dictionary(fc.constantFrom(...names, 'extra'), values, { maxKeys: 2, noNullPrototype: true });

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

function assertClear(error) {
  assert.ok(ERROR_STATUS[error.code] < 500, JSON.stringify(error));
  assert.ok(error.message.length > 0);
}

for (const route of Object.values(ROUTES).flat()) {
  test(`${route.method} ${route.url}`, async () => {
    const row = ROUTE_CALLS[`${route.method} ${route.url}`];
    const world = { ...(await buildWorld(market)), spare };
    const me = world[row.allowed.find((name) => name in world)];
    const values = valuesIn(world);
    const input = fc.record({
      id: fc.option(values, { freq: 2, nil: undefined }),
      query: spoilt(Object.keys(route.query?.shape ?? {}), values),
      fields: spoilt(Object.keys(route.body?.shape ?? { id: 1, fileName: 1 }), values),
      whole: fc.oneof({ arbitrary: fc.constant(undefined), weight: 9 }, values),
      bytes: fc.uint8Array({ maxLength: 64 }),
    });

    await fc.assert(
      fc.asyncProperty(input, async ({ id, query, fields, whole, bytes }) => {
        const texts = (object) =>
          Object.fromEntries(Object.entries(object).map(([name, value]) => [name, asText(value)]));
        const path =
          id === undefined || route.body
            ? pathOf(route.url, { id: row.id }, world)
            : route.url.replace(/:\w+/, () => encodeURIComponent(asText(id)));
        const valid = bodyOf(row, world, me);
        const body =
          whole ??
          (valid instanceof FormData
            ? fileForm('notes.png', bytes, texts(fields))
            : { ...valid, ...fields });
        const answer = await me.call(
          route.method,
          `${path}?${new URLSearchParams(texts(query))}`,
          route.method === 'GET' ? undefined : body,
        );
        if (answer.status >= 300) assertClear(answer.body);
      }),
      RUNS,
    );
    for (const { socket } of [world.client, world.freelancer]) socket.disconnect();
  });
}

for (const [event, row] of Object.entries(EVENT_CALLS)) {
  test(event, async () => {
    const world = await buildWorld(market);
    const values = valuesIn(world);
    const payloads = fc.oneof(
      values,
      spoilt(Object.keys(bodyOf(row, world)), values).map((fields) => ({
        ...bodyOf(row, world),
        ...fields,
      })),
    );
    await fc.assert(
      fc.asyncProperty(payloads, async (payload) => {
        world.client.socket.emit(event, payload, payload);
        const ack = await world.client.socket.emitWithAck(event, payload);
        if (!ack.ok) assertClear(ack.error);
      }),
      { ...RUNS, numRuns: 5 * RUNS.numRuns },
    );
    assert.equal((await world.client.say('Still here')).body, 'Still here');
  });
}
