import { isRetryable, SECOND } from '@freelancer-client-work/rules';

/** The pause before something that failed is tried again unasked. */
export const RETRY_PAUSE = 2 * SECOND;

export const systemClock = {
  now: () => Date.now(),
  /** Gives a function that cancels. */
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

/** Gives `{ set, clear }` for one timer, which ends with the chat client. */
export function createTimer({ clock, signal }) {
  let cancel;
  function clear() {
    cancel?.();
    signal.removeEventListener('abort', clear);
  }
  function set(ms, callback) {
    clear();
    if (signal.aborted) return;
    signal.addEventListener('abort', clear);
    cancel = clock.after(ms, () => {
      clear();
      callback();
    });
  }
  return { set, clear };
}

/**
 * Wraps a request so that one runs at a time. Asking during a run adds one more run, since the
 * answer on its way may be older than the reason for asking. It never rejects: a failure goes to
 * `onError`, and is tried again while the socket is up. Otherwise the next connect asks again.
 */
export function oneAtATime(env, request, onError = () => {}) {
  const timer = createTimer(env);
  let running = null;
  let wanted = false;

  async function drain() {
    while (wanted) {
      wanted = false;
      timer.clear();
      await request().catch((error) => {
        if (env.signal.aborted) return;
        if (isRetryable(error.code)) timer.set(RETRY_PAUSE, () => env.socket.connected && ask());
        onError(error);
      });
    }
    running = null;
  }

  function ask() {
    wanted = true;
    running ??= drain();
    return running;
  }
  return ask;
}
