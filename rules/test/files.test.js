import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  claimedType,
  cleanFileName,
  fileProblem,
  formatSize,
  MAX_FILE_BYTES,
} from '../src/index.js';

const problem = (fileName, sizeBytes = 1, mimeType) =>
  fileProblem({ fileName, sizeBytes, mimeType });

test('a file may have from one byte to 25 MB', () => {
  assert.match(problem('a.txt', 0), /^This file is empty/);
  assert.equal(problem('a.txt', 1), null);
  assert.equal(problem('a.zip', MAX_FILE_BYTES), null);
  assert.match(problem('a.zip', MAX_FILE_BYTES + 1), /a\.zip.*up to 25 MB/);
});

test('the extension counts first, in any case, and then the declared type', () => {
  const kind = (fileName, mimeType) => claimedType({ fileName, mimeType })?.kind;
  assert.equal(kind('Brief.DOCX', 'application/octet-stream'), 'document');
  assert.equal(kind('rates.csv', 'application/vnd.ms-excel'), 'text');
  assert.equal(kind('scan 12.03', 'application/pdf'), 'pdf');
  assert.equal(kind('script.js', 'text/plain'), undefined);
});

test('any other type is refused by name, with the advice to zip it', () => {
  assert.match(problem('logo.svg', 1, 'image/svg+xml'), /logo\.svg.*zipping/);
  assert.match(problem('README'), /README.*zipping/);
});

test('sizes read as people say them', () => {
  const sizes = [70, 1024, 24_607, 1_023_999, 1_024_000, MAX_FILE_BYTES, 10 * 2 ** 30];
  const expected = ['70 B', '1 KB', '24 KB', '1000 KB', '1 MB', '25 MB', '10 GB'];
  assert.deepEqual(sizes.map(formatSize), expected);
});

test('a cleaned name is one visible path segment, and stays as it is', () => {
  const names = fc.string({ unit: fc.constantFrom(...'./\\ a\0\n\u202E見🎉', '\uD800') });
  const holds = fc.property(names, (name) => {
    const clean = cleanFileName(name);
    assert.doesNotMatch(clean, /^\.*$|[/\\\0\n\u202E]/);
    assert.ok(clean.isWellFormed());
    assert.equal(cleanFileName(clean), clean);
  });
  fc.assert(holds, { seed: 1, numRuns: 2000 });
});
