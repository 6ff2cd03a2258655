import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { inConversation, startChat } from './support/chat.js';
import { eventually, refused } from './support/checks.js';
import { startMarketplace } from './support/marketplace.js';
import { PASSWORD } from './support/person.js';
import { hire, invite, postJob, upload } from './support/samples.js';

const market = await startMarketplace();
after(market.close);

const start = (person, other, jobId) =>
  person.call('POST', '/conversations', { userId: other.id, jobId });

test('a client can start with any freelancer; a freelancer only where approached', async () => {
  const [client, freelancer] = [await market.client(), await market.freelancer()];
  const [job, theirs] = [await postJob(client), await postJob(await market.client())];
  await refused(start(freelancer, client), 403);
  await refused(start(freelancer, client, job.id), 403);
  await refused(start(client, freelancer, theirs.id), 404);
  for (const other of [client, await market.client(), { id: randomUUID() }]) {
    await refused(start(client, other), 404);
  }

  const invitation = await invite(client, job, freelancer);
  const { status, body } = await start(freelancer, client, job.id);
  assert.equal(status, 200);
  assert.deepEqual(body.peer, { id: client.id, displayName: client.displayName });
  assert.deepEqual(body.job, { id: job.id, title: job.title });
  assert.deepEqual(body.deal, { type: 'invitation', id: invitation.id, status: 'pending' });
  await refused((await market.client()).call('GET', `/conversations/${body.id}`), 404);

  const direct = (await start(client, freelancer)).body;
  assert.deepEqual([direct.job, direct.deal, direct.canSend], [null, null, true]);
  assert.equal((await start(freelancer, client)).body.id, direct.id);
});

test('many starts at once make one conversation', async () => {
  const [client, freelancer] = [await market.client(), await market.freelancer()];
  const answers = await Promise.all(Array.from({ length: 8 }, () => start(client, freelancer)));
  assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([200]));
  assert.equal(new Set(answers.map(({ body }) => body.id)).size, 1);
});

test('the list is newest first, paged, counted and searchable, without empty ones', async () => {
  const client = await market.client();
  const job = await postJob(client, { title: 'Menü design' });
  for (const displayName of ['Zoë Adams', 'Bo Li', 'Cy Young']) {
    const freelancer = await market.freelancer({ displayName });
    const jobId = displayName === 'Bo Li' ? job.id : null;
    const chat = await startChat(market, { client, freelancer, jobId });
    market.clock.advance(1);
    await chat.freelancer.say(`From ${displayName}`);
  }
  await startChat(market, { client });

  const list = (query) => client.get(`/conversations?${new URLSearchParams(query)}`);
  const names = ({ items }) => items.map(({ peer }) => peer.displayName);
  const first = await list({ limit: 2 });
  assert.deepEqual(names(first), ['Cy Young', 'Bo Li']);
  assert.deepEqual([first.unreadTotal, first.unreadFurther], [3, 1]);
  assert.equal(first.items[0].lastMessage.body, 'From Cy Young');
  const second = await list({ cursor: first.nextCursor });
  assert.deepEqual([names(second), second.nextCursor], [['Zoë Adams'], null]);

  const searches = { zoe: ['Zoë Adams'], 'MENU bo': ['Bo Li'], dams: [], '%': [] };
  for (const [q, found] of Object.entries(searches))
    assert.deepEqual(names(await list({ q })), found);
});

