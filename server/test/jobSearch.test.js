import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { toAmount, toHundredths } from '@freelancer-client-work/rules';
import fc from 'fast-check';
import { allPages, refused } from './support/checks.js';
import { startMarketplace } from './support/marketplace.js';
import { hire, postJob } from './support/samples.js';

const market = await startMarketplace();
after(market.close);

const client = await market.client();
const freelancer = await market.freelancer();

const idsOf = (jobs) => jobs.map(({ id }) => id);
const find = async (filters, person = freelancer) =>
  idsOf(await allPages(person, `/jobs?${new URLSearchParams({ limit: 7, ...filters })}`));

test('every search, filter and page agrees with a plain reading of the jobs', async () => {
  const words = ['logo', 'logistics', 'log', 'shop', 'shopify', 'translation', 'translate'];
  const skills = ['Figma', 'Go', 'Go Live'];
  // Budgets cluster at powers of two, where the index changes tag.
  const budget = fc
    .tuple(fc.integer({ min: 8, max: 15 }), fc.integer({ min: -1, max: 1 }))
    .map(([power, off]) => toAmount(2 ** power + off));
  const budgetType = fc.constantFrom('fixed', 'hourly');
  const job = fc.record({
    title: fc.subarray(words, { maxLength: 2 }).map((some) => `Wanted: ${some.join(', ')}`),
    description: fc.subarray(words).map((some) => `A brief, in a few words: ${some.join('/')}`),
    skills: fc.subarray(skills, { minLength: 1 }),
    budgetType,
    budget,
  });
  const newestFirst = [];
  for (const form of fc.sample(job, { seed: 1, numRuns: 60 })) {
    newestFirst.unshift(await postJob(client, form));
  }

  const prefix = fc
    .tuple(fc.constantFrom(...words, 'figma', 'absent'), fc.integer({ min: 1, max: 11 }))
    .map(([word, length]) => word.slice(0, length));
  const filters = fc.record(
    {
      q: fc.array(prefix, { minLength: 1, maxLength: 3 }).map((some) => some.join(' ')),
      skill: fc.constantFrom('figma', 'GO', 'go live', 'fig'),
      budgetType,
      minBudget: budget,
    },
    { requiredKeys: [] },
  );
  const fits = (posted, { q = '', skill, budgetType = posted.budgetType, minBudget = '0.00' }) => {
    const text = [posted.title, posted.description, ...posted.skills].join(' ');
    return (
      q.split(' ').every((word) => new RegExp(`\\b${word}`, 'i').test(text)) &&
      (!skill || posted.skills.some((name) => name.toLowerCase() === skill.toLowerCase())) &&
      posted.budgetType === budgetType &&
      toHundredths(posted.budget) >= toHundredths(minBudget)
    );
  };
  const agrees = async (chosen) =>
    assert.deepEqual(await find(chosen), idsOf(newestFirst.filter((one) => fits(one, chosen))));
  await fc.assert(fc.asyncProperty(filters, agrees), { seed: 1, numRuns: 150 });
});

test('an edit is searched at once, and keeps the job in its place', async () => {
  const older = await postJob(client, { title: 'Zither tuning', budget: '20' });
  const newer = await postJob(client, { title: 'Xylophone repair' });
  await client.patch(`/jobs/${older.id}`, { title: 'Xylophone tuning', budget: '900' });
  assert.deepEqual(await find({ q: 'zither' }), []);
  assert.deepEqual(await find({ q: 'xylo' }), [newer.id, older.id]);
  assert.deepEqual(await find({ q: 'xylo', minBudget: '900' }), [older.id]);
});

test('closed and filled jobs leave the feed and the search, and an edit does not bring them back', async () => {
  const post = () => postJob(client, { title: 'Harpsichord moving' });
  const [open, closed, filled] = [await post(), await post(), await post()];
  await client.post(`/jobs/${closed.id}/close`);
  await client.patch(`/jobs/${closed.id}`, { budget: '1' });
  await hire(client, filled, await market.freelancer());
  assert.deepEqual(await find({ q: 'harpsichord' }), [open.id]);
  assert.equal((await find({}))[0], open.id);
});

test('a job posted between two pages neither repeats nor skips a row', async () => {
  const before = await find({});
  const { nextCursor } = await freelancer.get('/jobs?limit=2');
  await postJob(client);
  const { items } = await freelancer.get(`/jobs?limit=2&cursor=${nextCursor}`);
  assert.deepEqual(idsOf(items), before.slice(2, 4));
});

test('a row has the start of the description, and the search covers all of it', async () => {
  const description = `${'😀'.repeat(4990)} ocarina`;
  await postJob(client, { description });
  const [row] = (await freelancer.get('/jobs?q=ocarina')).items;
  assert.equal(row.description, '😀'.repeat(240));
});

test("a block by either side hides the client's jobs from that freelancer alone, until undone", async () => {
  const [poster, reader] = [await market.client(), await market.freelancer()];
  const { id } = await postJob(poster, { title: 'Bassoon lessons' });
  for (const [blocker, blocked] of [
    [poster, reader],
    [reader, poster],
  ]) {
    await blocker.put(`/blocks/${blocked.id}`);
    assert.deepEqual(await find({ q: 'bassoon' }, reader), []);
    assert.notEqual((await find({}, reader))[0], id);
    assert.deepEqual(await find({ q: 'bassoon' }), [id]);
    await blocker.delete(`/blocks/${blocked.id}`);
    assert.deepEqual(await find({ q: 'bassoon' }, reader), [id]);
  }
});

test('a search with no word in it finds nothing, and a bad filter names itself', async () => {
  assert.deepEqual(await find({ q: '"*:&' }), []);
  const bad = { q: 'x'.repeat(201), budgetType: 'daily', minBudget: 'lots', cursor: 'x', limit: 0 };
  const { fields } = await refused(
    freelancer.call('GET', `/jobs?${new URLSearchParams(bad)}`),
    422,
  );
  assert.deepEqual(Object.keys(fields), Object.keys(bad));
});
