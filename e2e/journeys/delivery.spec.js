import { DAY, SECOND, SEND_DEADLINE } from '@freelancer-client-work/rules';
import { startChat } from '../../server/test/support/chat.js';
import { PASSWORD } from '../../server/test/support/person.js';
import { postJob } from '../../server/test/support/samples.js';
import { openChat, sayMany, withChat } from './support/chat.js';
import { expect, test } from './support/fixtures.js';

const bodiesOf = async (person) => (await person.history()).items.map(({ body }) => body);
const savedOn = ({ page }) => page.evaluate(() => Object.values(localStorage));

/** A conversation on a phone whose clock the test can move, in airplane mode. */
async function offlineChat(open, person, id) {
  const phone = await openChat(open, person, id);
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.sees('Say hello');
  await phone.setOffline(true);
  await expect(phone.alert('Offline')).toBeVisible();
  return phone;
}

/** Starts the app again with the server out of reach. A phone has the app itself installed. */
async function restartOffline({ page }) {
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
}

async function signIn(phone, { email }) {
  await phone.fill({ Email: email, Password: PASSWORD });
  await phone.tap('Sign in');
  await phone.tab('Messages').click();
}

test('Acceptance check 11: an offline message is sending, then failed, and Retry delivers it', async ({
  open,
  market,
}) => {
  const { id, client, freelancer } = await startChat(market);
  const ama = await offlineChat(open, freelancer, id);
  await ama.say('On my way');
  await expect(ama.ticks('On my way', 'Sending')).toBeVisible();
  await ama.inspect('conversation-sending');

  await ama.page.clock.fastForward(SEND_DEADLINE);
  await expect(ama.ticks('On my way', 'Failed')).toBeVisible();
  await expect(ama.button('Retry')).toBeInViewport();
  await ama.inspect('conversation-failed');
  await ama.tap('Back');
  await ama.tab('Messages').click();
  await ama.tap(/Not sent: On my way/);

  await ama.setOffline(false);
  await client.say('Are you there?');
  await ama.inView('Are you there?');
  expect(await bodiesOf(client)).toEqual(['Are you there?']);
  await ama.tap('Retry');
  await expect(ama.ticks('On my way', 'Sent')).toBeVisible();
  expect(await bodiesOf(client)).toEqual(['Are you there?', 'On my way']);
});

test('after a short gap messages go unaided, and after a long one a tap resends all', async ({
  open,
  market,
}) => {
  const { id, client, freelancer } = await startChat(market);
  const ama = await offlineChat(open, freelancer, id);
  for (const text of ['a1', 'b1', 'c1']) await ama.say(text);
  await ama.setOffline(false);
  await expect(ama.ticks('c1', 'Sent')).toBeVisible();

  await ama.setOffline(true);
  await expect(ama.alert('Offline')).toBeVisible();
  for (const text of ['a2', 'b2', 'oops', 'c2']) await ama.say(text);
  await ama.page.clock.fastForward(40 * SECOND);
  await ama.sees('4 messages failed');
  await ama.inspect('conversation-all-failed');
  await ama.choose('oops', 'Discard');
  await ama.setOffline(false);
  await ama.tap('Retry all');
  await expect(ama.ticks('c2', 'Sent')).toBeVisible();
  const all = ['a1', 'b1', 'c1', 'a2', 'b2', 'c2'];
  expect(await bodiesOf(client)).toEqual(all);
  expect(await ama.bubbles()).toEqual(all);
});

test.describe('with rate limits on', () => {
  test.use({ marketOptions: { env: { RATE_LIMITS: 'on' } } });

  test('a message over the limit says why, and keeps its text', async ({ open, market }) => {
    const { id, client } = await startChat(market);
    const daniel = await openChat(open, client, id);
    while ((await client.trySay('Again')).ok);
    await daniel.say('One too many');
    await expect(daniel.alert('Too many messages')).toBeVisible();
    await daniel.inView('One too many');
    await expect(daniel.button('Retry')).toBeVisible();
  });
});

