import { DAY } from '@freelancer-client-work/rules';
import { invite, postJob, propose } from '../../server/test/support/samples.js';
import { expect, test } from './support/fixtures.js';
import { aboutToInvite, invited } from './support/invited.js';

test('invitations head the Jobs tab, soonest to expire first, whatever the search says', async ({
  open,
  market,
}) => {
  const { client, freelancer } = await invited(market);
  for (const title of ['Second job', 'Third job', 'Fourth job']) {
    market.clock.advance(DAY);
    await invite(client, await postJob(client, { title }), freelancer);
  }
  const ama = await open(freelancer);
  await expect(ama.tab('Jobs, 4 waiting')).toBeVisible();
  await ama.inspect('jobs-many-invitations');
  await ama.fill({ 'Search jobs': 'plumbing' });
  await ama.sees('No jobs match');
  await ama.tap('Show 2 more');
  await expect(ama.button(/days left/)).toHaveText([/Logo/, /Second/, /Third/, /Fourth/]);
});

test('the Invited list shows where each person stands', async ({ open, market }) => {
  const { client, job } = await aboutToInvite(market);
  const answer =
    (move) =>
    (person, { id }) =>
      person.post(`/invitations/${id}/${move}`);
  const stages = {
    Withdrawn: ['Tomás Silva', (_, sent) => answer('withdraw')(client, sent)],
    Rejected: ['Noor Haddad', answer('reject')],
    'Proposal sent': ['Mei Tanaka', (person) => propose(person, job)],
    Accepted: ['Kofi Mensah', answer('accept')],
    Sent: ['Ingrid Berg', () => {}],
  };
  const daniel = await open(client, `jobs/${job.id}/invited`, {
    viewport: { width: 390, height: 1100 },
  });
  await daniel.sees('Nobody invited yet');
  await daniel.inspect('invited-empty');

  for (const [stage, [displayName, reach]] of Object.entries(stages)) {
    const person = await market.freelancer({ displayName });
    await reach(person, await invite(client, job, person));
    await expect(daniel.button(new RegExp(`${displayName}.*${stage}`))).toBeVisible();
  }
  await daniel.sees('No reason given.');
  await daniel.inspect('invited-stages');

  await daniel.tap('Invite freelancers');
  for (const standing of ['Applied', 'Not available']) await daniel.sees(standing);
  await expect(daniel.button('Invite Ingrid Berg')).toBeHidden();
  await daniel.fill({ 'Name, title or skill': 'tomas' });
  await expect(daniel.button(/^Invite /)).toHaveCount(1);
  await daniel.fill({ 'Name, title or skill': 'plumbing' });
  await daniel.sees('Nobody matches');
});

test('inviting from a profile offers Post Job, then picks among the open jobs', async ({
  open,
  market,
}) => {
  const [client, freelancer] = await Promise.all([market.client(), market.freelancer()]);
  const daniel = await open(client, `freelancers/${freelancer.id}`);
  await daniel.sees('No bio yet');
  await daniel.inspect('freelancer-profile-empty');
  await daniel.tap('Invite to job');
  await expect(daniel.button('Post a job')).toBeVisible();
  await daniel.inspect('invite-no-job');

  const taken = await postJob(client);
  await invite(client, taken, freelancer);
  await postJob(client, { title: 'Menu boards', budgetType: 'hourly', budget: '40' });
  await expect(daniel.radio(/Logo redesign.*already invited/)).toBeDisabled();
  await expect(daniel.radio(/Menu boards/)).toBeChecked();
  await daniel.fill({ Message: 'One more?' });
  await daniel.inspect('invite-choose-job');
  await daniel.tap('Send invitation');
  await daniel.sees('Waiting for Ama Owusu');
  await daniel.sees('One more?');
});

test('the longest title, name and message fit a small phone', async ({ open, market }) => {
  const client = await market.client({
    displayName: 'Wolfeschlegelsteinhausen '.repeat(2) + 'Bergerdorf',
  });
  const freelancer = await market.freelancer();
  const title = 'Redraw the logo, labels and shop front of a family coffee roaster '.repeat(2);
  const job = await postJob(client, { title: title.slice(0, 100), budget: '9999999.99' });
  const message = 'We have admired your packaging for years. '.repeat(50).slice(0, 1996) + 'Bye!';
  await invite(client, job, freelancer, { message });

  const ama = await open(freelancer, '', { viewport: { width: 320, height: 568 } });
  await expect(ama.button(/days left/)).toBeVisible();
  await ama.inspect('long-jobs');
  await ama.tap(/days left/);
  await expect(ama.button('Accept')).toBeInViewport({ ratio: 1 });
  await ama.inspect('long-invitation');
  await ama.button('Read more').scrollIntoViewIfNeeded();
  await ama.inspect('long-message');
  await ama.tap('Read more');
  await expect(ama.button('Show less')).toBeVisible();
  await ama.tap('Reject');
  await ama.radio('Budget too low').click();
  await expect(ama.button('Reject invitation')).toBeInViewport({ ratio: 1 });
  await ama.inspect('long-reject');
  await ama.tap('Close');
  await ama.tap('Accept');
  await expect(ama.field('Your bid')).toHaveValue('9999999.99');
  await ama.inspect('long-proposal-form');
});
