import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@freelancer-client-work/rules';
import { eventually, refused } from './support/checks.js';
import { startMarketplace } from './support/marketplace.js';
import { caller, PASSWORD } from './support/person.js';

const market = await startMarketplace({ env: { RATE_LIMITS: 'on' } });
after(market.close);

const signIn = (email, password = PASSWORD) =>
  market.nobody.call('POST', '/auth/sign-in', { email, password });

test('an email is matched without its case or the spaces around it', async () => {
  const account = {
    email: 'user@example.com',
    password: PASSWORD,
    role: 'client',
    displayName: ' Dan ',
  };
  const { status, body } = await market.nobody.call('POST', '/auth/sign-up', account);
  assert.equal(status, 201);
  assert.equal(body.user.displayName, 'Dan');
  assert.equal((await signIn('User@Example.com ')).body.user.id, body.user.id);

  const again = market.nobody.call('POST', '/auth/sign-up', {
    ...account,
    email: 'USER@example.com',
  });
  assert.match((await refused(again, 422)).fields.email, /already has an account/);
});

test('sign-up names every bad field', async () => {
  const call = market.nobody.call('POST', '/auth/sign-up', { email: 'nope', password: 'short' });
  const { fields } = await refused(call, 422);
  assert.deepEqual(Object.keys(fields).sort(), ['displayName', 'email', 'password', 'role']);
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { email } = await market.client();
  const wrong = await refused(signIn(email, 'not the password'), 422);
  assert.deepEqual(await refused(signIn('unknown@example.com'), 422), wrong);
});

test('ten wrong passwords lock that email for a while, and no other', async () => {
  const [target, other] = [await market.client(), await market.client()];
  const guesses = await Promise.all(
    Array.from({ length: 12 }, () => signIn(target.email, 'a guess')),
  );
  assert.equal(guesses.filter(({ status }) => status === 422).length, 10);
  const locked = await signIn(target.email);
  assert.equal(locked.status, 429);
  assert.ok(Number(locked.headers.get('retry-after')) > 0);
  assert.equal((await signIn(other.email)).status, 200);
});

test('sign-out revokes every token of that session, closes its socket, and spares the others', async () => {
  const phone = await market.freelancer();
  const tablet = caller(market.url, (await signIn(phone.email)).body.token);
  const renewed = caller(market.url, (await phone.post('/auth/refresh')).token);
  const [phoneSocket, tabletSocket] = [await phone.connect(), await tablet.connect()];

  await renewed.post('/auth/sign-out');
  await refused(phone.call('GET', '/me'), 401);
  await refused(renewed.call('GET', '/me'), 401);
  await eventually(() => assert.equal(phoneSocket.connected, false));
  await assert.rejects(phone.connect(), { message: 'unauthorized' });
  assert.equal((await tablet.get('/me')).id, phone.id);
  assert.equal(tabletSocket.connected, true);
});

test('a token lasts 30 days unless renewed, and its socket ends with it', async () => {
  const person = await market.client();
  const socket = await person.connect();
  market.clock.advance(29 * DAY);
  const renewed = caller(market.url, (await person.post('/auth/refresh')).token);
  market.clock.advance(2 * DAY);
  await market.sweep();

  await refused(person.call('GET', '/me'), 401);
  await eventually(() => assert.equal(socket.connected, false));
  assert.equal((await renewed.get('/me')).id, person.id);
});

test('a session outlives a restart of the server', async () => {
  const person = await market.client();
  await market.restart();
  assert.equal((await person.get('/me')).id, person.id);
});
