import { EVENTS, SECOND } from '@freelancer-client-work/rules';
import { createStore } from './store.js';
import { createTimer } from './timing.js';

const TELL_EVERY = 3 * SECOND;
const SHOW_FOR = 5 * SECOND;

/** The typing hint of one conversation, both ways. It is never queued or repeated. */
export function createTyping(env, conversationId) {
  const peerTyping = createStore(false);
  const fade = createTimer(env);
  let toldAt = -Infinity;

  const hearNothing = () => peerTyping.set(false);

  return {
    peerTyping,
    hearNothing,
    hear() {
      peerTyping.set(true);
      fade.set(SHOW_FOR, hearNothing);
    },
    note() {
      if (!env.socket.connected || Math.abs(env.clock.now() - toldAt) < TELL_EVERY) return;
      toldAt = env.clock.now();
      env.socket.emit(EVENTS.typing, { conversationId });
    },
    stop: () => (toldAt = -Infinity),
  };
}
