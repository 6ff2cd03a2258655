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

export const formatTime = (time) => dayjs(time).format('h:mm A');

export const isSameDay = (a, b) => new Date(a).toDateString() === new Date(b).toDateString();

/** "Today", "Yesterday", a weekday within the week, and then the date. */
export function dayName(time, now, { short } = {}) {
  const day = dayjs(time);
  // Rounded, since a day can have 23 or 25 hours.
  const age = Math.round((dayjs(now).startOf('day') - day.startOf('day')) / DAY);
  if (age === 0) return 'Today';
  if (age === 1) return 'Yesterday';
  if (age > 1 && age < 7) return day.format(short ? 'ddd' : 'dddd');
  const date = short ? 'D MMM' : 'D MMMM';
  return day.format(day.isSame(now, 'year') ? date : `${date} YYYY`);
}

/** The time if it was today, else the day. */
export const timeOrDay = (time, now) =>
  isSameDay(time, now) ? formatTime(time) : dayName(time, now, { short: true });
