// A marketplace apart from your own, with made-up content. It is removed when you stop it.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadConfig } from '../../server/src/config.js';
import { startServer } from '../../server/src/server.js';
import { DEMO_PASSWORD, populate } from './populate.js';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'demo-'));
process.on('exit', () => rmSync(DATA_DIR, { recursive: true, force: true }));

const server = await startServer(loadConfig({ DATA_DIR, PORT: process.env.PORT || '4001' }));
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
const url = `http://127.0.0.1:${server.port}`;
const { client, freelancer } = await populate(url);

console.log(`Open ${url} in two tabs, and sign in with the password "${DEMO_PASSWORD}":

  Freelancer  ${freelancer.email}
  Client      ${client.email}
`);
