import { claimedType, cleanFileName, fileProblem, isImage } from '@freelancer-client-work/rules';
import { Image } from 'react-native';
import { newId } from '../ids';
import { copyName } from './copies';

const NO_SIZE = { width: null, height: null };

export const tooMany = (limit) =>
  limit === 1
    ? 'One file can be attached. Zip several to send them together.'
    : `Up to ${limit} files can be sent at once.`;

const notCopied = (name) =>
  `“${name}” couldn't be copied. It may still be in the cloud, or this device may be out of space.`;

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

    const { fileName } = claim;
    const { mimeType } = claimedType(claim);
    const copy = copyName({ id: newId(), local: true, fileName, mimeType });
    const sizeBytes = await disk.keep(copy, picked).catch(() => null);
    const file = { ...copy.file, sizeBytes };
    // The size of a document in the cloud may be known only now.
    const refusal = sizeBytes === null ? notCopied(fileName) : fileProblem(file);
    if (refusal || signal.aborted) await disk.remove(copy).catch(() => {});
    else onStaged({ ...file, ...(isImage(file) ? await measure(await disk.find(copy)) : NO_SIZE) });
    return refusal;
  }

  const refusals = new Set();
  for (const picked of pickedFiles) refusals.add(await stage(picked).finally(picked.dispose));
  return [...refusals].filter(Boolean);
}
