// Between how values are stored and how they are sent.
import { toAmount, toHundredths } from '@freelancer-client-work/rules';

export const isoTime = (time) => (time === null ? null : new Date(time).toISOString());

export const wireAmount = (hundredths) => (hundredths === null ? null : toAmount(hundredths));

/** Makes a list of `rows`, which were fetched with a limit of `limit + 1`. */
export function page(rows, limit, present, cursorOf = (row) => [row.n]) {
  const shown = rows.slice(0, limit);
  return {
    items: shown.map((row) => present(row)),
    nextCursor: rows.length > limit ? cursorOf(shown.at(-1)).join('.') : null,
  };
}

export const storedAmount = (amount) => (amount ? toHundredths(amount) : null);
