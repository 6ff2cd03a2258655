import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MESSAGE_LENGTH, MINUTE, SECOND } from '@freelancer-client-work/rules';
import { Refusal } from '../../server/src/domain/errors.js';
import { becomes, bubbles, numbered, sayAll, shows, startStage, stored } from './support/scene.js';

const { market, phoneOf, scene } = await startStage();

/** Sends a message that the server stores, on a link that drops before anything comes back. */
async function sendUnheard({ phone, screen }, body) {
  const acks = phone.gates.hold('ack message:send');
  await screen.say(body);
  await acks.caught();
  phone.link.cut();
  acks.lose();
}

test('stored, ack lost, retried hours later after a server restart: one row, one unread', async (t) => {
  const { peer, phone, screen } = await scene(t);
  await sendUnheard({ phone, screen }, 'ok');
  await phone.clock.advance(3 * HOUR);
  assert.deepEqual(bubbles(screen), ['ok (failed)']);
  await market.restart();

  const pages = phone.gates.hold('messages');
  await phone.link.mend();
  screen.retryAll();
  await shows(screen, ['ok']);
  assert.equal(phone.gates.seen('message:send').length, 2);
  assert.equal((await peer.conversation()).unreadCount, 1);

  pages.release();
  await screen.say('ok');
  await shows(screen, ['ok', 'ok']);
  assert.deepEqual(await stored(peer), ['ok', 'ok']);
});

test('the same id arrives twice at once: one row, no skipped number', async (t) => {
  const { peer, me, phone, screen } = await scene(t);
  const sends = phone.gates.hold('message:send');
  await screen.say('once');
  await sends.caught();
  sends.release();
  await me.say(sends.packets[0].detail);
  assert.equal((await peer.say('next')).seq, 2);
  await shows(screen, ['once', 'next']);
});

test('both people send at once and one clock is 7 minutes fast: one order everywhere', async (t) => {
  const { id, peer, phone, screen } = await scene(t);
  const other = (await phoneOf(t, peer)).open(id);
  phone.clock.shift(7 * MINUTE);
  await Promise.all([sayAll(screen, numbered(1, 10)), sayAll(other, numbered(11, 20))]);
  await becomes(async () => (await stored(peer)).length, 20);

  const order = await stored(peer);
  for (const each of [screen, other]) await shows(each, order);
  const mine = order.filter((body) => numbered(1, 10).includes(body));
  assert.deepEqual(mine, numbered(1, 10));
});

for (const echoFirst of [true, false]) {
  test(`echo ${echoFirst ? 'before' : 'after'} ack: one bubble, under one key`, async (t) => {
    const { phone, screen } = await scene(t);
    const keys = new Set();
    screen.timeline.subscribe(() => keys.add(String(screen.entries().map(({ id }) => id))));
    const acks = phone.gates.hold('ack message:send');
    await screen.say('hi');
    await acks.caught();
    const { message } = acks.packets[0].detail;
    const arrivals = [() => phone.link.hear('message:new', message), acks.release];
    for (const arrive of echoFirst ? arrivals : arrivals.reverse()) {
      arrive();
      await phone.clock.advance(0);
      assert.deepEqual(bubbles(screen), ['hi']);
    }
    assert.deepEqual([...keys], [message.id]);
  });
}

test('an ack that arrives after "failed" makes it sent', async (t) => {
  const { phone, screen } = await scene(t);
  const acks = phone.gates.hold('ack message:send');
  await screen.say('slow');
  await acks.caught();
  await phone.clock.advance(30 * SECOND);
  assert.deepEqual(bubbles(screen), ['slow (failed)']);
  acks.release();
  await shows(screen, ['slow']);
});

test('a catch-up that finds a "failed" message makes it sent, with the chat closed', async (t) => {
  const { phone, screen } = await scene(t);
  await sendUnheard({ phone, screen }, 'slow');
  screen.leave();
  await phone.clock.advance(MINUTE);
  assert.equal(phone.chat.list.get().items[0].unsent.state, 'failed');
  await phone.relaunch();
  await becomes(() => phone.chat.unsentCount(), 0);
  assert.equal(phone.gates.seen('message:send').length, 1);
});

test('killed before sending, or before the ack: the message survives, once', async (t) => {
  const { id, peer, phone, screen } = await scene(t);
  await sendUnheard({ phone, screen }, 'before ack');
  await screen.say('before send');
  await phone.relaunch({ offline: true });
  const again = phone.open(id);
  assert.deepEqual(bubbles(again), ['before ack (sending)', 'before send (sending)']);
  await phone.link.mend();
  await shows(again, ['before ack', 'before send']);
  assert.deepEqual(await stored(peer), ['before ack', 'before send']);
});

test('nothing is sent before it is saved, and a failed save says so', async (t) => {
  const { phone, screen } = await scene(t);
  const writes = phone.gates.hold('write');
  const saying = screen.say('hi');
  await writes.caught();
  assert.deepEqual(bubbles(screen), ['hi (sending)']);
  writes.lose();
  await assert.rejects(saying, /could not save/);
  assert.deepEqual([bubbles(screen), phone.gates.seen('message:send')], [[], []]);
});

