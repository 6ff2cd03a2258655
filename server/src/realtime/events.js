/**
 * Every event that the app can send. An event is:
 *
 *   name
 *   payload   its zod schema
 *   limit     the rate that it counts against
 *   run(ctx, { user, payload, socketId })   gives the fields of its ack
 */
export const SOCKET_EVENTS = [];
