import { HOUR, MINUTE, SECOND } from '@freelancer-client-work/rules';
import { removeExpiredSessions } from '../domain/accounts/sessions.js';
import { sweepAttachments } from '../domain/attachments/records.js';
import { sweepPayments } from '../domain/contracts/payments.js';
import { sweepInvitations } from '../domain/invitations/ending.js';
import { sendJobAlerts } from '../domain/jobs/alerts.js';
import { sweepOffers } from '../domain/offers/ending.js';

/** Work that time brings due. Every process runs all of it, so each `run(ctx)` must act once. */
export const SWEEPS = [
  { every: 2 * SECOND, run: sendJobAlerts },
  { every: 30 * SECOND, run: sweepPayments },
  { every: MINUTE, run: sweepInvitations },
  { every: MINUTE, run: sweepOffers },
  { every: 10 * MINUTE, run: sweepAttachments },
  { every: HOUR, run: removeExpiredSessions },
];
