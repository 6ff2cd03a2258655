import { randomUUID } from 'node:crypto';
import { buildWorld } from '../../server/test/support/world.js';
import { expect, test } from './support/fixtures.js';
import { invited } from './support/invited.js';

// Each waits a second for the app's own retry, so several go side by side.
const AT_ONCE = 3;

/** For each role, the screens that load something, with words that only the loaded screen has. */
const SCREENS = {
  freelancer: ({ job, invitation, proposal, offer, contract, conversation }) => ({
    jobs: 'A fresh mark',
    proposals: 'Submitted',
    messages: 'Daniel Reed',
    contracts: '1 milestone to deliver',
    profile: 'Designer',
    'profile/edit': 'Save profile',
    'profile/alerts': 'New jobs',
    notifications: 'Mark all read',
    invitations: 'No past invitations',
    [`invitations/${invitation.id}`]: 'Daniel Reed invited you',
    [`jobs/${job.id}`]: 'Submit proposal',
    [`jobs/${job.id}/propose`]: 'Cover letter',
    [`proposals/${proposal.id}`]: 'You will be notified',
    [`offers/${offer.id}`]: 'wants to hire you',
    [`contracts/${contract.id}`]: 'Submit work',
    [`messages/${conversation.id}`]: 'Contract active',
  }),
  client: ({ job, freelancer, invitation, proposal, submitted }) => ({
    'my-jobs': 'Logo redesign',
    'profile/blocked': 'Nobody is blocked',
    [`jobs/${job.id}/edit`]: 'Save changes',
    [`jobs/${job.id}/freelancers`]: 'Ama Owusu',
    [`jobs/${job.id}/offer/${freelancer.id}`]: 'Hire Ama Owusu',
    [`jobs/${proposal.jobId}/proposals`]: 'Ama Owusu',
    [`jobs/${invitation.jobId}/invited`]: 'Not opened yet',
    [`freelancers/${freelancer.id}`]: 'No bio yet',
    [`freelancers/${freelancer.id}/invite`]: 'Send invitation',
    [`milestones/${submitted.id}`]: 'Request changes',
  }),
};

const isApi = ({ pathname }) => !/^\/(app|health|socket\.io)\b/.test(pathname);

async function throughEachState(phone, address, words) {
  const { page } = phone;
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.route(isApi, (route) => held.then(() => route.fulfill({ status: 503 })));
  await page.goto(address);
  await expect(page.getByRole('progressbar').filter({ visible: true })).toBeVisible();

  answer();
  await phone.sees('The server is having trouble');

  await phone.setOffline(true);
  await expect(phone.alert('Offline')).toBeVisible();
  // A screen finds out when it next asks, which it may already have done by itself.
  await phone.button('Try again').evaluateAll((buttons) => buttons.at(-1)?.click());
  await phone.sees('It will load when you are back online.');

  await page.unroute(isApi);
  await phone.setOffline(false);
  await phone.sees(words);
  await page.close();
}

for (const [role, screensOf] of Object.entries(SCREENS)) {
  test(`A ${role}'s screens say when they are loading, failing or offline, and recover`, async ({
    market,
    open,
  }) => {
    const world = await buildWorld(market);
    const left = Object.entries(screensOf(world));
    async function visitNext() {
      if (left.length === 0) return;
      const [path, words] = left.shift();
      // A new phone has nothing saved, and the icon's address signs it in without starting the app.
      const phone = await open(world[role], 'favicon.ico');
      await test.step(path, () => throughEachState(phone, `${market.url}/app/${path}`, words));
      await visitNext();
    }
    await Promise.all(Array.from({ length: AT_ONCE }, visitNext));
  });
}

test('On a small phone, a list that is still loading is accessible', async ({ market, open }) => {
  const small = { viewport: { width: 320, height: 568 } };
  const phone = await open(await market.client(), 'favicon.ico', small);
  await phone.page.route(isApi, () => {});
  await phone.page.goto(`${market.url}/app/my-jobs`);
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.inspect('my-jobs-loading-320');
});

test('A link to something that is gone offers the way back', async ({ market, open }) => {
  const phone = await open(await market.freelancer(), `jobs/${randomUUID()}`);
  await phone.sees('That job could not be found.');
  await phone.inspect('gone');
  await phone.tap('Go back');
  await phone.sees('Find your next job');
});

// A screen that fills a phone passes with axe for a dialog, which it spares some of its rules.
test('In a wide window, the page as a whole is accessible', async ({ market, open }) => {
  const wide = { viewport: { width: 768, height: 1024 } };
  const { freelancer, conversation } = await buildWorld(market);
  const stranger = await open(null, '', wide);
  await stranger.sees('Welcome back');
  await stranger.inspect('wide-sign-in');
  const phone = await open(freelancer, `messages/${conversation.id}`, wide);
  await phone.sees('Contract active');
  await phone.inspect('wide-conversation');
  await phone.tap('Back');
  await phone.sees('A fresh mark');
  await phone.inspect('wide-jobs');
});

test('Back stays within reach while a toast slides in', async ({ market, open }) => {
  const { client, freelancer, invitation } = await invited(market);
  const phone = await open(client, 'profile/password', { reducedMotion: 'no-preference' });
  await phone.sees('Current password');
  const watch = await phone.button('Back').evaluateHandle((back) => {
    const { x, y, width, height } = back.getBoundingClientRect();
    const seen = { covered: false };
    (function eachFrame() {
      seen.covered ||= !back.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      requestAnimationFrame(eachFrame);
    })();
    return seen;
  });

  await freelancer.post(`/invitations/${invitation.id}/accept`);
  // A trial click waits until the toast has come to rest and can be tapped.
  await phone.alert('Ama Owusu').getByRole('button').click({ trial: true });
  expect(await watch.jsonValue()).toEqual({ covered: false });
});
