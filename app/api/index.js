import { accountApi } from './account.js';
import { createClient } from './client.js';
import { jobsApi } from './jobs.js';

/** `options` are `baseUrl`, and for a session `getToken`, `onUnauthorized` and `signal`. */
export function createApi(options) {
  const http = createClient(options);
  return {
    account: accountApi(http),
    jobs: jobsApi(http),
  };
}
