import { randomUUID } from 'node:crypto';
import { EVENTS } from '@freelancer-client-work/rules';
import { publish } from '../changes.js';
import { isoTime } from '../wire.js';

export const presentNotification = ({ id, userId, type, refId, title, body, read, createdAt }) => ({
  id,
  userId,
  type,
  refId,
  title,
  body,
  read: read === 1,
  createdAt: isoTime(createdAt),
});

const ROWS_PER_INSERT = 500;

/**
 * Stores notices, each `{ userId, actorId, type, refId, title, body }`, in the transaction of the
 * move that they report. The files beside this one choose who is told, and in what words.
 */
export async function deliver(tx, notices) {
  const rows = notices.map((notice) => ({
    ...notice,
    id: randomUUID(),
    read: 0,
    createdAt: tx.now,
  }));
  for (let i = 0; i < rows.length; i += ROWS_PER_INSERT) {
    await tx.db
      .insertInto('notifications')
      .values(rows.slice(i, i + ROWS_PER_INSERT))
      .execute();
  }
  for (const row of rows)
    publish(tx, [row.userId], EVENTS.notificationNew, presentNotification(row));
}
