import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { allPages, refused } from './support/checks.js';
import { startMarketplace } from './support/marketplace.js';
import { invite, postJob, propose } from './support/samples.js';

const market = await startMarketplace();
after(market.close);

const client = await market.client();
const job = await postJob(client, { skills: ['Illustrator', 'Branding', 'Typography'] });

const PROFILES = {
  Zoë: { title: 'Brand designer', skills: ['branding', 'ILLUSTRATOR', 'Typography'] },
  Kofi: { title: 'Designer', skills: ['Branding'], bio: 'Quokka fancier', hourlyRate: '45' },
  Lin: { title: 'Embedded developer', skills: ['C', 'C++'] },
  Marta: { title: 'Letterer', skills: ['Typography', 'Illustrator', 'Ink'] },
  Noor: { title: 'Game designer', skills: ['C#'] },
  Omar: { title: 'Strategist', skills: ['Branding'] },
  Pia: {},
};
const people = {};
for (const [displayName, profile] of Object.entries(PROFILES)) {
  people[displayName] = await market.freelancer({ displayName, ...profile });
}

const rows = (query, person = client) => allPages(person, `/freelancers?${query}`);
const names = async (...search) => (await rows(...search)).map((row) => row.displayName).join(' ');

test('people are found by name, title and skill, newest first', async () => {
  assert.equal(await names('limit=3'), 'Pia Omar Noor Marta Lin Kofi Zoë');
  assert.equal(await names('q=zoe'), 'Zoë');
  assert.equal(await names('q=DES+brand'), 'Kofi Zoë');
  assert.equal(await names('q=c'), 'Lin');
  assert.equal(await names('q=c%23'), 'Noor');
  assert.equal(await names('skill=illustrator&q=letter'), 'Marta');
  for (const query of ['skill=illus', 'q=quokka', 'q=daniel', 'q=%2A']) {
    assert.equal(await names(query), '', query);
  }
});

test('for a job, those with most of its skills come first, at any page size', async () => {
  for (const limit of [1, 2, 3, 4, 7]) {
    const query = `jobId=${job.id}&limit=${limit}`;
    assert.equal(await names(query), 'Zoë Marta Omar Kofi Pia Noor Lin');
    assert.equal(await names(`${query}&q=designer`), 'Zoë Kofi Noor');
    assert.equal(await names(`${query}&skill=branding`), 'Zoë Omar Kofi');
  }
});

test('each row says who is invited to that job and who has applied', async () => {
  const other = await postJob(client);
  await invite(client, other, people.Zoë);
  await propose(people.Kofi, other);
  const having = async (flag, { id }) =>
    (await rows(`jobId=${id}`)).filter((row) => row[flag]).map((row) => row.displayName);
  assert.deepEqual(await having('invited', other), ['Zoë']);
  assert.deepEqual(await having('applied', other), ['Kofi']);
  assert.deepEqual(await having('invited', job), []);
});

test('only a client searches, and only for their own job', async () => {
  await refused(people.Pia.call('GET', '/freelancers'), 403);
  await refused((await market.client()).call('GET', `/freelancers?jobId=${job.id}`), 404);
});

test('a block by either side hides a person from that client', async () => {
  const wary = await market.client();
  const { id } = await postJob(wary);
  await wary.put(`/blocks/${people.Zoë.id}`);
  await people.Noor.put(`/blocks/${wary.id}`);
  assert.equal(await names('q=designer', wary), 'Kofi');
  assert.equal(await names(`jobId=${id}`, wary), 'Marta Omar Kofi Pia Lin');
});

test('a profile has the public fields and no email, and a client has none', async () => {
  const { id, createdAt } = people.Kofi;
  assert.deepEqual(await client.get(`/freelancers/${id}`), {
    ...PROFILES.Kofi,
    id,
    userId: id,
    displayName: 'Kofi',
    hourlyRate: '45.00',
    currency: 'USD',
    completedContracts: 0,
    deleted: false,
    createdAt,
  });
  await refused(people.Kofi.call('GET', `/freelancers/${client.id}`), 404);
});

test('a changed profile is searched and ranked at once', async () => {
  await people.Lin.patch('/me', { title: 'Sign painter', skills: job.skills });
  assert.equal(await names('q=embedded'), '');
  assert.equal(await names('q=painter'), 'Lin');
  assert.match(await names(`jobId=${job.id}`), /^Lin Zoë Marta/);
});
