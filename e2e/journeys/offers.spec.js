import { DAY } from '@freelancer-client-work/rules';
import { meet } from '../../server/test/support/deals.js';
import { propose, sendOffer } from '../../server/test/support/samples.js';
import { expect, test } from './support/fixtures.js';

const offerForm = ({ job, freelancer }) => `jobs/${job.id}/offer/${freelancer.id}`;

test('Acceptance check 6: milestones must add up to the total', async ({ open, market }) => {
  const pair = await meet(market);
  const phone = await open(pair.client, offerForm(pair));
  await expect(phone.heading('Hire Ama Owusu')).toBeVisible();
  await expect(phone.field('Total')).toHaveValue('300.00');
  await phone.inspect('send-offer');

  await phone.within('Milestone 1').fill({ Title: 'First sketches', Amount: '100' });
  await phone.tap('Add milestone');
  const second = phone.within('Milestone 2');
  await second.fill({ Amount: '1,234' });
  await phone.tap('Send offer');
  await expect(phone.alert('The title is required')).toBeVisible();
  await expect(phone.alert('could mean thousands or decimals')).toBeVisible();
  await phone.inspect('send-offer-errors');

  await second.fill({ Title: 'Final files', Amount: '150' });
  await phone.sees('$50 short');
  await expect(phone.button('Send offer')).toBeDisabled();
  await phone.inspect('send-offer-short');
  expect((await pair.client.get('/offers')).items).toEqual([]);

  await second.fill({ Amount: '200' });
  await phone.sees('Adds up');
  await phone.tap('Send offer');
  await phone.sees('Offer sent');
  await phone.inspect('offer-sent');
  expect((await pair.freelancer.get('/offers')).items).toMatchObject([
    { totalAmount: '300.00', milestones: [{ amount: '100.00' }, { amount: '200.00' }] },
  ]);
});

test('Acceptance check 7: accepting an offer starts a contract on both sides', async ({
  open,
  market,
}) => {
  const { client, freelancer, job } = await meet(market);
  await propose(freelancer, job);
  const dan = await open(client, 'contracts');
  const ama = await open(freelancer, 'proposals');
  await dan.sees('No contracts yet');
  await dan.inspect('contracts-empty');

  await sendOffer(client, job, freelancer);
  await dan.sees('Offers sent');
  await dan.inspect('offers-sent');
  await ama.sees('New offer');
  await ama.inspect('offers-received');
  await ama.tap(/New offer/);
  await ama.sees('Daniel Reed wants to hire you');
  await ama.inspect('offer');
  await ama.tap('Accept');
  await ama.sees('Wait for funding');

  await expect(dan.button(/Logo redesign.*Active/)).toBeVisible();
  await expect(dan.text('Offers sent')).toHaveCount(0);
  await dan.tap(/^Notifications/);
  await dan.tap(/Ama Owusu accepted your offer/);
  await dan.sees('Offer accepted');

  await ama.tap('Back');
  await ama.sees('Hired');
  await ama.tab('Contracts').click();
  await expect(ama.button(/Logo redesign.*Active/)).toBeVisible();
  await ama.inspect('contracts');
});

test('a declined offer shows its reason, and the next one can be withdrawn', async ({
  open,
  market,
}) => {
  const { client, freelancer, job } = await meet(market, { budgetType: 'hourly', budget: '40' });
  const { id } = await sendOffer(client, job, freelancer);
  const dan = await open(client, `offers/${id}`);
  const ama = await open(freelancer, 'proposals');

  await ama.tap(/New offer/);
  await ama.sees('billed outside the app');
  await ama.tap('Decline');
  await ama.fill({ 'Reason (optional)': 'My rate is 55.' });
  await ama.tap('Close');
  await ama.tap('Decline');
  await expect(ama.field('Reason (optional)')).toHaveValue('My rate is 55.');
  await ama.inspect('offer-decline');
  await ama.tap('Decline offer');
  await dan.sees('Offer declined');
  await dan.sees('My rate is 55.');
  await dan.inspect('offer-declined');

  await dan.tap('Send a new offer');
  await dan.fill({ Rate: '52,50' });
  await dan.inspect('send-offer-hourly');
  await dan.tap('Send offer');
  await ama.tap('Back');
  await ama.tap(/New offer.*\$52\.50\/hr/);

  await dan.tap('Withdraw');
  await dan.tap('Withdraw offer');
  await ama.sees('Offer withdrawn');
  await expect(ama.button('Accept')).toHaveCount(0);
});

test('accepting an offer that has just expired says so, and shows its true state', async ({
  open,
  market,
}) => {
  const { client, freelancer, job } = await meet(market);
  const { id } = await sendOffer(client, job, freelancer);
  const phone = await open(freelancer, `offers/${id}`);
  await phone.sees('7 days');
  await phone.page.route('**/accept', (route) => {
    market.clock.advance(7 * DAY);
    return route.continue();
  });
  await phone.tap('Accept');
  await expect(phone.alert('This offer has expired')).toBeVisible();
  await phone.sees('Offer expired');
  await phone.inspect('offer-expired');
});

test('a half-written offer outlasts a restart, as its rows were left', async ({ open, market }) => {
  const pair = await meet(market);
  const phone = await open(pair.client, offerForm(pair));
  await phone.fill({ Title: 'Research' });
  await phone.tap('Add milestone');
  await phone.within('Milestone 2').fill({ Title: 'Final files', Amount: '300' });
  await phone.sees('$300 over');
  await phone.tap('Remove milestone 1');
  await phone.sees('Adds up');

  await phone.page.reload();
  await expect(phone.field('Title')).toHaveValue('Final files');
  await phone.tap('Send offer');
  await phone.sees('Offer sent');
  await phone.tap('Withdraw');
  await phone.tap('Withdraw offer');
  await phone.tap('Send a new offer');
  await expect(phone.field('Title')).toHaveValue('');
});

test('a due date picked in Auckland is the same day in Los Angeles', async ({ open, market }) => {
  const pair = await meet(market);
  const dan = await open(pair.client, offerForm(pair), { timezoneId: 'Pacific/Auckland' });
  await dan.fill({ Title: 'Logo', 'Due date (optional)': '2040-03-15' });
  await dan.tap('Send offer');
  await dan.sees('Due 15 March 2040');

  const ama = await open(pair.freelancer, 'proposals', { timezoneId: 'America/Los_Angeles' });
  await ama.tap(/New offer/);
  await ama.sees('Due 15 March 2040');
  await ama.tap('Accept');
  await ama.sees('Wait for funding');
  await ama.sees('Due 15 March 2040');
});

test('offline, an offer can be read and typed but not sent or answered', async ({
  open,
  market,
}) => {
  const pair = await meet(market);
  const dan = await open(pair.client, offerForm(pair));
  await dan.fill({ Title: 'Logo' });
  await dan.setOffline(true);
  await expect(dan.button('Send offer')).toBeDisabled();
  await dan.sees('You need a connection');
  await dan.setOffline(false);
  await dan.tap('Back');
  await dan.tap('Keep editing');
  await dan.tap('Send offer');
  await dan.sees('Offer sent');

  const ama = await open(pair.freelancer, 'proposals');
  await ama.sees('New offer');
  await ama.setOffline(true);
  await ama.tap(/New offer/);
  await ama.sees('You need a connection');
  await expect(ama.button('Accept')).toBeDisabled();
  await expect(ama.button('Decline')).toBeDisabled();
  await ama.inspect('offer-offline');
});
