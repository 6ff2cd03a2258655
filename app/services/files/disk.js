import { Directory, File, Paths } from 'expo-file-system';
import { attachmentPath } from '../../api/attachments';
import { toApiError } from '../../api/client';

// The system may empty its cache folder, so what has not been sent yet lives with the documents.
const ownFolder = (userId) => new Directory(Paths.document, 'files', userId);
const cacheFolder = (userId) => new Directory(Paths.cache, 'files', userId);

// File systems count bytes, and Android cannot parse some punctuation in a file's address.
const LONGEST_NAME = 240;
const UNSAFE = /[\\/:*?"<>|[\]{}^`]/g;

function nameOnDisk(fileName) {
  const points = [...fileName.replace(UNSAFE, '_')];
  const bytes = () => encodeURIComponent(points.join('')).replace(/%../g, '.').length;
  // Cutting from the middle keeps the extension.
  while (bytes() > LONGEST_NAME) points.splice(points.length >> 1, 1);
  return points.join('');
}

function erase(entry) {
  if (entry.exists) entry.delete();
}

export async function wipeDisk(userId, { keepOwn } = {}) {
  erase(cacheFolder(userId));
  if (!keepOwn) erase(ownFolder(userId));
}

/**
 * A user's copies of files. Each is `{ key, file, thumbnail }`, and has a folder of its own, so
 * that other apps see it under its real name.
 */
export function openDisk({ userId, baseUrl, getToken, onUnauthorized }) {
  const folderOf = ({ key, file }) =>
    new Directory(file?.local ? ownFolder(userId) : cacheFolder(userId), key);
  const fileOf = (copy) =>
    new File(folderOf(copy), copy.thumbnail ? 'thumbnail.webp' : nameOnDisk(copy.file.fileName));
  const prepare = (copy) => folderOf(copy).create({ intermediates: true, idempotent: true });

  async function find(copy) {
    const file = fileOf(copy);
    return file.exists ? file.uri : null;
  }

  return {
    find,
    remove: async (copy) => erase(folderOf(copy)),

    /** Gives the copy's size. */
    async keep(copy, picked) {
      prepare(copy);
      await new File(picked.uri).copy(fileOf(copy));
      return fileOf(copy).size;
    },

    async uploadPart(copy) {
      const uri = await find(copy);
      return uri && { uri, name: 'file', type: copy.file.mimeType };
    },

    async download(copy, { onProgress, signal }) {
      prepare(copy);
      // Android writes as it goes, and half a file must never pass for the whole.
      const partial = new File(folderOf(copy), '.partial');
      try {
        await File.downloadFileAsync(
          baseUrl + attachmentPath(copy.file.id, copy.thumbnail),
          partial,
          {
            headers: { Authorization: `Bearer ${getToken()}`, 'Cache-Control': 'no-store' },
            idempotent: true,
            signal,
            onProgress: ({ bytesWritten, totalBytes }) =>
              onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
          },
        );
      } catch (error) {
        // Both platforms give the status only inside their message.
        const status = Number(error.message.match(/has status:? (\d+)/)?.[1]) || undefined;
        if (status === 401) onUnauthorized();
        throw toApiError({ response: { status } });
      }
      await partial.move(fileOf(copy));
    },
  };
}
