import { weekStart } from '@bedside/contract/week';

const HOUR_MS = 3_600_000;
const WAKING_HOURS = { first: 9, last: 19 };

/** The phone repeats the reminder itself, so a change of the clocks must not make it early. */
const HOURS_AFTER_RELEASE = 2;

/** Notifee refuses a time that has passed by the time it is asked. */
const LEAD_MS = 5000;

/** The next time that is both after a week's case is released and a waking hour for the learner. */
export function nextReminder(now: Date, localHour = (moment: Date) => moment.getHours()): Date {
  function inWeek(weeksAhead: number): Date {
    const release = weekStart(now, weeksAhead).getTime();
    for (let hours = HOURS_AFTER_RELEASE; ; hours += 1) {
      const moment = new Date(release + hours * HOUR_MS);
      const hour = localHour(moment);
      if (hour >= WAKING_HOURS.first && hour <= WAKING_HOURS.last) return moment;
    }
  }
  const thisWeek = inWeek(0);
  return thisWeek.getTime() > now.getTime() + LEAD_MS ? thisWeek : inWeek(1);
}
