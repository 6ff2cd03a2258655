// Runs every layer of tests, or those named: npm test -- server journeys
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';
import { APP } from './expo.js';
import { startPostgres } from './postgres.js';
import { findBrowser, findPostgres } from './programs.js';
import { ROOT, run } from './run.js';

const WORKERS = Math.min(4, availableParallelism());

const npx = (args, options) =>
  run(process.execPath, [process.env.npm_execpath, 'exec', '--no', '--', ...args], options);

function nodeTests(folders, env) {
  const files = folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder))
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => join(folder, name)),
  );
  const options = [
    '--test',
    '--test-reporter=spec',
    // These tests spend much of their time waiting on sockets and timers.
    `--test-concurrency=${WORKERS + 1}`,
    '--test-timeout=600000',
  ];
  return run(process.execPath, [...options, ...files], { env: { TEST_DATABASE_URL: '', ...env } });
}

const SERVER_SUITE = ['server/test', 'e2e/chat'];

async function onPostgres() {
  const given = process.env.TEST_DATABASE_URL;
  const bin = findPostgres();
  if (!given && !bin) return 'PostgreSQL was not found. Install it, or set TEST_DATABASE_URL.';
  const cluster = given ? { url: given } : await startPostgres(bin);
  const PATH = [bin, process.env.PATH].filter(Boolean).join(delimiter);
  try {
    await nodeTests([...SERVER_SUITE, 'server/test/postgres'], {
      TEST_DATABASE_URL: cluster.url,
      PATH,
    });
  } finally {
    await cluster.stop?.();
  }
}

/** A layer that cannot run here gives the reason. */
const LAYERS = {
  lint: () => npx(['eslint', '--max-warnings=0', '.']),
  format: () => npx(['prettier', '--check', '.']),
  rules: () => nodeTests(['rules/test']),
  server: () => nodeTests(SERVER_SUITE),
  postgres: onPostgres,
  screens: () => npx(['jest', `--maxWorkers=${WORKERS}`], { cwd: APP }),
  journeys: () =>
    findBrowser()
      ? npx(['playwright', 'test', '-c', 'e2e', `--workers=${WORKERS}`], {
          env: { TEST_DATABASE_URL: '' },
        })
      : 'No browser was found. Install Chromium or Chrome, or set CHROME_PATH.',
  bundles: () => nodeTests(['e2e']),
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(LAYERS);
const summary = [];
for (const name of chosen) {
  console.log(`\n── ${name} ──`);
  const started = Date.now();
  try {
    if (!Object.hasOwn(LAYERS, name))
      throw new Error(`The layers are ${Object.keys(LAYERS).join(', ')}.`);
    const skipped = await LAYERS[name]();
    if (skipped && process.env.NO_SKIPS) throw new Error(skipped);
    summary.push(
      skipped
        ? `${name}: skipped. ${skipped}`
        : `${name}: passed in ${Math.round((Date.now() - started) / 1000)} s`,
    );
  } catch (error) {
    summary.push(`${name}: FAILED. ${error.message.slice(-200)}`);
    process.exitCode = 1;
  }
}
console.log(`\n${summary.join('\n')}`);
