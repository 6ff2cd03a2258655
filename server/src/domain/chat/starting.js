import { randomUUID } from 'node:crypto';
import { transact } from '../../db/transaction.js';
import { forbidden, notFound } from '../errors.js';
import { lockPair, refuseIfBlocked } from '../people.js';
import { hasApproached } from '../standing.js';
import { readConversation } from './conversations.js';
import { sidesOf } from './sides.js';

const findId = ({ db }, { jobId, ...pair }) =>
  db
    .selectFrom('conversations')
    .select('id')
    .where(({ and }) => and(pair))
    .where('jobId', jobId ? '=' : 'is', jobId)
    .executeTakeFirst();

async function refuseUnlessAllowed(tx, user, subject) {
  const { clientId, freelancerId, jobId } = subject;
  await refuseIfBlocked(tx, clientId, freelancerId);
  if (jobId) {
    const job = await tx.db
      .selectFrom('jobs')
      .select('id')
      .where(({ and }) => and({ id: jobId, clientId }))
      .executeTakeFirst();
    if (!job) throw notFound('job');
  }
  if (user.role === 'freelancer' && !(jobId && (await hasApproached(tx, subject)))) {
    throw forbidden('You can message a client once they invite you or make you an offer.');
  }
}

/** The pair's conversation about a job, or their direct one, made if it is new. */
export async function startConversation(ctx, user, { userId, jobId = null }) {
  const { mine, theirs } = sidesOf(user);
  const subject = { [mine.id]: user.id, [theirs.id]: userId, jobId };

  async function make(tx) {
    await lockPair(tx, user, userId);
    const madeMeanwhile = await findId(tx, subject);
    if (madeMeanwhile) return madeMeanwhile;
    await refuseUnlessAllowed(tx, user, subject);
    const row = { ...subject, id: randomUUID(), createdAt: tx.now };
    await tx.db.insertInto('conversations').values(row).execute();
    return row;
  }

  const { id } = (await findId(ctx, subject)) ?? (await transact(ctx, make));
  return readConversation(ctx, user, id);
}
