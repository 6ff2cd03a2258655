import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { expect, test } from '@playwright/test';

/** Chooses `files`, given as `{ name: bytes }`, in the picker that `button` opens. */
export async function attach(phone, button, files) {
  const paths = [];
  for (const [name, bytes] of Object.entries(files)) {
    paths.push(test.info().outputPath(name));
    await writeFile(paths.at(-1), bytes);
  }
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles(paths);
}

/** A list that gains each upload that leaves the phone. */
export function watchUploads({ page }) {
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/attachments') && uploads.push(request));
  return uploads;
}

/** Taps Save, and gives the `name` and `bytes` that the browser was handed. */
export async function save(phone) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Save')]);
  return {
    name: download.suggestedFilename(),
    bytes: await buffer(await download.createReadStream()),
  };
}

/** Waits until the last picture inside `place` has loaded at this size. */
export const expectPicture = (place, width, height) =>
  expect
    .poll(() =>
      place
        .locator('img')
        .last()
        .evaluate((img) => [img.naturalWidth, img.naturalHeight]),
    )
    .toEqual([width, height]);

export async function limitUploadSpeed({ page }, bytesPerSecond) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
  return () => browser.detach();
}

/** The names of the files that the app holds in this browser. */
export const storedFiles = ({ page }) =>
  page.evaluate(async () => {
    // Opening a database that is not there yet would make an empty one.
    if ((await indexedDB.databases()).length === 0) return [];
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('files'));
    return done(database.transaction('blobs').objectStore('blobs').getAllKeys());
  });
