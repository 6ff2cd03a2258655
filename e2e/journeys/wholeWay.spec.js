import { PASSWORD } from '../../server/test/support/person.js';
import { COVER_LETTER, JOB } from '../../server/test/support/samples.js';
import { expect, test } from './support/fixtures.js';
import { signUp } from './support/signUp.js';

async function deleteAccount(phone) {
  await phone.tab('Profile').click();
  await phone.tap('Delete account');
  await phone.fill({ 'Your password': PASSWORD });
  await phone.tap('Delete my account');
}

test('two people go from sign-up to a paid contract to deleting both accounts, by the screens alone', async ({
  open,
}) => {
  test.slow();
  const dan = await signUp(await open(), 'Client', 'Daniel Reed');
  await dan.tap('Post a job');
  await dan.fill({
    Title: JOB.title,
    Description: JOB.description,
    Skills: 'Branding',
    Budget: '300',
  });
  await dan.tap('Post job');
  await dan.tap(/Logo redesign.*Open/);

  const ama = await signUp(await open(), 'Freelancer', 'Ama Owusu');
  await ama.tap(/Logo redesign/);
  await ama.tap('Submit proposal');
  await ama.fill({ 'Cover letter': COVER_LETTER, 'Your bid': '280' });
  await ama.tap('Send proposal');
  await ama.sees('Submitted');

  await dan.tap(/^View proposals/);
  await dan.tap(/Ama Owusu.*\$280/);
  await dan.tap('Hire');
  await expect(dan.field('Total')).toHaveValue('280.00');
  await dan.fill({ Title: 'Logo files' });
  await dan.tap('Send offer');

  await ama.tap(/New offer/);
  await ama.tap('Accept');
  await dan.tap('View contract');
  await dan.tap('Fund');
  await dan.tap('Pay $280');

  await ama.tap('Submit work');
  await ama.tap('Submit for review');
  await ama.tap('Message');
  await ama.say('The files are ready.');
  await ama.tap('Back');
  await dan.tap('Message');
  await expect(dan.bubble('The files are ready.')).toBeVisible();
  await dan.tap('Back');
  await dan.tap('Approve');
  await dan.tap('Release $280');
  await ama.sees(/^Released$/);

  await ama.tap('Back');
  await deleteAccount(ama);
  await ama.sees('A contract is still active');
  await ama.tap('View contracts');
  await ama.tap(/Logo redesign.*Active/);
  await ama.tap('End contract');
  await ama.tap('End it');
  await dan.sees(/^Ended$/);
  await ama.tap('Back');
  await deleteAccount(ama);
  await expect(ama.heading('Welcome back')).toBeVisible();

  // The contract, the proposal, the job's proposals and the job are open on his phone.
  for (let depth = 4; depth > 0; depth--) await dan.tap('Back');
  await dan.tab('Contracts').click();
  await expect(dan.button(/Logo redesign.*Ended.*Deleted user/)).toBeVisible();
  await deleteAccount(dan);
  await expect(dan.heading('Welcome back')).toBeVisible();
});
