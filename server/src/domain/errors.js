import { ERROR_STATUS } from '@freelancer-client-work/rules';
import { logFailure } from '../db/logFailure.js';

/** A request that the rules turn down. Its message is fit to show. */
export class Refusal extends Error {
  /** `details` may hold `fields`, a message for each field, and `retryAfter`, in seconds. */
  constructor(code, message, details) {
    super(message);
    Object.assign(this, { code, status: ERROR_STATUS[code] }, details);
  }
}

export const unauthorized = () => new Refusal('unauthorized', 'Please sign in again.');
export const forbidden = (message) => new Refusal('forbidden', message);
export const conflict = (message) => new Refusal('conflict', message);
export const notFound = (noun) => new Refusal('not_found', `That ${noun} could not be found.`);
export const invalid = (fields) => new Refusal('invalid', Object.values(fields)[0], { fields });

/** Gives `value` as `schema` reads it, or refuses with the first problem of each field. */
export function parse(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues) {
    // A problem with one item of a plain list, such as a skill, belongs to the list's field.
    const name = (typeof path.at(-1) === 'number' ? path.slice(0, -1) : path).join('.');
    fields[name || 'body'] ??= message;
  }
  throw invalid(fields);
}

const FULL_DISK = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
// pg gives no code, only these words, for a connection that ends or cannot be had.
const DATABASE_AWAY = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|SQLITE_BUSY|57P0|53300|08)|connect/i;

/** Turns anything thrown into what the caller is told, over HTTP and sockets alike. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', 'That request is too large.');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal('bad_request', 'That request could not be read.');
  }
  logFailure(log, error);
  if (FULL_DISK.test(error.code)) {
    return new Refusal(
      'unavailable',
      'The server is out of storage space. Please try again later.',
    );
  }
  if (DATABASE_AWAY.test(error.code ?? error.message)) {
    return new Refusal(
      'unavailable',
      "The server can't reach its database. Please try again shortly.",
    );
  }
  return new Refusal('server_error', 'Something went wrong on our side. Please try again.');
}
