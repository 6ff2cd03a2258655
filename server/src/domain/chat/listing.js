import { prepared } from '../../db/prepared.js';
import { textMatcher } from '../../db/tokens.js';
import { page } from '../wire.js';
import { conversationsById } from './conversations.js';
import { sidesOf } from './sides.js';

// The unread total needs all of a person's rows anyway. Sorting them here spares every send the
// upkeep of an index on the time.
const overviewFor = (role) => {
  const { mine, theirs } = sidesOf({ role });
  return prepared((db, $) =>
    db
      .selectFrom('conversations')
      .select(['conversations.id', 'conversations.n', 'lastMessageAt', `${mine.unread} as unread`])
      .where(`conversations.${mine.id}`, '=', $.userId)
      .where('lastMessageAt', 'is not', null)
      .$if($.q, (query) =>
        query
          .innerJoin('users as peer', 'peer.id', `conversations.${theirs.id}`)
          .leftJoin('jobs', 'jobs.id', 'conversations.jobId')
          .select(['peer.displayName', 'jobs.title']),
      )
      .orderBy('lastMessageAt', 'desc')
      .orderBy('conversations.n', 'desc'),
  );
};

const OVERVIEWS = { client: overviewFor('client'), freelancer: overviewFor('freelancer') };

const unreadIn = (rows) => rows.reduce((sum, { unread }) => sum + unread, 0);

const isAfter = ({ lastMessageAt, n }, [time, number]) =>
  lastMessageAt < time || (lastMessageAt === time && n < number);

/** `unreadFurther` is the part of `unreadTotal` that lies beyond this page. */
export async function listConversations(ctx, user, { q, cursor, limit }) {
  const all = await OVERVIEWS[user.role](ctx, { userId: user.id, q: q || null });
  const matches = q && textMatcher(q);
  const found = [];
  for (const row of cursor ? all.filter((each) => isAfter(each, cursor)) : all) {
    if (!q || matches(`${row.displayName} ${row.title ?? ''}`)) found.push(row);
    if (found.length > limit) break;
  }
  const ids = found.slice(0, limit).map(({ id }) => id);
  const records = await conversationsById(ctx, user, ids);
  const cursorOf = ({ lastMessageAt, n }) => [lastMessageAt, n];
  return {
    ...page(found, limit, ({ id }) => records.get(id), cursorOf),
    unreadTotal: unreadIn(all),
    unreadFurther: found.length > limit ? unreadIn(all.slice(all.indexOf(found[limit]))) : 0,
  };
}
