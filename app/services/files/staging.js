import { claimedType, cleanFileName, fileProblem, isImage } from '@freelancer-client-work/rules';
import { Image } from 'react-native';
import { newId } from '../ids';
import { copyName } from './copies';

const NO_SIZE = { width: null, height: null };

export const tooMany = (limit) =>
  limit === 1
    ? 'One file can be attached. Zip several to send them together.'
    : `Up to ${limit} files can be sent at once.`;

/** An image that this device cannot decode shows as a card until the server has converted it. */
const measure = (uri) =>
  new Promise((resolve) => {
    Image.getSize(
      uri,
      (width, height) => resolve(width ? { width, height } : NO_SIZE),
      () => resolve(NO_SIZE),
    );
  });

/**
 * Checks picked files and copies them into the app's storage, in order, while there is `room()`.
 * Gives the reasons for which any were refused.
 */
export async function stageFiles(pickedFiles, { limit, room, onStaged, disk, signal }) {
  /** Gives the reason if it is refused. */
  async function stage(picked) {
    const claim = { ...picked, fileName: cleanFileName(picked.fileName) };
    const problem = fileProblem(claim) ?? (room() > 0 ? null : tooMany(limit));
    if (problem || signal.aborted) return problem;

    const { fileName, sizeBytes } = claim;
    const { mimeType } = claimedType(claim);
    const file = { id: newId(), local: true, fileName, mimeType, sizeBytes };
    const copy = copyName(file);
    try {
      await disk.keep(copy, picked);
    } catch {
      await disk.remove(copy).catch(() => {});
      return `“${fileName}” couldn't be copied. This device may be out of space.`;
    }
    if (signal.aborted) await disk.remove(copy);
    else onStaged({ ...file, ...(isImage(file) ? await measure(await disk.find(copy)) : NO_SIZE) });
    return null;
  }

  const refusals = new Set();
  for (const picked of pickedFiles) refusals.add(await stage(picked).finally(picked.dispose));
  return [...refusals].filter(Boolean);
}
