import { typeOfExtension } from '@freelancer-client-work/rules';
import { startChat } from '../../server/test/support/chat.js';
import { HEIC, office, pdf, photo, png } from '../../server/test/support/files.js';
import {
  attach,
  expectPicture,
  limitUploadSpeed,
  save,
  storedFiles,
  watchUploads,
} from './support/files.js';
import { expect, test } from './support/fixtures.js';

const MB = 2 ** 20;

async function openChat({ market, open }) {
  const chat = await startChat(market);
  const ama = await open(chat.freelancer, `messages/${chat.id}`);
  const delivered = async () =>
    (await chat.client.history()).items.map(({ attachment }) => attachment?.fileName);
  return {
    ...chat,
    ama,
    uploads: watchUploads(ama),
    openAsDaniel: () => open(chat.client, `messages/${chat.id}`),
    expectDelivered: (names) => expect.poll(delivered).toEqual(names),
  };
}

test('Acceptance check 9: a screenshot shows as a thumbnail and opens in full', async ({
  market,
  open,
}) => {
  const { ama, openAsDaniel } = await openChat({ market, open });
  const daniel = await openAsDaniel();
  await attach(ama, 'Attach a photo', { 'Screenshot.png': await png(1170, 2532) });
  await ama.sees('Screenshot.png');
  await ama.tap('Send');

  await expectPicture(daniel.button('Open image Screenshot.png'), 720, 1029);
  await daniel.inspect('image-received');
  await daniel.tap('Open image Screenshot.png');
  await expectPicture(daniel.dialog(), 1170, 2532);
  await daniel.inspect('viewer');
  await daniel.tap('Close image');
  await expect(daniel.dialog()).toBeHidden();
});

test('Acceptance check 10: a 30 MB file is refused with a toast, and nothing is uploaded', async ({
  market,
  open,
}) => {
  const { ama, uploads, expectDelivered } = await openChat({ market, open });
  await attach(ama, 'Attach a file', { 'Brand book.pdf': pdf(30 * MB) });
  await expect(ama.alert(/Brand book\.pdf.*too large.*25 MB/)).toBeVisible();
  await ama.inspect('file-too-large');

  await ama.fill({ Message: 'I will send a smaller one' });
  await ama.tap('Send');
  await expectDelivered([undefined]);
  expect(uploads).toEqual([]);
  expect(await storedFiles(ama)).toEqual([]);
});

test('several files wait through a restart, and go in order with the caption first', async ({
  market,
  open,
}) => {
  const { ama, client, openAsDaniel, expectDelivered } = await openChat({ market, open });
  const csv = Buffer.from('96bc914f2c944e97ee0d0a', 'hex');
  await attach(ama, 'Attach a file', {
    'turned.jpg': await photo(5),
    'empty.txt': '',
    '見積書 v2.pdf': pdf(),
    'logo.svg': '<svg/>',
    'wrong one.pdf': pdf(),
    'Brief.docx': office(typeOfExtension('docx').mimeType),
    'names.csv': csv,
    'IMG_5195.HEIC': HEIC,
  });
  await expect(ama.alert(/This file is empty.*logo\.svg.*zipping/s)).toBeVisible();
  await ama.tap('Remove wrong one.pdf');
  await ama.fill({ Message: 'First round, with the quote' });
  await ama.inspect('files-staged');
  await ama.page.reload();
  await ama.sees('IMG_5195.HEIC');
  await ama.tap('Send');

  await expectDelivered(['turned.jpg', '見積書 v2.pdf', 'Brief.docx', 'names.csv', 'IMG_5195.jpg']);
  const { items } = await client.history();
  expect(items.map(({ body }) => body)).toEqual([
    'First round, with the quote',
    null,
    null,
    null,
    null,
  ]);
  await expectPicture(ama.button('Open image IMG_5195.jpg'), 120, 172);
  await ama.inspect('files-sent');
  await expect.poll(async () => (await storedFiles(ama)).join()).not.toContain('/own/');

  const daniel = await openAsDaniel();
  await daniel.sees('DOCX · ');
  await daniel.inspect('files-received');
  for (const [name, bytes] of [
    ['見積書 v2.pdf', pdf()],
    ['names.csv', csv],
  ]) {
    await daniel.tap(`Save or share ${name}`);
    await daniel.inspect('file-menu');
    expect(await save(daniel)).toEqual({ name, bytes });
  }
});

