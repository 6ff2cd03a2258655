// Installs the dependencies if they are missing or out of date, then builds the web app.
import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

const changedAt = (file) => statSync(join(ROOT, file)).mtimeMs;
const INSTALLED = 'node_modules/.package-lock.json';
// npm writes the two files a moment apart.
const SAME_INSTALL = 5000;

if (
  !existsSync(join(ROOT, INSTALLED)) ||
  changedAt('package-lock.json') > changedAt(INSTALLED) + SAME_INSTALL
) {
  console.log('Installing the dependencies. The first time takes a few minutes…');
  await run(process.execPath, [
    process.env.npm_execpath,
    'ci',
    '--include=dev',
    '--loglevel=error',
  ]);
}
await import('./build.js');
