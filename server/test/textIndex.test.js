import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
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

async function find(text, tags, options) {
  const { db, engine } = market.ctx;
  const query = index.query(market.ctx, text, tags);
  if (!query) return [];
  const found = index.newest(engine, { query, rows: 2000, ...options });
  const rows = await db.selectFrom(found.as('found')).select('rowid').orderBy('rowid').execute();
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

test('the newest matches are found however far back they lie, from any cursor', async () => {
  const numbers = Array.from({ length: 1200 }, (_, i) => 100 + i);
  const WORDS = { yak: 1, yucca: 3, zebu: 170 };
  const textOf = (n) => Object.keys(WORDS).filter((word) => n % WORDS[word] === 0);
  await index.add(
    market.ctx,
    numbers.map((n) => ({ n, text: textOf(n).join(' ') })),
  );
  const keep = (rowid) => sql`(select ${rowid} % 7 != 0)`;
  for (const [word, every] of Object.entries(WORDS)) {
    for (const before of [1300, 1111, 1110, 700, 699, 101]) {
      for (const rows of [3, 600]) {
        const expected = numbers.filter((n) => n % every === 0 && n % 7 !== 0 && n < before);
        assert.deepEqual(await find(word, [], { before, rows, keep }), expected.slice(-rows));
      }
    }
  }
});
