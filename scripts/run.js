import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** Starts a program. The result is a promise that it succeeds, which also holds the `child`. */
export function run(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const finished = once(child, 'exit').then(([code, signal]) => {
    if (code !== 0) throw new Error(`${[command, ...args].join(' ')} ended with ${signal ?? code}`);
  });
  return Object.assign(finished, { child });
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
