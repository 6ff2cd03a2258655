// Every move, by each party, in every state.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@freelancer-client-work/rules';
import { refused } from './support/checks.js';
import { inviteToNewJob, noticesAbout, readInvitation, tryMove } from './support/invitations.js';
import { startMarketplace } from './support/marketplace.js';
import { propose } from './support/samples.js';

const MOVES = { accept: 'freelancer', reject: 'freelancer', withdraw: 'client' };
const OTHER = { freelancer: 'client', client: 'freelancer' };

const same = 'changes nothing';
const refusedAs = (reason) => ({ accept: reason, reject: reason, withdraw: reason });
const answers = { accept: 'accepted', reject: 'rejected', withdraw: 'withdrawn' };
const by = (role, move) => (people, invitation) => tryMove(people[role], invitation, move);

/** How each state is reached, its status, and each move's result: a new status, `same` or a 409. */
const STATES = {
  pending: { status: 'pending', ...answers },
  accepted: { reach: by('freelancer', 'accept'), status: 'accepted', ...answers, accept: same },
  'accepted, with its proposal': {
    reach: ({ freelancer }, { job }) => propose(freelancer, job),
    status: 'accepted',
    ...refusedAs(/proposal has already been sent/),
    accept: same,
  },
  rejected: {
    reach: by('freelancer', 'reject'),
    status: 'rejected',
    ...refusedAs(/has been rejected/),
    reject: same,
  },
  withdrawn: {
    reach: by('client', 'withdraw'),
    status: 'withdrawn',
    ...refusedAs(/has withdrawn/),
    withdraw: same,
  },
  closed: {
    reach: ({ client }, { jobId }) => client.post(`/jobs/${jobId}/close`),
    status: 'closed',
    ...refusedAs(/has closed/),
  },
  'expired, before the sweep': { waits: true, status: 'expired', ...refusedAs(/has expired/) },
  'expired after accepting, and swept': {
    reach: by('freelancer', 'accept'),
    waits: true,
    swept: true,
    status: 'expired',
    ...refusedAs(/has expired/),
  },
};

for (const [name, state] of Object.entries(STATES)) {
  test(`an invitation that is ${name}`, async (t) => {
    const market = await startMarketplace();
    t.after(market.close);
    const pair = async () => ({
      client: await market.client(),
      freelancer: await market.freelancer(),
    });
    const [people, strangers] = await Promise.all([pair(), pair()]);

    const invitations = {};
    for (const move of Object.keys(MOVES)) {
      invitations[move] = await inviteToNewJob(people.client, people.freelancer);
      await state.reach?.(people, invitations[move]);
    }
    if (state.waits) market.clock.advance(14 * DAY);
    if (state.swept) await market.sweep();

    for (const [move, role] of Object.entries(MOVES)) {
      await t.test(`${move}: ${state[move]}`, async () => {
        const invitation = invitations[move];
        const look = async () => ({
          record: await readInvitation(people.client, invitation),
          mover: (await noticesAbout(people[role], invitation)).length,
          other: (await noticesAbout(people[OTHER[role]], invitation)).length,
        });
        const before = await look();
        assert.equal(before.record.status, state.status);

        await refused(tryMove(people[OTHER[role]], invitation, move), 403);
        await refused(tryMove(strangers[OTHER[role]], invitation, move), 403);
        await refused(tryMove(strangers[role], invitation, move), 404);
        await refused(tryMove(market.nobody, invitation, move), 401);
        assert.deepEqual(await look(), before);

        const attempt = tryMove(people[role], invitation, move);
        if (state[move] instanceof RegExp) await refused(attempt, 409, state[move]);
        else assert.equal((await attempt).status, 200);

        const { record, ...told } = await look();
        if (state[move] !== answers[move]) return assert.deepEqual({ record, ...told }, before);
        assert.equal(record.status, state[move]);
        assert.deepEqual(told, { mover: before.mover, other: before.other + 1 });
      });
    }
  });
}
