import { DAY, HOUR } from '@freelancer-client-work/rules';
import { expect, test } from './support/fixtures.js';
import { aboutToInvite, invited } from './support/invited.js';

const card = /Logo redesign.* left/;

test('Acceptance check 5: a client invites, the freelancer rejects in four taps, and the client is told', async ({
  open,
  market,
}) => {
  const { client, freelancer, job } = await aboutToInvite(market);
  await market.freelancer({ displayName: 'Kofi Mensah', title: 'Copywriter', skills: ['SEO'] });
  const ama = await open(freelancer);
  const daniel = await open(client, `jobs/${job.id}`);

  await daniel.tap('Invite freelancers');
  await expect(daniel.button(/^Invite (Ama|Kofi)/)).toHaveCount(2);
  await daniel.sees('2 of 3 skills');
  await daniel.inspect('find-freelancers');
  await daniel.tap(/Ama Owusu.*Brand and packaging/);
  await daniel.sees('Ten years of marks');
  await daniel.inspect('freelancer-profile');
  await daniel.tap('Invite to job');
  await expect(daniel.field('Message')).toHaveValue(/^Hi Ama Owusu/);
  await daniel.inspect('invite-form');
  await daniel.fill({ Message: 'We loved your labels for Hill Farm.' });
  await daniel.tap('Send invitation');
  await daniel.tap('Invited (1)');
  await daniel.sees('Not opened yet');

  await expect(ama.alert('Daniel Reed invited you to a job')).toBeVisible();
  await expect(ama.tab('Jobs, 1 waiting')).toBeVisible();
  await expect(ama.button('Notifications, 1 unread')).toBeVisible();
  await ama.inspect('invitation-banner');
  await expect(ama.alert('invited you')).toBeHidden();
  await ama.inspect('jobs-invited');

  await ama.tap(card);
  for (const fact of ['We loved your labels', '14 days', '2 of 3', '1 job posted', '0 hires'])
    await ama.sees(fact);
  await ama.inspect('invitation-pending');
  await expect(daniel.text(/^Seen$/)).toBeVisible();
  await daniel.inspect('invited-seen');

  await ama.tap('Reject');
  await ama.sees('Daniel Reed will read the reason');
  await ama.radio('Not my skills').click();
  await ama.inspect('reject-sheet');
  await ama.tap('Reject invitation');
  await ama.sees('You rejected this invitation');
  await ama.inspect('invitation-rejected');

  await expect(daniel.alert('Ama Owusu rejected your invitation')).toContainText('Not my skills');
  await expect(daniel.button(/Ama Owusu.*Rejected.*Not my skills/)).toBeVisible();
  await expect(daniel.button(/Invite again/)).toBeHidden();
  await daniel.tap('Notifications, 1 unread');
  await daniel.tap(/^Unread\. Ama Owusu rejected your invitation/);
  await daniel.sees('Ama Owusu rejected this invitation');

  await ama.tap('Find other jobs');
  await expect(ama.tab('Jobs$')).toBeVisible();
  await ama.inspect('jobs-past-only');
  await ama.tap('Past invitations');
  await expect(ama.button(/Logo redesign.*Rejected/)).toBeVisible();
});

test('a rejection names a price, which the client takes up in one tap', async ({
  open,
  market,
}) => {
  const { client, freelancer, job, invitation } = await invited(market);
  const daniel = await open(client, `jobs/${job.id}/invited`);
  const ama = await open(freelancer, `invitations/${invitation.id}`);

  await ama.tap('Reject');
  await ama.radio('Budget too low').click();
  await ama.fill({
    'I would do it for (optional)': '1,234',
    'Note (optional)': 'A guide takes a day.',
  });
  await ama.tap('Reject invitation');
  await expect(ama.alert('could mean thousands or decimals')).toBeVisible();
  await ama.fill({ 'I would do it for (optional)': '450,50' });
  await ama.inspect('reject-terms');

  await ama.tap('Close');
  await ama.tap('Reject');
  await expect(ama.field('Note (optional)')).toHaveValue('A guide takes a day.');
  await ama.tap('Reject invitation');

  await expect(daniel.alert('I would do it for $450.50')).toBeVisible();
  await expect(daniel.button('Invite again at $450.50')).toBeVisible();
  await daniel.inspect('invited-terms');
  await daniel.tap('Invite again at $450.50');
  await daniel.sees('Offered $450.50');
  await expect(daniel.button(/Invite again/)).toBeHidden();

  await ama.alert('invited you').click();
  await ama.sees('$450.50 works for me');
  await ama.inspect('invitation-offered');
  await ama.tap('Accept');
  await expect(ama.field('Your bid')).toHaveValue('450.50');
});

