import { accountApi } from './account.js';
import { attachmentsApi } from './attachments.js';
import { blocksApi } from './blocks.js';
import { createClient } from './client.js';
import { conversationsApi } from './conversations.js';
import { jobsApi } from './jobs.js';
import { messagesApi } from './messages.js';

/** `options` are `baseUrl`, and for a session `getToken`, `onUnauthorized` and `signal`. */
export function createApi(options) {
  const http = createClient(options);
  return {
    account: accountApi(http),
    attachments: attachmentsApi(http),
    blocks: blocksApi(http),
    conversations: conversationsApi(http),
    jobs: jobsApi(http),
    messages: messagesApi(http),
  };
}
