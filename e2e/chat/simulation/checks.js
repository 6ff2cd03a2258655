import assert from 'node:assert/strict';

const essence = ({ id, seq, body, deleted, attachment, replyTo }) => {
  return { id, seq, body, deleted, attachment, replyTo };
};

const rowOf = ({ id, lastSeq, readSeq, peerReadSeq, unreadCount, lastMessage }) => {
  return { id, lastSeq, readSeq, peerReadSeq, unreadCount, last: lastMessage.id };
};

const byId = (a, b) => a.id.localeCompare(b.id);
const idsOf = (list) => list.map(({ id }) => id);

/** A conversation's messages, freshly fetched. */
export async function fetchAll(person, conversationId) {
  const entries = [];
  for (let more = true; more;) {
    const path = `/conversations/${conversationId}/messages?since=${entries.length}`;
    const { items, hasMore } = await person.get(path);
    entries.push(...items);
    more = hasMore;
  }
  entries.forEach(({ seq }, i) => assert.equal(seq, i + 1, 'The numbers have a gap.'));
  return entries.filter(({ kind }) => kind === 'message');
}

/** The server has each saved message once, in the order written unless it was retried. */
export function checkServer({ written, phones }, conversationId, messages) {
  const ids = idsOf(messages);
  const bodies = messages.flatMap(({ body }) => body ?? []);
  assert.equal(new Set(bodies).size, bodies.length, 'A message was doubled.');

  const here = written.filter((message) => message.conversationId === conversationId);
  for (const { id, saved } of here) assert.ok(!saved || ids.includes(id), 'A message was lost.');
  for (const phone of phones) {
    for (const isFile of [true, false]) {
      const inTurn = here.filter(
        (one) => one.phone === phone && one.isFile === isFile && !one.retried,
      );
      const places = idsOf(inTurn)
        .map((id) => ids.indexOf(id))
        .filter((place) => place >= 0);
      const sorted = [...places].sort((a, b) => a - b);
      assert.deepEqual(places, sorted, 'Messages were reordered.');
    }
  }
}

/** No screen ever showed a message twice, or a hole, other than above its owner's own messages. */
export function checkShown({ shown }, conversationId, messages) {
  const ids = idsOf(messages);
  for (const { userId, entries } of shown.filter((one) => one.conversationId === conversationId)) {
    assert.equal(new Set(idsOf(entries)).size, entries.length, 'A bubble was doubled.');
    const unbroken = idsOf(
      entries.slice(0, entries.findLastIndex((one) => one.senderId !== userId) + 1),
    );
    const start = ids.indexOf(unbroken[0]);
    assert.deepEqual(unbroken, ids.slice(start, start + unbroken.length), 'A screen had a hole.');
  }
}

export async function checkList({ person, chat }) {
  const { items, unreadTotal } = await person.get('/conversations');
  assert.deepEqual(chat.list.get().items.map(rowOf).sort(byId), items.map(rowOf).sort(byId));
  assert.equal(chat.unreadTotal.get(), unreadTotal);
}

export async function checkScreen(screen, messages) {
  screen.jumpToLatest();
  while (screen.timeline.get().hasOlder) await screen.loadOlder();
  assert.deepEqual(screen.entries().map(essence), messages.map(essence));
}
