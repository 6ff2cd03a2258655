import { SECOND } from '@freelancer-client-work/rules';
import { ApiError } from '../../api/errors';

const STALL_LIMIT = 30 * SECOND;

const STALLED = { code: 'timeout', message: 'The connection stalled. Please try again.' };
const CANCELLED = { code: 'cancelled', message: 'Cancelled.' };

/** Runs `move({ onProgress, signal })` until it ends, stalls, or one of `signals` aborts. */
export async function transfer(move, { onProgress, signals }) {
  const attempt = new AbortController();
  let stoppedBy, timer, running;

  function stop(reason) {
    stoppedBy ??= reason;
    attempt.abort();
  }
  const cancel = () => stop(CANCELLED);

  function advance(fraction) {
    // Libraries throttle their reports, so one can arrive after the end.
    if (!running) return;
    clearTimeout(timer);
    timer = setTimeout(() => stop(STALLED), STALL_LIMIT);
    onProgress(fraction);
  }

  if (signals.some((signal) => signal.aborted)) throw new ApiError(CANCELLED);
  for (const signal of signals) signal.addEventListener('abort', cancel);
  try {
    running = true;
    advance(0);
    return await move({ onProgress: advance, signal: attempt.signal });
  } catch (error) {
    throw stoppedBy ? new ApiError(stoppedBy) : error;
  } finally {
    running = false;
    clearTimeout(timer);
    for (const signal of signals) signal.removeEventListener('abort', cancel);
  }
}
