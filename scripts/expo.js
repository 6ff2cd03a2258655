import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

export const APP = join(ROOT, 'app');

/** Starts Expo's command line in the app's folder. */
export function expo(args, { env, ...options } = {}) {
  const cli = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
  return run(process.execPath, [cli, ...args], {
    cwd: APP,
    // Expo's search for TypeScript crashes on Node 20.
    env: { EXPO_NO_TYPESCRIPT_SETUP: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}

/** For runs that need neither a terminal nor Expo's servers. */
export const UNATTENDED = { EXPO_OFFLINE: '1', CI: '1' };
