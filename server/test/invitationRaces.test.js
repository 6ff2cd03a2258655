import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  inviteToNewJob,
  noticesAbout,
  readInvitation,
  titlesAbout,
  tryMove,
} from './support/invitations.js';
import { startMarketplace } from './support/marketplace.js';
import { COVER_LETTER, postJob } from './support/samples.js';

const ROUNDS = 8;

const market = await startMarketplace();
after(market.close);
const client = await market.client();
const freelancer = await market.freelancer();

const tryProposing = ({ jobId }) =>
  freelancer.call('POST', `/jobs/${jobId}/proposals`, {
    coverLetter: COVER_LETTER,
    bidAmount: '280',
  });
const statuses = (answers) => answers.map(({ status }) => status).sort();

/** Starts `calls` together on a new invitation, each round with another of them in front. */
function race(name, calls, check) {
  test(name, async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const invitation = await inviteToNewJob(client, freelancer);
      const running = [];
      for (const i of calls.keys()) {
        const turn = (i + round) % calls.length;
        running[turn] = calls[turn](invitation);
      }
      const answers = await Promise.all(running);
      await check({
        answers,
        invitation: await readInvitation(client, invitation),
        toClient: await titlesAbout(client, invitation),
        // The first is the invitation itself.
        toFreelancer: (await titlesAbout(freelancer, invitation)).slice(1),
      });
    }
  });
}

const accept = (invitation) => tryMove(freelancer, invitation, 'accept');
const withdraw = (invitation) => tryMove(client, invitation, 'withdraw');
const reject = (reason) => (invitation) => tryMove(freelancer, invitation, 'reject', { reason });

race('repeats of an accept all succeed, and notify once', [accept, accept, accept], (end) => {
  assert.deepEqual(statuses(end.answers), [200, 200, 200]);
  assert.deepEqual(end.toClient, ['Ama Owusu accepted your invitation']);
});

race(
  'of two rejections, one reason is stored and told',
  [reject('A'), reject('B')],
  async (end) => {
    const { reason } = end.invitation;
    assert.deepEqual(
      end.answers.map(({ body }) => body.reason),
      [reason, reason],
    );
    const notices = await noticesAbout(client, end.invitation);
    assert.deepEqual(
      notices.map(({ body }) => body),
      [`Logo redesign · “${reason}”`],
    );
  },
);

race('an accept against a reject ends rejected', [accept, reject()], (end) => {
  assert.equal(end.invitation.status, 'rejected');
  const accepted = end.answers[0].status === 200 ? ['Ama Owusu accepted your invitation'] : [];
  assert.deepEqual(end.toClient.sort(), [...accepted, 'Ama Owusu rejected your invitation']);
});

race('of a withdrawal and a rejection, one wins and is told', [withdraw, reject()], (end) => {
  assert.deepEqual(statuses(end.answers), [200, 409]);
  const withdrawn = end.answers[0].status === 200;
  assert.equal(end.invitation.status, withdrawn ? 'withdrawn' : 'rejected');
  assert.deepEqual([end.toFreelancer.length, end.toClient.length], withdrawn ? [1, 0] : [0, 1]);
});

race('of two proposals, one answers the invitation', [tryProposing, tryProposing], (end) => {
  assert.deepEqual(statuses(end.answers), [201, 409]);
  assert.equal(end.invitation.proposalId, end.answers.find(({ status }) => status === 201).body.id);
  assert.equal(end.toClient.length, 1);
});

race(
  'a proposal is marked invited only if it beat the withdrawal',
  [tryProposing, withdraw],
  (end) => {
    const [{ body: proposal }, withdrawal] = end.answers;
    const withdrawn = withdrawal.status === 200;
    assert.equal(proposal.invitationId, withdrawn ? null : end.invitation.id);
    assert.equal(end.invitation.proposalId, withdrawn ? null : proposal.id);
  },
);

const closeJob = ({ jobId }) => client.call('POST', `/jobs/${jobId}/close`);

race('a job that closes mid-form leaves nothing open', [tryProposing, closeJob], async (end) => {
  const [{ status, body }] = end.answers;
  if (status === 409) {
    assert.equal(body.message, 'This job has been closed.');
    assert.equal(end.invitation.status, 'closed');
    assert.deepEqual([end.toFreelancer.length, end.toClient.length], [1, 0]);
  } else {
    assert.equal((await freelancer.get(`/proposals/${body.id}`)).status, 'declined');
    assert.deepEqual(await titlesAbout(freelancer, body), ['Daniel Reed declined your proposal']);
    assert.deepEqual([end.toFreelancer.length, end.toClient.length], [0, 1]);
  }
});

test('of many invitations at once, one is made', async () => {
  const job = await postJob(client);
  const send = () =>
    client.call('POST', `/jobs/${job.id}/invitations`, { freelancerId: freelancer.id });
  assert.deepEqual(statuses(await Promise.all([send(), send(), send()])), [201, 409, 409]);
  assert.equal((await client.get(`/invitations?jobId=${job.id}`)).items.length, 1);
});
