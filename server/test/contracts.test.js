import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '@freelancer-client-work/rules';
import { refused } from './support/checks.js';
import { advance, ledgerOf, startContract, told, tryFunding } from './support/deals.js';
import { startMarketplace } from './support/marketplace.js';
import { PASSWORD } from './support/person.js';

const market = await startMarketplace();
after(market.close);

const EXTRA = { title: 'Usage guide', amount: '50' };

const add = (person, { id }, milestone = EXTRA) =>
  person.call('POST', `/contracts/${id}/milestones`, milestone);
const end = (person, { id }) => person.call('POST', `/contracts/${id}/end`);
const completed = async ({ client, freelancer }) =>
  (await client.get(`/freelancers/${freelancer.id}`)).completedContracts;
const ledger = async ({ contract }) =>
  (await ledgerOf(market, contract)).map((row) => `${row.kind} ${row.amount} ${row.status}`);

const action = (path) => (person, milestone, body) =>
  person.call('POST', `/milestones/${milestone.id}/${path}`, body);
const MOVES = {
  edit: (person, { id }) => person.call('PATCH', `/milestones/${id}`, { amount: '60' }),
  remove: (person, { id }) => person.call('DELETE', `/milestones/${id}`),
  fund: tryFunding,
  submit: action('submit'),
  requestChanges: action('request-changes'),
  approve: action('approve'),
};
const sideOf = (move) => (move === 'submit' ? 'freelancer' : 'client');

// The status after each move from each status. A move that is not listed is a 409.
const RESULTS = {
  pending: { edit: 'pending', remove: undefined, fund: 'funded' },
  funded: { fund: 'funded', submit: 'submitted' },
  submitted: {
    fund: 'submitted',
    submit: 'submitted',
    requestChanges: 'funded',
    approve: 'released',
  },
  released: { fund: 'released', approve: 'released' },
};

for (const [from, results] of Object.entries(RESULTS)) {
  test(`a ${from} milestone allows only its own moves`, async () => {
    const deal = await startContract(market);
    for (const [name, move] of Object.entries(MOVES)) {
      const { body: milestone } = await add(deal.client, deal.contract);
      if (from !== 'pending') await advance(deal, milestone, from);
      const { status } = await move(deal[sideOf(name)], milestone);
      const { body } = await deal.client.call('GET', `/milestones/${milestone.id}`);
      assert.ok(name in results ? status < 300 : status === 409, `${name}: ${status}`);
      assert.equal(body.status, name in results ? results[name] : from, name);
    }
  });
}

test('each move belongs to one role, and a contract to its two people', async () => {
  const [deal, others] = await Promise.all([startContract(market), startContract(market)]);
  for (const [name, move] of Object.entries(MOVES)) {
    await refused(move(deal[name === 'submit' ? 'client' : 'freelancer'], deal.first), 403);
    await refused(move(others[sideOf(name)], deal.first), 404);
  }
  await refused(add(deal.freelancer, deal.contract), 403);
  await refused(add(others.client, deal.contract), 404);
  for (const stranger of [others.client, others.freelancer]) {
    await refused(end(stranger, deal.contract), 404);
    await refused(stranger.call('GET', `/contracts/${deal.contract.id}`), 404);
    await refused(stranger.call('GET', `/milestones/${deal.first.id}`), 404);
  }
});

test('the total follows the milestones, while the offer keeps its terms', async () => {
  const { client, freelancer, contract, first, second } = await startContract(market);
  await refused(add(client, contract, { title: 'Tiny', amount: '4.99' }), 422);
  await add(client, contract, { ...EXTRA, dueDate: '2030-03-15' });
  await client.patch(`/milestones/${first.id}`, { amount: '120.5', dueDate: '2030-01-31' });
  const renamed = await client.patch(`/milestones/${first.id}`, { title: 'Sketches' });
  assert.deepEqual([renamed.amount, renamed.dueDate], ['120.50', '2030-01-31']);
  assert.equal((await client.patch(`/milestones/${first.id}`, { dueDate: null })).dueDate, null);
  await client.delete(`/milestones/${second.id}`);

  const { totalAmount, milestones } = await freelancer.get(`/contracts/${contract.id}`);
  assert.equal(totalAmount, '170.50');
  assert.deepEqual(
    milestones.map(({ title }) => title),
    ['Sketches', 'Usage guide'],
  );
  assert.equal((await freelancer.get(`/offers/${contract.offerId}`)).totalAmount, '300.00');
  assert.equal((await told(freelancer, 'milestone')).length, 4);
  assert.match((await told(freelancer, 'contract'))[0], /removed the milestone “Final files”/);
});

