import { startChat } from '../../server/test/support/chat.js';
import { OLD_OFFICE, pdf, png, zip } from '../../server/test/support/files.js';
import { invite, postJob, upload } from '../../server/test/support/samples.js';
import { sayMany } from './support/chat.js';
import { attach, expectPicture, save, storedFiles } from './support/files.js';
import { expect, test } from './support/fixtures.js';

/** Sends `files`, given as `{ name: bytes }`, and gives their messages. */
async function send(person, files) {
  const messages = [];
  for (const file of Object.entries(files))
    messages.push(await person.say({ attachmentId: (await upload(person, ...file)).id }));
  return messages;
}

// The PushService notes this once the socket has connected.
const hearsNews = ({ page }) =>
  page.waitForFunction(() => Object.keys(localStorage).join().includes('push/'));

test('a thumbnail that comes late moves nothing', async ({ market, open }) => {
  const { id, client, freelancer } = await startChat(market);
  const daniel = await open(client, `messages/${id}`);
  const waiting = [];
  await daniel.page.route('**/thumbnail', (route) => waiting.push(route));
  await send(freelancer, { 'wide.png': await png(1600, 900) });
  await expect.poll(() => waiting.length).toBe(1);
  const image = daniel.button('Open image wide.png');
  const { width, height } = await image.boundingBox();
  await waiting[0].continue();
  await expectPicture(image, 720, 405);
  expect(await image.boundingBox()).toMatchObject({ width, height });
});

test("the viewer zooms, and steps through the conversation's images, also unloaded ones", async ({
  market,
  open,
}) => {
  const { id, client, freelancer } = await startChat(market);
  await send(freelancer, { 'old.png': await png(300, 200) });
  for (let i = 0; i < 120; i += 1) await freelancer.say(`Note ${i}`);
  const [, last] = await send(freelancer, { 'brief.pdf': pdf(), 'new.png': await png(800, 600) });
  await client.read(last.seq);

  const daniel = await open(client);
  await Promise.all([
    daniel.page.waitForResponse(/\/files\?/),
    daniel.page.goto(`${market.url}/app/messages/${id}`),
  ]);
  await daniel.tap('Open image new.png');
  await daniel.sees('2 of 2');
  await daniel.tap('Zoom in');
  expect((await daniel.button('Zoom out').boundingBox()).width).toBeGreaterThan(800);
  await daniel.tap('Previous image');
  await expectPicture(daniel.dialog(), 300, 200);
  expect((await save(daniel)).name).toBe('old.png');
  await daniel.page.keyboard.press('ArrowRight');
  await daniel.sees('2 of 2');
  await daniel.page.keyboard.press('Escape');
  await expect(daniel.dialog()).toBeHidden();
});

test('a long screenshot has a modest bubble, and is read at full width to its end', async ({
  market,
  open,
}) => {
  const { id, client, freelancer } = await startChat(market);
  await send(freelancer, { 'page.png': await png(1080, 12_000) });
  const daniel = await open(client, `messages/${id}`);
  expect((await daniel.button('Open image page.png').boundingBox()).height).toBeLessThan(300);

  await daniel.tap('Open image page.png');
  await expect(daniel.button('Fit to screen')).toBeVisible();
  const page = daniel.dialog().getByRole('img', { name: 'page.png' }).first();
  expect((await page.boundingBox()).width).toBe(390);
  await daniel.page.mouse.move(200, 300);
  await daniel.page.mouse.wheel(0, 5000);
  const bottom = () => page.boundingBox().then(({ y, height }) => y + height);
  await expect.poll(bottom).toBeLessThan(844);
  await daniel.inspect('viewer-tall');
  await daniel.tap('Fit to screen');
  await expect(daniel.button('Read at full width')).toBeVisible();
});

test('what was opened once opens offline, and the rest comes when the link is back', async ({
  market,
  open,
}) => {
  const { id, client, freelancer } = await startChat(market);
  await send(freelancer, {
    'unseen.png': await png(1200, 600),
    'seen.png': await png(1000, 600),
    'quote.pdf': pdf(),
  });
  const daniel = await open(client, `messages/${id}`);
  await daniel.tap('Save or share quote.pdf');
  await save(daniel);
  await daniel.tap('Open image seen.png');
  await expectPicture(daniel.dialog(), 1000, 600);

  // The page itself must load again, so the link is cut only after that.
  await daniel.page.route('**/attachments/**', (route) => route.abort());
  await daniel.page.reload();
  await daniel.sees('quote.pdf');
  await daniel.setOffline(true);
  await daniel.tap('Save or share quote.pdf');
  expect((await save(daniel)).bytes).toEqual(pdf());
  await daniel.tap('Open image seen.png');
  await expectPicture(daniel.dialog(), 1000, 600);
  await daniel.tap('Previous image');
  await expect(daniel.alert("Can't reach the server")).toBeVisible();
  await daniel.inspect('viewer-offline');

  await daniel.page.unrouteAll();
  await daniel.setOffline(false);
  await expectPicture(daniel.dialog(), 1200, 600);
});

