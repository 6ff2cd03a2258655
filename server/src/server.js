import { SECOND } from '@freelancer-client-work/rules';
import pino from 'pino';
import { createFileStore } from './adapters/fileStore.js';
import { detectFileType } from './adapters/fileType.js';
import { createImages } from './adapters/images/index.js';
import { testProcessor } from './adapters/testProcessor.js';
import { createTokens } from './adapters/tokens.js';
import { openDatabase } from './db/index.js';
import { createLimits } from './domain/limits.js';
import { createHttp } from './http/index.js';
import { closeEndedSockets, createSocketServer, serveSockets } from './realtime/index.js';
import { createPublisher } from './realtime/publisher.js';
import { schedule } from './tasks/scheduler.js';
import { SWEEPS } from './tasks/sweeps.js';

const SHUTDOWN_GRACE = 5 * SECOND;

/** Puts the server together and listens. Tests pass their own clock or adapters in `overrides`. */
export async function startServer(config, overrides = {}) {
  const log = overrides.log ?? pino({ level: config.logLevel });
  const io = createSocketServer();
  const database = await openDatabase(config, log);
  const publisher = createPublisher(io, config, log);
  const ctx = {
    config,
    log,
    ...database,
    clock: { now: Date.now },
    publisher,
    limits: createLimits(config),
    tokens: createTokens(config.jwtSecret),
    fileStore: createFileStore(config),
    detectFileType,
    images: createImages(),
    processor: testProcessor,
    ...overrides,
  };

  const http = await createHttp(ctx);
  io.attach(http.server);
  serveSockets(io, ctx);
  const tasks = schedule(ctx, [
    ...SWEEPS,
    { every: 5 * SECOND, run: () => closeEndedSockets(io, ctx) },
  ]);

  async function close() {
    const impatience = setTimeout(() => http.server.closeAllConnections(), SHUTDOWN_GRACE);
    // Closing the transports, unlike disconnecting the sockets, makes apps reconnect by themselves.
    await Promise.all([http.close(), io.close(), tasks.stop()]);
    clearTimeout(impatience);
    await Promise.all([ctx.db.destroy(), ctx.images.close(), publisher.close()]);
  }

  try {
    await http.listen({ host: config.host, port: config.port });
  } catch (error) {
    await close();
    throw error;
  }
  return { ctx, port: http.server.address().port, sweep: tasks.runAll, close };
}
