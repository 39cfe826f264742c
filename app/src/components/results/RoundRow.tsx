import type { Order, TestResult } from '@bedside/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../Card';
import { ResultCard } from './ResultCard';

export type RoundEntry = { key: string } & (
  { kind: 'round'; round: number; count: number } | { kind: 'result'; result: TestResult }
);

/** A round of tests as rows of a list, so that a large order is not drawn all at once. */
export function roundEntries({ id, results }: Order, round: number): RoundEntry[] {
  return [
    { kind: 'round', key: id, round, count: results.length },
    ...results.map((result): RoundEntry => ({
      kind: 'result',
      key: `${id}-${result.testId}`,
      result,
    })),
  ];
}

export function RoundRow({ entry }: { entry: RoundEntry }): ReactElement {
  const { t } = useTranslation();
  return entry.kind === 'result' ? (
    <ResultCard result={entry.result} />
  ) : (
    <SectionLabel
      title={t('results.round', { round: entry.round })}
      aside={t('results.tests', { count: entry.count })}
    />
  );
}
