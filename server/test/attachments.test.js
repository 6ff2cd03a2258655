import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { DAY, HOUR, MAX_FILE_BYTES } from '@freelancer-client-work/rules';
import contentDisposition from 'content-disposition';
import { messagePresenter, messagesById } from '../src/domain/chat/messages.js';
import { findConversation } from '../src/domain/chat/sides.js';
import { startChat } from './support/chat.js';
import { eventually, refused } from './support/checks.js';
import { pdf, png } from './support/files.js';
import { startMarketplace } from './support/marketplace.js';
import { PASSWORD } from './support/person.js';
import { fileForm, postJob, propose, upload } from './support/samples.js';

const market = await startMarketplace({ env: { STORAGE_MB: '30' } });
after(market.close);

const attempt = (person, ...file) => person.call('POST', '/attachments', fileForm(...file));
const fetchFile = (person, { id }, part = '') => person.call('GET', `/attachments/${id}${part}`);

async function filesOnDisk() {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(join(market.env.DATA_DIR, 'uploads'), options).catch(() => []);
  return entries.filter((entry) => entry.isFile()).length;
}

test('exactly 25 MB is taken, and a refused file leaves nothing behind', async () => {
  const ama = await market.freelancer();
  const before = await filesOnDisk();
  await refused(attempt(ama, 'over.pdf', pdf(MAX_FILE_BYTES + 1)), 413, /over.pdf.*25 MB/);
  await refused(attempt(ama, 'empty.txt', ''), 422, /This file is empty/);
  await refused(attempt(ama, 'page.html', '<p>'), 415);
  await refused(attempt(ama, 'cut.png', (await png()).subarray(0, 100)), 415);
  assert.equal(await filesOnDisk(), before);

  const fits = await upload(ama, 'fits.pdf', pdf(MAX_FILE_BYTES));
  assert.equal(fits.sizeBytes, MAX_FILE_BYTES);

  const full = await refused(attempt(ama, 'more.pdf', pdf(6 * 2 ** 20)), 409, /30 MB of files/);
  assert.equal(full.code, 'limit_reached');
  assert.equal(await filesOnDisk(), before + 1);
});

test("uploads that finish together cannot pass the account's limit", async (t) => {
  const ama = await market.freelancer();
  await upload(ama, 'large.pdf', pdf(MAX_FILE_BYTES));
  const before = await filesOnDisk();
  const names = ['a.pdf', 'b.pdf', 'c.pdf', 'd.pdf'];
  const waiting = [];
  t.mock.method(
    market.ctx.fileStore,
    'secure',
    () =>
      new Promise((resolve) => {
        if (waiting.push(resolve) === names.length) for (const go of waiting) go();
      }),
  );
  const answers = await Promise.all(names.map((name) => attempt(ama, name, pdf(3 * 2 ** 20))));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409, 409]);
  assert.equal(await filesOnDisk(), before + 1);
});

