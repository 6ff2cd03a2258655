import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isHeld, sumAmounts, toAmount, totalOf } from '@freelancer-client-work/rules';
import fc from 'fast-check';
import { advance, ledgerOf, tryFunding } from './support/deals.js';
import { startMarketplace } from './support/marketplace.js';
import { FAULTS, unreliableProcessor } from './support/processor.js';
import { hire, postJob } from './support/samples.js';

const processor = unreliableProcessor({ timeout: 15 });
const market = await startMarketplace({ processor });
after(market.close);

const [client, freelancer] = await Promise.all([market.client(), market.freelancer()]);

const MOVES = {
  fund: (milestone) => tryFunding(client, milestone),
  fundWithBadCard: (milestone) => tryFunding(client, milestone, 'tok_declined'),
  submit: ({ id }) => freelancer.call('POST', `/milestones/${id}/submit`),
  requestChanges: ({ id }) => client.call('POST', `/milestones/${id}/request-changes`),
  approve: ({ id }) => client.call('POST', `/milestones/${id}/approve`),
  edit: ({ id }, amount) => client.call('PATCH', `/milestones/${id}`, { amount }),
  remove: ({ id }) => client.call('DELETE', `/milestones/${id}`),
  clientEnds: ({ contractId }) => client.call('POST', `/contracts/${contractId}/end`),
  freelancerEnds: ({ contractId }) => freelancer.call('POST', `/contracts/${contractId}/end`),
  sweep: () => market.sweep().then(() => ({ status: 200 })),
};

// Weighted so that most contracts get far before they end.
const ONWARD = ['fund', 'submit', 'approve'].flatMap((name) => Array(4).fill(name));
const TERMS = {
  totalAmount: '300',
  milestones: ['50.01', '99.99', '150'].map((amount) => ({ title: 'Part', amount })),
};

const step = fc.record({
  name: fc.constantFrom(...ONWARD, ...Object.keys(MOVES)),
  place: fc.nat(TERMS.milestones.length - 1),
  amount: fc.integer({ min: 500, max: 99_999 }).map(toAmount),
  times: fc.integer({ min: 1, max: 2 }),
});
const bursts = fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), { minLength: 4 });
const faults = fc.array(fc.constantFrom('none', ...Object.keys(FAULTS)), { minLength: 6 });

async function play(contract, burst) {
  const calls = burst.flatMap(({ name, place, amount, times }) =>
    Array.from({ length: times }, () => MOVES[name](contract.milestones[place], amount)),
  );
  for (const { status, body } of await Promise.all(calls))
    assert.ok([200, 204, 402, 404, 409, 503].includes(status), body?.message);
}

/** Holds the processor's own books against the milestones and the ledger. Gives the books. */
async function audit(contract) {
  const { status, milestones } = await client.get(`/contracts/${contract.id}`);
  const books = processor.takeMoved();
  const of = (kind) => books.filter((payment) => payment.kind === kind);
  const held = milestones.filter(isHeld);
  const released = milestones.filter((milestone) => milestone.status === 'released');

  assert.equal(
    totalOf(of('charge')),
    sumAmounts([held, of('payout'), of('refund')].map(totalOf)),
    'charged = held + paid out + refunded',
  );

  const lines = (list, key) => list.map((item) => `${item[key]} ${item.amount}`).sort();
  const passedOn = lines([...of('payout'), ...of('refund')], 'source');
  assert.deepEqual(
    lines(of('charge'), 'ref'),
    [...lines(held, 'paymentRef'), ...passedOn].sort(),
    'each charge is in exactly one place, whole',
  );
  assert.deepEqual(lines(released, 'paymentRef'), lines(of('payout'), 'source'));
  assert.deepEqual(status === 'ended' ? held : of('refund'), []);
  assert.ok(milestones.every((milestone) => milestone.status !== 'approved'));

  const ledger = (await ledgerOf(market, contract)).filter((row) => row.status !== 'declined');
  const recorded = ledger.map((row) => ({ ...row, amount: toAmount(row.amount) }));
  assert.deepEqual(lines(recorded, 'ref'), lines(books, 'ref'), 'the ledger matches the books');
  return books;
}

test('random, concurrent and repeated moves never lose or double money', async () => {
  const seen = { charge: 0, payout: 0, refund: 0 };
  const property = fc.asyncProperty(bursts, faults, async (plan, troubles) => {
    const contract = await hire(client, await postJob(client), freelancer, TERMS);
    await advance({ client, freelancer }, contract.milestones.at(-1), 'submitted');
    processor.faults.push(...troubles.map((name) => FAULTS[name]));
    for (const burst of plan) await play(contract, burst);

    processor.faults.length = 0;
    await market.sweep();
    for (const { kind } of await audit(contract)) seen[kind] += 1;
  });
  await fc.assert(property, { seed: 2027, numRuns: 60, endOnFailure: true });
  assert.ok(Math.min(...Object.values(seen)) >= 10, `too few moves: ${JSON.stringify(seen)}`);
});
