import assert from 'node:assert/strict';
import { loadConfig } from '../../src/config.js';
import { startServer } from '../../src/server.js';
import { scratchMarketplace } from './database.js';
import { caller, signUp } from './person.js';
import { command } from './process.js';

/** The real time, which a test can move on. */
function movableClock() {
  let ahead = 0;
  return { now: () => Date.now() + ahead, advance: (ms) => (ahead += ms) };
}

/** A real server on loopback with an empty database. `env` adds settings; the rest are adapters. */
export async function startMarketplace({ env, ...overrides } = {}) {
  let scratch = await scratchMarketplace();
  const clock = movableClock();
  const start = (PORT) =>
    startServer(loadConfig({ ...scratch.env, ...env, PORT }), { clock, ...overrides });

  let server = await start('0');
  const { port } = server;
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    clock,
    get env() {
      return scratch.env;
    },
    nobody: caller(url),
    client: (profile) => signUp(url, 'client', profile),
    freelancer: (profile) => signUp(url, 'freelancer', profile),
    get ctx() {
      return server.ctx;
    },
    sweep: () => server.sweep(),
    async restart() {
      await server.close();
      server = await start(String(port));
    },
    /** Loses everything, and starts again at the same address from the backup in `folder`. */
    async restore(folder) {
      await server.close();
      const { JWT_SECRET } = scratch.env;
      await scratch.remove();
      scratch = await scratchMarketplace();
      Object.assign(scratch.env, { JWT_SECRET });
      assert.equal((await command(scratch.env, 'restore', folder)).stderr, '');
      server = await start(String(port));
    },
    async close() {
      await server.close();
      await scratch.remove();
    },
  };
}
