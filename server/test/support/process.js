import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { signUp } from './person.js';

const COMMAND = join(import.meta.dirname, '../../src/cli/index.js');

const withPath = (env) => ({ PATH: process.env.PATH, ...env });

/** Runs one of the operator's commands to its end. Gives `{ code, stdout, stderr }`. */
export const command = (env, ...args) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [COMMAND, ...args],
      { env: withPath(env), timeout: 120_000, killSignal: 'SIGKILL' },
      (error, stdout, stderr) => resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });

/** The server as a process of its own, which a test can kill. `stop` gives its exit code. */
export async function startProcess(env) {
  const child = spawn(process.execPath, [COMMAND], {
    env: withPath(env),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  child.stdout.resume();
  const [url] = String(greeting).match(/http:\/\/[\d.:]+/);
  return {
    url,
    pid: child.pid,
    client: (profile) => signUp(url, 'client', profile),
    freelancer: (profile) => signUp(url, 'freelancer', profile),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
