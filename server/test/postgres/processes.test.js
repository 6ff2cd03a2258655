import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@freelancer-client-work/rules';
import { sql } from 'kysely';
import { startChat } from '../support/chat.js';
import { eventually, refused } from '../support/checks.js';
import { scratchMarketplace } from '../support/database.js';
import { startMarketplace } from '../support/marketplace.js';
import { caller } from '../support/person.js';
import { startProcess } from '../support/process.js';
import { invite, postJob, sendOffer, upload } from '../support/samples.js';

const heard = (person, event, pick) => person.socket.heard(event).map(pick);

/** The client is on a process of its own. The freelancer is on the marketplace in this one. */
async function acrossProcesses(t) {
  const market = await startMarketplace();
  const other = await startProcess(market.env);
  t.after(() => other.stop().then(market.close));
  const chat = await startChat(market, { client: await other.client() });
  for (const [from, to] of [
    [chat.client, chat.freelancer],
    [chat.freelancer, chat.client],
  ]) {
    await eventually(() => {
      from.socket.emit('typing', { conversationId: chat.id });
      assert.notDeepEqual(to.socket.heard('typing'), []);
    });
  }
  return { market, other, ...chat };
}

test('messages, files, notifications and sign-outs cross between processes', async (t) => {
  const { market, client, freelancer } = await acrossProcesses(t);
  const burst = (person) =>
    Array.from({ length: 50 }, (_, i) => person.say(i % 10 ? `Note ${i}` : '字'.repeat(10_000)));
  const sent = await Promise.all([...burst(client), ...burst(freelancer)]);
  const numbers = (messages) => messages.map(({ seq }) => seq).sort((a, b) => a - b);
  assert.deepEqual(
    numbers(sent),
    Array.from({ length: 100 }, (_, i) => i + 1),
  );
  await eventually(() => {
    assert.deepEqual(numbers(freelancer.socket.heard('message:new')), numbers(sent.slice(0, 50)));
    assert.deepEqual(numbers(client.socket.heard('message:new')), numbers(sent.slice(50)));
  });

  const { id } = await upload(client, 'notes.txt', 'Notes');
  await client.say({ attachmentId: id });
  assert.equal(String(await freelancer.get(`/attachments/${id}`)), 'Notes');

  await invite(client, await postJob(client), freelancer);
  await eventually(() =>
    assert.deepEqual(
      heard(freelancer, 'notification:new', ({ type }) => type),
      ['invitation'],
    ),
  );

  await caller(market.url, client.token).post('/auth/sign-out');
  await refused(client.call('GET', '/me'), 401);
  await eventually(() => assert.equal(client.socket.connected, false));
});

test('when a process is killed, the apps on the others are told to catch up', async (t) => {
  const { other, client, freelancer } = await acrossProcesses(t);
  const message = await client.say('My last words');
  const before = freelancer.socket.heard('resync').length;
  await other.stop('SIGKILL');
  await eventually(() => assert.ok(freelancer.socket.heard('resync').length > before));
  assert.deepEqual((await freelancer.history('since=0')).items, [message]);
});

test("what is sent while the adapter's connection is down is announced, however often it drops", async (t) => {
  const { market, client, freelancer } = await acrossProcesses(t);
  for (let round = 1; round <= 3; round++) {
    const resyncs = freelancer.socket.heard('resync').length;
    const { rows } = await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and query like 'LISTEN%'`.execute(market.ctx.db);
    assert.ok(rows.length > 0);
    const { id } = await client.say(`Missed ${round}`);
    const arrived = (wanted) =>
      heard(freelancer, 'message:new', (message) => message.id).includes(wanted);
    await eventually(() =>
      assert.ok(arrived(id) || freelancer.socket.heard('resync').length > resyncs),
    );

    const later = [];
    await eventually(async () => {
      later.push((await client.say('And now?')).id);
      assert.ok(later.some(arrived));
    });
  }
});

test('sweeps that run in two processes at once act once', async (t) => {
  const first = await startMarketplace();
  const second = await startMarketplace({ env: first.env, clock: first.clock });
  t.after(() => second.close().then(first.close));
  const sweep = () => Promise.all([first.sweep(), second.sweep()]);
  const client = await first.client();
  const freelancer = await first.freelancer({ skills: ['Branding'], notify: { new_job: true } });
  const job = await postJob(client);
  await invite(client, job, freelancer);
  await sendOffer(client, job, freelancer);

  for (const days of [0, 13, 2]) {
    first.clock.advance(days * DAY);
    await sweep();
  }
  const types = async (person) =>
    (await person.get('/notifications')).items.map(({ type }) => type).sort();
  assert.deepEqual(await types(client), ['invitation_response', 'offer_response']);
  assert.deepEqual(await types(freelancer), ['invitation', 'invitation', 'new_job', 'offer']);
});

test('a process stops cleanly, also while its adapter is still connecting', async (t) => {
  const { env, remove } = await scratchMarketplace();
  t.after(remove);
  for (let round = 0; round < 3; round++) assert.equal(await (await startProcess(env)).stop(), 0);
});
