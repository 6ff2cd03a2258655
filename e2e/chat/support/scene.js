import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startChat } from '../../../server/test/support/chat.js';
import { eventually } from '../../../server/test/support/checks.js';
import { startMarketplace } from '../../../server/test/support/marketplace.js';
import { createPhone } from './phone.js';

const label = ({ body, deleted, file, attachment }) =>
  deleted ? '(deleted)' : (body ?? (file ?? attachment).fileName);

/** Waits until `read()` gives `expected`. */
export const becomes = (read, expected) =>
  eventually(async () => assert.deepEqual(await read(), expected));

/** Each bubble's text or file name, with its state unless that is sent or seen. */
export const bubbles = (screen) =>
  screen.entries().map((entry) => label(entry) + (entry.seq ? '' : ` (${entry.state})`));

export const shows = (screen, expected) => becomes(() => bubbles(screen), expected);

export const numbered = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, i) => `m${first + i}`);

export const sayAll = (person, bodies) => Promise.all(bodies.map((body) => person.say(body)));

/** What the server holds, as `bubbles` would give it. */
export const stored = async (person) =>
  (await person.history('since=0&limit=100')).items.filter(({ targetId }) => !targetId).map(label);

/** Starts a server for one file of tests. */
export async function startStage(options) {
  const market = await startMarketplace(options);
  after(market.close);

  /** A phone that has finished its first sync, and is killed when the test ends. */
  async function phoneOf(t, person) {
    const phone = await createPhone(market, person).launch();
    t.after(phone.kill);
    await phone.chat.refreshList();
    return phone;
  }

  /**
   * A new conversation, open on the freelancer's `phone` as `screen`, after `peer` has said
   * `history`. `peer`, the client, and `me`, the freelancer, call the server directly.
   */
  async function scene(t, history = []) {
    const { id, client: peer, freelancer: me } = await startChat(market);
    await sayAll(peer, history);
    if (history.length > 0) await me.read(history.length);
    const phone = await phoneOf(t, me);
    const screen = phone.open(id);
    await screen.reload();
    return { id, peer, me, phone, screen };
  }

  return { market, phoneOf, scene };
}
