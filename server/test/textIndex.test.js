import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { textIndex } from '../src/db/textIndex.js';
import { startMarketplace } from './support/marketplace.js';

const market = await startMarketplace();
after(market.close);

const TEXTS = [
  'Logo redesign for a Café',
  'Embedded C developer',
  'C# and .NET',
  'Modern C++17',
  '東京のロゴデザイン',
  'Straße in Łódź',
  'Copywriter, "quoted" AND near(x) o\'clock',
];
const index = textIndex('jobSearch');
await index.add(
  market.ctx,
  TEXTS.map((text, n) => ({ n, text, tags: [`odd:${n % 2}`] })),
);

async function find(text, tags) {
  const { db, engine } = market.ctx;
  const query = index.query(market.ctx, text, tags);
  if (!query) return [];
  const rows = await index.matching(db, engine, query).select('rowid').orderBy('rowid').execute();
  return rows.map(({ rowid }) => rowid);
}

const SEARCHES = {
  'LOG red': [0],
  cafe: [0],
  'logo embedded': [],
  c: [1],
  'C#': [2],
  'c++': [3],
  co: [6],
  ロゴ: [4],
  京: [4],
  ン: [4],
  京都: [],
  'strasse lodz': [5],
  '"quoted" AND near(': [6],
  "o'clock": [6],
  '*:&|!': [],
  ß: [],
};

for (const [text, found] of Object.entries(SEARCHES)) {
  test(`searching for ${text}`, async () => assert.deepEqual(await find(text), found));
}

test('tags narrow a search, or make one alone', async () => {
  assert.deepEqual(await find('c', ['odd:0']), []);
  assert.deepEqual(await find(null, ['odd:1']), [1, 3, 5]);
});