test('a rejection names a day, which is the same day for the client in any time zone', async ({
  open,
  market,
}) => {
  const { client, freelancer, invitation } = await invited(market);
  const path = `invitations/${invitation.id}`;
  const daniel = await open(client, path, { timezoneId: 'America/Los_Angeles' });
  const ama = await open(freelancer, path, { timezoneId: 'Pacific/Auckland' });
  await daniel.sees('Ama Owusu has seen it');
  await daniel.inspect('sent-seen');

  await ama.tap('Reject');
  await ama.radio('Budget too low').click();
  await ama.fill({ 'I would do it for (optional)': '450' });
  await ama.radio('No time right now').click();
  await ama.fill({ 'Free from (optional)': '2099-03-15' });
  await ama.inspect('reject-date');
  await ama.tap('Reject invitation');

  await daniel.sees('Free from 15 March 2099');
  await daniel.inspect('sent-rejected');
  await daniel.tap('Invite again for 15 March 2099');
  await daniel.sees('Starting on 15 March 2099 works for me');
});

test('a withdrawal shows on the open invitation, even under the reject sheet', async ({
  open,
  market,
}) => {
  const { client, freelancer, job, invitation } = await invited(market);
  const ama = await open(freelancer, `invitations/${invitation.id}`);
  const daniel = await open(client, `jobs/${job.id}/invited`);
  await ama.tap('Reject');

  await daniel.tap('Withdraw');
  await daniel.inspect('withdraw-question');
  await daniel.tap('Keep it');
  await daniel.tap('Withdraw');
  await daniel.tap('Withdraw invitation');
  await daniel.sees('Withdrawn');

  await ama.sees('Daniel Reed withdrew this invitation');
  await expect(ama.button(/^(Accept|Reject)/)).toHaveCount(0);
  await expect(ama.button('Notifications')).toBeVisible();
  await ama.inspect('invitation-withdrawn');

  await daniel.tap('Invite again');
  await daniel.tap('Send invitation');
  await daniel.sees('Not opened yet');
  await expect(ama.alert('invited you')).toBeVisible();
});

test('an invitation is reminded of, then expires on both screens', async ({ open, market }) => {
  const { client, freelancer, invitation } = await invited(market);
  const daniel = await open(client, `invitations/${invitation.id}`);
  const ama = await open(freelancer);
  await daniel.sees('Waiting for Ama Owusu');
  await daniel.inspect('sent-pending');
  await expect(ama.button('Notifications, 1 unread')).toBeVisible();

  market.clock.advance(12 * DAY + HOUR);
  await ama.page.clock.setSystemTime(market.clock.now());
  await market.sweep();
  await ama.alert("Daniel Reed's invitation expires soon").click();
  await ama.sees('47 hours');

  market.clock.advance(2 * DAY);
  await market.sweep();
  await ama.sees('This invitation has expired');
  await expect(ama.button('Accept')).toBeHidden();
  await ama.inspect('invitation-expired');
  await daniel.sees('This invitation has expired');
  await expect(daniel.button('Invite again')).toBeVisible();
  await daniel.inspect('sent-expired');
});

test('offline, an invitation reads from the cache and cannot be answered', async ({
  open,
  market,
}) => {
  const { client, freelancer, job } = await invited(market);
  const daniel = await open(client, `jobs/${job.id}/invited`);
  const ama = await open(freelancer);
  await expect(ama.button(card)).toBeVisible();
  await ama.setOffline(true);
  await expect(ama.alert('Offline')).toBeVisible();

  await ama.tap(card);
  for (const text of ['Your packaging work', 'A fresh mark', 'You need a connection to answer.'])
    await ama.sees(text);
  for (const name of ['Accept', 'Reject']) await expect(ama.button(name)).toBeDisabled();
  await ama.inspect('invitation-offline');
  await daniel.sees('Not opened yet');

  await ama.setOffline(false);
  await expect(daniel.text(/^Seen$/)).toBeVisible();
  await ama.tap('Accept');
  await daniel.sees('A proposal is on its way');
});

test('an answer that comes too late says why, and the screen shows the true state', async ({
  open,
  market,
}) => {
  const { freelancer, invitation } = await invited(market);
  const ama = await open(freelancer, `invitations/${invitation.id}`);
  await expect.poll(async () => (await freelancer.get('/notifications')).unreadCount).toBe(0);
  await ama.page.route('**/accept', (route) => {
    market.clock.advance(14 * DAY);
    return route.continue();
  });
  await ama.tap('Accept');
  await expect(ama.alert('This invitation has expired.')).toBeVisible();
  await expect(ama.button('Apply anyway')).toBeVisible();
});

test('"Ask a question" opens the conversation and leaves the invitation pending', async ({
  open,
  market,
}) => {
  const { freelancer, job, invitation } = await invited(market);
  const ama = await open(freelancer, `invitations/${invitation.id}`);
  await ama.tap('Ask a question');
  await expect(ama.page).toHaveURL(/\/messages\/.+/);
  const conversation = await freelancer.get(`/conversations/${ama.page.url().split('/').at(-1)}`);
  expect(conversation.job.id).toBe(job.id);
  expect(conversation.deal).toEqual({ type: 'invitation', id: invitation.id, status: 'pending' });
});
