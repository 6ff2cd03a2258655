import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort, run } from './run.js';

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid?.() !== 0) return null;
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
  return { uid, gid };
}

/** Starts a private cluster on loopback, with the programs in `bin`. Gives `{ url, stop }`. */
export async function startPostgres(bin) {
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  const owner = unprivileged();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const tool = (name, args) =>
    run(join(bin, name), ['-D', 'data', ...args], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  const password = randomBytes(16).toString('hex');
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  await tool('initdb', [
    '-U',
    'postgres',
    '-A',
    'password',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--locale=C',
  ]);
  const port = await freePort();
  // `-F` skips syncing to disk, which only a power cut could tell.
  await tool('pg_ctl', ['-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k '' -N 300 -F`, 'start']);
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    async stop() {
      await tool('pg_ctl', ['-m', 'immediate', 'stop']);
      rmSync(folder, { recursive: true });
    },
  };
}
