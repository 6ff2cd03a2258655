import { PASSWORD } from '../../server/test/support/person.js';
import { expect, test } from './support/fixtures.js';
import { invited } from './support/invited.js';

const PENDING = 'Accept to write a proposal, or reject it.';

async function signIn(phone, { email }) {
  await phone.fill({ Email: email, Password: PASSWORD });
  await phone.tap('Sign in');
}

test('sign-up shows each problem beside its field, then opens the tabs of that role', async ({
  open,
  market,
}) => {
  const { email: taken } = await market.client();
  const phone = await open();
  await expect(phone.heading('Welcome back')).toBeVisible();
  await phone.inspect('sign-in');

  await phone.tap('Sign up');
  await phone.fill({ Email: 'ama', Password: 'short' });
  await phone.tap('Create account');
  for (const problem of [
    'Choose freelancer or client',
    'Your name is required',
    'Enter an email address',
    'at least 8',
  ]) {
    await expect(phone.alert(problem)).toBeVisible();
  }
  await phone.inspect('sign-up-errors');

  await phone.radio(/Client/).click();
  await phone.fill({ 'Your name': 'Dana', Email: taken.toUpperCase(), Password: PASSWORD });
  await phone.tap('Create account');
  await expect(phone.alert('already has an account')).toBeVisible();
  await phone.inspect('sign-up');

  await phone.fill({ Email: 'dana@example.com' });
  await phone.tap('Create account');
  await expect(phone.page.getByRole('tab')).toHaveText([
    /My Jobs/,
    /Messages/,
    /Contracts/,
    /Profile/,
  ]);
});

test('sign-in forgives case and spaces, and lasts through a restart', async ({ open, market }) => {
  const { email } = await market.freelancer();
  const phone = await open();
  await phone.fill({ Email: `${email.toUpperCase()} `, Password: 'not the password' });
  await phone.tap('Sign in');
  await expect(phone.alert('do not match')).toBeVisible();

  await phone.fill({ Password: PASSWORD });
  await phone.field('Password').press('Enter');
  await phone.tab('Proposals').click();
  await phone.page.reload();
  await expect(phone.tab('Proposals')).toHaveAttribute('aria-selected', 'true');
});

test('an unreachable server shows a toast and keeps what was typed', async ({ open }) => {
  const phone = await open();
  await phone.fill({ Email: 'ama@example.com', Password: PASSWORD });
  await phone.setOffline(true);
  await phone.tap('Sign in');
  await expect(phone.alert("Can't reach the server")).toBeVisible();
  await expect(phone.field('Password')).toHaveValue(PASSWORD);
  await phone.inspect('sign-in-unreachable');
});

test('the Offline banner comes and goes with the connection', async ({ open, market }) => {
  const phone = await open(await market.freelancer());
  await expect(phone.tab('Jobs')).toBeVisible();
  await phone.setOffline(true);
  await expect(phone.alert('Offline')).toBeVisible();
  await phone.inspect('offline');
  await phone.setOffline(false);
  await expect(phone.alert('Offline')).toBeHidden();
});

test('a server that answers is not called offline while the socket is down', async ({
  open,
  market,
}) => {
  const { freelancer, job } = await invited(market);
  const phone = await open(freelancer, 'profile');
  await expect(phone.tab('Jobs')).toBeVisible();
  await phone.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await Promise.all([phone.page.waitForResponse('**/health'), phone.page.reload()]);
  await phone.tab('Jobs').click();
  await phone.sees(job.description);
  await expect(phone.alert('Offline')).toBeHidden();
});

test('a link waits for sign-in, through a reload, and a sign-out drops it', async ({
  open,
  market,
}) => {
  const { client, freelancer, invitation } = await invited(market);
  const phone = await open(null, `invitations/${invitation.id}`);
  await phone.tap('Sign up');
  await phone.sees('Create your account');
  await phone.page.reload();
  await signIn(phone, freelancer);
  await phone.sees(PENDING);

  await phone.tap('Back');
  await phone.tab('Profile').click();
  await phone.tap(/^Sign out/);
  await phone.dialog().getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.page).toHaveURL(/sign-in$/);
  await signIn(phone, client);
  await expect(phone.tab('My Jobs')).toHaveAttribute('aria-selected', 'true');
});

test('a link outlasts a saved session that turns out to have ended', async ({ open, market }) => {
  const { freelancer, invitation } = await invited(market);
  await freelancer.post('/auth/sign-out');
  const phone = await open(freelancer, `invitations/${invitation.id}`);
  await phone.sees('Your session has ended');
  await signIn(phone, freelancer);
  await phone.sees(PENDING);
});

test('a session that ends elsewhere returns to Sign in', async ({ open, market }) => {
  const freelancer = await market.freelancer();
  const phone = await open(freelancer);
  await expect(phone.tab('Jobs')).toBeVisible();
  await freelancer.post('/auth/sign-out');
  await phone.sees('Your session has ended');
  await phone.inspect('session-ended');
});
