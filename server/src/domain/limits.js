import { plural } from '@freelancer-client-work/rules';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from './errors.js';

/** At most `points` in `duration` seconds. */
export const RATES = {
  wrongPasswords: { points: 10, duration: 60, what: 'wrong passwords' },
  // These two count by network address, which a whole office or mobile network may share.
  signIns: { points: 600, duration: 60, what: 'sign-ins from your network' },
  signUps: { points: 120, duration: 60, what: 'sign-ups from your network' },
  requests: { points: 3000, duration: 60, what: 'requests' },
  jobs: { points: 100, duration: 3600, what: 'jobs posted' },
  proposals: { points: 200, duration: 3600, what: 'proposals' },
  offers: { points: 200, duration: 3600, what: 'offers' },
  uploads: { points: 300, duration: 600, what: 'uploads' },
  invitations: { points: 200, duration: 3600, what: 'invitations' },
  messages: { points: 300, duration: 60, what: 'messages' },
  chatSignals: { points: 1200, duration: 60, what: 'requests' },
  newConversations: { points: 600, duration: 3600, what: 'conversations opened' },
  reports: { points: 100, duration: 3600, what: 'reports' },
};

export function createLimits({ rateLimits }) {
  const limiters = Object.fromEntries(
    Object.entries(RATES).map(([name, rate]) => [name, new RateLimiterMemory(rate)]),
  );
  return {
    /** Counts one use by `key`, or refuses it. */
    async spend(name, key) {
      if (!rateLimits) return;
      await limiters[name].consume(key).catch(({ msBeforeNext }) => {
        const retryAfter = Math.max(1, Math.ceil(msBeforeNext / 1000));
        const wait =
          retryAfter > 60
            ? plural(Math.ceil(retryAfter / 60), 'minute')
            : plural(retryAfter, 'second');
        const message = `Too many ${RATES[name].what}. Try again in ${wait}.`;
        throw new Refusal('rate_limited', message, { retryAfter });
      });
    },
    refund: (name, key) => limiters[name].reward(key),
  };
}
