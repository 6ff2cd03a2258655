import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, SECOND } from '@freelancer-client-work/rules';
import { startChat } from '../../server/test/support/chat.js';
import { upload } from '../../server/test/support/samples.js';
import { becomes, numbered, sayAll, startStage } from './support/scene.js';

const { market, phoneOf } = await startStage();

async function sendFile(person) {
  const { id } = await upload(person, 'a.txt', 'A quote');
  return person.say({ attachmentId: id });
}

/** Two files, which the phone has seen only on the Files page: they are far up the conversation. */
async function filesOutOfRun(t) {
  const { id, client: peer, freelancer: me } = await startChat(market);
  const regretted = await sendFile(peer);
  await sendFile(peer);
  await sayAll(peer, numbered(1, 60));
  const phone = await phoneOf(t, me);
  await phone.chat.thread(id).fetchFiles({});
  return { peer, phone, regretted };
}

const checks = (phone) => phone.gates.seen('files').length;

test('a deletion removes the file of a message that is not loaded', async (t) => {
  const { peer, phone, regretted } = await filesOutOfRun(t);
  await peer.delete(`/messages/${regretted.id}`);
  await becomes(() => phone.files.forgotten, [regretted.attachmentId]);
});

test('so does one made while the app was closed, in a conversation that it has not saved', async (t) => {
  const { peer, phone, regretted } = await filesOutOfRun(t);
  await phone.clock.advance(SECOND);
  phone.kill();
  await peer.delete(`/messages/${regretted.id}`);
  phone.clock.shift(48 * HOUR);
  await phone.launch();
  await becomes(() => phone.files.forgotten, [regretted.attachmentId]);
  assert.deepEqual(phone.unlisted, [regretted.id]);
});

test('so does one of a message that has since dropped out of what is saved', async (t) => {
  const { id, client: peer, freelancer: me } = await startChat(market);
  const phone = await phoneOf(t, me);
  const regretted = await sendFile(peer);
  const screen = phone.open(id);
  await screen.reload();
  await sayAll(peer, numbered(1, 110));
  await screen.reload();
  await phone.clock.advance(SECOND);
  await phone.relaunch();
  await peer.delete(`/messages/${regretted.id}`);
  await becomes(() => phone.files.forgotten, [regretted.attachmentId]);
});

test('the phone stops asking about a file that is too old to delete', async (t) => {
  const { phone } = await filesOutOfRun(t);
  const saved = () => phone.disk.get('cache/chat:recentFiles');
  await phone.clock.advance(3 * HOUR);
  assert.match(saved(), /attachmentId/);
  await phone.relaunch();
  await becomes(async () => {
    await phone.clock.advance(SECOND);
    return /attachmentId/.test(saved());
  }, false);

  const before = checks(phone);
  await phone.relaunch();
  await phone.chat.refreshList();
  assert.deepEqual([checks(phone), phone.files.forgotten], [before, []]);
});
