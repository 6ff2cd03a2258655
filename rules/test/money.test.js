import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  formatMoney,
  MAX_AMOUNT,
  parseAmount,
  sumAmounts,
  toAmount,
  toHundredths,
} from '../src/index.js';

const SEEDED = { seed: 1, numRuns: 2000 };
const hundredths = fc.integer({ min: 0, max: toHundredths(MAX_AMOUNT) });

const TYPED = {
  300: '300.00',
  12.5: '12.50',
  '12,50': '12.50',
  '.5': '0.50',
  '12.': '12.00',
  ' 007 ': '7.00',
  '1 200': '1200.00',
  '1\u202F200,5': '1200.50',
  '1,200.50': '1200.50',
  '1.200,50': '1200.50',
  '1’200.50': '1200.50',
  '1,234,567': '1234567.00',
  '12,34,567': '1234567.00',
  $300: '300.00',
  '300 €': '300.00',
  '３００': '300.00',
  '١٢٫٥': '12.50',
  '۹۰': '90.00',
  '९०.५': '90.50',
  '৯০': '90.00',
  '၉၀': '90.00',
  10000000: '10000000.00',
};

test('amounts are read as people type them', () => {
  for (const [typed, amount] of Object.entries(TYPED)) {
    assert.deepEqual(parseAmount(typed), { amount }, typed);
  }
});

test('an amount that could be read two ways is refused, and the message says so', () => {
  for (const typed of ['1,234', '1.234', '$1,234']) {
    assert.match(parseAmount(typed).problem, /thousands or decimals\. Type 1234/);
  }
});

test('what is not an exact amount is never rounded or guessed', () => {
  assert.match(parseAmount('0.125').problem, /two decimals/);
  assert.match(parseAmount('10000000.01').problem, /at most 10,000,000/);
  for (const typed of [
    '',
    '.',
    '$',
    '-5',
    '1e3',
    '0x10',
    'NaN',
    '5k',
    '1,2,3',
    '1,200,50',
    '1 2',
  ]) {
    assert.match(parseAmount(typed).problem, /Enter an amount/, typed);
  }
});

test('every amount survives storage, and being typed back in', () => {
  const survives = (stored) => {
    const amount = toAmount(stored);
    assert.equal(toHundredths(amount), stored);
    assert.deepEqual(parseAmount(amount), { amount });
  };
  fc.assert(fc.property(hundredths, survives), SEEDED);
});

test('an amount written in any of these locales is read exactly', () => {
  const formats = ['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'pt-BR', 'ar-EG', 'fa-IR'].map(
    (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }),
  );
  const reads = (stored, format) => {
    const amount = toAmount(stored);
    assert.deepEqual(parseAmount(format.format(amount)), { amount });
  };
  fc.assert(fc.property(hundredths, fc.constantFrom(...formats), reads), SEEDED);
});

test('any text gives an amount in the wire form, or a problem', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(..."0123456789.,' $") }),
  );
  const answers = (text) => {
    const { amount, problem } = parseAmount(text);
    if (!problem) assert.match(amount, /^(0|[1-9]\d*)\.\d\d$/);
  };
  fc.assert(fc.property(typed, answers), SEEDED);
});

test('sums are exact', () => {
  assert.equal(sumAmounts(['0.10', '0.20']), '0.30');
  const exact = (parts) => {
    const total = parts.reduce((sum, part) => sum + BigInt(part), 0n);
    assert.equal(sumAmounts(parts.map(toAmount)), toAmount(total));
  };
  fc.assert(fc.property(fc.array(hundredths, { maxLength: 100 }), exact), SEEDED);
});

test('money is shown with its currency, and without empty decimals', () => {
  assert.equal(formatMoney('1200.50', 'USD'), '$1,200.50');
  assert.equal(formatMoney('300.00', 'EUR'), '€300');
  assert.equal(formatMoney('0.05', 'GHS'), 'GHS\u00A00.05');
});
