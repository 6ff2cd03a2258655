// Field schemas for forms and routes alike. Each gives back the wire form, which it also accepts.
import { z } from 'zod';
import { parseAmount, toHundredths } from './money.js';
import { formatCount, skillKey, textLength } from './text.js';

const SKILL_LENGTH = 50;
export const SEARCH_LENGTH = 200;
export const LARGEST_PAGE = 100;

// PostgreSQL refuses NUL, and half a surrogate pair would come back from either engine changed.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\uD800-\uDFFF]/u;

/** Text that is kept exactly as typed. `label` starts a sentence: "The title". */
export const verbatimText = (label, { min = 0, max }) =>
  z
    .string({ error: `${label} is required.` })
    .superRefine((value, context) => {
      const length = textLength(value);
      if (length === 0 && min > 0) context.addIssue(`${label} is required.`);
      else if (length < min) context.addIssue(`${label} needs at least ${min} characters.`);
      else if (length > max) {
        context.addIssue(`${label} can have at most ${formatCount(max)} characters.`);
      } else if (UNSTORABLE.test(value)) {
        context.addIssue(`${label} has a character that can't be saved.`);
      }
    })
    .meta({ description: `${min} to ${max} code points, after trimming` });

/** Text that is trimmed. */
export const text = (label, length) => verbatimText(label, length).trim();

/** A field that may be left blank, which makes it `null`. Left out, it stays left out. */
export const optional = (field) =>
  z
    .preprocess(
      (value) => (typeof value === 'string' && !value.trim() ? null : value),
      field.nullable(),
    )
    .optional();

export const amount = (label, { min = '0.01' } = {}) =>
  z
    .string({ error: `${label} is required, as text such as "12.50".` })
    .transform((typed, context) => {
      const { amount: parsed, problem } = parseAmount(typed);
      if (!typed.trim()) context.addIssue(`${label} is required.`);
      else if (problem) context.addIssue(problem);
      else if (toHundredths(parsed) < toHundredths(min)) {
        context.addIssue(`${label} must be ${min === '0.01' ? 'more than 0' : `at least ${min}`}.`);
      }
      return parsed;
    })
    .meta({ description: 'An amount, such as "300" or "12.50"' });

export const id = z.guid({ error: 'That is not a valid id.' }).toLowerCase();

/** A day on the calendar, the same in every time zone. */
export const calendarDate = z.iso.date({ error: 'Pick a date.' });

export const searchText = text('The search', { max: SEARCH_LENGTH });

export const skill = text('A skill', { min: 1, max: SKILL_LENGTH });

/** Keeps the first spelling of each skill. */
export function uniqueSkills(list) {
  const byKey = new Map();
  for (const name of list) if (!byKey.has(skillKey(name))) byKey.set(skillKey(name), name);
  return [...byKey.values()];
}

export const skills = ({ min = 0, max }) =>
  z
    .array(skill, { error: 'Add the skills as a list.' })
    .overwrite(uniqueSkills)
    .min(min, 'Add at least one skill.')
    .max(max, `Add at most ${max} skills.`);
