import { SECOND } from '@freelancer-client-work/rules';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createFiles } from '../services/files';
import { transfer } from '../services/files/transfer';
import { createStorage } from '../services/storage';
import { fileSystem, storedFiles } from './support/device';

afterEach(() => jest.useRealTimers());

function openFiles() {
  const { signal } = new AbortController();
  const storage = createStorage('ama', signal);
  fileSystem.downloadFileAsync.mockImplementation(async (_url, to) => {
    to.writeSync('bytes');
    return to.uri;
  });
  return createFiles({ userId: 'ama', baseUrl: '', getToken: () => '', storage, signal });
}

const large = (id) => ({ id: `${id}`, fileName: `${id}.zip`, sizeBytes: 25 * 2 ** 20 });

test('the cache keeps 200 MB across restarts, and drops what was used longest ago', async () => {
  const files = openFiles();
  for (const id of [1, 2, 3, 4, 5, 6, 7, 8]) await files.copyOf(large(id)).load();

  const restarted = openFiles();
  for (const id of [1, 9]) await restarted.copyOf(large(id)).load();
  expect(storedFiles().sort()).toEqual([1, 3, 4, 5, 6, 7, 8, 9].map((id) => `${id}.zip`));
  expect(fileSystem.downloadFileAsync).toHaveBeenCalledTimes(9);

  await restarted.forget('9');
  expect(storedFiles()).not.toContain('9.zip');
});

test('a picture that was cut off behind another app loads on coming back', async () => {
  const copy = openFiles().copyOf(large(1), { thumbnail: true });
  fileSystem.downloadFileAsync.mockRejectedValueOnce(new Error('The connection was lost.'));
  copy.show();
  focusManager.setFocused(false);
  await waitFor(() => expect(copy.get().error).toMatchObject({ code: 'unreachable' }));

  focusManager.setFocused(true);
  await waitFor(() => expect(copy.get().uri).toMatch(/thumbnail\.webp$/));
});

test('a name that is too long for the disk keeps its ends', async () => {
  await openFiles()
    .copyOf({ ...large(1), fileName: `${'見'.repeat(251)}.zip` })
    .load();
  expect(storedFiles()).toEqual([`${'見'.repeat(78)}.zip`]);
});

test('a transfer may take any time, but fails after 30 s without progress', async () => {
  jest.useFakeTimers();
  let link;
  const endless = (given) => {
    link = given;
    return new Promise((_resolve, reject) => link.signal.addEventListener('abort', reject));
  };
  const moving = transfer(endless, { onProgress() {}, signals: [] });
  for (let step = 1; step <= 10; step += 1) {
    jest.advanceTimersByTime(29 * SECOND);
    link.onProgress(step / 20);
  }
  expect(link.signal.aborted).toBe(false);
  jest.advanceTimersByTime(30 * SECOND);
  await expect(moving).rejects.toMatchObject({ code: 'timeout' });
});
