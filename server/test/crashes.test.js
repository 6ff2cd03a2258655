import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { loadConfig } from '../src/config.js';
import { openDatabase } from '../src/db/index.js';
import { trySend } from './support/chat.js';
import { eventually } from './support/checks.js';
import { scratchMarketplace } from './support/database.js';
import { caller } from './support/person.js';
import { startProcess } from './support/process.js';
import { hire, postJob, upload } from './support/samples.js';

const KILLS = Number(process.env.KILLS ?? 3);
const MOST_STEPS = 2000;

/** Does step after step until the server dies. As an app would, it then repeats the unanswered one. */
function worker(step) {
  const done = [];
  let id = randomUUID();
  return {
    done,
    async work(people, steps) {
      for (let i = 0; i < steps; i++) {
        done.push(await step(people, id));
        id = randomUUID();
      }
    },
  };
}

async function say({ socket, conversationId }, message) {
  const ack = await trySend(socket.timeout(60_000), conversationId, message);
  assert.ok(ack.ok, ack.error?.message);
  return ack.message;
}

const contentOf = (id) => id.repeat(3000);

const sendText = (people, id) => say(people, { id, body: id });

async function sendFile(people, id) {
  await upload(people.client, 'notes.txt', contentOf(id), { id });
  return say(people, { id, attachmentId: id });
}

/** Takes a milestone from pending to approved, picking up wherever the last attempt stopped. */
function payer() {
  const milestones = new Map();
  return async ({ client, freelancer }, key) => {
    if (!milestones.has(key)) {
      const contract = await hire(client, await postJob(client), freelancer);
      milestones.set(key, contract.milestones[0].id);
    }
    const path = `/milestones/${milestones.get(key)}`;
    const { status } = await client.post(`${path}/fund`, { cardToken: 'tok_approved' });
    if (status === 'funded') await freelancer.post(`${path}/submit`);
    return client.post(`${path}/approve`);
  };
}

const unlessWrong = (error) =>
  error instanceof assert.AssertionError ? Promise.reject(error) : null;

test(`kill -9, ${KILLS} times under load, loses nothing acknowledged and doubles nothing`, async (t) => {
  const { env, remove } = await scratchMarketplace();
  let server = await startProcess(env);
  const { db } = await openDatabase(loadConfig(env), { warn() {} });
  t.after(() => Promise.all([server.stop(), db.destroy()]).then(remove));

  const accounts = await Promise.all([server.client(), server.freelancer()]);
  const { id: conversationId } = await accounts[0].post('/conversations', {
    userId: accounts[1].id,
  });
  async function connect() {
    const [client, freelancer] = accounts.map(({ id, token }) => ({
      id,
      ...caller(server.url, token),
    }));
    return { client, freelancer, conversationId, socket: await client.connect() };
  }

  const talkers = [sendText, sendText, sendText, sendFile, sendFile].map(worker);
  const payers = [payer(), payer()].map(worker);
  const all = [...talkers, ...payers];
  for (const lifetime of fc.sample(fc.integer({ min: 5, max: 200 }), {
    seed: 1,
    numRuns: KILLS,
  })) {
    const people = await connect();
    // However slow the machine, each round has answered work of every kind before its kill.
    await Promise.all(all.map(({ work }) => work(people, 1)));
    const working = Promise.all(all.map(({ work }) => work(people, MOST_STEPS).catch(unlessWrong)));
    await Promise.race([sleep(lifetime), working]);
    await server.stop('SIGKILL');
    await working;
    server = await startProcess(env);
  }
  const people = await connect();
  await Promise.all(all.map(({ work }) => work(people, 1)));

  const acknowledged = talkers.flatMap(({ done }) => done).sort((a, b) => a.seq - b.seq);
  const stored = await db.selectFrom('messages').select(['id', 'seq']).orderBy('seq').execute();
  assert.deepEqual(
    stored.map(({ id, seq }) => [id, seq]),
    acknowledged.map(({ id }, i) => [id, i + 1]),
  );

  const files = acknowledged.filter(({ attachmentId }) => attachmentId);
  assert.equal((await db.selectFrom('attachments').select('id').execute()).length, files.length);
  for (const { id } of files)
    assert.equal(String(await people.freelancer.get(`/attachments/${id}`)), contentOf(id));

  const approved = payers.flatMap(({ done }) => done);
  const expected = approved.flatMap(({ id }) => [`${id} charge done`, `${id} payout done`]).sort();
  await eventually(async () => {
    const payments = await db.selectFrom('payments').selectAll().execute();
    assert.deepEqual(
      payments.map(({ milestoneId, kind, status }) => `${milestoneId} ${kind} ${status}`).sort(),
      expected,
    );
  });
  t.diagnostic(
    `${acknowledged.length} messages, ${files.length} files, ${approved.length} milestones`,
  );
});
