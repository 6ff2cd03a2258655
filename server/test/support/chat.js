import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** Emits a message and gives the ack. `message` is its text, or the payload's other fields. */
export const trySend = (socket, conversationId, message) =>
  socket.emitWithAck('message:send', {
    id: randomUUID(),
    conversationId,
    ...(typeof message === 'string' ? { body: message } : message),
  });

/**
 * `person` in a conversation, with a socket of their own. `say` gives the stored message, and
 * fails the test on a refusal. `trySay` and `read` give the ack.
 */
export async function inConversation(person, conversationId) {
  const socket = await person.connect();
  const path = `/conversations/${conversationId}`;
  const trySay = (message) => trySend(socket, conversationId, message);
  return {
    ...person,
    socket,
    trySay,
    async say(message) {
      const ack = await trySay(message);
      assert.ok(ack.ok, ack.error?.message);
      return ack.message;
    },
    read: (seq) => socket.emitWithAck('message:read', { conversationId, seq }),
    conversation: () => person.get(path),
    history: (query = '') => person.get(`${path}/messages?${query}`),
  };
}

/** A conversation's `id`, with its `client` and `freelancer` in it. They are new unless given. */
export async function startChat(market, people = {}) {
  const client = people.client ?? (await market.client());
  const freelancer = people.freelancer ?? (await market.freelancer());
  const { id } = await client.post('/conversations', {
    userId: freelancer.id,
    jobId: people.jobId,
  });
  return {
    id,
    client: await inConversation(client, id),
    freelancer: await inConversation(freelancer, id),
  };
}