test('a message that arrives while the app is behind stays unread', async ({ open, market }) => {
  const { id, client, freelancer } = await startChat(market);
  const daniel = await openChat(open, client, id);
  const ama = await openChat(open, freelancer, id);
  await ama.setInFront(false);
  await daniel.say('Still there?');
  await ama.inView('Still there?');
  // The server takes a socket's events in order, so a read mark would have come before this.
  await ama.composer.fill('Y');
  await daniel.sees('typing…');
  await expect(daniel.ticks('Still there?', 'Sent')).toBeVisible();
  expect((await freelancer.conversation()).unreadCount).toBe(1);

  await ama.setInFront(true);
  await expect(daniel.ticks('Still there?', 'Seen')).toBeVisible();
});

test('a draft and its quote outlast a reconnect and a restart, in that chat only', async ({
  open,
  market,
}) => {
  const { id, client, freelancer } = await startChat(market);
  const other = await startChat(market, { freelancer });
  await client.say('What would it cost?');
  const ama = await openChat(open, freelancer, id);
  await ama.choose('What would', 'Reply');
  await ama.composer.fill('About 300');
  await ama.setOffline(true);
  await ama.setOffline(false);

  await ama.page.goto(`${market.url}/app/messages/${other.id}`);
  await expect(ama.composer).toHaveValue('');
  await ama.page.goto(`${market.url}/app/messages/${id}`);
  await expect(ama.composer).toHaveValue('About 300');
  await ama.sees('Replying to Daniel Reed');
});

test('the next person on a phone sees and sends nothing of the last', async ({ open, market }) => {
  const { id, client, freelancer } = await startChat(market);
  const next = await market.freelancer({ displayName: 'Kofi Mensah' });
  const phone = await offlineChat(open, freelancer, id);
  await phone.say('secret unsent');
  await phone.composer.fill('secret draft');
  await phone.tap('Back');
  await phone.tab('Profile').click();
  await phone.tap(/^Sign out/);
  await phone.sees('1 unsent message');
  await phone.tap('Sign out');
  await expect(phone.heading('Welcome back')).toBeVisible();

  await phone.setOffline(false);
  await signIn(phone, next);
  await phone.sees('No messages yet');
  await restartOffline(phone);
  await expect(phone.tab('Messages')).toBeVisible();
  await expect(phone.text(/secret|Daniel/)).toHaveCount(0);
  expect((await savedOn(phone)).join()).not.toMatch(/secret|Daniel/);
  expect(await bodiesOf(client)).toEqual([]);
});

test('a token that expires with the chat open leads to Sign in, and keeps the text', async ({
  open,
  market,
}) => {
  const { id, client, freelancer } = await startChat(market);
  await client.say('Hello');
  const ama = await openChat(open, freelancer, id);
  await ama.composer.fill('Half a thought');
  market.clock.advance(31 * DAY);
  await market.sweep();
  await ama.sees('Your session has ended');

  await signIn(ama, freelancer);
  await ama.tap(/^Daniel Reed /);
  await expect(ama.composer).toHaveValue('Half a thought');
});

test('after 800 jobs and 5,000 messages, a restart offline loads from small values', async ({
  open,
  market,
}) => {
  test.slow();
  const { client, freelancer } = await startChat(market);
  for (let n = 1; n <= 800; n += 1) await postJob(client, { title: `Job number ${n}.` });
  const words = 'A long paragraph about the work. '.repeat(6);
  await sayMany(client, 5000, words);
  await freelancer.read(5000);

  const ama = withChat(await open(freelancer, 'jobs'));
  await ama.sees('Job number 800.');
  await ama.page.waitForFunction(scrollUntil, ['Job number 1.', 1e6], {
    polling: 50,
    timeout: 120_000,
  });
  await ama.tab('Messages').click();
  await ama.tap(/^Daniel Reed /);
  await ama.inView(' 5000.');
  await ama.page.waitForFunction(scrollUntil, ['work.  1.', -1e6], {
    polling: 50,
    timeout: 120_000,
  });
  await ama.setInFront(false);

  await restartOffline(ama);
  await ama.inView(' 5000.');
  await ama.tap('Back');
  await ama.tab('Jobs').click();
  await ama.sees('Job number 800.');
  const sizes = (await savedOn(ama)).map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

/** Runs in the page. Scrolls whatever scrolls, and says whether `text` has appeared. */
function scrollUntil([text, distance]) {
  for (const view of document.querySelectorAll('div')) {
    if (view.scrollHeight > 2 * view.clientHeight && view.clientHeight > 300)
      view.scrollTop += distance;
  }
  return document.body.textContent.includes(text);
}
