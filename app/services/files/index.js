import { ApiError } from '../../api/errors';
import { copyName, createCopies, FILE_GONE } from './copies';
import { openDisk } from './disk';
import { handOff } from './handOff';
import { stageFiles } from './staging';
import { transfer } from './transfer';

export { wipeDisk as wipeFiles } from './disk';

/**
 * One user's files on this device. A file is an attachment, or one that is not yet sent, which has
 * the same fields and `local: true`. Its id becomes the attachment's.
 */
export function createFiles(session) {
  const { api, storage, signal } = session;
  const disk = openDisk(session);
  const { copyOf, forget } = createCopies({ disk, storage, signal });

  return {
    copyOf,
    forget,
    /** The names that `handOff` takes on this platform. */
    handOffs: Object.keys(handOff),

    stage: (picked, limits) => stageFiles(picked, { ...limits, disk, signal }),

    async upload(file, { onProgress, signal: cancelled }) {
      const part = await disk.uploadPart(copyName(file));
      if (!part) throw new ApiError(FILE_GONE);
      const send = (link) => api.attachments.upload(file, part, link);
      return transfer(send, { onProgress, signals: [signal, cancelled] });
    },

    /** Downloads the file if need be, then previews, saves or shares it. May give a confirmation. */
    async handOff(way, file) {
      const uri = await copyOf(file).load();
      return handOff[way](uri, file).catch((cause) => {
        throw new Error(`This device couldn't ${way} ${file.fileName}.`, { cause });
      });
    },

    // What cannot be removed now goes at sign-out.
    release: (file) => disk.remove(copyName(file)).catch(() => {}),
  };
}
