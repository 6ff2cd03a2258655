import { DEFAULT_NOTIFY } from '@freelancer-client-work/rules';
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
