import { randomUUID } from 'node:crypto';
import { ApiError } from '../../../app/api/errors.js';
import { fileForm } from '../../../server/test/support/samples.js';

/** Stands in for the files service, which needs Expo. Its uploads go to the real server. */
export function phoneFiles(person) {
  const copies = new Map();
  const forgotten = [];

  async function post({ id, fileName }) {
    const form = fileForm(fileName, copies.get(id), { id });
    const { status, body } = await person.call('POST', '/attachments', form).catch(() => ({
      body: { code: 'unreachable', message: "Can't reach the server." },
    }));
    if (!(status < 300)) throw new ApiError({ ...body, status });
    return body;
  }

  return {
    copies,
    forgotten,

    pick(fileName, content = `The text of ${fileName}`) {
      const id = randomUUID();
      copies.set(id, content);
      return { id, fileName, mimeType: 'text/plain', sizeBytes: content.length };
    },

    over: (link) => ({
      release: ({ id }) => copies.delete(id),
      forget: (id) => forgotten.push(id),
      upload: (file, { onProgress, signal }) =>
        new Promise((resolve, reject) => {
          const refuse = (code, message) => reject(new ApiError({ code, message }));
          if (!copies.has(file.id)) return refuse('file_gone', 'That file is no longer here.');
          signal.addEventListener('abort', () => refuse('cancelled', 'Cancelled.'));
          const send = async () => (signal.aborted ? null : post(file));
          link.request('upload', { ...file, onProgress }, send).then(resolve, reject);
        }),
    }),
  };
}