test('ten files can be staged, and the toast says so to an eleventh', async ({ market, open }) => {
  const { ama } = await openChat({ market, open });
  const eleven = Array.from({ length: 11 }, (_, i) => [`${i}.txt`, 'text']);
  await attach(ama, 'Attach a file', Object.fromEntries(eleven));
  await expect(ama.alert('Up to 10 files')).toBeVisible();
  await expect(ama.button(/^Remove \d\.txt/)).toHaveCount(10);
});

test('a slow upload shows true progress, text overtakes it, and Cancel cancels', async ({
  market,
  open,
}) => {
  const { ama, uploads, expectDelivered } = await openChat({ market, open });
  const speedUp = await limitUploadSpeed(ama, 100_000);
  await attach(ama, 'Attach a file', { 'cancelled.pdf': pdf(5 * MB), 'kept.pdf': pdf(5 * MB) });
  await ama.sees('kept.pdf');
  await ama.tap('Send');
  await ama.sees(/Uploading [1-9]\d?%/);
  await ama.fill({ Message: 'On their way' });
  await ama.tap('Send');
  await expectDelivered([undefined]);
  await ama.sees('Waiting…');
  await ama.inspect('file-uploading');

  await ama.tap('Cancel uploading cancelled.pdf');
  await expect(ama.text('cancelled.pdf')).toBeHidden();
  await expect.poll(() => uploads[0].failure()?.errorText).toBe('net::ERR_ABORTED');
  await speedUp();
  await expectDelivered([undefined, 'kept.pdf']);
});

test('a stalled upload fails after 30 s, and Retry sends it after a restart', async ({
  market,
  open,
}) => {
  const { ama, expectDelivered } = await openChat({ market, open });
  await ama.page.clock.install();
  await ama.page.route('**/attachments', () => {});
  await attach(ama, 'Attach a photo', { 'sketch.png': await png(1600, 1000) });
  await ama.sees('sketch.png');
  await ama.tap('Send');
  await ama.sees('Uploading 0%');
  await ama.inspect('image-uploading');
  await ama.page.clock.fastForward(31_000);
  await expect(ama.button(/^Retry/)).toBeVisible();

  await ama.page.unrouteAll({ behavior: 'ignoreErrors' });
  await ama.page.reload();
  await expectPicture(ama.button('Open image sketch.png'), 1600, 1000);
  await ama.inspect('image-failed');
  await ama.tap(/^Retry/);
  await expectDelivered(['sketch.png']);
});

test('a restart between upload and send does not upload again', async ({ market, open }) => {
  const { ama, uploads, expectDelivered } = await openChat({ market, open });
  let held = 0;
  let holding = true;
  await ama.page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) =>
      holding && frame.includes('message:send') ? (held += 1) : server.send(frame),
    );
  });
  await ama.page.reload();
  await attach(ama, 'Attach a file', { 'quote.pdf': pdf() });
  await ama.sees('quote.pdf');
  await ama.tap('Send');
  await expect.poll(() => held).toBe(1);

  holding = false;
  await ama.page.reload();
  await expectDelivered(['quote.pdf']);
  expect(uploads).toHaveLength(1);
});

test('a file that only the server can tell is damaged says why, and offers no retry', async ({
  market,
  open,
}) => {
  const { ama } = await openChat({ market, open });
  await attach(ama, 'Attach a photo', { 'cut.png': (await png()).subarray(0, 20) });
  await ama.sees('cut.png');
  await ama.tap('Send');
  await ama.sees(/cut\.png.*damaged/);
  await expect(ama.button(/^Retry/)).toBeHidden();
  await ama.inspect('file-refused');
});

test('in a browser, files can be pasted and dropped', async ({ market, open }) => {
  const { ama, expectDelivered } = await openChat({ market, open });
  await ama.field('Message').click();
  await ama.page.evaluate(
    (bytes) => {
      function holding(file) {
        const transfer = new DataTransfer();
        transfer.items.add(file);
        return transfer;
      }
      const clipboardData = holding(new File([new Uint8Array(bytes)], 'image.png'));
      document.activeElement.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData, bubbles: true }),
      );
      window.drop = () =>
        document.body.dispatchEvent(
          new DragEvent('drop', {
            dataTransfer: holding(new File(['Hi'], 'notes.txt')),
            bubbles: true,
          }),
        );
    },
    [...(await png())],
  );
  await ama.sees('image.png');
  await ama.page.evaluate(() => window.drop());
  await ama.sees('notes.txt');
  await ama.tap('Send');
  await expectDelivered(['image.png', 'notes.txt']);
});
