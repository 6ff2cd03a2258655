import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '@freelancer-client-work/rules';
import { becomes, bubbles, numbered, sayAll, shows, startStage } from './support/scene.js';

const { phoneOf, scene } = await startStage();

const bodyOf = (screen, id) => screen.entries().find((entry) => entry.id === id)?.body;

function placeOf(screen) {
  const { status, anchor, firstUnreadId } = screen.timeline.get();
  return [status, anchor?.reason, bodyOf(screen, anchor?.id), bodyOf(screen, firstUnreadId)];
}

const NEWEST = ['ready', undefined, undefined, undefined];

test('it opens at the first unread message, and the divider stays while reading', async (t) => {
  const { id, peer, phone, screen } = await scene(t, ['m1']);
  assert.deepEqual(placeOf(screen), NEWEST);
  await phone.clock.advance(SECOND);
  phone.kill();
  await sayAll(peer, ['m2', 'm3']);

  const pages = phone.gates.hold('messages');
  await phone.launch();
  const again = phone.open(id);
  await shows(again, ['m1']);
  pages.release();
  await becomes(() => placeOf(again), ['ready', 'unread', 'm2', 'm2']);
  again.markRead(3);
  await becomes(async () => (await peer.conversation()).peerReadSeq, 3);
  assert.deepEqual(placeOf(again), ['ready', 'unread', 'm2', 'm2']);
  again.leave();
  assert.deepEqual(placeOf(phone.open(id)), NEWEST);
});

test('a first unread far back opens in a window, which pages forward into the live run', async (t) => {
  const { id, peer, me } = await scene(t, numbered(1, 30));
  await sayAll(peer, numbered(31, 200));
  const screen = (await phoneOf(t, me)).open(id);
  await becomes(() => placeOf(screen), ['ready', 'unread', 'm31', 'm31']);
  assert.deepEqual(bubbles(screen), numbered(11, 60));

  const { viewKey } = screen.timeline.get();
  await peer.say('m201');
  while (screen.timeline.get().hasNewer) await screen.loadNewer();
  await shows(screen, numbered(11, 201));
  assert.equal(screen.timeline.get().viewKey, viewKey);
});

/** A closed phone that has saved m101 to m200, and has read up to m30. */
async function savedPastTheUnread(t) {
  const { peer, screen, ...rest } = await scene(t, numbered(1, 30));
  await sayAll(peer, numbered(31, 200));
  await shows(screen, numbered(1, 200));
  await rest.phone.clock.advance(SECOND);
  rest.phone.kill();
  return rest;
}

test('saved messages that show while the first unread is being found do not clear it', async (t) => {
  const { id, me, phone } = await savedPastTheUnread(t);
  const isPageSince = (since) => (kind, args) => kind === 'messages' && args[1]?.since === since;
  const [catchUp, window] = [199, 10].map((since) => phone.gates.hold(isPageSince(since)));
  await phone.launch();
  const screen = phone.open(id);
  await shows(screen, numbered(101, 200));
  screen.markRead(200);
  catchUp.release();
  await window.caught();
  screen.markRead(200);
  window.release();
  await becomes(() => placeOf(screen), ['ready', 'unread', 'm31', 'm31']);
  assert.equal((await me.conversation()).unreadCount, 170);
});

test('offline, unread messages that are not saved stay unread until they can be shown', async (t) => {
  const { id, me, phone } = await savedPastTheUnread(t);
  await phone.launch({ offline: true });
  const screen = phone.open(id);
  await becomes(() => screen.timeline.get().pagingError?.code, 'unreachable');
  assert.deepEqual(placeOf(screen), NEWEST);
  screen.markRead(200);
  assert.equal(phone.chat.unreadTotal.get(), 170);

  await phone.link.mend();
  await screen.loadOlder();
  screen.markRead(40);
  await becomes(async () => (await me.conversation()).unreadCount, 160);
});

test('a jump shows a window of history, and sending returns to the newest', async (t) => {
  const { id, phone, screen } = await scene(t, numbered(1, 200));
  await screen.jumpTo(190);
  assert.deepEqual(placeOf(screen), ['ready', 'jump', 'm190', undefined]);
  screen.leave();

  const found = phone.open(id, { seq: 40 });
  await becomes(() => placeOf(found), ['ready', 'jump', 'm40', undefined]);
  await found.loadOlder();
  assert.deepEqual(bubbles(found), numbered(1, 69));
  await found.say('m201');
  await shows(found, numbered(151, 201));
  assert.deepEqual(placeOf(found), NEWEST);
});

test('offline, a jump or an older page says that it failed and leaves what is shown', async (t) => {
  const { phone, screen } = await scene(t, numbered(1, 120));
  phone.link.cut();
  for (const move of [() => screen.jumpTo(3), screen.loadOlder]) {
    await move();
    assert.equal(screen.timeline.get().pagingError.code, 'unreachable');
    assert.deepEqual([bubbles(screen), placeOf(screen)], [numbered(71, 120), NEWEST]);
  }
});

test('a conversation that cannot be fetched says so, and loads when the link returns', async (t) => {
  const { id, me } = await scene(t, ['m1']);
  const phone = await phoneOf(t, me);
  phone.link.cut();
  const screen = phone.open(id);
  await becomes(() => screen.timeline.get().status, 'error');
  await phone.link.mend();
  await shows(screen, ['m1']);
});

test('a newest page of nothing but deletions reaches back to the messages', async (t) => {
  const { id, peer, me } = await scene(t);
  for (const message of await sayAll(peer, numbered(1, 50))) {
    await peer.delete(`/messages/${message.id}`);
  }
  await shows((await phoneOf(t, me)).open(id), Array(50).fill('(deleted)'));
});

test('an entry keeps its identity until it changes', async (t) => {
  const { peer, screen } = await scene(t, numbered(1, 3));
  const snapshot = screen.timeline.get();
  await screen.reload();
  assert.equal(screen.timeline.get(), snapshot);

  await screen.say('m4');
  await shows(screen, numbered(1, 4));
  const before = screen.entries();
  await peer.read(4);
  await peer.delete(`/messages/${before[0].id}`);
  await peer.say('m5');
  await shows(screen, ['(deleted)', ...numbered(2, 5)]);
  const kept = before.map((entry, i) => screen.entries()[i] === entry);
  assert.deepEqual(kept, [false, true, true, false]);
});
