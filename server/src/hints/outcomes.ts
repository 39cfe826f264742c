import type { HintOutcome } from '@bedside/contract';
import { hasEvidence, splitEvidenceRef, type Work } from '../cases/evidence.ts';
import { topicOfKey } from '../cases/facts.ts';
import type { Case } from '../cases/schema.ts';
import type { Happened } from '../attempts/events.ts';
import { EXAMINATIONS } from '../catalogue/examinations.ts';
import { TESTS } from '../catalogue/tests.ts';
import { TOPIC_LINES } from '../patient/stock-lines.ts';

function nameOfEvidence(record: Case, ref: string): string | undefined {
  const [kind, id] = splitEvidenceRef(ref);
  if (kind === 'finding') return record.findings[id]?.label;
  if (kind === 'answer') return (record.topics[id] ?? TOPIC_LINES.get(topicOfKey(id)))?.name;
  return (kind === 'exam' ? EXAMINATIONS : TESTS).get(id)?.name;
}

/** What each hint pointed to, and whether the learner went on to gain it. */
export function hintOutcomes(record: Case, work: Work, hints: Happened<'hint'>[]): HintOutcome[] {
  return hints.map(({ target, ...hint }) => ({
    ...hint,
    target: (target && nameOfEvidence(record, target)) ?? null,
    followed: target !== undefined && hasEvidence(record, work, target),
  }));
}
