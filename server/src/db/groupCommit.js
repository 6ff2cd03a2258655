import { transact } from './transaction.js';

const LARGEST_GROUP = 256;

/**
 * Lets requests that arrive together share a transaction, and so one sync to disk.
 * `work(tx, requests)` gives a result for each, or the Error that refuses it. Groups run one at a
 * time, so requests take effect in the order that they came. Gives `(ctx, request) => result`.
 */
export function groupCommit(work) {
  const queues = new WeakMap();

  async function commit(ctx, group, alone = false) {
    const requests = group.map(({ request }) => request);
    try {
      const results = await transact(ctx, (tx) => work(tx, requests));
      group.forEach(({ resolve, reject }, i) =>
        (results[i] instanceof Error ? reject : resolve)(results[i]),
      );
    } catch (error) {
      if (alone || !ctx.engine.isConstraint(error)) group.forEach(({ reject }) => reject(error));
      // One request is at fault, or lost a race with another process. Alone, each finds out which.
      else for (const member of group) await commit(ctx, [member], true);
    }
  }

  async function drain(ctx, queue) {
    do {
      // Sockets are read between turns of the event loop, so a group needs a whole turn to form.
      await new Promise(setImmediate);
      await commit(ctx, queue.splice(0, LARGEST_GROUP));
    } while (queue.length > 0);
    queues.delete(ctx);
  }

  return (ctx, request) =>
    new Promise((resolve, reject) => {
      if (!queues.has(ctx)) drain(ctx, queues.set(ctx, []).get(ctx));
      queues.get(ctx).push({ request, resolve, reject });
    });
}
