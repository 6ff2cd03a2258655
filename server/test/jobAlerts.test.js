import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { transact } from '../src/db/transaction.js';
import { indexFreelancer } from '../src/domain/freelancers/search.js';
import { sendJobAlerts } from '../src/domain/jobs/alerts.js';
import { eventually } from './support/checks.js';
import { startMarketplace } from './support/marketplace.js';
import { postJob } from './support/samples.js';

const market = await startMarketplace();
after(market.close);

const client = await market.client();
const OPTED_IN = { new_job: true };
const CROWD = 220;
const RUNNING = new AbortController().signal;

const alertsOf = async (person) => (await person.get('/notifications')).items;

/** Several batches of listeners, stored directly because signing up is slow on purpose. */
const gatherCrowd = (skills) =>
  transact(market.ctx, async (tx) => {
    const listener = () => ({
      id: randomUUID(),
      role: 'freelancer',
      displayName: 'A listener',
      skills: JSON.stringify(skills),
      notify: JSON.stringify(OPTED_IN),
      createdAt: tx.now,
    });
    const crowd = tx.db.insertInto('users').values(Array.from({ length: CROWD }, listener));
    for (const row of await crowd.returningAll().execute()) await indexFreelancer(tx, row);
  });

async function assertEachToldOnce(job) {
  const told = await market.ctx.db
    .selectFrom('notifications')
    .select('userId')
    .where('refId', '=', job.id)
    .execute();
  assert.equal(told.length, CROWD);
  assert.equal(new Set(told.map(({ userId }) => userId)).size, CROWD);
}

test('a new job alerts, once and live, only those who opted in and share a skill', async () => {
  const keen = await market.freelancer({ skills: ['branding', 'TYPOGRAPHY'], notify: OPTED_IN });
  const [silent, elsewhere, weary, blocked] = await Promise.all(
    [
      { skills: ['Branding'] },
      { skills: ['Brand'], notify: OPTED_IN },
      { skills: ['Branding'], notify: OPTED_IN },
      { skills: ['Branding'], notify: OPTED_IN },
    ].map(market.freelancer),
  );
  await weary.patch('/me', { notify: { new_job: false } });
  await blocked.put(`/blocks/${client.id}`);
  const socket = await keen.connect();

  const job = await postJob(client);
  await eventually(() => assert.equal(socket.heard('notification:new').length, 1));
  await client.patch(`/jobs/${job.id}`, { budget: '400' });
  await market.sweep();

  const [alert, ...more] = await alertsOf(keen);
  assert.deepEqual([alert.type, alert.refId, more], ['new_job', job.id, []]);
  assert.equal(alert.body, 'Logo redesign · $300');
  for (const person of [silent, elsewhere, weary, blocked]) {
    assert.deepEqual(await alertsOf(person), []);
  }
});

test('senders that run at once tell each person once', async () => {
  const skills = ['Welding', 'Brazing'];
  await gatherCrowd(skills);
  const job = await postJob(client, { skills });
  await Promise.all([1, 2, 3].map(() => sendJobAlerts(market.ctx, RUNNING)));
  await assertEachToldOnce(job);
});

test('alerts that were cut short carry on after a restart', async () => {
  const skills = ['Thatching'];
  await gatherCrowd(skills);
  const job = await postJob(client, { skills });
  const shutdown = new AbortController();
  const publisher = { emit: () => shutdown.abort() };
  await sendJobAlerts({ ...market.ctx, publisher }, shutdown.signal);
  await market.restart();
  await market.sweep();
  await assertEachToldOnce(job);
});

test("a job whose alerts keep failing holds up no other job's", async () => {
  const skills = ['Glazing'];
  await gatherCrowd(skills);
  const broken = await postJob(client, { skills: ['Nobody has this'] });
  const { db } = market.ctx;
  await db.updateTable('jobs').set({ skills: 'not JSON' }).where('id', '=', broken.id).execute();
  await db.insertInto('jobAlerts').values({ jobId: broken.id }).execute();
  const job = await postJob(client, { skills });

  const logged = [];
  const log = { error: (_, message) => logged.push(message) };
  await sendJobAlerts({ ...market.ctx, log }, RUNNING);
  await db.deleteFrom('jobAlerts').where('jobId', '=', broken.id).execute();
  await assertEachToldOnce(job);
  assert.match(logged.join(), /JSON/);
});
