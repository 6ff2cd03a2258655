import { notFound } from '../errors.js';
import { isoTime, wireAmount } from '../wire.js';

export const PROFILE_COLUMNS = [
  'n',
  'id',
  'displayName',
  'title',
  'bio',
  'skills',
  'hourlyRate',
  'completedContracts',
  'createdAt',
  'deletedAt',
].map((name) => `users.${name}`);

export const presentProfile = ({ config }, row) => ({
  id: row.id,
  userId: row.id,
  displayName: row.displayName,
  title: row.title,
  bio: row.bio,
  skills: JSON.parse(row.skills),
  hourlyRate: wireAmount(row.hourlyRate),
  currency: config.currency,
  completedContracts: row.completedContracts,
  deleted: row.deletedAt !== null,
  createdAt: isoTime(row.createdAt),
});

export async function profilesById(ctx, ids) {
  const rows = await ctx.db
    .selectFrom('users')
    .select(PROFILE_COLUMNS)
    .where('id', 'in', ids)
    .where('role', '=', 'freelancer')
    .execute();
  return new Map(rows.map((row) => [row.id, presentProfile(ctx, row)]));
}

export async function readProfile(ctx, id) {
  const profile = (await profilesById(ctx, [id])).get(id);
  if (!profile || profile.deleted) throw notFound('freelancer');
  return profile;
}
