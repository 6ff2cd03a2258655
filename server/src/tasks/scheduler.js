import { logFailure } from '../db/logFailure.js';

/**
 * Runs each task now and then every `every` ms, never two runs of one task at once. A long task
 * watches its second argument, a signal that aborts at shutdown.
 */
export function schedule(ctx, tasks) {
  const stopping = new AbortController();
  const runners = tasks.map(({ every, run }) => {
    const runner = { last: Promise.resolve(), waiting: 0 };
    runner.run = () => {
      runner.waiting += 1;
      runner.last = runner.last
        .then(() => run(ctx, stopping.signal))
        .catch((error) => logFailure(ctx.log, error))
        .finally(() => (runner.waiting -= 1));
      return runner.last;
    };
    runner.timer = setInterval(() => runner.waiting || runner.run(), every);
    runner.run();
    return runner;
  });

  return {
    runAll: () => Promise.all(runners.map((runner) => runner.run())),
    async stop() {
      stopping.abort();
      for (const { timer } of runners) clearInterval(timer);
      await Promise.all(runners.map(({ last }) => last));
    },
  };
}
