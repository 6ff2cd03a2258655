import { pdf, png } from '../../server/test/support/files.js';
import { PASSWORD } from '../../server/test/support/person.js';
import { COVER_LETTER, JOB } from '../../server/test/support/samples.js';
import { attach, expectPicture, save } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { signUp } from './support/signUp.js';

const WAITING_INVITATION = /Logo redesign.* left/;

test('a client invites, a freelancer answers, and they chat with a screenshot and a PDF', async ({
  open,
}) => {
  test.slow();
  const daniel = await signUp(await open(), 'Client', 'Daniel Reed');
  const ama = await signUp(await open(), 'Freelancer', 'Ama Owusu');

  await test.step('she fills in her profile, signs out and signs in again', async () => {
    await ama.tap(/^Fill in your profile/);
    await ama.fill({ Title: 'Brand designer', Skills: 'Branding, Illustrator' });
    await ama.tap('Save profile');
    await ama.tab('Profile').click();
    await ama.tap(/^Sign out/);
    await ama.tap('Sign out');
    await ama.fill({ Email: 'freelancer@example.com', Password: PASSWORD });
    await ama.tap('Sign in');
    await ama.sees('No jobs match. Try fewer filters.');
  });

  await test.step('he posts a job, finds her and invites her', async () => {
    await daniel.tap('Post your first job');
    await daniel.fill({
      Title: JOB.title,
      Description: JOB.description,
      Skills: JOB.skills.join(', '),
      Budget: JOB.budget,
    });
    await daniel.tap('Post job');
    await daniel.tap(/Logo redesign.*Open/);
    await daniel.tap('Invite freelancers');
    await daniel.fill({ 'Name, title or skill': 'brand' });
    await daniel.sees('2 of 3 skills');
    await daniel.tap('Invite Ama Owusu');
    await daniel.fill({ Message: 'We loved your labels for Hill Farm.' });
    await daniel.tap('Send invitation');
    await daniel.tap('Invited (1)');
  });

  await test.step('she rejects it with a reason and her price, and he reads both', async () => {
    await expect(ama.tab('Jobs, 1 waiting')).toBeVisible();
    await ama.tap(WAITING_INVITATION);
    await ama.sees('We loved your labels for Hill Farm.');
    await ama.tap('Reject');
    await ama.radio('Budget too low').click();
    await ama.fill({ 'I would do it for (optional)': '450' });
    await ama.tap('Reject invitation');
    await ama.tap('Find other jobs');

    await expect(daniel.alert('Ama Owusu rejected your invitation')).toBeVisible();
    await expect(daniel.button(/Rejected.*Budget too low.*\$450/)).toBeVisible();
  });

  await test.step('he invites her again, and she accepts into the proposal form', async () => {
    await daniel.tap('Invite again at $450');
    await ama.tap(WAITING_INVITATION);
    await ama.tap('Accept');
    await expect(daniel.alert('Ama Owusu accepted your invitation')).toBeVisible();
    await expect(ama.field('Your bid')).toHaveValue('450');
    await ama.fill({ 'Cover letter': COVER_LETTER });
    await ama.tap('Send proposal');
    await expect(ama.button(/Logo redesign.*\$450.*Submitted/)).toBeVisible();

    await daniel.tap(/Ama Owusu.*Proposal sent/);
    await daniel.sees(COVER_LETTER);
  });

  await test.step('they chat', async () => {
    await daniel.tap('Message');
    await daniel.say('Could I see one of those marks?');
    await expect(ama.tab('Messages, 1 waiting')).toBeVisible();
    await ama.tab('Messages').click();
    await ama.tap(/^Daniel Reed.*Could I see one.*1 unread/);
    await expect(ama.bubble('Could I see one')).toBeVisible();
    await expect(daniel.ticks('Could I see one', 'Seen')).toBeVisible();
  });

  await test.step('he opens her screenshot, and she opens his PDF', async () => {
    await attach(ama, 'Attach a photo', { 'Screenshot.png': await png(1170, 2532) });
    await ama.sees('Screenshot.png');
    await ama.say('This one is from last spring.');
    await expect(daniel.bubble('from last spring')).toBeVisible();
    await daniel.tap('Open image Screenshot.png');
    await expectPicture(daniel.dialog(), 1170, 2532);
    await daniel.tap('Close image');

    await attach(daniel, 'Attach a file', { 'Brief.pdf': pdf() });
    await daniel.sees('Brief.pdf');
    await daniel.tap('Send');
    await ama.tap(/^Save or share Brief\.pdf/);
    expect(await save(ama)).toEqual({ name: 'Brief.pdf', bytes: pdf() });
  });
});
