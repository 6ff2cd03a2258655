import { PASSWORD } from '../../server/test/support/person.js';
import { JOB, postJob, propose } from '../../server/test/support/samples.js';
import { expect, test } from './support/fixtures.js';

const TYPED = {
  Title: JOB.title,
  Description: JOB.description,
  Skills: 'Illustrator, Branding',
  Budget: '1 200,50',
};

async function expectTypedKept(phone) {
  for (const label of ['Title', 'Description', 'Budget']) {
    await expect(phone.field(label)).toHaveValue(TYPED[label]);
  }
  await expect(phone.button('Remove Illustrator')).toBeVisible();
}

test('Acceptance check 2: a short title gets an error, and a valid job is listed as open', async ({
  open,
  market,
}) => {
  const client = await market.client();
  const phone = await open(client);
  await phone.sees('No jobs yet');
  await phone.inspect('my-jobs-empty');
  await phone.tap('Post a job');
  await expect(phone.field('Title')).toBeVisible();
  await phone.inspect('post-job');

  await phone.fill({ ...TYPED, Title: 'Log' });
  await phone.tap('Post job');
  await expect(phone.alert('The title needs at least 5 characters.')).toBeVisible();
  await phone.inspect('post-job-error');

  await phone.fill({ Title: JOB.title });
  await phone.tap('Post job');
  await expect(phone.button(/Logo redesign.*Open.*\$1,200\.50/)).toBeVisible();
  const { items } = await client.get('/me/jobs');
  expect(items).toMatchObject([{ skills: ['Illustrator', 'Branding'], singleHire: true }]);

  await phone.tap('Post a job');
  await expect(phone.field('Title')).toHaveValue('');
});

test('a job counts proposals live, and can be edited and closed', async ({ open, market }) => {
  const [client, freelancer] = [await market.client(), await market.freelancer()];
  await postJob(client, { title: 'Shop checkout', budgetType: 'hourly', budget: '45' });
  const job = await postJob(client);
  const [phone, theirs] = [await open(client), await open(freelancer, `jobs/${job.id}`)];
  await phone.sees('0 proposals');
  await propose(freelancer, job);
  await phone.sees('1 proposal');
  await phone.inspect('my-jobs');

  await phone.tap(/Logo redesign.*Open/);
  await expect(phone.button(/View proposals/)).toBeVisible();
  await phone.inspect('own-job');
  await phone.tap('Edit');
  await expect(phone.radio('Hourly')).toBeDisabled();
  await phone.fill({ Title: 'Logo and labels', Budget: '450' });
  await phone.inspect('edit-job');
  await phone.tap('Save changes');
  await expect(phone.heading('Logo and labels')).toBeVisible();
  await phone.sees('$450');

  await phone.tap('Close');
  await phone.sees('Close this job?');
  await phone.inspect('close-job');
  await phone.tap('Close job');
  await phone.sees('Closed');
  await expect(phone.button('Invite freelancers')).toBeHidden();
  await phone.inspect('own-job-closed');
  await phone.tap('Back');
  await expect(phone.button(/Logo and labels.*Closed/)).toBeVisible();

  await theirs.sees('Closed');
  await expect(theirs.button('Submit proposal')).toBeDisabled();
  await theirs.inspect('job-closed');
});

test('leaving a half-written job asks first, and Discard forgets it', async ({ open, market }) => {
  const phone = await open(await market.client(), 'post-job');
  await phone.fill(TYPED);
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await expectTypedKept(phone);

  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.tap('Post your first job');
  await expect(phone.field('Title')).toHaveValue('');
});

test('a half-written job outlasts an ended session and a restart', async ({ open, market }) => {
  const client = await market.client();
  const phone = await open(client, 'post-job');
  await phone.fill(TYPED);
  await client.post('/auth/sign-out');
  await phone.sees('Your session has ended');
  await phone.fill({ Email: client.email, Password: PASSWORD });
  await phone.tap('Sign in');
  await expect(phone.button('Sign in')).toBeHidden();
  await phone.page.goto(`${market.url}/app/post-job`);
  await expectTypedKept(phone);
  await phone.tap('Post job');
  await expect(phone.button(/Logo redesign.*Open/)).toBeVisible();
});

test('being offline, a server error and a timeout all keep what was typed', async ({
  open,
  market,
}) => {
  const client = await market.client();
  const phone = await open(client, 'post-job');
  await phone.fill(TYPED);
  await phone.setOffline(true);
  await expect(phone.button('Post job')).toBeDisabled();
  await phone.inspect('post-job-offline');
  await phone.setOffline(false);

  await phone.page.route('**/jobs', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await phone.tap('Post job');
  await expect(phone.alert('The server is having trouble')).toBeVisible();
  await expectTypedKept(phone);

  await phone.page.route('**/jobs', () => {}, { times: 1 });
  await phone.tap('Post job');
  await expect(phone.alert('The server took too long')).toBeVisible({ timeout: 30_000 });
  await expectTypedKept(phone);
  await phone.inspect('post-job-timeout');

  await phone.tap('Post job');
  await expect(phone.button(/Logo redesign.*Open/)).toBeVisible();
  expect((await client.get('/me/jobs')).items).toHaveLength(1);
});

test('My Jobs and each job in it read from the phone after a restart with no server', async ({
  open,
  market,
}) => {
  const client = await market.client();
  await postJob(client);
  const phone = await open(client);
  await phone.sees(JOB.title);
  await phone.page.waitForFunction(
    (title) => JSON.stringify(localStorage).includes(title),
    JOB.title,
  );
  await phone.page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await phone.page.reload();
  await phone.tap(/Logo redesign/);
  await phone.sees(JOB.description);
});
