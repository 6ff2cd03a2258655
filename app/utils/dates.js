import { DAY, HOUR, MINUTE, plural } from '@freelancer-client-work/rules';
import dayjs from 'dayjs';

/** "15 March 2027". A `YYYY-MM-DD` date is the same day in every time zone. */
export const formatDate = (date) => dayjs(date).format('D MMMM YYYY');

export const formatMonth = (time) => dayjs(time).format('MMM YYYY');

/** The day that the device's calendar shows at `time`, as `YYYY-MM-DD`. */
export const toCalendarDate = (time) => dayjs(time).format('YYYY-MM-DD');

export function timeAgo(time, now) {
  const age = now - dayjs(time).valueOf();
  if (age < MINUTE) return 'Just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${plural(Math.floor(age / HOUR), 'hour')} ago`;
  if (age < 7 * DAY) return `${plural(Math.floor(age / DAY), 'day')} ago`;
  return dayjs(time).format(dayjs(time).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "14 days", "5 hours" or "Under an hour". */
export function timeLeft(until, now) {
  const left = dayjs(until).valueOf() - now;
  if (left < HOUR) return 'Under an hour';
  if (left < 2 * DAY) return plural(Math.round(left / HOUR), 'hour');
  return plural(Math.round(left / DAY), 'day');
}
