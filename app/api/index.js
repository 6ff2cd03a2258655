import { accountApi } from './account.js';
import { attachmentsApi } from './attachments.js';
import { blocksApi } from './blocks.js';
import { createClient } from './client.js';
import { contractsApi } from './contracts.js';
import { conversationsApi } from './conversations.js';
import { freelancersApi } from './freelancers.js';
import { invitationsApi } from './invitations.js';
import { jobsApi } from './jobs.js';
import { messagesApi } from './messages.js';
import { milestonesApi } from './milestones.js';
import { notificationsApi } from './notifications.js';
import { offersApi } from './offers.js';
import { proposalsApi } from './proposals.js';

/** `options` are `baseUrl`, and for a session `getToken`, `onUnauthorized` and `signal`. */
export function createApi(options) {
  const http = createClient(options);
  return {
    account: accountApi(http),
    attachments: attachmentsApi(http),
    blocks: blocksApi(http),
    contracts: contractsApi(http),
    conversations: conversationsApi(http),
    freelancers: freelancersApi(http),
    invitations: invitationsApi(http),
    jobs: jobsApi(http),
    messages: messagesApi(http),
    milestones: milestonesApi(http),
    notifications: notificationsApi(http),
    offers: offersApi(http),
    proposals: proposalsApi(http),
  };
}
