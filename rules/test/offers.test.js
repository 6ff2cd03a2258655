import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { OFFER_TERMS, offerState, tallyMilestones, toAmount } from '../src/index.js';

const terms = (totalAmount, ...amounts) => ({
  totalAmount,
  milestones: amounts.map((amount) => ({ title: 'Part', amount })),
});

test('the running total says how far the milestones are from the total', () => {
  const tally = (...amounts) => tallyMilestones(terms('300', ...amounts));
  const even = { sum: '300.00', total: '300.00', short: null, over: null, wrong: false };
  assert.deepEqual(tally('100', '$200'), even);
  assert.deepEqual(tally('100', '150'), { ...even, sum: '250.00', short: '50.00', wrong: true });
  assert.deepEqual(tally('100', '200,01'), { ...even, sum: '300.01', over: '0.01', wrong: true });
});

test('an amount that cannot be read is left to its own field', () => {
  assert.equal(tallyMilestones(terms('300', '100', '1,234')).wrong, false);
  assert.equal(tallyMilestones(terms('', '100')).wrong, false);
  const { issues } = OFFER_TERMS.fixed.safeParse(terms('300', '100', '1,234')).error;
  assert.deepEqual(
    issues.map(({ path }) => path),
    [['milestones', 1, 'amount']],
  );
});

test('the running total and the schema both allow only the exact sum', () => {
  const parts = fc.array(fc.integer({ min: 500, max: 10_000_000 }), { minLength: 1 });
  const property = fc.property(parts, fc.integer({ min: -1, max: 1 }), (amounts, slip) => {
    const total = amounts.reduce((sum, amount) => sum + amount, slip);
    const typed = terms(...[total, ...amounts].map(toAmount));
    assert.equal(OFFER_TERMS.fixed.safeParse(typed).success, slip === 0);
    assert.equal(tallyMilestones(typed).wrong, slip !== 0);
  });
  fc.assert(property, { seed: 6 });
});

test('only an unanswered offer expires, from its last moment on', () => {
  const expiresAt = new Date(1000).toISOString();
  assert.equal(offerState({ status: 'sent', expiresAt }, 999), 'sent');
  assert.equal(offerState({ status: 'sent', expiresAt }, 1000), 'expired');
  assert.equal(offerState({ status: 'accepted', expiresAt }, 1000), 'accepted');
});
