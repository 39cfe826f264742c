import type { Case } from './schema.ts';

/** What a learner has earned in an attempt. */
export interface Work {
  uncoveredFindingIds: readonly string[];
  /** The keys of the answers that the patient gave. */
  toldAnswers: readonly string[];
  examSystems: readonly string[];
  orderedTestIds: readonly string[];
}

/** "test.fbc" as ["test", "fbc"]. */
export function splitEvidenceRef(ref: string): [kind: string, id: string] {
  const [kind = '', ...rest] = ref.split('.');
  return [kind, rest.join('.')];
}

/** Whether the learner holds the evidence that `ref` names. An alternative test counts. */
export function hasEvidence(record: Case, work: Work, ref: string): boolean {
  const [kind, id] = splitEvidenceRef(ref);
  switch (kind) {
    case 'finding':
      return work.uncoveredFindingIds.includes(id);
    case 'answer':
      return work.toldAnswers.includes(id);
    case 'exam':
      return work.examSystems.includes(id);
    case 'test':
      return [id, ...(record.tests[id]?.alternatives ?? [])].some((test) =>
        work.orderedTestIds.includes(test),
      );
    default:
      return kind === 'briefing';
  }
}
