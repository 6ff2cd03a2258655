import { accountRoutes } from './accounts.js';
import { attachmentRoutes } from './attachments.js';
import { authRoutes } from './auth.js';
import { chatRoutes } from './chat.js';
import { contractRoutes } from './contracts.js';
import { freelancerRoutes } from './freelancers.js';
import { healthRoutes } from './health.js';
import { invitationRoutes } from './invitations.js';
import { jobRoutes } from './jobs.js';
import { notificationRoutes } from './notifications.js';
import { offerRoutes } from './offers.js';
import { proposalRoutes } from './proposals.js';

/**
 * Every route, under its heading in the API reference. A route is:
 *
 *   method, url, summary   each `:parameter` in the url is an id
 *   open                   true if it needs no sign-in
 *   role                   the only role that may call it
 *   limit                  the rate that it counts against, if not the general one
 *   query, body, response  zod schemas; with no response it answers 204
 *   status                 if not 200 or 204
 *   schema                 JSON Schema for what zod cannot describe, such as a file
 *   run(ctx, { user, params, query, body, request, reply })
 */
export const ROUTES = {
  Health: healthRoutes,
  Sessions: authRoutes,
  Account: accountRoutes,
  Jobs: jobRoutes,
  Freelancers: freelancerRoutes,
  Invitations: invitationRoutes,
  Proposals: proposalRoutes,
  Offers: offerRoutes,
  Contracts: contractRoutes,
  Files: attachmentRoutes,
  Notifications: notificationRoutes,
  Chat: chatRoutes,
};
