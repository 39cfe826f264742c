import type { AttemptSummary } from '@bedside/contract';
import { weekStart } from '@bedside/contract/week';
import { search } from './search';

export type Period = 'thisWeek' | 'earlier';

/** Newest-first attempts, with a heading ahead of this week's and of the rest. */
export function withPeriods(
  attempts: AttemptSummary[],
  now: Date = new Date(),
): (AttemptSummary | Period)[] {
  const monday = weekStart(now).getTime();
  const firstEarlier = attempts.findIndex(({ date }) => Date.parse(date) < monday);
  const split = firstEarlier < 0 ? attempts.length : firstEarlier;
  const under = (period: Period, rows: AttemptSummary[]): (AttemptSummary | Period)[] =>
    rows.length > 0 ? [period, ...rows] : [];
  return [
    ...under('thisWeek', attempts.slice(0, split)),
    ...under('earlier', attempts.slice(split)),
  ];
}

/** The server's search, as near as the saved list allows. It keeps the list's order. */
export function filterSaved(
  attempts: AttemptSummary[],
  { q = '', specialty }: { q?: string; specialty?: string },
): AttemptSummary[] {
  const found = new Set(search(attempts, q, (each) => [`${each.title} ${each.specialty}`]));
  return attempts.filter((each) => found.has(each) && (!specialty || each.specialty === specialty));
}
