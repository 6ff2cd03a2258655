import { DAY } from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { conflict, notFound, Refusal } from '../errors.js';

const KEPT_UNUSED = DAY;
const PER_BATCH = 500;

export const presentAttachment = ({
  id,
  ownerId,
  fileName,
  mimeType,
  sizeBytes,
  width,
  height,
}) => ({
  id,
  ownerId,
  fileName,
  mimeType,
  sizeBytes,
  width,
  height,
});

export const findAttachment = ({ db }, id) =>
  db.selectFrom('attachments').selectAll().where('id', '=', id).executeTakeFirst();

export async function attachmentsById({ db }, ids) {
  if (ids.length === 0) return new Map();
  const rows = await db.selectFrom('attachments').selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, presentAttachment(row)]));
}

/** Uses a file in one message or proposal, which lets `readerId` fetch it. */
export async function claimAttachment(tx, { id, ownerId, readerId }) {
  const row = await tx.db
    .updateTable('attachments')
    .set({ readerId })
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .where('readerId', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (row) return presentAttachment(row);
  if ((await findAttachment(tx, id))?.ownerId === ownerId)
    throw conflict('That file has already been sent.');
  throw new Refusal('attachment_missing', 'That file is no longer on the server.');
}

/** `part` is `file` or `thumbnail`. Gives the attachment with a `stream` of that part. */
export async function openAttachment(ctx, user, id, part) {
  const row = await findAttachment(ctx, id);
  if (row?.ownerId !== user.id && row?.readerId !== user.id) throw notFound('file');
  if (part === 'thumbnail' && row.width === null) throw notFound('thumbnail');
  const stored = await ctx.fileStore.read(row.storagePath, part);
  if (!stored) throw notFound('file');
  return { ...row, ...stored };
}

export async function removeFromDisk(ctx, storagePath) {
  await ctx.fileStore.remove(storagePath);
  await ctx.db.deleteFrom('looseFiles').where('storagePath', '=', storagePath).execute();
}

/** The files are noted as loose with the same commit, so that a crash cannot leave them behind. */
async function destroy(tx, narrow) {
  const rows = await narrow(tx.db.deleteFrom('attachments')).returning('storagePath').execute();
  for (const { storagePath } of rows) {
    await tx.db.insertInto('looseFiles').values({ storagePath, removeAt: tx.now }).execute();
    tx.afterCommit((after) => removeFromDisk(after, storagePath));
  }
}

/** `ids` is a subquery, or a list that is not empty. */
export const destroyAttachments = (tx, ids) => destroy(tx, (query) => query.where('id', 'in', ids));

export const destroyUnusedAttachments = (tx, ownerId) =>
  destroy(tx, (query) => query.where('ownerId', '=', ownerId).where('readerId', 'is', null));

export async function sweepAttachments(ctx) {
  const now = ctx.clock.now();
  const stale = (query) =>
    query.where('readerId', 'is', null).where('createdAt', '<', now - KEPT_UNUSED);
  const batch = stale(ctx.db.selectFrom('attachments').select('id')).limit(PER_BATCH);
  await transact(ctx, (tx) => destroy(tx, (query) => stale(query).where('id', 'in', batch)));

  const loose = await ctx.db
    .selectFrom('looseFiles')
    .select('storagePath')
    .where('removeAt', '<=', now)
    .execute();
  for (const { storagePath } of loose) await removeFromDisk(ctx, storagePath);
}
