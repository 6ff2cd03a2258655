import { advance, ledgerOf, meet, startContract } from '../../server/test/support/deals.js';
import { PASSWORD } from '../../server/test/support/person.js';
import { hire } from '../../server/test/support/samples.js';
import { expect, test } from './support/fixtures.js';

const FIRST = 'First sketches';
const SECOND = 'Final files';

const pathOf = ({ contract }) => `contracts/${contract.id}`;
const moneyMoved = async (market, { contract }) =>
  (await ledgerOf(market, contract))
    .filter(({ status }) => status !== 'declined')
    .map(({ kind }) => kind);

test('Acceptance check 12: a test card funds a milestone, unless it is declined', async ({
  open,
  market,
}) => {
  const deal = await startContract(market);
  const phone = await open(deal.client, 'contracts');
  await phone.tap(/Logo redesign/);
  const milestone = phone.within(FIRST);
  await milestone.sees('Pending');
  await phone.inspect('contract');

  await milestone.tap('Fund');
  await phone.sees('No real money moves');
  await phone.radio('Declined').click();
  await phone.tap('Pay $100');
  await expect(phone.dialog().getByRole('alert')).toHaveText('The card was declined.');
  await phone.inspect('fund-declined');
  await phone.tap('Close');
  await milestone.sees('Pending');
  expect(await moneyMoved(market, deal)).toEqual([]);

  await milestone.tap('Fund');
  await phone.radio('Approved').click();
  await phone.tap('Pay $100');
  await milestone.sees('Funded');
  await expect(milestone.button('Edit')).toHaveCount(0);
  expect(await moneyMoved(market, deal)).toEqual(['charge']);
});

test('work is submitted, sent back, submitted again and released', async ({ open, market }) => {
  const deal = await startContract(market);
  await advance(deal, deal.first, 'funded');
  const ama = await open(deal.freelancer, 'notifications');
  const dan = await open(deal.client, 'contracts');

  await ama.tap(/funded “First sketches”/);
  await ama.within(FIRST).sees('Funded');
  await ama.inspect('contract-freelancer');
  await ama.tap('Submit work');
  await ama.fill({ 'Note (optional)': 'Three directions are in the chat.' });
  await ama.inspect('milestone-submit');
  await ama.tap('Submit for review');

  await dan.tap(/1 milestone to review/);
  await dan.within(FIRST).sees('Three directions are in the chat.');
  await expect(dan.button(/^End contract.*waiting for your review/)).toBeDisabled();
  await dan.inspect('contract-review');
  await dan.tap('Request changes');
  await dan.fill({ 'What should change?': 'Warmer colours, please.' });
  await dan.tap('Send request');
  await ama.within(FIRST).sees('Warmer colours, please.');
  await ama.inspect('contract-sent-back');

  await ama.tap('Submit work');
  await ama.tap('Submit for review');
  await dan.tap('Approve');
  await dan.inspect('milestone-approve');
  await dan.tap('Release $100');
  for (const phone of [dan, ama]) await phone.within(FIRST).sees(/^Released$/);
  expect(await moneyMoved(market, deal)).toEqual(['charge', 'payout']);
});

test('the total follows milestones that are added, edited and deleted', async ({
  open,
  market,
}) => {
  const deal = await startContract(market);
  const phone = await open(deal.client, `milestones/${deal.second.id}`);
  await phone.tap('Add milestone');
  await phone.fill({ Title: 'Usage guide', Amount: '4' });
  await phone.tap('Save milestone');
  await expect(phone.alert('at least 5.00')).toBeVisible();
  await phone.inspect('milestone-add');
  await phone.fill({ Amount: '50', 'Due date (optional)': '2040-03-15' });
  await phone.tap('Save milestone');
  await phone.sees('$350');

  await phone.within('Usage guide').tap('Edit');
  await expect(phone.field('Due date (optional)')).toHaveValue('2040-03-15');
  await phone.fill({ Amount: '75.5' });
  await phone.tap('Clear the date');
  await phone.tap('Save milestone');
  await phone.sees('$375.50');
  await phone.within('Usage guide').sees('No due date');

  await phone.within(SECOND).tap('Delete');
  await phone.dialog().getByRole('button', { name: 'Delete milestone' }).click();
  await phone.sees('$175.50');
  await phone.tap('Add milestone');
  await expect(phone.field('Title')).toHaveValue('');
});

