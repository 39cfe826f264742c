import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** The Monday 00:00 UTC that begins the week of `moment`, or a later week's. */
export function weekStart(moment: Date, weeksAhead = 0): Date {
  const day = dayjs.utc(moment).startOf('day');
  const daysSinceMonday = (day.day() + 6) % 7;
  return day.add(7 * weeksAhead - daysSinceMonday, 'day').toDate();
}
