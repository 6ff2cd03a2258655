import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, SECOND } from '@freelancer-client-work/rules';
import { becomes, bubbles, shows, startStage, stored } from './support/scene.js';

const { market, scene } = await startStage();

const sendFiles = ({ phone, screen }, names, body) =>
  screen.send({ body, files: names.map((name) => phone.files.pick(name)) });

const uploadCount = (phone) => phone.gates.seen('upload').length;

test('files go in the order picked, the caption with the first, and text may pass them', async (t) => {
  const { peer, phone, screen } = await scene(t);
  const uploads = phone.gates.hold('upload');
  await sendFiles({ phone, screen }, ['a.txt', 'b.txt', 'c.txt'], 'caption');
  await screen.say('text');
  await shows(screen, ['text', 'caption (sending)', 'b.txt (sending)', 'c.txt (sending)']);
  uploads.release();
  await shows(screen, ['text', 'caption', 'b.txt', 'c.txt']);
  assert.equal((await peer.history()).items[1].attachment.fileName, 'a.txt');
  assert.equal(phone.files.copies.size, 0);
});

test('a slow upload outlasts 30 s, and its progress redraws no list', async (t) => {
  const { phone, screen } = await scene(t);
  const uploads = phone.gates.hold('upload');
  await sendFiles({ phone, screen }, ['a.txt', 'b.txt']);
  await uploads.caught();
  const snapshot = screen.timeline.get();
  uploads.packets[0].detail.onProgress(0.4);
  await phone.clock.advance(2 * MINUTE);
  const progress = screen.entries().map(({ id }) => phone.chat.progress(id).get());
  assert.deepEqual(progress, [0.4, null]);
  assert.equal(screen.timeline.get(), snapshot);
  uploads.release();
  await shows(screen, ['a.txt', 'b.txt']);
});

test('Cancel stops a slow upload, and the next file goes', async (t) => {
  const { peer, phone, screen } = await scene(t);
  const uploads = phone.gates.hold('upload');
  await sendFiles({ phone, screen }, ['a.txt', 'b.txt']);
  await uploads.caught();
  await phone.clock.advance(MINUTE);
  screen.discard(screen.entries()[0].id);
  await uploads.caught(2);
  uploads.release();
  await shows(screen, ['b.txt']);
  assert.deepEqual([await stored(peer), phone.files.copies.size], [['b.txt'], 0]);
});

test('a file that is refused after a slow upload does not stop the next', async (t) => {
  const { phone, screen } = await scene(t);
  const uploads = phone.gates.hold('upload');
  await sendFiles({ phone, screen }, ['damaged.png', 'b.txt']);
  await uploads.caught();
  await phone.clock.advance(MINUTE);
  uploads.release();
  await shows(screen, ['b.txt', 'damaged.png (failed)']);
});

test('a link that breaks during a slow upload fails the waiting files too', async (t) => {
  const { phone, screen } = await scene(t);
  const uploads = phone.gates.hold('upload');
  await sendFiles({ phone, screen }, ['a.txt', 'b.txt']);
  await uploads.caught();
  await phone.clock.advance(MINUTE);
  uploads.lose();
  await shows(screen, ['a.txt (failed)', 'b.txt (failed)']);
});

test('a file that is retried waits for a slow upload that began without it', async (t) => {
  const { phone, screen } = await scene(t);
  phone.link.cut();
  await sendFiles({ phone, screen }, ['a.txt']);
  await phone.clock.advance(30 * SECOND);
  await phone.link.mend();
  const uploads = phone.gates.hold('upload');
  await sendFiles({ phone, screen }, ['b.txt']);
  await uploads.caught();
  screen.retryAll();
  await phone.clock.advance(MINUTE);
  uploads.release();
  await shows(screen, ['a.txt', 'b.txt']);
});

/** Leaves a failed message whose file the server has. */
async function uploadOnly({ phone, screen }) {
  const sends = phone.gates.hold('message:send');
  await sendFiles({ phone, screen }, ['a.txt']);
  await sends.caught();
  sends.lose();
  await phone.clock.advance(30 * SECOND);
}

test('killed after the upload: the entry survives, with no second upload', async (t) => {
  const { id, phone, screen } = await scene(t);
  await uploadOnly({ phone, screen });
  await phone.relaunch();
  const again = phone.open(id);
  again.retryAll();
  await shows(again, ['a.txt']);
  assert.equal(uploadCount(phone), 1);
});

test('a file that the server has swept is uploaded again', async (t) => {
  const { phone, screen } = await scene(t);
  await uploadOnly({ phone, screen });
  market.clock.advance(10 * DAY);
  await market.sweep();
  screen.retryAll();
  await shows(screen, ['a.txt']);
  assert.equal(uploadCount(phone), 2);
});

test("the upload's reply is lost: one attachment", async (t) => {
  const { me, phone, screen } = await scene(t);
  const answers = phone.gates.hold('answer upload');
  await sendFiles({ phone, screen }, ['a.txt']);
  await answers.caught();
  answers.lose();
  await phone.clock.advance(2 * SECOND);
  await shows(screen, ['a.txt']);
  const owned = market.ctx.db.selectFrom('attachments').select('id').where('ownerId', '=', me.id);
  assert.deepEqual([uploadCount(phone), (await owned.execute()).length], [2, 1]);
});

test('the local file is gone: a clear failure, which holds up nothing', async (t) => {
  const { phone, screen } = await scene(t);
  phone.link.cut();
  await sendFiles({ phone, screen }, ['a.txt', 'b.txt']);
  phone.files.copies.delete(screen.entries()[0].file.id);
  await phone.link.mend();
  await shows(screen, ['b.txt', 'a.txt (failed)']);
  const { code, retryable } = screen.entries()[1].failure;
  assert.deepEqual([code, retryable], ['file_gone', false]);
});

test("deleting a message destroys the phone's copies of its file", async (t) => {
  const { phone, screen } = await scene(t);
  await sendFiles({ phone, screen }, ['a.txt']);
  await shows(screen, ['a.txt']);
  const [{ id, attachmentId }] = screen.entries();
  await screen.remove(id);
  assert.deepEqual(bubbles(screen), ['(deleted)']);
  await becomes(() => phone.files.forgotten, [attachmentId]);
});