test("a removed milestone's notifications open its contract", async () => {
  const { client, freelancer, contract } = await startContract(market);
  const [removed, kept] = [(await add(client, contract)).body, (await add(client, contract)).body];
  await client.delete(`/milestones/${removed.id}`);
  const { items } = await freelancer.get('/notifications?limit=3');
  assert.deepEqual(
    items.map(({ type, refId }) => [type, refId]),
    [
      ['contract', contract.id],
      ['milestone', kept.id],
      ['contract', contract.id],
    ],
  );
});

test('a contract holds at most 50 milestones, however they race', async () => {
  const { client, contract } = await startContract(market);
  const answers = await Promise.all(Array.from({ length: 52 }, () => add(client, contract)));
  assert.equal(answers.filter(({ body }) => body.code === 'limit_reached').length, 4);
});

test('a declined card is a 402 with its reason, and the milestone stays pending', async () => {
  const deal = await startContract(market);
  const { client, freelancer, first } = deal;
  await refused(tryFunding(client, first, 'tok_declined'), 402, /declined/);
  await refused(tryFunding(client, first, 'tok_insufficient_funds'), 402, /insufficient funds/);
  await refused(tryFunding(client, first, 'constructor'), 402, /test cards/);
  await refused(tryFunding(client, first, ''), 422);
  assert.deepEqual(await client.get(`/milestones/${first.id}`), first);
  assert.deepEqual(await told(freelancer, 'milestone'), []);

  const { body } = await tryFunding(client, first);
  assert.equal(body.status, 'funded');
  assert.deepEqual(await ledger(deal), [
    ...Array(3).fill('charge 10000 declined'),
    'charge 10000 done',
  ]);
  assert.equal(body.paymentRef, (await ledgerOf(market, deal.contract)).at(-1).ref);
});

test('each move, made three times at once, moves the money and tells the other side once', async () => {
  const deal = await startContract(market);
  const { client, freelancer, first } = deal;
  async function thrice(name, body) {
    const calls = [1, 2, 3].map(() => MOVES[name](deal[sideOf(name)], first, body));
    for (const { status } of await Promise.all(calls)) assert.equal(status, 200, name);
  }
  await thrice('fund');
  await thrice('submit', { note: 'Three directions' });
  await thrice('requestChanges', { note: 'Warmer, please' });
  assert.equal((await freelancer.get(`/milestones/${first.id}`)).note, 'Warmer, please');
  await thrice('submit');
  await thrice('approve');

  assert.deepEqual(await ledger(deal), ['charge 10000 done', 'payout 10000 done']);
  assert.deepEqual(await told(freelancer, 'milestone'), [
    'Daniel Reed funded “First sketches”: Logo redesign · $100',
    'Daniel Reed asked for changes to “First sketches”: Logo redesign · $100 · “Warmer, please”',
    'Daniel Reed approved “First sketches”: Logo redesign · $100',
  ]);
  assert.deepEqual(await told(client, 'milestone'), [
    'Ama Owusu submitted “First sketches”: Logo redesign · $100 · “Three directions”',
    'Ama Owusu submitted “First sketches”: Logo redesign · $100',
  ]);
});

test('approval keeps the note that came with the work, and does not quote it back', async () => {
  const deal = await startContract(market);
  const { client, freelancer, first } = deal;
  const note = 'The files are in the shared folder';
  await advance(deal, first, 'funded');
  await freelancer.post(`/milestones/${first.id}/submit`, { note });
  assert.equal((await client.post(`/milestones/${first.id}/approve`)).note, note);
  assert.equal(
    (await told(freelancer, 'milestone')).at(-1),
    'Daniel Reed approved “First sketches”: Logo redesign · $100',
  );
});

