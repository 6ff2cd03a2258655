import { hash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { postJob } from '../../../server/test/support/samples.js';
import { createPhone } from '../support/phone.js';

/** A client with one phone and a freelancer with two, in two conversations. Every gate is held. */
export async function createWorld(market, seed) {
  let draws = 0;
  const random = () => hash('sha1', `${seed} ${draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const pick = (list) => list[Math.floor(random() * list.length)];

  const [client, freelancer] = await Promise.all([market.client(), market.freelancer()]);
  const start = async (jobId) =>
    (await client.post('/conversations', { userId: freelancer.id, jobId })).id;
  const conversationIds = [await start(null), await start((await postJob(client)).id)];

  const phones = [client, freelancer, freelancer].map((person) => createPhone(market, person));
  for (const phone of phones) {
    phone.hold = phone.gates.hold(() => true);
    await phone.launch();
  }

  /** Lets the last move play out, until every consequence is waiting at a gate. */
  async function rest() {
    await nextTurn();
    const called = await Promise.all(phones.map(({ link }) => link.answered()));
    if (!called.includes(true)) return;
    await Promise.all(phones.map(({ link }) => link.drained()));
    await nextTurn();
  }

  return {
    market,
    client,
    phones,
    conversationIds,
    random,
    pick,
    rest,
    /** Each `{ id, phone, conversationId, isFile, saved, retried }`, in the order written. */
    written: [],
    /** Each `{ userId, conversationId, entries }` that was ever on a screen. */
    shown: [],
    /** Conversations in which a phone missed a live message, with nothing to tell it so yet. */
    gaps: new Set(),
  };
}
