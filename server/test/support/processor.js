import assert from 'node:assert/strict';
import { testProcessor } from '../../src/adapters/testProcessor.js';

const never = () => new Promise(() => {});
const fail = () => Promise.reject(new Error('The processor is down'));

/** What can become of a call. Each is given the step that moves the money. */
export const FAULTS = {
  none: (act) => act(),
  failsBefore: fail,
  failsAfter: (act) => act().then(fail),
  hangsBefore: never,
  hangsAfter: (act) => act().then(never),
};

/**
 * The test processor with books of its own. Each call takes the next of `faults`, if any is left.
 */
export function unreliableProcessor({ timeout }) {
  const books = new Map();
  const faults = [];

  const call = (kind) => (payment) =>
    (faults.shift() ?? FAULTS.none)(async () => {
      const outcome = await testProcessor[kind](payment);
      const entry = { kind, ...payment, ...outcome };
      // A real processor refuses a key that comes back with other terms, so this one stays in doubt.
      assert.deepEqual(entry, books.get(payment.key) ?? entry);
      books.set(payment.key, entry);
      return outcome;
    });

  return {
    timeout,
    faults,
    charge: call('charge'),
    payout: call('payout'),
    refund: call('refund'),
    /** The payments that moved money since this was last called. */
    takeMoved() {
      const moved = [...books.values()].filter(({ ref }) => ref);
      books.clear();
      return moved;
    },
  };
}