test("a file is its sender's, goes in one message, and is listed, found and quoted", async () => {
  const { id, client, freelancer } = await startChat(market);
  const [brief, notes] = [
    await upload(client, '見積書 brief.txt', 'A'),
    await upload(client, 'n.txt', 'B'),
  ];
  const code = async (person) => (await person.trySay({ attachmentId: brief.id })).error?.code;
  assert.equal(await code(freelancer), 'attachment_missing');
  assert.deepEqual(await Promise.all([code(client), code(client)]), [undefined, 'conflict']);
  await client.say('no file');
  await client.say({ attachmentId: notes.id, body: ' ' });

  const newest = await freelancer.get(`/conversations/${id}/files?limit=1`);
  assert.deepEqual([newest.items[0].attachment, newest.items[0].body], [notes, null]);
  const older = await freelancer.get(`/conversations/${id}/files?cursor=${newest.nextCursor}`);
  const [message] = older.items;
  assert.deepEqual([message.attachment, older.items.length], [brief, 1]);
  assert.equal((await freelancer.get('/messages?q=brie')).items[0].id, message.id);
  const reply = await freelancer.say({ body: 'Thanks', replyToId: message.id });
  assert.equal(reply.replyTo.excerpt, brief.fileName);

  await freelancer.get(`/attachments/${brief.id}`);
  await client.delete(`/messages/${message.id}`);
  await refused(freelancer.call('GET', `/attachments/${brief.id}`), 404);
  assert.equal((await client.get(`/conversations/${id}/files`)).items.length, 1);
});

test('a block stops messages both ways, keeps the history, and can be undone', async () => {
  const { id, client, freelancer } = await startChat(market);
  const job = await postJob(client);
  const invitation = await invite(client, job, freelancer);
  const before = await client.say('before');
  for (let i = 0; i < 2; i += 1) await freelancer.put(`/blocks/${client.id}`);

  for (const person of [client, freelancer]) {
    assert.equal((await person.trySay('hi')).error.code, 'blocked');
    assert.equal((await person.history()).items.length, 1);
  }
  assert.deepEqual(await client.say({ id: before.id, body: 'before' }), before);
  assert.equal((await freelancer.conversation()).closedReason, 'blocked_by_you');
  assert.equal((await client.conversation()).canSend, false);
  assert.equal((await client.get(`/invitations/${invitation.id}`)).status, 'closed');
  await refused(start(client, freelancer, job.id), 403);
  await eventually(() =>
    assert.ok(client.socket.heard('changed').some((event) => event.id === id)),
  );
  const { items } = await freelancer.get('/blocks');
  assert.deepEqual(items, [{ id: client.id, displayName: client.displayName }]);

  await client.delete(`/blocks/${freelancer.id}`);
  assert.equal((await client.trySay('hi')).error.code, 'blocked');
  await freelancer.delete(`/blocks/${client.id}`);
  assert.equal((await client.say('after')).seq, 2);
});

test('a block is refused during an active contract', async () => {
  const { client, freelancer } = await startChat(market);
  const job = await postJob(client, { budgetType: 'hourly' });
  const contract = await hire(client, job, freelancer);
  await refused(client.call('PUT', `/blocks/${freelancer.id}`), 409, /contract/);
  assert.deepEqual((await client.get('/blocks')).items, []);
  const { deal } = (await start(freelancer, client, job.id)).body;
  assert.deepEqual(deal, { type: 'contract', id: contract.id, status: 'active' });
});

test('when an account is deleted, the other side keeps the conversation, read-only', async () => {
  const { client, freelancer } = await startChat(market);
  await client.say('goodbye');
  await client.delete('/me', { password: PASSWORD });
  const { peer, canSend, lastMessage } = (await start(freelancer, client)).body;
  assert.deepEqual(
    [peer.displayName, canSend, lastMessage.body],
    ['Deleted user', false, 'goodbye'],
  );
  assert.match((await freelancer.trySay('wait')).error.message, /deleted their account/);
});

test('too many messages are refused with the wait, and other people are not', async (t) => {
  const limited = await startMarketplace({ env: { RATE_LIMITS: 'on' } });
  t.after(limited.close);
  const { id, client, freelancer } = await startChat(limited);
  const tablet = await inConversation(client, id);
  await Promise.all(Array.from({ length: 300 }, () => client.say('hi')));
  const { error } = await tablet.trySay('hi');
  assert.equal(error.code, 'rate_limited');
  assert.match(error.message, /Too many messages. Try again in/);
  assert.equal((await freelancer.say('hi')).seq, 301);
});
