import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { excerpt, matchingSkills, plural, textLength } from '../src/index.js';

const SEEDED = { seed: 1, numRuns: 1000 };
const anyText = fc.string({ unit: 'binary', maxLength: 60 });

test('a length is in code points, after trimming', () => {
  assert.equal(textLength(' a😀\nb \n'), 4);
  fc.assert(
    fc.property(anyText, (text) => textLength(text) === [...text.trim()].length),
    SEEDED,
  );
});

test('an excerpt is one line, and has an ellipsis only if it was cut', () => {
  assert.equal(excerpt(' Two\n\nlines ', 9), 'Two lines');
  assert.equal(excerpt('Two more lines', 4), 'Two…');
  assert.equal(excerpt('😀😀😀', 3), '😀😀😀');
  assert.equal(excerpt('😀😀😀😀', 3), '😀😀😀…');
});

test('an excerpt keeps to its length and never splits a character', () => {
  const fits = (text, length) => {
    const short = excerpt(text, length);
    return short.isWellFormed() && textLength(short) <= length + 1;
  };
  fc.assert(fc.property(anyText, fc.integer({ min: 1, max: 20 }), fits), SEEDED);
});

test('counts read naturally', () => {
  assert.deepEqual(
    [0, 1, 1200].map((count) => plural(count, 'proposal')),
    ['0 proposals', '1 proposal', '1,200 proposals'],
  );
});

test('skills match whole, whatever their case, width or spacing', () => {
  const wanted = ['React Native', 'C', 'Java', 'SEO'];
  const held = ['react  native', 'C++', 'JavaScript', 'ＳＥＯ'];
  assert.deepEqual(matchingSkills(wanted, held), ['React Native', 'SEO']);
});
