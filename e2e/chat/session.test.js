import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, SECOND } from '@freelancer-client-work/rules';
import { PASSWORD } from '../../server/test/support/person.js';
import { becomes, bubbles, shows, startStage, stored } from './support/scene.js';

const { market, scene } = await startStage();

test('closed during a fetch, an upload and a cache write: nothing more happens', async (t) => {
  const { peer, phone, screen } = await scene(t, ['m1']);
  const held = phone.gates.hold((kind) => /^(answer|upload|event)/.test(kind));
  await peer.say('m2');
  await screen.send({ files: [phone.files.pick('a.txt')] });
  screen.reload();
  await held.caught(4);

  phone.chat.close();
  const writes = phone.gates.seen('write').length;
  const shown = bubbles(screen);
  held.release();
  await phone.clock.advance(MINUTE);
  assert.deepEqual(bubbles(screen), shown);
  assert.equal(phone.gates.seen('write').length, writes);
  assert.deepEqual(await stored(peer), ['m1', 'm2']);
});

test('the account is deleted with the socket open: that phone signs out', async (t) => {
  const { peer, me, phone } = await scene(t, ['m1']);
  await me.delete('/me', { password: PASSWORD });
  await becomes(() => phone.signedOut, true);
  assert.equal((await peer.conversation()).closedReason, 'peer_deleted');
});

test('a handshake that the server could not check is tried again', async (t) => {
  const { peer, phone, screen } = await scene(t);
  phone.link.cut();
  await peer.say('m1');
  const breakDown = () => assert.fail('The database is away.');
  t.mock.method(market.ctx.log, 'error', () => {});
  t.mock.method(market.ctx.tokens, 'verify', breakDown, { times: 1 });
  await phone.link.mend();
  await shows(screen, ['m1']);
  assert.equal(phone.signedOut, false);
});

test('a socket whose token was renewed reconnects when the old one expires', async (t) => {
  const { me, phone, screen } = await scene(t);
  market.clock.advance(20 * DAY);
  phone.token = (await me.post('/auth/refresh')).token;
  market.clock.advance(20 * DAY);
  await screen.say('still here');
  await becomes(() => phone.gates.seen('ack message:send').length, 1);
  await phone.clock.advance(2 * SECOND);
  await shows(screen, ['still here']);
  assert.equal(phone.signedOut, false);
});

test('the token expires with the socket open: sign-out, and the message waits', async (t) => {
  const { id, me, phone, screen } = await scene(t);
  market.clock.advance(31 * DAY);
  await screen.say('kept');
  await becomes(() => phone.signedOut, true);

  const signIn = { email: me.email, password: PASSWORD };
  phone.token = (await market.nobody.post('/auth/sign-in', signIn)).token;
  await phone.relaunch();
  await shows(phone.open(id), ['kept']);
});
