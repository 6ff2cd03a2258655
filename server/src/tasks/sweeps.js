import { HOUR } from '@freelancer-client-work/rules';
import { removeExpiredSessions } from '../domain/accounts/sessions.js';

/** Work that time brings due. Every process runs all of it, so each `run(ctx)` must act once. */
export const SWEEPS = [{ every: HOUR, run: removeExpiredSessions }];
