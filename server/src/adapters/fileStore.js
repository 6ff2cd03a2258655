import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

async function syncFolder(path) {
  // Windows cannot open a folder, and has no need to.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Keeps uploads under `dataDir`. A storage path names one file and, for an image, its thumbnail. */
export function createFileStore({ dataDir }) {
  const root = join(dataDir, 'uploads');
  const locate = (storagePath) => ({
    file: join(root, storagePath),
    thumbnail: join(root, `${storagePath}.thumbnail`),
  });

  return {
    locate,
    newPath: () => randomBytes(16).toString('hex').replace(/^../, '$&/'),

    async write(storagePath, chunks) {
      const { file } = locate(storagePath);
      await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      await pipeline(chunks, createWriteStream(file, { mode: 0o600, flush: true }));
    },

    /** A new file's name is only safe on disk once its folders are. */
    secure: (storagePath) => Promise.all([dirname(locate(storagePath).file), root].map(syncFolder)),

    /** Gives undefined if it has been removed. */
    async read(storagePath, part) {
      const handle = await open(locate(storagePath)[part]).catch((error) => {
        if (error.code !== 'ENOENT') throw error;
      });
      return handle && { sizeBytes: (await handle.stat()).size, stream: handle.createReadStream() };
    },

    remove: (storagePath) =>
      Promise.all(Object.values(locate(storagePath)).map((path) => rm(path, { force: true }))),
  };
}
