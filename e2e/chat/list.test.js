import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MESSAGE_LENGTH, SECOND } from '@freelancer-client-work/rules';
import { startChat, trySend } from '../../server/test/support/chat.js';
import { invite, postJob } from '../../server/test/support/samples.js';
import { becomes, numbered, shows, startStage } from './support/scene.js';

const { market, phoneOf, scene } = await startStage();

const rows = ({ chat }) =>
  chat.list.get().items.map(({ lastMessage, unreadCount }) => `${lastMessage.body} ${unreadCount}`);

/** A freelancer with a conversation for each of `bodies`, the last one newest. */
async function inbox(bodies) {
  const { client, freelancer: me } = await startChat(market);
  const ids = [];
  const say = (id, body) => trySend(client.socket, id, body);
  for (const body of bodies) {
    const job = await postJob(client);
    ids.push((await client.post('/conversations', { userId: me.id, jobId: job.id })).id);
    market.clock.advance(1);
    await say(ids.at(-1), body);
  }
  market.clock.advance(1);
  return { me, ids, say };
}

test('order, previews and counts follow events, with no refetch', async (t) => {
  const { me, ids, say } = await inbox(['a', 'b', 'c']);
  const phone = await phoneOf(t, me);
  assert.deepEqual([rows(phone), phone.chat.unreadTotal.get()], [['c 1', 'b 1', 'a 1'], 3]);
  const fetches = () => ['list', 'get'].flatMap(phone.gates.seen).length;
  const [fetched, [untouched]] = [fetches(), phone.chat.list.get().items];

  await say(ids[0], 'a again');
  await me.socket.emitWithAck('message:read', { conversationId: ids[1], seq: 1 });
  await becomes(() => rows(phone), ['a again 2', 'c 1', 'b 0']);
  assert.equal(phone.chat.unreadTotal.get(), 3);
  assert.equal(phone.chat.list.get().items[1], untouched);
  assert.equal(fetches(), fetched);
});

test('an event names an unknown conversation: the list is refetched', async (t) => {
  const { client, freelancer } = await startChat(market);
  const phone = await phoneOf(t, freelancer);
  const senders = [];
  phone.chat.onIncoming(({ conversation }) => senders.push(conversation.peer.displayName));
  assert.deepEqual(rows(phone), []);
  await client.say('hello');
  await becomes(() => [rows(phone), senders], [['hello 1'], [client.displayName]]);
});

test('the total counts conversations beyond the pages held, and a refresh keeps the pages', async (t) => {
  const { me, ids, say } = await inbox(numbered(1, 55));
  const phone = await phoneOf(t, me);
  const { chat } = phone;
  const summary = () => [rows(phone).length, chat.list.get().hasMore, chat.unreadTotal.get()];
  assert.deepEqual(summary(), [50, true, 55]);

  const screen = phone.open(ids[0]);
  await shows(screen, ['m1']);
  screen.markRead(1);
  await becomes(summary, [50, true, 54]);
  await say(ids[1], 'risen');
  await becomes(() => [rows(phone)[0], chat.unreadTotal.get()], ['risen 2', 55]);

  await chat.refreshList();
  await chat.loadMoreList();
  assert.deepEqual(summary(), [55, false, 55]);
  await chat.refreshList();
  assert.deepEqual(summary(), [55, false, 55]);
});

test('both sides open a conversation at once, with and without a job: one each', async (t) => {
  const [client, freelancer] = [await market.client(), await market.freelancer()];
  const job = await postJob(client);
  await invite(client, job, freelancer);
  const [theirs, mine] = [await phoneOf(t, client), await phoneOf(t, freelancer)];
  const started = await Promise.all([
    theirs.chat.startConversation({ userId: freelancer.id, jobId: job.id }),
    mine.chat.startConversation({ userId: client.id, jobId: job.id }),
    theirs.chat.startConversation({ userId: freelancer.id }),
    theirs.chat.startConversation({ userId: freelancer.id, jobId: null }),
  ]);
  const ids = started.map(({ id }) => id);
  assert.deepEqual(ids, [ids[0], ids[0], ids[2], ids[2]]);
  assert.notEqual(ids[0], ids[2]);

  const screen = theirs.open(ids[0]);
  await screen.reload();
  await freelancer.post(`/invitations/${started[0].deal.id}/accept`);
  await becomes(() => screen.conversation.get().deal.status, 'accepted');
});

test('a first message that was not sent keeps its conversation listed, offline too', async (t) => {
  const { phone, screen } = await scene(t);
  phone.link.cut();
  await screen.say('hello');
  await phone.clock.advance(30 * SECOND);
  await phone.relaunch({ offline: true });
  const [{ unsent }] = phone.chat.list.get().items;
  assert.deepEqual([unsent.body, unsent.state], ['hello', 'failed']);
});

test('after 5,000 messages are browsed, the cache is bounded and reads offline', async (t) => {
  const { me, ids, say } = await inbox(numbered(1, 25));
  for (const id of ids) await Promise.all(numbered(2, 200).map((body) => say(id, body)));
  const longest = '語'.repeat(MESSAGE_LENGTH);
  for (let i = 0; i < 40; i += 1) await say(ids.at(-1), longest);

  const phone = await phoneOf(t, me);
  for (const id of ids) {
    await me.socket.emitWithAck('message:read', { conversationId: id, seq: 999 });
    const screen = phone.open(id);
    await screen.reload();
    while (screen.timeline.get().hasOlder) await screen.loadOlder();
    screen.leave();
  }
  await phone.clock.advance(SECOND);
  const sizes = [...phone.disk.values()].map((value) => Buffer.byteLength(value));
  assert.ok(Math.max(...sizes) < 200_000);
  assert.equal([...phone.disk.keys()].filter((key) => key.includes(':run:')).length, 20);

  await phone.relaunch({ offline: true });
  assert.equal(rows(phone).length, 25);
  await shows(phone.open(ids.at(-2)), numbered(101, 200));
});
