import { randomUUID } from 'node:crypto';
import { DAY, FILE_PROBLEMS, formatSize, MAX_FILE_BYTES } from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { conflict, invalid, Refusal } from '../errors.js';
import { lockSelf } from '../people.js';
import { findAttachment, presentAttachment, removeFromDisk } from './records.js';

async function receive({ fileStore }, storagePath, { fileName, stream }) {
  let sizeBytes = 0;
  async function* counted() {
    try {
      for await (const chunk of stream) {
        sizeBytes += chunk.length;
        if (sizeBytes > MAX_FILE_BYTES) break;
        yield chunk;
      }
    } catch {
      throw new Refusal('bad_request', 'The upload was cut short.');
    }
  }
  await fileStore.write(storagePath, counted());
  if (sizeBytes > MAX_FILE_BYTES) throw new Refusal('too_large', FILE_PROBLEMS.tooLarge(fileName));
  if (sizeBytes === 0) throw invalid({ file: FILE_PROBLEMS.empty(fileName) });
  return sizeBytes;
}

/** What the file turns out to be, once an image has been made ready to show. */
async function examine({ fileStore, detectFileType, images }, storagePath, fileName) {
  const paths = fileStore.locate(storagePath);
  const type = await detectFileType(paths.file, fileName);
  if (!type) throw new Refusal('type_not_allowed', FILE_PROBLEMS.notAllowed(fileName));
  if (type.kind !== 'image') return { fileName, mimeType: type.mimeType };

  const heic = type.mimeType.startsWith('image/hei');
  const { problem, ...size } = await images.prepare({ ...paths, heic });
  if (problem) {
    throw new Refusal(
      problem === 'damaged' ? 'type_not_allowed' : 'too_large',
      FILE_PROBLEMS[problem](fileName),
    );
  }
  return heic
    ? { ...size, fileName: `${fileName.replace(/\.\w{1,5}$/, '')}.jpg`, mimeType: 'image/jpeg' }
    : { ...size, fileName, mimeType: type.mimeType };
}

async function checkRoom({ db, config }, ownerId, sizeBytes) {
  const { used } = await db
    .selectFrom('attachments')
    .select((eb) => eb.fn.sum('sizeBytes').as('used'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  if (used + sizeBytes > config.storageBytes) {
    throw new Refusal(
      'limit_reached',
      `Your account has reached its ${formatSize(config.storageBytes)} of files.`,
    );
  }
}

const idInUse = () => conflict('That id is already in use.');

function repeated(row, user) {
  if (row.ownerId !== user.id) throw idInUse();
  return presentAttachment(row);
}

/** The owner's lock makes uploads that finish together count against the limit one by one. */
async function record(tx, user, file) {
  await lockSelf(tx, user);
  const meanwhile = await findAttachment(tx, file.id);
  if (meanwhile) {
    tx.afterCommit((ctx) => removeFromDisk(ctx, file.storagePath));
    return repeated(meanwhile, user);
  }
  await checkRoom(tx, user.id, file.sizeBytes);
  const row = await tx.db
    .insertInto('attachments')
    .values({ ...file, ownerId: user.id, createdAt: tx.now })
    .onConflict((clash) => clash.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw idInUse();
  await tx.db.deleteFrom('looseFiles').where('storagePath', '=', file.storagePath).execute();
  return presentAttachment(row);
}

/** Stores a file and answers once it is on disk. A repeat of its `id` stores nothing new. */
export async function uploadAttachment(ctx, user, { id = randomUUID(), ...upload }) {
  const earlier = await findAttachment(ctx, id);
  if (earlier) return repeated(earlier, user);
  await checkRoom(ctx, user.id, 1);

  const storagePath = ctx.fileStore.newPath();
  await ctx.db
    .insertInto('looseFiles')
    .values({ storagePath, removeAt: ctx.clock.now() + DAY })
    .execute();
  let file;
  try {
    const sizeBytes = await receive(ctx, storagePath, upload);
    file = { sizeBytes, ...(await examine(ctx, storagePath, upload.fileName)) };
    await ctx.fileStore.secure(storagePath);
  } catch (error) {
    await removeFromDisk(ctx, storagePath);
    throw error;
  }

  return transact(ctx, (tx) => record(tx, user, { ...file, id, storagePath })).catch(
    async (error) => {
      // After any other failure the commit may still have landed, so the sweep judges the file.
      if (error instanceof Refusal) await removeFromDisk(ctx, storagePath);
      throw error;
    },
  );
}
