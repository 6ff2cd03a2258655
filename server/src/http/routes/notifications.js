import { id } from '@freelancer-client-work/rules';
import { z } from 'zod';
import { listNotifications, markNotificationsRead } from '../../domain/notifications/inbox.js';
import { count, listOf, paging, time, uuid } from '../shapes.js';

const notificationRecord = z.object({
  id: uuid,
  userId: uuid,
  type: z.string(),
  refId: uuid,
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: time,
});

export const notificationRoutes = [
  {
    method: 'GET',
    url: '/notifications',
    summary: 'List your notifications, newest first',
    query: z.object(paging(2)),
    response: listOf(notificationRecord).extend({ unreadCount: count }),
    run: (ctx, { user, query }) => listNotifications(ctx, user, query),
  },
  {
    method: 'POST',
    url: '/notifications/read',
    summary: 'Mark notifications as read: all, some by id, or those about one record',
    body: z.object({
      ids: z.array(id).max(500, 'Send at most 500 ids.').nullish(),
      refId: id.optional(),
    }),
    run: (ctx, { user, body }) => markNotificationsRead(ctx, user, body),
  },
];
