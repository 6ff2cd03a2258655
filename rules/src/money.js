import { formatCount } from './text.js';

// An amount is a string with two decimals on the wire, and whole hundredths in sums and storage.
export const MAX_AMOUNT = '10000000.00';

/** "12.50" → 1250. Takes only the wire form; typed text goes through `parseAmount` first. */
export const toHundredths = (amount) => Number(amount.replace('.', ''));

/** 1250 → "12.50". */
export function toAmount(hundredths) {
  const digits = String(hundredths).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const sumAmounts = (amounts) =>
  toAmount(amounts.reduce((sum, amount) => sum + toHundredths(amount), 0));

const SYMBOLS = { USD: '$', EUR: '€', GBP: '£', INR: '₹', JPY: '¥' };

export const currencySign = (currency) => SYMBOLS[currency] ?? currency;

/** ("1200.50", "USD") → "$1,200.50". A whole amount drops its decimals. */
export function formatMoney(amount, currency) {
  const [whole, decimals] = amount.split('.');
  const sign = SYMBOLS[currency] ?? `${currency}\u00A0`;
  return `${sign}${formatCount(whole)}${decimals === '00' ? '' : `.${decimals}`}`;
}

const LONGEST_TYPED = 40;
const NOT_AN_AMOUNT = { problem: 'Enter an amount, such as 300 or 12.50.' };
const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
// Units grouped by one separator, then perhaps decimals after a different one.
const GROUPED = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{0,2}))?$/;

/** Arabic, Persian, Burmese, Devanagari and Bengali keypads type their own digits. */
const toLatinDigits = (text) =>
  text
    .replace(/[\u0660-\u0669\u06F0-\u06F9\u1040-\u1049]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[\u0966-\u096F\u09E6-\u09EF]/g, (digit) => (digit.charCodeAt(0) % 16) - 6)
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, ' ');

/** Reads an amount as people type it. Gives `{ amount }` in the wire form, or `{ problem }`. */
export function parseAmount(typed) {
  if (typed.length > LONGEST_TYPED) return NOT_AN_AMOUNT;
  const text = toLatinDigits(typed.normalize('NFKC'))
    .replace(/’/g, "'")
    .trim()
    .replace(/^[$£¥\u20A0-\u20BF]|[$£¥\u20A0-\u20BF]$/, '')
    .trim();

  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const thousands = text.replace(/[.,]/, '');
    return {
      problem: `“${text}” could mean thousands or decimals. Type ${thousands}, or use at most two decimals.`,
    };
  }
  if (/^\d*[.,]\d{3,}$/.test(text)) return { problem: 'Use at most two decimals.' };

  const match = /\d/.test(text) && (PLAIN.exec(text) ?? GROUPED.exec(text));
  if (!match) return NOT_AN_AMOUNT;
  const [whole, decimals = ''] = [match[1], match.at(-1)];
  const hundredths = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (hundredths > toHundredths(MAX_AMOUNT)) {
    return { problem: `Enter at most ${formatCount(MAX_AMOUNT.slice(0, -3))}.` };
  }
  return { amount: toAmount(hundredths) };
}
