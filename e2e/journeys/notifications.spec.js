import { startChat } from '../../server/test/support/chat.js';
import { invite, postJob } from '../../server/test/support/samples.js';
import { expect, test } from './support/fixtures.js';
import { aboutToInvite, invited } from './support/invited.js';

const inviteTo = async (title, { client, freelancer }) =>
  invite(client, await postJob(client, { title }), freelancer);

/** Opens the app, and waits until it has heard one thing live, which it then reads. */
async function openConnected(open, people) {
  const phone = await open(people.freelancer);
  await expect(phone.button('Notifications, 1 unread')).toBeVisible();
  await people.client.post(`/invitations/${people.invitation.id}/withdraw`);
  await phone.alert('withdrew').click();
  await phone.tap('Find other jobs');
  await expect(phone.button('Notifications')).toBeVisible();
  return phone;
}

test('the bell counts, a row opens its subject, and all can be marked read', async ({
  open,
  market,
}) => {
  const people = await aboutToInvite(market);
  const ama = await open(people.freelancer);
  await ama.tap('Notifications');
  await ama.sees('No notifications yet');
  await ama.inspect('notifications-empty');

  for (const title of ['Menu boards', 'Cup sleeves', 'Van livery']) await inviteTo(title, people);
  await ama.sees('3 unread');
  await ama.tap(/^Unread.*Menu boards/);
  await expect(ama.heading('Menu boards')).toBeVisible();
  await expect(ama.button('Notifications, 2 unread')).toBeVisible();
  await ama.tap('Back');
  await ama.sees('2 unread');
  await expect(ama.alert('invited you')).toBeHidden();
  await ama.inspect('notifications');

  await ama.tap('Mark all read');
  await ama.sees('All caught up');
  await ama.tap('Back');
  await expect(ama.button('Notifications')).toBeVisible();
});

test('what arrived while away is announced on return: one by name, several as a count', async ({
  open,
  market,
}) => {
  const people = await invited(market);
  const ama = await openConnected(open, people);
  async function whileAway(titles) {
    await ama.setOffline(true);
    await expect(ama.alert('Offline')).toBeVisible();
    for (const title of titles) await inviteTo(title, people);
    await ama.setOffline(false);
  }

  await whileAway(['Menu boards']);
  await expect(ama.alert('Daniel Reed invited you')).toContainText('Menu boards');
  await whileAway(['Cup sleeves', 'Van livery']);
  await ama.alert('2 new notifications').click();
  await ama.sees('3 unread');
});

test('news that arrives during a slow first load is not lost to its older answer', async ({
  open,
  market,
}) => {
  const people = await invited(market);
  const ama = await openConnected(open, people);
  const announced = ama.alert('Van livery').waitFor();
  await ama.page.route(
    /\/notifications$/,
    async (route) => {
      const response = await route.fetch();
      await inviteTo('Van livery', people);
      await announced;
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await ama.tap('Notifications');
  await announced;
  await expect(ama.button(/^Unread.*Van livery/)).toBeVisible();
});

test('a banner tapped over a sheet closes it, and what was typed there is kept', async ({
  open,
  market,
}) => {
  const people = await invited(market);
  const ama = await open(people.freelancer, `invitations/${people.invitation.id}`);
  await ama.tap('Reject');
  await ama.fill({ 'Note (optional)': 'Booked until May' });
  await inviteTo('Menu boards', people);
  await ama.alert('Menu boards').last().click();
  await expect(ama.heading('Menu boards')).toBeVisible();
  await ama.tap('Back');
  await ama.tap('Reject');
  await expect(ama.field('Note (optional)')).toHaveValue('Booked until May');
});

test('a switch silences the banner and keeps the row', async ({ open, market }) => {
  const people = await invited(market);
  await people.freelancer.patch('/me', { notify: { invitation: false } });
  const ama = await open(people.freelancer);
  await expect(ama.button('Notifications, 1 unread')).toBeVisible();
  await inviteTo('Menu boards', people);
  await expect(ama.button('Notifications, 2 unread')).toBeVisible();
  expect(await ama.alert('invited you').count()).toBe(0);
});

test('a message has a banner and one row, unless its conversation is on screen', async ({
  open,
  market,
}) => {
  const people = await invited(market);
  const ama = await openConnected(open, people);
  const { client } = await startChat(market, people);

  await client.say('Are you free on Friday?');
  await client.say('Or on Monday?');
  await expect(ama.button('Notifications, 1 unread')).toBeVisible();
  await ama.alert('Or on Monday?').click();
  await ama.sees('Are you free on Friday?');

  await client.say('Either suits me.');
  await ama.sees('Either suits me.');
  expect(await ama.alert('Either suits me').count()).toBe(0);
  // A message counts as read once it has been in view for a moment.
  await expect.poll(async () => (await client.conversation()).peerReadSeq).toBe(3);
  await ama.tap('Back');
  await expect(ama.button('Notifications')).toBeVisible();
});
