import { SECOND } from '@freelancer-client-work/rules';

// By then it covers the screen, or has failed to open and may never answer.
const OPENS_WITHIN = 2 * SECOND;

let askedAt = -Infinity;

/**
 * Runs `open`, which shows one of the system's screens, or gives undefined if one is on its way.
 * A second call would fail, and on iOS cuts the first gallery off from the app.
 */
export async function present(open) {
  if (Math.abs(Date.now() - askedAt) < OPENS_WITHIN) return undefined;
  askedAt = Date.now();
  return open().finally(() => (askedAt = -Infinity));
}
