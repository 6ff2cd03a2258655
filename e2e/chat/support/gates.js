import assert from 'node:assert/strict';
import { eventually } from '../../../server/test/support/checks.js';

/**
 * Everything that leaves or reaches a test phone passes a gate, where a test can hold it:
 *
 *   message:send, message:read, typing   what the app emits; `ack message:send` is the answer
 *   event message:new, …                 what the server emits
 *   list, get, messages, upload, …       a request; `answer list` is its answer
 *   write                                a write to the phone's storage
 */
export function createGates() {
  const holds = new Set();
  const waiting = new Set();
  const log = [];

  return {
    /** What is being held, each `{ kind, detail, deliver, lose }`. */
    waiting,
    /** The details of everything of this kind that has come to its gate. */
    seen: (kind) => log.filter((packet) => packet.kind === kind).map(({ detail }) => detail),

    /** Resolves to whether it got through. */
    pass(kind, detail) {
      log.push({ kind, detail });
      const hold = [...holds].find(({ matches }) => matches(kind, detail));
      if (!hold) return Promise.resolve(true);
      return new Promise((resolve) => {
        const settle = (through) => () => waiting.delete(packet) && resolve(through);
        const packet = { kind, detail, deliver: settle(true), lose: settle(false) };
        waiting.add(packet);
        hold.packets.push(packet);
      });
    },

    /** Holds a kind, or whatever a function matches, until `release` or `lose`. */
    hold(what) {
      const matches = typeof what === 'function' ? what : (kind) => kind === what;
      const hold = { matches, packets: [] };
      holds.add(hold);
      const end = (how) => () => {
        holds.delete(hold);
        for (const packet of hold.packets) packet[how]();
      };
      return {
        packets: hold.packets,
        caught: (count = 1) => eventually(() => assert.ok(hold.packets.length >= count, what)),
        release: end('deliver'),
        lose: end('lose'),
      };
    },
  };
}
