import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@freelancer-client-work/rules';
import { inviteToNewJob, readInvitation, titlesAbout, tryMove } from './support/invitations.js';
import { startMarketplace } from './support/marketplace.js';
import { invite, propose } from './support/samples.js';

const INVITED = 'Daniel Reed invited you to a job';
const REMINDED = "Daniel Reed's invitation expires soon";
const EXPIRED = 'Your invitation to Ama Owusu expired';

async function setUp(t) {
  const market = await startMarketplace();
  t.after(market.close);
  const [client, freelancer] = await Promise.all([market.client(), market.freelancer()]);
  async function sweepAfter(ms) {
    market.clock.advance(ms);
    await Promise.all([market.sweep(), market.sweep()]);
  }
  return {
    market,
    client,
    freelancer,
    sweepAfter,
    invitation: await inviteToNewJob(client, freelancer),
  };
}

test('it reads as expired after 14 days, with no sweep', async (t) => {
  const { market, freelancer, invitation } = await setUp(t);
  const listed = async (status) =>
    (await freelancer.get(`/invitations?status=${status}`)).items.length;
  const counts = () => Promise.all(['live', 'pending', 'past', 'expired'].map(listed));
  assert.equal(new Date(invitation.expiresAt) - new Date(invitation.createdAt), 14 * DAY);

  market.clock.advance(14 * DAY - 5 * MINUTE);
  assert.deepEqual(await counts(), [1, 1, 0, 0]);
  market.clock.advance(5 * MINUTE);
  assert.deepEqual(await counts(), [0, 0, 1, 1]);
  assert.equal((await readInvitation(freelancer, invitation)).status, 'expired');
});

test('the freelancer is reminded once, 48 hours before, and the client told once', async (t) => {
  const { market, client, freelancer, invitation, sweepAfter } = await setUp(t);
  const told = () =>
    Promise.all([freelancer, client].map((person) => titlesAbout(person, invitation)));

  await sweepAfter(12 * DAY - HOUR);
  assert.deepEqual(await told(), [[INVITED], []]);
  await sweepAfter(HOUR);
  assert.deepEqual(await told(), [[INVITED, REMINDED], []]);
  await market.restart();
  await sweepAfter(2 * DAY);
  await sweepAfter(DAY);
  assert.deepEqual(await told(), [[INVITED, REMINDED], [EXPIRED]]);
});

test('a server that was down past the expiry sends no late reminder', async (t) => {
  const { client, freelancer, invitation, sweepAfter } = await setUp(t);
  await sweepAfter(15 * DAY);
  assert.deepEqual(await titlesAbout(freelancer, invitation), [INVITED]);
  assert.deepEqual(await titlesAbout(client, invitation), [EXPIRED]);
});

test('an invitation that has its answer never expires', async (t) => {
  const { client, freelancer, invitation, sweepAfter } = await setUp(t);
  const rejected = await inviteToNewJob(client, freelancer);
  await propose(freelancer, invitation.job);
  await tryMove(freelancer, rejected, 'reject');
  await sweepAfter(13 * DAY);
  await sweepAfter(2 * DAY);

  const { items } = await client.get('/invitations');
  assert.deepEqual(
    items.map(({ status }) => status),
    ['rejected', 'accepted'],
  );
  for (const person of [client, freelancer])
    assert.equal((await person.get('/notifications')).items.length, 2);
});

test('a new invitation is possible at expiry, and the old one is still reported once', async (t) => {
  const { market, client, freelancer, invitation, sweepAfter } = await setUp(t);
  market.clock.advance(14 * DAY);
  assert.equal((await readInvitation(client, invitation)).canInviteAgain, true);
  await invite(client, invitation.job, freelancer);
  await sweepAfter(0);
  assert.deepEqual(await titlesAbout(client, invitation), [EXPIRED]);
  assert.equal((await readInvitation(client, invitation)).canInviteAgain, false);
});

test('a proposal after expiry is an ordinary one', async (t) => {
  const { market, freelancer, invitation } = await setUp(t);
  market.clock.advance(14 * DAY);
  assert.equal((await propose(freelancer, invitation.job)).invitationId, null);
  assert.equal((await readInvitation(freelancer, invitation)).status, 'expired');
});
