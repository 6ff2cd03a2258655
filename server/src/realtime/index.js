import { SECOND } from '@freelancer-client-work/rules';
import { Server } from 'socket.io';
import { authenticate, liveSessionIds } from '../domain/accounts/sessions.js';
import { parse, Refusal, toRefusal, unauthorized } from '../domain/errors.js';
import { SOCKET_EVENTS } from './events.js';

export const SOCKETS_PER_ACCOUNT = 20;
const SESSIONS_PER_CHECK = 500;

export const createSocketServer = () =>
  new Server({
    transports: ['websocket'],
    serveClient: false,
    connectTimeout: 10 * SECOND,
    maxHttpBufferSize: 128 * 1024,
    // A dead link must be noticed well inside the 30 s in which a message may still send itself.
    pingInterval: 10 * SECOND,
    pingTimeout: 8 * SECOND,
  });

async function answer(ctx, socket, event, payload) {
  const { user } = socket.data;
  try {
    if (user.expiresAt <= ctx.clock.now()) throw unauthorized();
    await ctx.limits.spend(event.limit, user.id);
    const input = { user, payload: parse(event.payload, payload), socketId: socket.id };
    return { ok: true, ...(await event.run(ctx, input)) };
  } catch (error) {
    const { code, message, retryAfter } = toRefusal(error, ctx.log);
    return { ok: false, error: { code, message, retryAfter } };
  }
}

export function serveSockets(io, ctx) {
  io.use(async (socket, next) => {
    try {
      const user = await authenticate(ctx, socket.handshake.auth.token);
      await ctx.limits.spend('requests', user.id);
      if (
        ctx.config.rateLimits &&
        io.sockets.adapter.rooms.get(user.id)?.size >= SOCKETS_PER_ACCOUNT
      ) {
        throw new Refusal(
          'limit_reached',
          `An account can have ${SOCKETS_PER_ACCOUNT} devices connected.`,
        );
      }
      socket.data.user = user;
      next();
    } catch (error) {
      const { code, message } = toRefusal(error, ctx.log);
      next(Object.assign(new Error(code), { data: { code, message } }));
    }
  });

  io.on('connection', (socket) => {
    // It would keep the request's headers for as long as the socket lives.
    socket.conn.request = null;
    socket.join([socket.data.user.id, socket.data.user.sessionId]);
    for (const event of SOCKET_EVENTS) {
      socket.on(event.name, async (...args) => {
        const ack = typeof args.at(-1) === 'function' ? args.pop() : null;
        const result = await answer(ctx, socket, event, args[0]);
        ack?.(result);
        if (result.error?.code === 'unauthorized') socket.disconnect(true);
      });
    }
  });
}

/** Catches tokens that expired, and sessions ended by a process that could not tell this one. */
export async function closeEndedSockets(io, ctx) {
  const sockets = [...io.sockets.sockets.values()];
  for (let i = 0; i < sockets.length; i += SESSIONS_PER_CHECK) {
    const batch = sockets.slice(i, i + SESSIONS_PER_CHECK);
    const live = await liveSessionIds(
      ctx,
      batch.map(({ data }) => data.user.sessionId),
    );
    for (const socket of batch) {
      const { sessionId, expiresAt } = socket.data.user;
      if (!live.has(sessionId) || expiresAt <= ctx.clock.now()) socket.disconnect(true);
    }
  }
}
