/** Every error code that the server answers with, and its HTTP status. */
export const ERROR_STATUS = {
  bad_request: 400,
  unauthorized: 401,
  card_declined: 402,
  forbidden: 403,
  blocked: 403,
  not_found: 404,
  attachment_missing: 404,
  conflict: 409,
  limit_reached: 409,
  too_large: 413,
  type_not_allowed: 415,
  invalid: 422,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
};

const PASSING = ['rate_limited', 'server_error', 'unavailable', 'unreachable', 'timeout'];

/** Whether the same call may succeed later. The app adds `unreachable` and `timeout` itself. */
export const isRetryable = (code) => PASSING.includes(code);
