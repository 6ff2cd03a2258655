import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '@freelancer-client-work/rules';
import { becomes, numbered, sayAll, shows, startStage } from './support/scene.js';

const { phoneOf, scene } = await startStage();

const states = (screen) => screen.entries().map(({ state }) => state);
const unreadOf = (person) => async () => (await person.conversation()).unreadCount;

test('read marks that arrive out of order never go back', async (t) => {
  const { peer, phone, screen } = await scene(t);
  await sayAll(screen, numbered(1, 3));
  await shows(screen, numbered(1, 3));
  const marks = phone.gates.hold('event message:read');
  await peer.read(1);
  await peer.read(2);
  await marks.caught(2);
  marks.packets[1].deliver();
  marks.release();
  await phone.clock.advance(0);
  assert.deepEqual(states(screen), ['seen', 'seen', 'sent']);
});

test('reading on one device clears the other, and a late mark from it changes nothing', async (t) => {
  const { id, peer, me, phone, screen } = await scene(t);
  const tablet = await phoneOf(t, me);
  const onTablet = tablet.open(id);
  await sayAll(peer, numbered(1, 3));
  for (const each of [screen, onTablet]) await shows(each, numbered(1, 3));

  const late = tablet.gates.hold('message:read');
  onTablet.markRead(1);
  await late.caught();
  screen.markRead(2);
  for (const { chat } of [phone, tablet]) await becomes(chat.unreadTotal.get, 1);
  late.release();
  await becomes(() => tablet.gates.seen('ack message:read'), [{ ok: true, readSeq: 2 }]);
  assert.equal(tablet.chat.unreadTotal.get(), 1);
});

test('a message that arrives while marking read stays unread', async (t) => {
  const { peer, me, phone, screen } = await scene(t);
  await peer.say('m1');
  await shows(screen, ['m1']);
  const marks = phone.gates.hold('message:read');
  screen.markRead(1);
  await marks.caught();
  await peer.say('m2');
  marks.release();
  await becomes(unreadOf(me), 1);
  await becomes(phone.chat.unreadTotal.get, 1);
});

test('with the chat open and the app behind, a message is unread until the app returns', async (t) => {
  const { peer, phone, screen } = await scene(t);
  const incoming = [];
  phone.chat.onIncoming(({ message, onScreen }) => incoming.push([message.body, onScreen]));
  phone.chat.setForeground(false);
  await peer.say('m1');
  await shows(screen, ['m1']);
  screen.markRead(1);
  await phone.clock.advance(5 * SECOND);
  assert.deepEqual(phone.gates.seen('message:read'), []);
  await becomes(() => [phone.chat.unreadTotal.get(), incoming.length], [1, 1]);

  phone.chat.setForeground(true);
  await becomes(async () => (await peer.conversation()).peerReadSeq, 1);
  await screen.say('mine');
  await peer.say('m2');
  await becomes(
    () => incoming,
    [
      ['m1', false],
      ['m2', true],
    ],
  );
});

test('what is read offline counts at once, and is told after a restart', async (t) => {
  const { peer, me, phone, screen } = await scene(t);
  await peer.say('m1');
  await becomes(phone.chat.unreadTotal.get, 1);
  await shows(screen, ['m1']);
  phone.link.cut();
  screen.markRead(1);
  assert.equal(phone.chat.unreadTotal.get(), 0);
  await phone.clock.advance(SECOND);
  await phone.relaunch();
  await becomes(unreadOf(me), 0);
});
