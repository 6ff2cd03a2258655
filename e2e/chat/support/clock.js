import { setImmediate as nextTurn } from 'node:timers/promises';

/** A phone's clock, which moves only when a test says so. */
export function phoneClock() {
  const timers = new Set();
  let elapsed = 0;
  let start = Date.now();
  const soonest = () => [...timers].sort((a, b) => a.at - b.at)[0];

  return {
    now: () => start + elapsed,
    after(ms, callback) {
      const timer = { at: elapsed + ms, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /** Lets time pass, and fires each timer at its moment. */
    async advance(ms) {
      const end = elapsed + ms;
      await nextTurn();
      for (let timer = soonest(); timer?.at <= end; timer = soonest()) {
        timers.delete(timer);
        elapsed = timer.at;
        timer.callback();
        await nextTurn();
      }
      elapsed = end;
    },

    /** Changes the time unknown to the timers, as suspending the app or setting the clock does. */
    shift: (ms) => (start += ms),
  };
}
