import { useEffect, useRef, useState } from 'react';
import { useSession } from '../context/session';
import { createStore } from '../utils/store';
import { useStagedFiles } from './useStagedFiles';

/** The optional file of a form, for an AttachmentField. */
export function useSingleAttachment(draftKey) {
  const { files, drafts } = useSession();
  const staged = useStagedFiles(draftKey, { limit: 1 });
  const [upload] = useState(() => createStore(null));
  const attempt = useRef(null);
  const [file] = staged.files;
  const uploadedKey = `uploaded:${draftKey}`;

  const cancel = () => attempt.current?.abort();
  // Leaving the form must not submit it later, unseen.
  useEffect(() => () => attempt.current?.abort(), []);

  async function uploadFile() {
    attempt.current = new AbortController();
    await files
      .upload(file, { onProgress: upload.set, signal: attempt.current.signal })
      .finally(() => upload.set(null));
    drafts.set(uploadedKey, file.id);
  }

  function discard() {
    drafts.remove(uploadedKey);
    if (file) staged.remove(file);
  }

  /** Calls `submit(attachmentId)` once the server has the file, and gives its result. */
  async function send(submit) {
    if (!file) return submit(undefined);
    if (drafts.get(uploadedKey) !== file.id) await uploadFile();
    const result = await submit(file.id).catch(async (error) => {
      // The server sweeps a file that waited too long.
      if (error.code !== 'attachment_missing') throw error;
      await uploadFile();
      return submit(file.id);
    });
    discard();
    return result;
  }

  return { staged, upload, cancel, discard, send };
}