/** An upload that has reached the disk and is not finished. */
async function halfSent(person) {
  const before = await filesOnDisk();
  const sending = request(`${market.url}/attachments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${person.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  }).on('error', () => {});
  sending.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  sending.write(pdf(100_000));
  await eventually(async () => assert.equal(await filesOnDisk(), before + 1));
  return { before, sending };
}

test('an upload is written as it arrives, and one that is abandoned is removed', async () => {
  const { before, sending } = await halfSent(await market.freelancer());
  sending.destroy();
  await eventually(async () => assert.equal(await filesOnDisk(), before));
});

test('an upload that outlasts its account is removed', async () => {
  const ama = await market.freelancer();
  const { before, sending } = await halfSent(ama);
  await ama.delete('/me', { password: PASSWORD });
  const [response] = await once(sending.end('\r\n--edge--\r\n'), 'response');
  assert.equal(response.resume().statusCode, 401);
  assert.equal(await filesOnDisk(), before);
});

test('a request that is not one file gets a message', async () => {
  const ama = await market.freelancer();
  await refused(ama.call('POST', '/attachments', { file: 'text' }), 422, /one file/);
  await refused(ama.call('POST', '/attachments', new FormData()), 422, /one file/);
  await refused(attempt(ama, 'a.pdf', pdf(), { id: 'seven' }), 422);
  await refused(attempt(ama, `${'a'.repeat(252)}.pdf`, pdf()), 422, /255/);
});

test('a repeated id stores one file, also when the two arrive together', async () => {
  const [ama, daniel] = await Promise.all([market.freelancer(), market.client()]);
  const before = await filesOnDisk();
  const send = () => upload(ama, 'brief.pdf', pdf(500_000), { id });
  const id = randomUUID();
  const [first, second] = await Promise.all([send(), send()]);
  assert.deepEqual([second, await send()], [first, first]);
  assert.equal(await filesOnDisk(), before + 1);
  await refused(attempt(daniel, 'brief.pdf', pdf(), { id }), 409);
});

test('a name in any script comes back, without folders or hidden marks', async () => {
  const ama = await market.freelancer();
  const names = {
    '見積書 v2.pdf': '見積書 v2.pdf',
    'Café "final" 100%25 🎉; v2.pdf': 'Café "final" 100%25 🎉; v2.pdf',
    'عرض السعر.pdf': 'عرض السعر.pdf',
    'C:\\Users\\ama\\brief.pdf': 'brief.pdf',
    '../../brief.pdf': 'brief.pdf',
    'two\r\nlines\u202E.pdf': 'twolines.pdf',
  };
  for (const [sent, kept] of Object.entries(names)) {
    const file = await upload(ama, sent, pdf());
    const { headers } = await fetchFile(ama, file);
    const { type, parameters } = contentDisposition.parse(headers.get('content-disposition'));
    assert.deepEqual([file.fileName, parameters.filename, type], [kept, kept, 'attachment']);
  }
});

test('a download can be cached privately, and cannot run as a page', async () => {
  const ama = await market.freelancer();
  const file = await upload(ama, 'notes.txt', '<script>');
  const { headers } = await fetchFile(ama, file);
  assert.match(headers.get('cache-control'), /^private, max-age/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('content-security-policy'), 'sandbox');
  await refused(fetchFile(ama, file, '/thumbnail'), 404);
});

test("only the uploader and the conversation's other person can fetch a file", async () => {
  const { client, freelancer } = await startChat(market);
  const stranger = await market.client();
  const file = await upload(freelancer, 'sketch.png', await png());
  await refused(fetchFile(client, file), 404);
  assert.equal((await client.trySay({ attachmentId: file.id })).error.code, 'attachment_missing');

  await freelancer.say({ attachmentId: file.id });
  for (const part of ['', '/thumbnail']) {
    const people = [freelancer, client, stranger, market.nobody];
    const answers = await Promise.all(people.map((person) => fetchFile(person, file, part)));
    assert.deepEqual(
      answers.map(({ status }) => status),
      [200, 200, 404, 401],
    );
  }
});

test('a file belongs to one message or one proposal', async () => {
  const { client, freelancer } = await startChat(market);
  const job = await postJob(client);
  const file = await upload(freelancer, 'portfolio.pdf', pdf());
  await propose(freelancer, job, { attachmentId: file.id });
  assert.equal((await fetchFile(client, file)).status, 200);
  assert.equal((await freelancer.trySay({ attachmentId: file.id })).error.code, 'conflict');

  const { id: attachmentId } = await upload(freelancer, 'brief.pdf', pdf());
  const other = await freelancer.connect();
  const { conversationId } = await freelancer.say('Here it is');
  const acks = await Promise.all([
    freelancer.trySay({ attachmentId }),
    other.emitWithAck('message:send', { id: randomUUID(), conversationId, attachmentId }),
  ]);
  assert.equal(acks.filter(({ ok }) => ok).length, 1);
});

test('deleting a message destroys its file and thumbnail', async () => {
  const { client, freelancer } = await startChat(market);
  const before = await filesOnDisk();
  const file = await upload(freelancer, 'sketch.png', await png());
  const message = await freelancer.say({ attachmentId: file.id });
  await freelancer.delete(`/messages/${message.id}`);
  await refused(fetchFile(client, file), 404);
  assert.equal(await filesOnDisk(), before);
});

test('a message whose file is deleted while its page is being read shows as deleted', async () => {
  const { id, client, freelancer } = await startChat(market);
  const file = await upload(freelancer, 'brief.pdf', pdf());
  const message = await freelancer.say({ attachmentId: file.id });
  const reply = await client.say({ body: 'Thanks', replyToId: message.id });

  const conversation = await findConversation(market.ctx, client, id);
  const rows = await messagesById(market.ctx, [message.id, reply.id]);
  await freelancer.delete(`/messages/${message.id}`);
  const present = await messagePresenter(market.ctx, [...rows.values()], rows);
  const [first, second] = [message, reply].map((sent) => present(rows.get(sent.id), conversation));
  assert.deepEqual([first.deleted, first.attachment, second.replyTo.deleted], [true, null, true]);
});

test('a deleted account leaves only the files that it sent in conversations', async () => {
  const { client, freelancer } = await startChat(market);
  const before = await filesOnDisk();
  const [sent, proposed] = await Promise.all(
    ['sent.pdf', 'proposed.pdf', 'unused.pdf'].map((name) => upload(freelancer, name, pdf())),
  );
  await freelancer.say({ attachmentId: sent.id });
  await propose(freelancer, await postJob(client), { attachmentId: proposed.id });
  await freelancer.delete('/me', { password: PASSWORD });
  assert.equal((await fetchFile(client, sent)).status, 200);
  assert.equal(await filesOnDisk(), before + 1);
});

test('a file that is missing from the disk is not found', async () => {
  const ama = await market.freelancer();
  const file = await upload(ama, 'brief.pdf', pdf());
  const { db, fileStore } = market.ctx;
  const [row] = await db.selectFrom('attachments').selectAll().where('id', '=', file.id).execute();
  await rm(fileStore.locate(row.storagePath).file);
  await refused(fetchFile(ama, file), 404);
});

test('a file that nothing uses for a day is swept, and can be uploaded again', async () => {
  const { freelancer } = await startChat(market);
  const [used, unused] = await Promise.all([1, 2].map(() => upload(freelancer, 'a.pdf', pdf())));
  await freelancer.say({ attachmentId: used.id });

  market.clock.advance(DAY - HOUR);
  await market.sweep();
  assert.equal((await fetchFile(freelancer, unused)).status, 200);
  market.clock.advance(2 * HOUR);
  await market.sweep();
  assert.equal((await fetchFile(freelancer, used)).status, 200);
  const late = { attachmentId: unused.id };
  assert.equal((await freelancer.trySay(late)).error.code, 'attachment_missing');

  await upload(freelancer, 'a.pdf', pdf(), { id: unused.id });
  await freelancer.say(late);
});
