import { PASSWORD } from '../../server/test/support/person.js';
import { COVER_LETTER, JOB, postJob, propose } from '../../server/test/support/samples.js';
import { expect, test } from './support/fixtures.js';

const EMPTY = 'No jobs match. Try fewer filters.';
const SHOP = { title: 'Shop checkout', skills: ['React'], budgetType: 'hourly', budget: '45' };
const MENU = { title: 'Café menu', skills: ['Typography'], budget: '80' };
const LONG = {
  title: 'A very long title '.repeat(6).slice(0, 100),
  description: `${'What we need, at some length. '.repeat(30)}\n\nThe last line.`,
  skills: ['W'.repeat(50), ...'One Two Three Four Five Six Seven Eight Nine'.split(' ')],
  budget: '9999999.99',
};

/** Waits until, of these jobs, exactly those `shown` are listed. */
async function expectListed(phone, shown) {
  for (const job of [JOB, SHOP, MENU]) {
    await expect(phone.text(job.title)).toHaveCount(shown.includes(job) ? 1 : 0);
  }
}

async function postThree(market) {
  const client = await market.client();
  for (const job of [MENU, SHOP, JOB]) await postJob(client, job);
  return client;
}

test('Acceptance check 1: a new freelancer sees an empty Jobs tab', async ({ open }) => {
  const phone = await open(null, 'sign-up');
  await phone.radio(/Freelancer/).click();
  await phone.fill({ 'Your name': 'Ama Owusu', Email: 'ama@example.com', Password: PASSWORD });
  await phone.tap('Create account');
  await expect(phone.tab('Jobs')).toHaveAttribute('aria-selected', 'true');
  await phone.sees(EMPTY);
  await phone.sees('Fill in your profile');
  await phone.inspect('jobs-empty');
});

test('Acceptance check 3: a search for "logo" lists "Logo redesign"', async ({ open, market }) => {
  await postThree(market);
  const phone = await open(await market.freelancer({ skills: ['Typography'] }));
  await expectListed(phone, [JOB, SHOP, MENU]);
  await phone.inspect('jobs');

  await phone.fill({ 'Search jobs': 'logo' });
  await expectListed(phone, [JOB]);
  await phone.tap(/Logo redesign/);
  for (const text of [JOB.description, 'Branding', 'Fixed price', '$300', 'Posted on']) {
    await phone.sees(text);
  }
  await expect(phone.button('Submit proposal')).toBeEnabled();
  await phone.inspect('job');
});

test('filters combine, come off one by one, and clear from the empty state', async ({
  open,
  market,
}) => {
  await postThree(market);
  const phone = await open(await market.freelancer({ skills: ['Typography', 'Ink'] }));
  await phone.page.getByRole('checkbox', { name: 'Fixed price' }).click();
  await expectListed(phone, [JOB, MENU]);

  await phone.tap('Filters');
  await phone.fill({ 'Minimum budget': '1,234' });
  await phone.radio('Typography').click();
  await phone.tap('Show jobs');
  await expect(phone.alert('thousands or decimals')).toBeVisible();
  await phone.inspect('jobs-filter-sheet');
  await phone.fill({ 'Minimum budget': '100' });
  await phone.tap('Show jobs');
  await expectListed(phone, [JOB]);
  await phone.inspect('jobs-filtered');

  await phone.tap('Remove the filter From $100');
  await expectListed(phone, [JOB, MENU]);
  await phone.fill({ 'Search jobs': 'checkout' });
  await phone.sees(EMPTY);
  await phone.inspect('jobs-no-match');
  await phone.tap('Clear search and filters');
  await expectListed(phone, [JOB, SHOP, MENU]);
});

test('the feed scrolls on to older pages, and keeps its place behind a job', async ({
  open,
  market,
}) => {
  const client = await market.client();
  for (let i = 1; i <= 45; i++) await postJob(client, { title: `Job number ${i}.` });
  const phone = await open(await market.freelancer());
  await phone.text('Job number 45.').hover();
  const oldest = phone.button(/Job number 1\./);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldest.click();
  await phone.tap('Back');
  await expect(oldest).toBeInViewport();
});

test('a job at every limit reads whole on a small phone', async ({ open, market }) => {
  const client = await market.client({ displayName: 'Wolfeschlegelsteinhausen '.repeat(2) });
  await postJob(client, LONG);
  const small = { viewport: { width: 320, height: 640 } };
  for (const person of [await market.freelancer({ skills: ['Nine'] }), client]) {
    const phone = await open(person, '', small);
    await phone.sees('$9,999,999.99');
    await phone.inspect(`jobs-long-${person.role}`);
    await phone.tap(/A very long title/);
    await phone.sees('The last line.');
    await phone.inspect(`job-long-${person.role}`);
  }
});

test('offline, the lists and a job show what was last seen, and a search says it cannot', async ({
  open,
  market,
}) => {
  await postJob(await postThree(market), LONG);
  const phone = await open(await market.freelancer({ title: 'Designer' }));
  await phone.sees(JOB.title);
  await phone.setOffline(true);
  await expect(phone.alert('Offline')).toBeVisible();
  await phone.inspect('jobs-offline');

  await phone.tap(/A very long title/);
  await phone.sees('The rest will load when you are back online.');
  await expect(phone.button('Submit proposal')).toBeDisabled();
  await phone.inspect('job-offline');
  await phone.tap('Back');

  await phone.fill({ 'Search jobs': 'logo' });
  await phone.sees('Not saved on this device');
  await phone.setOffline(false);
  await phone.sees(JOB.title);
  await expectListed(phone, [JOB]);
});

test('a feed that fails to load says so, and loads on a second try', async ({ open, market }) => {
  await postThree(market);
  const phone = await open(await market.freelancer({ title: 'Designer' }));
  await phone.sees(JOB.title);
  await phone.page.route('**/jobs?q=*', (route) => route.fulfill({ status: 502 }));
  await phone.fill({ 'Search jobs': 'logo' });
  await phone.sees("That didn't load");
  await phone.inspect('jobs-error');
  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await expectListed(phone, [JOB]);
});

test('a job says when it has been applied to', async ({ open, market }) => {
  const job = await postJob(await market.client());
  const freelancer = await market.freelancer();
  await propose(freelancer, job);
  const phone = await open(freelancer, `jobs/${job.id}`);
  await expect(phone.button('Submit proposal')).toBeDisabled();
  await phone.inspect('job-applied');
  await phone.tap('View your proposal');
  await phone.sees(COVER_LETTER);
});
