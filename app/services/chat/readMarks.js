import { EVENTS, isRetryable } from '@freelancer-client-work/rules';
import { keyed } from './store.js';
import { oneAtATime } from './timing.js';

/** How far this person has read, in the conversations where the server has not heard yet. */
export function createReadMarks(env, { cache, onRead, onChange }) {
  const waiting = new Map();

  function changed() {
    cache.save('readMarks', () => [...waiting]);
    onChange();
  }

  function drop(conversationId) {
    if (waiting.delete(conversationId)) changed();
  }

  async function tell(conversationId) {
    const seq = waiting.get(conversationId);
    if (!seq || !env.socket.connected) return;
    const ack = await env.socket.emitWithAck(EVENTS.messageRead, { conversationId, seq });
    if (ack.ok) onRead({ conversationId, userId: env.userId, seq: ack.readSeq });
    else if (isRetryable(ack.error.code) || ack.error.code === 'unauthorized') throw ack.error;
    if (waiting.get(conversationId) === seq) drop(conversationId);
  }

  // A mark that could not be sent goes on waiting, so there is nothing to report.
  const tellers = keyed((id) => oneAtATime(env, () => tell(id)));

  return {
    drop,
    conversationIds: () => [...waiting.keys()],
    waitingAt: (conversationId) => waiting.get(conversationId) ?? 0,
    send: (conversationId) => waiting.has(conversationId) && tellers(conversationId)(),

    raise(conversationId, seq) {
      waiting.set(conversationId, seq);
      changed();
    },

    async load() {
      for (const [id, seq] of (await cache.load('readMarks')) ?? []) waiting.set(id, seq);
    },
  };
}
