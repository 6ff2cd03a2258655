import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openRelease, releasedVersions } from './support/releases.js';
import { readEverything } from './support/snapshot.js';
import { buildWorld } from './support/world.js';

/** `value` without the fields that have been added since `saved`. */
function asThen(value, saved) {
  if (!value || !saved || typeof saved !== 'object') return value;
  if (Array.isArray(value)) return value.map((item, i) => asThen(item, saved[i]));
  return Object.fromEntries(Object.keys(saved).map((key) => [key, asThen(value[key], saved[key])]));
}

for (const version of releasedVersions()) {
  test(`a marketplace saved by ${version} opens whole, and takes new work`, async (t) => {
    const { market, world, answers, close } = await openRelease(version);
    t.after(close);
    assert.deepEqual(asThen(await readEverything(market.url, world), answers), answers);
    assert.equal((await buildWorld(market)).message.seq, 1);
  });
}
