import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { expo, UNATTENDED } from '../scripts/expo.js';
import { freePort, ROOT } from '../scripts/run.js';

const HERMES_MAGIC = 'c61fbc03c103191f';
const LARGEST_EXPORT = 7_000_000;
const QUIET = { env: UNATTENDED, stdio: ['ignore', 'ignore', 'inherit'] };

test('the iOS and Android exports compile to Hermes bytecode, within 7 MB with their assets', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'export-'));
  t.after(() => rmSync(folder, { recursive: true }));
  await expo(
    ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder],
    QUIET,
  );

  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json')));
  for (const platform of ['ios', 'android']) {
    const { bundle, assets } = fileMetadata[platform];
    assert.equal(readFileSync(join(folder, bundle)).toString('hex', 0, 8), HERMES_MAGIC);
    const files = new Set([bundle, ...assets.map(({ path }) => path)]);
    const bytes = [...files].reduce((sum, file) => sum + statSync(join(folder, file)).size, 0);
    t.diagnostic(`${platform}: ${bytes} bytes`);
    assert.ok(bytes <= LARGEST_EXPORT, `${platform} is ${bytes} bytes`);
  }
});

test("the dev server serves Expo Go's manifest", async (t) => {
  const port = await freePort();
  const server = expo(['start', '--go', '--localhost', '--port', String(port)], QUIET);
  const ended = server.catch(() => {});
  t.after(() => server.child.kill() && ended);

  const headers = { 'expo-platform': 'android', accept: 'application/expo+json' };
  let response;
  while (!response && server.child.exitCode === null) {
    response = await fetch(`http://localhost:${port}/`, { headers }).catch(() => sleep(250));
  }
  const { launchAsset, extra } = await response.json();
  assert.match(launchAsset.url, /index\.bundle\?platform=android/);
  // The app finds the server on this host.
  assert.match(extra.expoClient.hostUri, new RegExp(`:${port}$`));
});

test('the package holds the command, the server, the rules and the web app, and nothing else', () => {
  const args = [process.env.npm_execpath, 'pack', '--dry-run', '--json', '--ignore-scripts'];
  const [{ files }] = JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT }));
  const paths = files.map(({ path }) => path);
  const places =
    /^(server\/src|app\/dist|rules\/src)\/|^(rules\/)?package\.json$|^(README|CHANGELOG)\.md$/;
  assert.deepEqual(
    paths.filter((path) => !places.test(path)),
    [],
  );
  for (const needed of ['server/src/cli/index.js', 'app/dist/index.html', 'rules/src/index.js']) {
    assert.ok(paths.includes(needed), needed);
  }
});
