import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '@freelancer-client-work/rules';
import { becomes, bubbles, numbered, sayAll, shows, startStage } from './support/scene.js';

const { market, scene } = await startStage();

/** Has `peer` say things whose events never reach the phone. */
async function sayUnheard({ phone, peer }, bodies) {
  const events = phone.gates.hold('event message:new');
  await sayAll(peer, bodies);
  await events.caught(bodies.length);
  events.lose();
}

test('12 arrives live while 10 and 11 are missing: the gap is fetched', async (t) => {
  const { peer, phone, screen } = await scene(t, numbered(1, 9));
  await sayUnheard({ phone, peer }, ['m10', 'm11']);
  const pages = phone.gates.hold('messages');
  await peer.say('m12');
  await pages.caught();
  assert.deepEqual(bubbles(screen), numbered(1, 9));
  pages.release();
  await shows(screen, numbered(1, 12));
  await becomes(phone.chat.unreadTotal.get, 3);
});

test('12 arrives as my own ack: its bubble stays while the gap is fetched', async (t) => {
  const { peer, phone, screen } = await scene(t, numbered(1, 9));
  await sayUnheard({ phone, peer }, ['m10', 'm11']);
  const pages = phone.gates.hold('messages');
  await screen.say('m12');
  await pages.caught();
  assert.deepEqual(bubbles(screen), [...numbered(1, 9), 'm12']);
  pages.lose();
  await phone.clock.advance(2 * SECOND);
  await shows(screen, numbered(1, 12));
});

test('a live event during a fetch is neither lost nor overwritten', async (t) => {
  const { peer, phone, screen } = await scene(t, ['m1']);
  const answers = phone.gates.hold((kind) => kind.startsWith('answer'));
  const fetches = [screen.reload(), phone.chat.refreshList()];
  await answers.caught(3);
  await peer.say('m2');
  await shows(screen, ['m1', 'm2']);
  answers.release();
  await Promise.all(fetches);
  assert.deepEqual(bubbles(screen), ['m1', 'm2']);
  const [{ lastMessage, unreadCount }] = phone.chat.list.get().items;
  assert.deepEqual([lastMessage.body, unreadCount], ['m2', 1]);
});

test("nor is a conversation's first message, sent while its empty page is on the way", async (t) => {
  const { phone, screen } = await scene(t);
  const answers = phone.gates.hold('answer messages');
  const fetching = screen.reload();
  await answers.caught();
  await screen.say('m1');
  await shows(screen, ['m1']);
  answers.release();
  await fetching;
  assert.deepEqual(bubbles(screen), ['m1']);
});

test('120 messages arrive while offline and the link drops between pages: all, in order', async (t) => {
  const { peer, phone, screen } = await scene(t, ['m1']);
  phone.link.cut();
  await sayAll(peer, numbered(2, 121));
  const second = phone.gates.hold((kind, args) => kind === 'messages' && args[1]?.since > 1);
  await phone.link.mend();
  await second.caught();
  phone.link.cut();
  second.lose();
  await phone.link.mend();
  await shows(screen, numbered(1, 121));
});

test('far behind, the run starts again from the newest page, and pages back unbroken', async (t) => {
  const { peer, phone, screen } = await scene(t, ['m1']);
  const { viewKey } = screen.timeline.get();
  phone.link.cut();
  await sayAll(peer, numbered(2, 400));
  await phone.link.mend();
  await shows(screen, numbered(351, 400));
  assert.notEqual(screen.timeline.get().viewKey, viewKey);
  while (screen.timeline.get().hasOlder) await screen.loadOlder();
  assert.deepEqual(bubbles(screen), numbered(1, 400));
});

