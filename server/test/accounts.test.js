import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually, refused } from './support/checks.js';
import { startMarketplace } from './support/marketplace.js';
import { caller, PASSWORD } from './support/person.js';

const market = await startMarketplace({ env: { RATE_LIMITS: 'on' } });
after(market.close);

const signIn = ({ email }, password = PASSWORD) =>
  market.nobody.call('POST', '/auth/sign-in', { email, password });
const secondDevice = async (person) => caller(market.url, (await signIn(person)).body.token);
const changePassword = (person, password, newPassword = 'another good password') =>
  person.call('PUT', '/me/password', { password, newPassword });

test('a profile change touches only the fields given, and a blank rate clears it', async () => {
  const person = await market.freelancer({
    title: 'Designer',
    skills: ['Ink'],
    hourlyRate: '45,5',
  });
  const before = await person.get('/me');
  assert.equal(before.hourlyRate, '45.50');
  assert.deepEqual(await person.patch('/me', { bio: ' Hello ' }), { ...before, bio: 'Hello' });
  const cleared = await person.patch('/me', { hourlyRate: '', skills: [] });
  assert.deepEqual([cleared.hourlyRate, cleared.skills, cleared.title], [null, [], 'Designer']);
});

test('a bad profile names its fields and changes nothing', async () => {
  const person = await market.freelancer();
  const bad = { displayName: ' ', title: 'x'.repeat(101), hourlyRate: '1,234' };
  const { fields } = await refused(person.call('PATCH', '/me', { ...bad, bio: 'Fine' }), 422);
  assert.deepEqual(Object.keys(fields), Object.keys(bad));
  assert.equal((await person.get('/me')).bio, '');
});

test("nobody sets their own role, email or record, and a client has no freelancer's fields", async () => {
  const client = await market.client();
  const before = await client.get('/me');
  const wishes = { role: 'freelancer', email: 'new@example.com', completedContracts: 99 };
  assert.deepEqual(await client.patch('/me', { ...wishes, skills: ['Ink'] }), before);
});

test('new-job alerts start off, and switches moved at once are all kept', async () => {
  const person = await market.freelancer();
  assert.deepEqual([person.notify.new_job, person.notify.message], [false, true]);
  const flipped = Object.entries(person.notify).map(([type, on]) => [type, !on]);
  await Promise.all(flipped.map(([type, on]) => person.patch('/me', { notify: { [type]: on } })));
  assert.deepEqual((await person.get('/me')).notify, Object.fromEntries(flipped));
});

test('a push token is kept on the account', async () => {
  const person = await market.client();
  await person.put('/me/push-token', { token: 'local:phone' });
  assert.equal((await person.get('/me')).pushToken, 'local:phone');
});

test('a new password replaces the old one, and ends every other session', async () => {
  const phone = await market.client();
  const tablet = await secondDevice(phone);
  const socket = await tablet.connect();
  assert.ok((await refused(changePassword(phone, 'a guess'), 422)).fields.password);
  assert.ok((await refused(changePassword(phone, PASSWORD, 'short'), 422)).fields.newPassword);
  await tablet.get('/me');

  assert.equal((await changePassword(phone, PASSWORD)).status, 204);
  await phone.get('/me');
  await refused(tablet.call('GET', '/me'), 401);
  await eventually(() => assert.equal(socket.connected, false));
  await refused(signIn(phone), 422);
  assert.equal((await signIn(phone, 'another good password')).status, 200);
});

test('of two devices that change the password at once, one wins and keeps its session', async () => {
  const phone = await market.client();
  const devices = [phone, await secondDevice(phone)];
  const answers = await Promise.all(
    devices.map((device, i) => changePassword(device, PASSWORD, `new password ${i}`)),
  );
  const winner = answers.findIndex(({ status }) => status === 204);
  await devices[winner].get('/me');
  await refused(devices[1 - winner].call('GET', '/me'), 401);
  assert.equal((await signIn(phone, `new password ${winner}`)).status, 200);
});

test('a password change that is sent twice at once does not sign its own device out', async () => {
  const phone = await market.client();
  const answers = await Promise.all([1, 2].map(() => changePassword(phone, PASSWORD)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [204, 422]);
});

test('guessing the password from inside a session is limited like signing in', async () => {
  const person = await market.client();
  await Promise.all(Array.from({ length: 10 }, () => changePassword(person, 'a guess')));
  await refused(person.call('DELETE', '/me', { password: 'a guess' }), 429);
});