test('reconnecting at 29 s: a, b and c go unaided, in order', async (t) => {
  const { phone, screen } = await scene(t);
  phone.link.cut();
  await sayAll(screen, ['a', 'b', 'c']);
  await phone.clock.advance(29 * SECOND);
  assert.deepEqual(bubbles(screen), ['a (sending)', 'b (sending)', 'c (sending)']);
  await phone.link.mend();
  await shows(screen, ['a', 'b', 'c']);
});

test('reconnecting at 31 s: they wait, hold up nothing, and one tap sends them all', async (t) => {
  const { phone, screen } = await scene(t);
  phone.link.cut();
  await sayAll(screen, ['a', 'b', 'c']);
  await phone.clock.advance(31 * SECOND);
  await phone.link.mend();
  await screen.say('d');
  await shows(screen, ['d', 'a (failed)', 'b (failed)', 'c (failed)']);
  screen.retryAll();
  await shows(screen, ['d', 'a', 'b', 'c']);
});

test('timers are suspended, or the clock changes: nothing stays in sending', async (t) => {
  const { phone, screen } = await scene(t);
  phone.link.cut();
  await screen.say('suspended');
  phone.chat.setForeground(false);
  phone.clock.shift(5 * MINUTE);
  phone.chat.setForeground(true);
  await shows(screen, ['suspended (failed)']);

  await screen.say('set back');
  phone.clock.shift(-HOUR);
  await phone.clock.advance(30 * SECOND);
  assert.deepEqual(bubbles(screen), ['suspended (failed)', 'set back (failed)']);
});

test('Retry tapped twice is one attempt, and Discard is final', async (t) => {
  const { id, phone, screen } = await scene(t);
  phone.link.cut();
  await sayAll(screen, ['keep', 'drop']);
  await phone.clock.advance(MINUTE);
  await phone.link.mend();
  const [keep, drop] = screen.entries();
  screen.discard(drop.id);
  const acks = phone.gates.hold('ack message:send');
  screen.retry(keep.id);
  await acks.caught();
  screen.retry(keep.id);
  await phone.clock.advance(0);
  acks.release();
  await shows(screen, ['keep']);
  assert.equal(phone.gates.seen('message:send').length, 1);
  await phone.relaunch();
  await shows(phone.open(id), ['keep']);
});

test('a blank or over-long message is turned down before it is queued', async (t) => {
  const { phone, screen } = await scene(t);
  await assert.rejects(screen.say(' \n'), /Write a message/);
  await assert.rejects(screen.say('😀'.repeat(MESSAGE_LENGTH + 1)), /at most 10,000/);
  assert.equal(phone.chat.unsentCount(), 0);

  // The largest frame that the rules allow.
  const largest = '\u0001'.repeat(MESSAGE_LENGTH) + '\v'.repeat(MESSAGE_LENGTH + 1000);
  await screen.say(largest);
  await shows(screen, [largest]);
});

test('a block is a refusal: it says why, keeps the text and offers no retry', async (t) => {
  const { peer, me, phone, screen } = await scene(t, ['hello']);
  await peer.put(`/blocks/${me.id}`);
  await becomes(() => screen.conversation.get().closedReason, 'blocked_by_peer');
  await screen.say('wait');
  await shows(screen, ['hello', 'wait (failed)']);
  const { failure } = screen.entries()[1];
  assert.deepEqual([failure.code, failure.retryable], ['blocked', false]);
  assert.match(failure.message, /not taking messages/);
  screen.retryAll();
  await phone.clock.advance(0);
  assert.equal(phone.gates.seen('message:send').length, 1);
});

for (const [code, state] of [
  ['rate_limited', 'failed'],
  ['server_error', 'sending'],
]) {
  test(`after ${code}, a message is ${state} and can still go`, async (t) => {
    const { phone, screen } = await scene(t);
    const refuse = () => Promise.reject(new Refusal(code, 'Not just now.'));
    t.mock.method(market.ctx.limits, 'spend', refuse, { times: 1 });
    await screen.say('hi');
    await becomes(() => phone.gates.seen('ack message:send').length, 1);
    await shows(screen, [`hi (${state})`]);
    if (state === 'failed') assert.equal(screen.entries()[0].failure.message, 'Not just now.');
    screen.retryAll();
    await phone.clock.advance(2 * SECOND);
    await shows(screen, ['hi']);
  });
}

test('an outbox saved in format 1 is sent, and one in a later format is left alone', async (t) => {
  const { id, me, phone } = await scene(t);
  const item = {
    version: 1,
    id: '0f0e0d0c-0000-4000-8000-000000000001',
    conversationId: id,
    senderId: me.id,
    body: 'from before',
    file: null,
    replyTo: null,
    writtenAt: 1_800_000_000_000,
    order: 7,
    queuedAt: 1_800_000_000_000,
    uploaded: false,
    failure: { code: 'timeout', message: 'Not sent.', retryable: true },
  };
  phone.disk.set(`own/outbox:${item.id}`, JSON.stringify(item));
  phone.disk.set('own/outbox:later', '{"version":2}');
  await phone.relaunch();
  const screen = phone.open(id);
  screen.retryAll();
  await shows(screen, ['from before']);
  assert.ok(phone.disk.has('own/outbox:later'));
});