test('a long way back, pages come together, and one that is lost leaves no gap', async (t) => {
  const { phone, screen } = await scene(t, numbered(1, 500));
  await screen.loadOlder();
  await screen.loadOlder();
  assert.deepEqual(bubbles(screen), numbered(251, 500));

  const answers = phone.gates.hold('answer messages');
  const loading = screen.loadOlder();
  await answers.caught(2);
  answers.packets[0].lose();
  answers.release();
  await loading;
  assert.ok(screen.timeline.get().pagingError);
  assert.deepEqual(bubbles(screen), numbered(251, 500));

  await screen.loadOlder();
  assert.deepEqual(bubbles(screen), numbered(51, 500));
});

test('the server dies between commit and emit: the phone reconnects and finds it', async (t) => {
  const { peer, screen } = await scene(t, ['m1']);
  t.mock.method(market.ctx.publisher, 'emit', () => {});
  await peer.say('m2');
  await market.restart();
  await shows(screen, ['m1', 'm2']);
});

test('resync, and coming to the front, each fetch what was missed', async (t) => {
  const { peer, phone, screen } = await scene(t);
  await sayUnheard({ phone, peer }, ['m1']);
  phone.link.hear('resync');
  await shows(screen, ['m1']);
  phone.chat.setForeground(false);
  await sayUnheard({ phone, peer }, ['m2']);
  phone.chat.setForeground(true);
  await shows(screen, ['m1', 'm2']);
});

test('a message deleted while a phone is offline goes from its cache, quotes and outbox', async (t) => {
  const { id, peer, phone, screen } = await scene(t, ['swordfish']);
  const [secret] = screen.entries();
  await screen.send({ body: 'noted', replyTo: secret });
  await shows(screen, ['swordfish', 'noted']);
  phone.link.cut();
  await screen.send({ body: 'unsent', replyTo: secret });
  await phone.clock.advance(30 * SECOND);
  await peer.delete(`/messages/${secret.id}`);

  await phone.relaunch();
  await becomes(async () => {
    await phone.clock.advance(SECOND);
    return [...phone.disk.values()].join().includes('swordfish');
  }, false);
  await phone.relaunch({ offline: true });
  const again = phone.open(id);
  await shows(again, ['(deleted)', 'noted', 'unsent (failed)']);
  const quotes = again.entries().map(({ replyTo }) => replyTo?.deleted);
  assert.deepEqual(quotes, [undefined, true, true]);
});

test('a saved conversation that is not opened also loses its deleted message', async (t) => {
  const { peer, phone, screen } = await scene(t, ['swordfish', 'later']);
  await phone.clock.advance(SECOND);
  phone.kill();
  await peer.delete(`/messages/${screen.entries()[0].id}`);
  await phone.launch();
  await becomes(async () => {
    await phone.clock.advance(SECOND);
    return [...phone.disk.values()].join().includes('swordfish');
  }, false);
});

test('an older page that was fetched before a deletion does not bring the message back', async (t) => {
  const { peer, phone, screen } = await scene(t, numbered(1, 51));
  const answers = phone.gates.hold('answer messages');
  const loading = screen.loadOlder();
  await answers.caught();
  const [first] = (await peer.history('before=2')).items;
  await peer.delete(`/messages/${first.id}`);
  await becomes(() => phone.gates.seen('event message:new').length, 1);
  answers.release();
  await loading;
  assert.deepEqual(bubbles(screen), ['(deleted)', ...numbered(2, 51)]);
});

test('the typing hint is told every 3 s at most, and ends with a message or after 5 s', async (t) => {
  const { id, peer, phone, screen } = await scene(t);
  for (let key = 0; key < 5; key += 1) {
    screen.noteTyping();
    await phone.clock.advance(SECOND);
  }
  assert.equal(phone.gates.seen('typing').length, 2);

  for (const end of [() => phone.clock.advance(5 * SECOND), () => peer.say('hi')]) {
    peer.socket.emit('typing', { conversationId: id });
    await becomes(screen.peerTyping.get, true);
    await end();
    await becomes(screen.peerTyping.get, false);
  }
});
