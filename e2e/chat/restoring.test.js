import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { SECOND } from '@freelancer-client-work/rules';
import { inConversation, startChat } from '../../server/test/support/chat.js';
import { command } from '../../server/test/support/process.js';
import { becomes, numbered, sayAll, shows, startStage, stored } from './support/scene.js';

const { market, scene } = await startStage();

async function backUp(t) {
  const folder = await mkdtemp(join(tmpdir(), 'backup-'));
  t.after(() => rm(folder, { recursive: true }));
  assert.equal((await command(market.env, 'backup', folder)).stderr, '');
  return folder;
}

for (const since of [[], ['x3'], ['x3', 'x4', 'x5', 'x6', 'x7']]) {
  test(`the server is restored and takes ${since.length} new messages: the phone follows`, async (t) => {
    const { id, peer, me, phone, screen } = await scene(t, ['m1', 'm2']);
    const backup = await backUp(t);
    await sayAll(peer, numbered(3, 5));
    await shows(screen, numbered(1, 5));
    phone.link.cut();
    screen.markRead(5);
    await market.restore(backup);
    const peerAgain = await inConversation(peer, id);
    await sayAll(peerAgain, since);

    // A live message must not be added to the old run before the run has been checked.
    const pages = phone.gates.hold('messages');
    await phone.link.mend();
    await peerAgain.say('live');
    await becomes(() => phone.gates.seen('event message:new').at(-1).body, 'live');
    pages.release();
    await shows(screen, ['m1', 'm2', ...since, 'live']);
    await becomes(phone.chat.unreadTotal.get, since.length + 1);
    assert.equal((await me.conversation()).readSeq, 2);
  });
}

test('a closed app meets a restored server: it forgets what was lost, and sends what waited', async (t) => {
  const { id, me, phone, screen } = await scene(t, ['m1']);
  const backup = await backUp(t);
  const later = await startChat(market, { freelancer: me });
  await later.client.say('in a conversation that will be lost');
  await screen.say('lost');
  await shows(screen, ['m1', 'lost']);
  const listed = () => phone.chat.list.get().items.map((conversation) => conversation.id);
  await becomes(() => listed().length, 2);
  phone.link.cut();
  await screen.say('waiting');
  await phone.clock.advance(SECOND);
  phone.kill();

  await market.restore(backup);
  await phone.launch();
  await shows(phone.open(id), ['m1', 'waiting']);
  assert.deepEqual(await stored(me), ['m1', 'waiting']);
  await becomes(listed, [id]);
});
