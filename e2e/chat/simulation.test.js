// SEEDS=1000 runs more seeds. FIRST_SEED=417 SEEDS=1 replays one.
import { test } from 'node:test';
import { simulate } from './simulation/run.js';
import { startStage } from './support/scene.js';

const first = Number(process.env.FIRST_SEED ?? 1);
const count = Number(process.env.SEEDS ?? 8);

const { market } = await startStage();

for (let seed = first; seed < first + count; seed += 1) {
  test(`three phones under faults lose, double and reorder nothing: seed ${seed}`, async (t) => {
    t.diagnostic(`${await simulate(market, seed)} messages written`);
  });
}