test("a deleted message's copies go at once, and all others at sign-out", async ({
  market,
  open,
}) => {
  const { id, client, freelancer } = await startChat(market);
  const [first] = await send(freelancer, { 'a.png': await png(), 'b.png': await png() });
  const daniel = await open(client, `messages/${id}`);
  await attach(daniel, 'Attach a file', { 'staged.pdf': pdf() });
  await expect.poll(() => storedFiles(daniel)).toHaveLength(3);
  await freelancer.delete(`/messages/${first.id}`);
  await expect.poll(() => storedFiles(daniel)).toHaveLength(2);

  await daniel.tap('Back');
  await daniel.tab('Profile').click();
  await daniel.tap(/^Sign out/);
  await daniel.dialog().getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => storedFiles(daniel)).toEqual([]);
});

test('a file seen only on the Files page goes when its message is deleted', async ({
  market,
  open,
}) => {
  const { id, client, freelancer } = await startChat(market);
  const [first] = await send(freelancer, { 'a.png': await png(), 'b.png': await png() });
  await sayMany(freelancer, 60);
  const daniel = await open(client, `messages/${id}/files`);
  await expect.poll(() => storedFiles(daniel)).toHaveLength(2);
  await freelancer.delete(`/messages/${first.id}`);
  await expect.poll(() => storedFiles(daniel)).toHaveLength(1);
});

test("a deleted message's file name leaves what is saved for offline use", async ({
  market,
  open,
}) => {
  const { id, client, freelancer } = await startChat(market);
  const [message] = await send(freelancer, { 'salaries.pdf': pdf() });
  const daniel = await open(client, `messages/${id}/files`);
  const savedLists = () =>
    daniel.page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.includes('["file"'))
        .join(),
    );
  await expect.poll(savedLists).toContain('salaries.pdf');
  await daniel.tap('Back');
  await daniel.heading('My Jobs').waitFor();
  await freelancer.delete(`/messages/${message.id}`);
  await expect.poll(savedLists).not.toContain('salaries.pdf');
});

test('on the Files page, a new message in that conversation gets its banner', async ({
  market,
  open,
}) => {
  const { id, client, freelancer } = await startChat(market);
  const daniel = await open(client, `messages/${id}/files`);
  await daniel.sees('No images yet');
  await hearsNews(daniel);
  await freelancer.say('One more thing');
  await daniel.alert('One more thing').click();
  await expect(daniel.field('Message')).toBeVisible();
});

test('a banner over an open image leads to its screen, and the image closes', async ({
  market,
  open,
}) => {
  const { id, client, freelancer } = await startChat(market);
  await send(client, { 'sketch.png': await png(300, 200) });
  const ama = await open(freelancer, `messages/${id}`);
  await ama.tap('Open image sketch.png');
  await hearsNews(ama);
  await invite(client, await postJob(client), freelancer);
  await ama.dialog().getByRole('alert').click();
  await expect(ama.dialog()).toBeHidden();
  await expect(ama.button('Accept')).toBeVisible();
});

test('the Files page has images in a grid and documents in a list', async ({ market, open }) => {
  const { id, client, freelancer } = await startChat(market);
  const daniel = await open(client, `messages/${id}/files`);
  await daniel.sees('No images yet');
  await daniel.inspect('files-page-empty');

  const images = await Promise.all(
    [1, 2, 3, 4].map(async (n) => [`${n}.png`, await png(300 * n, 600)]),
  );
  await send(freelancer, Object.fromEntries(images));
  await expect(daniel.button(/^Open image/)).toHaveCount(4);
  await daniel.radio('Documents').click();
  await daniel.sees('No documents yet');
  await daniel.radio('Images').click();
  await send(client, {
    'Brand guidelines for print, web and packaging (final, approved).pdf': pdf(300_000),
    'Brief.doc': OLD_OFFICE,
    'Budget.xls': OLD_OFFICE,
    'Pitch.ppt': OLD_OFFICE,
    'Logos.zip': zip({ 'logo.svg': '<svg/>' }),
    'Notes.txt': 'Warmer colours',
  });
  await expect(daniel.button(/^Open image/)).toHaveCount(4);
  await expectPicture(daniel.button('Open image 4.png'), 720, 360);
  await daniel.inspect('files-page-images');
  await daniel.tap('Open image 3.png');
  await daniel.sees('2 of 4');
  await freelancer.say('Like that one?');
  await expect(daniel.dialog().getByText('Like that one?')).toBeInViewport({ ratio: 1 });
  await daniel.tap('Close image');

  await daniel.radio('Documents').click();
  await expect(daniel.button(/^Save or share/)).toHaveCount(6);
  await daniel.inspect('files-page-documents');
  const [preview] = await Promise.all([
    daniel.page.waitForEvent('popup'),
    daniel.tap(/^Open Notes\.txt/),
  ]);
  await expect(preview.getByText('Warmer colours')).toBeVisible();
});
