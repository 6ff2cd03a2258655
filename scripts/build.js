// Builds the web app into app/dist, unless it was already built from the same sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { APP, expo, UNATTENDED } from './expo.js';
import { ROOT } from './run.js';

const DIST = join(APP, 'dist');
const STAMP = join(DIST, '.sources');
const NOT_SOURCES = ['node_modules', 'dist', 'test', '.expo', 'android', 'ios'];

const filesIn = (path, skipped = []) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter((name) => !skipped.includes(name))
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

function fingerprint() {
  const hash = createHash('sha256');
  for (const source of ['app', 'rules/src', 'package-lock.json']) {
    for (const file of filesIn(join(ROOT, source), NOT_SOURCES)) {
      hash.update(relative(ROOT, file)).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

function compress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes));
  writeFileSync(
    `${file}.br`,
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}

const sources = fingerprint();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.log('Building the web app…');
  await expo(['export', '--platform', 'web'], {
    env: UNATTENDED,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  filesIn(DIST)
    .filter((file) => /\.(js|ttf)$/.test(file))
    .forEach(compress);
  writeFileSync(STAMP, sources);
}
