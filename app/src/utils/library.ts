import type { CaseSummary } from '@bedside/contract';
import { search } from './search';

export type StatusFilter = CaseSummary['status'] | 'all';

interface CaseFilter {
  words: string;
  specialty: string | undefined;
  status: StatusFilter;
}

/** Attempts in progress come first, then whatever else can be opened. */
const precedence = ({ inProgress, locked }: CaseSummary): number =>
  inProgress ? 0 : locked ? 2 : 1;

export function filterCases(
  cases: CaseSummary[],
  { words, specialty, status }: CaseFilter,
): CaseSummary[] {
  const kept = cases
    .filter(
      (each) =>
        (!specialty || each.specialty === specialty) &&
        (status === 'all' || each.status === status),
    )
    .sort((a, b) => precedence(a) - precedence(b));
  return search(kept, words, (each) => [each.title, `${each.title} ${each.specialty}`]);
}

export function specialtiesOf(cases: CaseSummary[]): string[] {
  return [...new Set(cases.map(({ specialty }) => specialty))].sort();
}
