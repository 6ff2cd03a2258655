const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** The length that every limit and counter uses: code points, after trimming. */
export const textLength = (text) => text.trim().replace(SURROGATE_PAIR, '.').length;

/** The first `length` code points of `text` on one line, with an ellipsis if it was cut. */
export function excerpt(text, length) {
  const line = text.trim().replace(/\s+/g, ' ');
  if (line.length <= length) return line;
  const points = [...line.slice(0, 2 * length + 1)];
  return points.length > length ? `${points.slice(0, length).join('').trimEnd()}…` : line;
}

/** 1234567 → "1,234,567". */
export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** (1, 'hire') → "1 hire"; (2, 'hire') → "2 hires". */
export const plural = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** The form in which two skills are compared. */
export const skillKey = (skill) =>
  skill.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

/** The `wanted` skills that are among those `held`. */
export function matchingSkills(wanted, held) {
  const keys = new Set(held.map(skillKey));
  return wanted.filter((skill) => keys.has(skillKey(skill)));
}
