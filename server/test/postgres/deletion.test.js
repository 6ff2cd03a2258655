import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { transact } from '../../src/db/transaction.js';
import { findConversation } from '../../src/domain/chat/sides.js';
import { lockJob } from '../../src/domain/jobs/records.js';
import { invitationNotices } from '../../src/domain/notifications/notices.js';
import { startChat } from '../support/chat.js';
import { eventually } from '../support/checks.js';
import { meet } from '../support/deals.js';
import { startMarketplace } from '../support/marketplace.js';
import { PASSWORD } from '../support/person.js';
import { invite } from '../support/samples.js';

const market = await startMarketplace();
after(market.close);

const someoneWaitsForALock = () =>
  eventually(async () => {
    const { rows } = await sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(market.ctx.db);
    assert.ok(rows.length > 0);
  });

const LOCKS = {
  job: (tx, { job }) => lockJob(tx, job.id),
  conversation: (tx, { client, chat }) => findConversation(tx, client, chat.id, { lock: true }),
};

for (const [leaver, other, move] of [
  ['client', 'freelancer', 'reminder'],
  ['freelancer', 'client', 'accept'],
]) {
  for (const [held, lock] of Object.entries(LOCKS)) {
    test(`a ${leaver}'s deletion lets a move on their ${held} finish, and takes its notice`, async () => {
      const people = await meet(market);
      const invitation = await invite(people.client, people.job, people.freelancer);
      const chat = await startChat(market, people);

      let deletion;
      await transact(market.ctx, async (tx) => {
        await lock(tx, { ...people, chat });
        deletion = people[leaver].delete('/me', { password: PASSWORD });
        await someoneWaitsForALock();
        // Waiting for the deletion now would be a deadlock.
        await sql`set local lock_timeout = 100`.execute(tx.db);
        await invitationNotices[move](tx, [invitation]);
      });
      await deletion;

      const { items } = await people[other].get('/notifications');
      assert.deepEqual(
        items.map(({ title }) => title),
        ['Your invitation with Deleted user has closed'],
      );
    });
  }
}

test('a deletion lets the lifting of a block finish', async () => {
  const { id, client, freelancer } = await startChat(market);
  await client.put(`/blocks/${freelancer.id}`);

  let deletion;
  await transact(market.ctx, async (tx) => {
    await tx.db.deleteFrom('blocks').where('userId', '=', client.id).execute();
    deletion = freelancer.delete('/me', { password: PASSWORD });
    await someoneWaitsForALock();
    await sql`set local lock_timeout = 100`.execute(tx.db);
    await findConversation(tx, client, id, { lock: true });
  });
  await deletion;
  assert.equal((await client.conversation()).closedReason, 'peer_deleted');
});
