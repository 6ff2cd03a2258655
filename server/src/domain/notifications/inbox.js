import { transact } from '../../db/transaction.js';
import { announceChange } from '../changes.js';
import { page } from '../wire.js';
import { presentNotification } from './deliver.js';

export async function listNotifications({ db }, user, { cursor, limit }) {
  const own = db.selectFrom('notifications').where('userId', '=', user.id);
  const rows = await own
    .selectAll()
    .$if(cursor, (query) =>
      query.where((eb) => eb(eb.refTuple('createdAt', 'n'), '<', eb.tuple(...cursor))),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('n', 'desc')
    .limit(limit + 1)
    .execute();
  const unread = await own
    .select((eb) => eb.fn.countAll().as('unreadCount'))
    .where('read', '=', 0)
    .executeTakeFirst();
  return { ...page(rows, limit, presentNotification, (row) => [row.createdAt, row.n]), ...unread };
}

/** All of them, or those with these `ids`, or those about the record `refId`. */
export async function markNotificationsRead(ctx, user, { ids, refId }) {
  if (ids?.length === 0) return;
  await transact(ctx, async (tx) => {
    const { numUpdatedRows } = await tx.db
      .updateTable('notifications')
      .set({ read: 1 })
      .where('userId', '=', user.id)
      .where('read', '=', 0)
      .$if(ids, (query) => query.where('id', 'in', ids))
      .$if(refId, (query) => query.where('refId', '=', refId))
      .executeTakeFirst();
    if (numUpdatedRows > 0) announceChange(tx, [user.id], 'notification', user.id);
  });
}

/** For a milestone that is being removed: what was said of it now opens its contract. */
export const pointAtContract = ({ db }, milestoneId, contract) =>
  db
    .updateTable('notifications')
    .set({ type: 'contract', refId: contract.id })
    .where('userId', 'in', [contract.clientId, contract.freelancerId])
    .where('refId', '=', milestoneId)
    .where('type', '=', 'milestone')
    .execute();