test('ending names the refund, and the contract outlives the client', async ({ open, market }) => {
  const deal = await startContract(market);
  await advance(deal, deal.first, 'released');
  await advance(deal, deal.second, 'funded');
  const dan = await open(deal.client, pathOf(deal));
  const ama = await open(deal.freelancer, pathOf(deal));

  await dan.tap('End contract');
  await dan.sees('$200 is funded but not approved, and will be refunded to you');
  await dan.inspect('contract-end');
  await dan.tap('End it');
  await ama.sees(/^Ended$/);
  await ama.within(SECOND).sees('Pending');
  await dan.sees(/^Ended$/);
  await expect(dan.button(/^(Fund|Add milestone|End contract)$/)).toHaveCount(0);
  expect(await moneyMoved(market, deal)).toEqual(['charge', 'payout', 'charge', 'refund']);

  await deal.client.delete('/me', { password: PASSWORD });
  await ama.page.reload();
  await ama.sees('Deleted user');
  await expect(ama.button('Message')).toHaveCount(0);
  await ama.inspect('contract-ended');
});

test('an hourly contract says how hours are billed, and opens its chat', async ({
  open,
  market,
}) => {
  const deal = await startContract(market, { budgetType: 'hourly' });
  const phone = await open(deal.freelancer, pathOf(deal));
  await phone.sees('Hours are billed outside the app');
  await phone.inspect('contract-hourly');
  await phone.tap('Message');
  await expect(phone.page).toHaveURL(/\/messages\/[\w-]+$/);
});

test('offline, a contract can be read and no payment is queued', async ({ open, market }) => {
  const deal = await startContract(market);
  const phone = await open(deal.client, 'contracts');
  await phone.sees('Logo redesign');
  await phone.setOffline(true);
  await phone.tap(/Logo redesign/);
  await phone.sees('You need a connection to make changes');
  for (const name of ['Fund', 'Edit', 'Delete', 'Add milestone', 'End contract'])
    await expect(phone.button(name).first()).toBeDisabled();
  await phone.inspect('contract-offline');

  await phone.setOffline(false);
  await phone.within(FIRST).tap('Fund');
  await phone.setOffline(true);
  await expect(phone.button('Pay $100')).toBeDisabled();
  await phone.setOffline(false);
  await expect(phone.button('Pay $100')).toBeEnabled();
  expect(await moneyMoved(market, deal)).toEqual([]);
});

test('paying again after the answer was lost charges once', async ({ open, market }) => {
  const deal = await startContract(market);
  const phone = await open(deal.client, pathOf(deal));
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await phone.page.route('**/fund', loseAnswer, { times: 1 });
  await phone.within(FIRST).tap('Fund');
  // Hearing that it is funded would close the sheet.
  await phone.page.route('**/contracts/*', (route) => route.abort());
  await phone.tap('Pay $100');
  await expect(phone.alert("Can't reach the server").last()).toBeVisible();
  await phone.page.route('**/fund', (route) =>
    phone.page.unroute('**/contracts/*').then(() => route.continue()),
  );
  await phone.tap('Pay $100');
  await phone.within(FIRST).sees('Funded');
  expect(await moneyMoved(market, deal)).toEqual(['charge']);
});

test('long names and large amounts fit a small phone', async ({ open, market }) => {
  const title = 'Rebuild the booking flow and payment pages of a regional ferry operator in Norway';
  const { client, job } = await meet(market, { title });
  const freelancer = await market.freelancer({
    displayName: 'Maria Fernanda Wolfeschlegelsteinhausen de Albuquerque',
  });
  const milestones = ['42500.75', '82499.75'].map((amount) => ({ title, amount }));
  const contract = await hire(client, job, freelancer, { totalAmount: '125000.50', milestones });
  await advance({ client, freelancer }, contract.milestones[0], 'submitted');
  const phone = await open(client, 'contracts', { viewport: { width: 320, height: 640 } });
  await phone.sees('$125,000.50');
  await phone.inspect('contracts-small');
  await phone.tap(/Rebuild/);
  await phone.sees('Held');
  await phone.inspect('contract-small');
  await phone.button('Approve').scrollIntoViewIfNeeded();
  await expect(phone.button('Approve')).toBeInViewport({ ratio: 1 });
  await phone.inspect('contract-small-review');
});
