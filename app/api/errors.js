/** How every call fails. `code` is the server's, or `unreachable`, `timeout` or `cancelled`. */
export class ApiError extends Error {
  constructor({ code, message, fields, status }) {
    super(message);
    Object.assign(this, { code, fields, status });
  }
}
