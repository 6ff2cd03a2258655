export const attachmentPath = (id, thumbnail) =>
  `/attachments/${id}${thumbnail ? '/thumbnail' : ''}`;

// A transfer takes as long as it needs. Its caller gives up once it stops moving.
const UNHURRIED = { timeout: 0 };

export const attachmentsApi = (http) => ({
  /** `part` is a Blob, or `{ uri, name, type }` on a phone. */
  upload({ id, fileName }, part, { onProgress, signal }) {
    const form = new FormData();
    form.append('id', id);
    // A phone percent-encodes the part's own name.
    form.append('fileName', fileName);
    form.append('file', part);
    return http.post('/attachments', form, {
      ...UNHURRIED,
      signal,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
  },

  /** For browsers. It stays out of the browser's own cache, which signing out could not empty. */
  download: (path, { onProgress, signal }) =>
    http.get(path, {
      ...UNHURRIED,
      signal,
      adapter: 'fetch',
      fetchOptions: { cache: 'no-store' },
      responseType: 'blob',
      onDownloadProgress: ({ progress }) => onProgress(progress ?? 0),
    }),
});
