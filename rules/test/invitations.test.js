import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  hasPassedEverywhere,
  invitationState,
  rejectionDraft,
  suggestedBid,
} from '../src/index.js';

test('only a live invitation expires, at the very millisecond', () => {
  const expiresAt = '2027-03-15T10:00:00.000Z';
  const due = Date.parse(expiresAt);
  assert.equal(invitationState({ status: 'accepted', expiresAt }, due - 1), 'accepted');
  assert.equal(invitationState({ status: 'accepted', expiresAt }, due), 'expired');
  assert.equal(invitationState({ status: 'rejected', expiresAt }, due), 'rejected');
  assert.equal(
    invitationState({ status: 'accepted', expiresAt, proposalId: 'p' }, due),
    'proposed',
  );
});

test('the reject form sends only the terms of the chosen reason', () => {
  const typed = { counterAmount: 'lots', availableFrom: '2027-03-15' };
  assert.deepEqual(rejectionDraft.parse({ ...typed, reasonCode: 'time' }), {
    reasonCode: 'time',
    counterAmount: null,
    availableFrom: '2027-03-15',
  });
  assert.equal(rejectionDraft.safeParse({ ...typed, reasonCode: 'budget' }).success, false);
});

test('a day has not passed while it is still that day somewhere', () => {
  assert.equal(hasPassedEverywhere('2027-03-15', Date.parse('2027-03-15T23:59-12:00')), false);
  assert.equal(hasPassedEverywhere('2027-03-15', Date.parse('2027-03-16T00:00-12:00')), true);
});

test("the bid starts at the offered price, else one's own hourly rate, else the budget", () => {
  const hourly = { budgetType: 'hourly', budget: '40.00', invitation: null };
  const ama = { hourlyRate: '55.00' };
  assert.equal(suggestedBid({ ...hourly, invitation: { amount: '60.00' } }, ama), '60.00');
  assert.equal(suggestedBid(hourly, ama), '55.00');
  assert.equal(suggestedBid(hourly, { hourlyRate: null }), '40.00');
  assert.equal(suggestedBid({ ...hourly, budgetType: 'fixed' }, ama), '40.00');
});