test('ending refunds what is held, keeps what was released, and counts once', async () => {
  const deal = await startContract(market);
  const { client, freelancer, contract, first, second } = deal;
  await advance(deal, first, 'released');
  await advance(deal, second, 'funded');

  for (const { body } of await Promise.all([end(client, contract), end(client, contract)])) {
    assert.equal(body.status, 'ended');
    assert.deepEqual(
      body.milestones.map(({ status }) => status),
      ['released', 'pending'],
    );
  }
  assert.deepEqual((await ledger(deal)).slice(2), ['charge 20000 done', 'refund 20000 done']);
  assert.equal(await completed(deal), 1);
  assert.deepEqual(await told(freelancer, 'contract'), [
    'Daniel Reed ended your contract: Logo redesign · $200 goes back to the client',
  ]);
  await refused(add(client, contract), 409, /ended/);
  for (const [name, move] of Object.entries(MOVES))
    await refused(move(deal[sideOf(name)], second), 409, /ended/);
});

test('only the freelancer can end while work waits for review, and it does not count', async () => {
  const deal = await startContract(market);
  await advance(deal, deal.first, 'submitted');
  await refused(end(deal.client, deal.contract), 409, /“First sketches” is waiting/);
  assert.equal((await end(deal.freelancer, deal.contract)).body.status, 'ended');
  assert.deepEqual(await ledger(deal), ['charge 10000 done', 'refund 10000 done']);
  assert.equal(await completed(deal), 0);
});

test('the client cannot end for 14 days after sending work back', async () => {
  const deal = await startContract(market);
  await advance(deal, deal.first, 'submitted');
  await MOVES.requestChanges(deal.client, deal.first);
  market.clock.advance(14 * DAY - MINUTE);
  await refused(end(deal.client, deal.contract), 409, /14 days/);
  market.clock.advance(MINUTE);
  assert.equal((await end(deal.client, deal.contract)).body.status, 'ended');
});

test('an hourly contract takes no milestones, and counts when it ends', async () => {
  const deal = await startContract(market, { budgetType: 'hourly' });
  const { rate, totalAmount, milestones } = deal.contract;
  assert.deepEqual([rate, totalAmount, milestones], ['45.00', null, []]);
  await refused(add(deal.client, deal.contract), 409, /hourly/);
  await end(deal.freelancer, deal.contract);
  assert.equal(await completed(deal), 1);
});

test('an active contract refuses a block and a deletion, and an ended one outlives them', async () => {
  const { client, freelancer, contract } = await startContract(market);
  const leave = (person) => person.call('DELETE', '/me', { password: PASSWORD });
  await refused(freelancer.call('PUT', `/blocks/${client.id}`), 409, /Logo redesign/);
  for (const person of [client, freelancer]) await refused(leave(person), 409, /Logo redesign/);

  await end(client, contract);
  assert.equal((await leave(client)).status, 204);
  const kept = await freelancer.get(`/contracts/${contract.id}`);
  assert.deepEqual([kept.client.displayName, kept.job.title], ['Deleted user', 'Logo redesign']);
  assert.deepEqual([kept.partyDeleted, kept.milestones.length], [true, 2]);
});

test('adding a milestone again after a lost reply adds nothing, unless its terms differ', async () => {
  const { client, contract } = await startContract(market);
  const milestone = { ...EXTRA, id: crypto.randomUUID() };
  const count = async () => (await client.get(`/contracts/${contract.id}`)).milestones.length;
  const before = await count();

  const [first, again] = await Promise.all([1, 2].map(() => add(client, contract, milestone)));
  assert.deepEqual(again.body, first.body);
  assert.equal(await count(), before + 1);

  const corrected = { ...milestone, title: 'Something else' };
  const second = await add(client, contract, corrected);
  assert.deepEqual((await add(client, contract, corrected)).body, second.body);
  assert.equal(await count(), before + 2);
});
