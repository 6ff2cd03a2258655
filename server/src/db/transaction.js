import { logFailure } from './logFailure.js';

const ATTEMPTS = 3;

/**
 * Runs `work(tx)` in one transaction. `tx` is `ctx` with its `db` swapped, the time as `now`, and
 * `afterCommit((ctx) => …)`. `work` may run again after a deadlock, and on SQLite it holds up everyone
 * else, so it awaits nothing but its own queries.
 *
 * Lock rows with `forNoKeyUpdate()`, in the order users, job, contract, conversation.
 */
export async function transact(ctx, work, attempt = 1) {
  const effects = [];
  const afterCommit = (effect) => effects.push(effect);
  let result;
  try {
    result = await ctx.db
      .transaction()
      .execute((db) => work({ ...ctx, db, now: ctx.clock.now(), afterCommit }));
  } catch (error) {
    if (attempt < ATTEMPTS && ctx.engine.isDeadlock(error)) return transact(ctx, work, attempt + 1);
    throw error;
  }
  for (const effect of effects) {
    // The change is stored by now, so a failing effect must not make it look refused.
    try {
      await effect(ctx);
    } catch (error) {
      logFailure(ctx.log, error);
    }
  }
  return result;
}
