// What hurried people and weak connections do to the app.
import { SECOND } from '@freelancer-client-work/rules';
import { startChat } from '../../server/test/support/chat.js';
import { HEIC, pdf, png } from '../../server/test/support/files.js';
import {
  hire,
  JOB,
  postJob,
  propose,
  sendOffer,
  upload,
} from '../../server/test/support/samples.js';
import { openChat, withChat } from './support/chat.js';
import { attach } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { aboutToInvite, invited } from './support/invited.js';

const FRAME = 20;

/** Taps the button `first`, and the same spot as soon as `second` is there. The page's clock waits. */
async function doubleTap({ page, button }, first, second) {
  await button(first).click({ trial: true });
  const { x, y, width, height } = await button(first).boundingBox();
  const tapThere = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(Date.now());

  await tapThere();
  await expect(async () => {
    await page.clock.runFor(FRAME);
    await expect(button(second)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await tapThere();
  await page.clock.resume();
}

test('a double tap on Reject only opens the sheet', async ({ market, open }) => {
  const { freelancer, invitation } = await invited(market);
  const ama = await open(freelancer, `invitations/${invitation.id}`);

  await doubleTap(ama, 'Reject', 'Reject invitation');
  await ama.radio('Not my skills').click();
  await ama.tap('Reject invitation');

  await ama.sees('You rejected this invitation');
  expect((await freelancer.get(`/invitations/${invitation.id}`)).reasonCode).toBe('skills');
});

test('a double tap on Hire only opens the offer form', async ({ market, open }) => {
  const { client, freelancer, job } = await aboutToInvite(market, { budgetType: 'hourly' });
  const proposal = await propose(freelancer, job);
  const dan = await open(client, `proposals/${proposal.id}`);

  await doubleTap(dan, 'Hire', 'Send offer');
  await dan.fill({ Rate: '60' });
  await dan.tap('Send offer');

  await dan.sees('Offer sent');
  expect((await client.get('/offers')).items.map(({ rate }) => rate)).toEqual(['60.00']);
});

test('going back while an offer is being accepted keeps the tabs', async ({ market, open }) => {
  const { client, freelancer, job } = await aboutToInvite(market);
  await sendOffer(client, job, freelancer);
  const ama = await open(freelancer, 'proposals');
  const held = new Promise((resolve) => ama.page.route('**/offers/*/accept', resolve));

  await ama.tap(/Logo redesign/);
  await ama.tap('Accept');
  await ama.tap('Back');
  await (await held).continue();

  await expect(ama.alert('Offer accepted.')).toBeVisible();
  await ama.tab('Contracts').click();
  await ama.sees('0 of 2 released');
});

test('posting again after a lost reply makes one job', async ({ market, open }) => {
  const client = await market.client();
  const dan = await open(client, 'post-job');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await dan.page.route('**/jobs', loseReply, { times: 1 });

  await dan.fill({
    Title: JOB.title,
    Description: JOB.description,
    Skills: 'Logos',
    Budget: '300',
  });
  await dan.tap('Post job');
  await expect(dan.alert("Can't reach the server")).toBeVisible();
  await dan.tap('Post job');

  await expect(dan.alert('Your job is open.')).toBeVisible();
  expect((await client.get('/me/jobs')).items).toHaveLength(1);
});

test("a contract's chat shortcut works offline", async ({ market, open }) => {
  const [client, freelancer] = await Promise.all([market.client(), market.freelancer()]);
  const job = await postJob(client);
  await hire(client, job, freelancer);
  const chat = await startChat(market, { client, freelancer, jobId: job.id });
  await chat.client.say('The brief is in your inbox.');
  const ama = withChat(await open(freelancer, `messages/${chat.id}`));
  await expect(ama.bubble('The brief')).toBeVisible();
  await ama.tap('Back');
  await ama.tab('Contracts').click();
  await ama.tap(/Logo redesign/);

  await ama.setOffline(true);
  await expect(ama.alert('Offline')).toBeVisible();
  await ama.tap('Message');

  await expect(ama.bubble('The brief')).toBeVisible();
});

test('a sheet closes when the other side takes its move away', async ({ market, open }) => {
  const { client, freelancer, job } = await aboutToInvite(market);
  const contract = await hire(client, job, freelancer);
  const dan = await open(client, `contracts/${contract.id}`);
  await dan.within('First sketches').tap('Fund');
  await expect(dan.button('Pay $100')).toBeVisible();

  await freelancer.post(`/contracts/${contract.id}/end`);

  await expect(dan.dialog()).toBeHidden();
  await dan.sees('Ended');
});

test('the offer form leads to the offer that is already waiting', async ({ market, open }) => {
  const { client, freelancer, job } = await aboutToInvite(market);
  await sendOffer(client, job, freelancer);
  const dan = await open(client, `jobs/${job.id}/offer/${freelancer.id}`);

  await dan.sees('This freelancer already has your offer');
  await expect(dan.button('Send offer')).toBeDisabled();
  await dan.tap('View offer');
  await dan.sees('Offer sent');
});

test('one "Try again" brings back the invitations along with the jobs', async ({
  market,
  open,
}) => {
  const { freelancer } = await invited(market);
  const ama = await open(freelancer, 'favicon.ico');
  await ama.page.clock.install();
  await ama.page.route(/\/(jobs|invitations)(\?|$)/, (route) => route.fulfill({ status: 503 }));
  await ama.page.goto(`${market.url}/app/`);
  await ama.sees("That didn't load");

  // Time stops short of the app's own next attempt.
  await ama.page.clock.pauseAt((await ama.page.evaluate(() => Date.now())) + 3 * SECOND);
  await ama.page.unrouteAll();
  const invitations = ama.page.waitForResponse(/\/invitations\?status=live/);
  await ama.tap('Try again');
  expect((await invitations).ok()).toBe(true);
});

test('invitations that failed to load appear by themselves', async ({ market, open }) => {
  const { freelancer } = await invited(market);
  const ama = await open(freelancer, 'favicon.ico');
  await ama.page.clock.install();
  await ama.page.route(/\/(jobs|invitations)(\?|$)/, (route) => route.fulfill({ status: 503 }));
  await ama.page.goto(`${market.url}/app/`);
  await ama.sees("That didn't load");

  await ama.page.unrouteAll();
  await ama.page.clock.fastForward(15 * SECOND);

  await expect(ama.button(/Logo redesign.* left/)).toBeVisible();
});

test('the conversation stays at its end while ten mixed files go out', async ({ market, open }) => {
  const chat = await startChat(market);
  const [tall, wide] = await Promise.all([png(400, 600), png(600, 400)]);
  for (const file of [
    ['Brief.pdf', pdf()],
    ['Sketch.png', wide],
  ]) {
    const { id } = await upload(chat.client, ...file);
    await chat.client.say({
      attachmentId: id,
      body: 'Here is what we have so far, to start from.',
    });
  }
  await chat.client.say('Send everything that you have, in any order that you like.');
  const ama = await openChat(open, chat.freelancer, chat.id);
  const pictures = [wide, tall, tall, tall, tall, tall, wide].map((bytes, i) => [
    `${i}.png`,
    bytes,
  ]);
  const others = { 'a.heic': HEIC, 'b.pdf': pdf(), 'c.heic': HEIC };
  await attach(ama, 'Attach a file', { ...Object.fromEntries(pictures), ...others });
  await ama.sees('10 files');

  await ama.tap('Send');

  await expect.poll(async () => (await chat.client.conversation()).lastSeq).toBe(13);
  await expect(ama.text(/^Sent$/)).toBeInViewport();
  await expect(ama.button('Go to the latest message')).toBeHidden();
});
