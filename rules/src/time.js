export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** "2027-03-15" → "15 March 2027", with no time zone to shift it. */
export function formatDay(date) {
  const [year, month, day] = date.split('-').map(Number);
  return `${day} ${MONTHS[month - 1]} ${year}`;
}

/** Whether the calendar day `date` is over in every time zone. The last is 12 hours behind UTC. */
export const hasPassedEverywhere = (date, now) => Date.parse(date) + DAY + 12 * HOUR <= now;
