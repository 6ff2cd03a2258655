import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { allPages, eventually } from './support/checks.js';
import { inviteToNewJob } from './support/invitations.js';
import { startMarketplace } from './support/marketplace.js';

const market = await startMarketplace();
after(market.close);
const client = await market.client();

async function withInvitations(count) {
  const freelancer = await market.freelancer();
  const ids = [];
  for (let i = 0; i < count; i += 1) ids.push((await inviteToNewJob(client, freelancer)).id);
  return { freelancer, ids, inbox: () => freelancer.get('/notifications') };
}

test('a notification reaches every device of its owner as it is listed, and nobody else', async () => {
  const { freelancer, inbox } = await withInvitations(0);
  const [phone, tablet, sender] = await Promise.all(
    [freelancer, freelancer, client].map((person) => person.connect()),
  );
  const invitation = await inviteToNewJob(client, freelancer);

  const { items } = await inbox();
  const { type, refId, title, body, read } = items[0];
  assert.deepEqual(
    [type, refId, title, body, read],
    [
      'invitation',
      invitation.id,
      'Daniel Reed invited you to a job',
      'Logo redesign · $300',
      false,
    ],
  );
  for (const socket of [phone, tablet])
    await eventually(() => assert.deepEqual(socket.heard('notification:new'), items));
  assert.deepEqual(sender.heard('notification:new'), []);
});

test('the list is paged newest first, and the count covers all pages', async () => {
  const { freelancer, ids } = await withInvitations(5);
  assert.equal((await freelancer.get('/notifications?limit=2')).unreadCount, 5);
  const all = await allPages(freelancer, '/notifications?limit=2');
  assert.deepEqual(
    all.map(({ refId }) => refId),
    ids.reverse(),
  );
});

test('they are marked read by id, by subject or all at once, by their owner alone', async () => {
  const { freelancer, ids, inbox } = await withInvitations(4);
  const socket = await freelancer.connect();
  const [newest] = (await inbox()).items;
  async function unreadAfter(person, body) {
    await person.post('/notifications/read', body);
    return (await inbox()).unreadCount;
  }

  assert.equal(await unreadAfter(client, { ids: [newest.id] }), 4);
  assert.equal(await unreadAfter(freelancer, { ids: [] }), 4);
  assert.equal(await unreadAfter(freelancer, { ids: [newest.id] }), 3);
  assert.equal(await unreadAfter(freelancer, { refId: ids[0] }), 2);
  assert.equal(await unreadAfter(freelancer), 0);
  await eventually(() => assert.equal(socket.heard('changed').length, 3));
});

test('a type that is switched off still makes its row', async () => {
  const { freelancer, inbox } = await withInvitations(0);
  await freelancer.patch('/me', { notify: { invitation: false } });
  await inviteToNewJob(client, freelancer);
  assert.equal((await inbox()).unreadCount, 1);
});
