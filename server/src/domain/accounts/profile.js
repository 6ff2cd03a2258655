import { DEFAULT_NOTIFY, toHundredths } from '@freelancer-client-work/rules';
import { transact } from '../../db/transaction.js';
import { indexFreelancer } from '../freelancers/search.js';
import { lockSelf } from '../people.js';
import { isoTime, wireAmount } from '../wire.js';

/** The account as its owner sees it. */
export const presentAccount = ({ config }, row) => ({
  id: row.id,
  role: row.role,
  email: row.email,
  displayName: row.displayName,
  title: row.title,
  bio: row.bio,
  skills: JSON.parse(row.skills),
  hourlyRate: wireAmount(row.hourlyRate),
  currency: config.currency,
  completedContracts: row.completedContracts,
  notify: { ...DEFAULT_NOTIFY, ...JSON.parse(row.notify) },
  pushToken: row.pushToken,
  createdAt: isoTime(row.createdAt),
});

export async function readAccount(ctx, user) {
  const row = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirst();
  return presentAccount(ctx, row);
}

export const updateAccount = (ctx, user, { displayName, notify, ...profile }) =>
  transact(ctx, async (tx) => {
    const before = await lockSelf(tx, user);
    const { skills, hourlyRate, ...text } = user.role === 'freelancer' ? profile : {};
    const row = await changeAccount(tx, user.id, {
      ...text,
      displayName,
      skills: skills && JSON.stringify(skills),
      hourlyRate: hourlyRate && toHundredths(hourlyRate),
      notify: JSON.stringify({ ...JSON.parse(before.notify), ...notify }),
    });
    return presentAccount(tx, row);
  });

export async function changeAccount(tx, id, changes) {
  const row = await tx.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  await indexFreelancer(tx, row);
  return row;
}

export const setPushToken = ({ db }, user, { token }) =>
  db
    .updateTable('users')
    .set({ pushToken: token })
    .where('id', '=', user.id)
    .where('deletedAt', 'is', null)
    .execute();
