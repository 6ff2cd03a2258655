// One tokenizer feeds both engines' text indexes, since their own make "c" of C++ and C#.
import { hash } from 'node:crypto';

const LONGEST_TOKEN = 40;
// Folding turns every typed ß into ss, so no search can reach a token that starts with one.
const RESERVED = 'ß';
const LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ς: 'σ' };
const FOLDED_LETTER = new RegExp(`[${Object.keys(LETTERS).join('')}]`, 'g');
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and emoji variants.
const ACCENT = /[\u0300-\u036F\u0591-\u05BD\u064B-\u0652\uFE00-\uFE0F]/g;

const WORD_CHARACTER = String.raw`[\p{L}\p{N}\p{M}]`;
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}ー]`;
const SPACED = `[${WORD_CHARACTER}--${UNSPACED}]`;
const PIECE = new RegExp(
  String.raw`(c\+\+|[cf]#|c(?!${SPACED}))|([${WORD_CHARACTER}&&${UNSPACED}]+)|${SPACED}+`,
  'gv',
);

const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(FOLDED_LETTER, (letter) => LETTERS[letter])
    .normalize('NFC');

const languageToken = (name) => RESERVED + name.replace('#', 'sharp').replace('++', 'plus');

const shorten = (word) =>
  word.length > LONGEST_TOKEN ? [...word].slice(0, LONGEST_TOKEN).join('') : word;

/** Each character with the one after it. Scripts without spaces are indexed this way. */
const pairs = (run) => [...run].map((character, i, all) => character + (all[i + 1] ?? ''));

/** The distinct tokens of a text to be indexed. */
export function documentTokens(text) {
  const tokens = new Set();
  for (const [word, language, run] of fold(text).matchAll(PIECE)) {
    if (run) for (const pair of pairs(run)) tokens.add(pair);
    else tokens.add(language ? languageToken(language) : shorten(word));
  }
  return [...tokens];
}

/** What a typed search asks for, as `{ token, whole }`. Tokens that are not whole are prefixes. */
export function queryTerms(text) {
  return [...fold(text).matchAll(PIECE)].flatMap(([word, language, run]) => {
    if (language) return { token: languageToken(language), whole: true };
    const within = run ? pairs(run).slice(0, -1) : [];
    if (within.length > 0) return within.map((token) => ({ token, whole: true }));
    return { token: shorten(word), whole: false };
  });
}

/** Gives a test of whether a text matches a typed search, for texts too few to need an index. */
export function textMatcher(search) {
  const terms = queryTerms(search);
  const has = (tokens, { token, whole }) =>
    tokens.some((held) => (whole ? held === token : held.startsWith(token)));
  return (text) => {
    const tokens = documentTokens(text);
    return terms.length > 0 && terms.every((term) => has(tokens, term));
  };
}

/** A token that stands for an exact value, such as a skill or an owner, to filter by. */
export const tag = (value) => RESERVED + hash('sha1', value).slice(0, 20);
