import type { Marks } from '@bedside/contract';
import { hasEvidence, type Work } from '../../cases/evidence.ts';
import { essentialTests } from '../../cases/facts.ts';
import { runTest } from '../../cases/results.ts';
import type { Case } from '../../cases/schema.ts';
import { TESTS } from '../../catalogue/tests.ts';
import { COST_OF_MISSED_TEST, COST_OF_NEEDLESS_TEST, investigationsScore } from '../scores.ts';
import { counted, listLabels, paragraph } from '../sentences.ts';
import type { Marked } from './marked.ts';

const nameOf = (id: string): string => TESTS.get(id)?.name ?? id;

const names = (ids: string[]): string => listLabels(ids.map(nameOf));

const waysToDo = (record: Case, id: string): string[] => [id, ...record.tests[id]!.alternatives];

/** Why a test should not have been ordered, or undefined when it costs nothing. */
function objectionTo(record: Case, id: string): string | undefined {
  const graded = record.tests[id];
  const test = TESTS.get(id);
  if (essentialTests(record).some((each) => waysToDo(record, each).includes(id))) return undefined;
  if (graded?.inappropriate) return graded.inappropriate;
  if (!test || test.routine || graded?.reasonable || record.reasonableTests.includes(id)) {
    return undefined;
  }
  return `It is used to ${test.purpose}, and nothing in this case called for that.`;
}

function cost(count: number, each: number): string {
  return `${counted(each, 'mark')}${count > 1 ? ' each' : ''}`;
}

function explain(done: string[], missed: string[], needless: string[]): string {
  return paragraph(
    !done.length && !missed.length && 'No test was essential for this patient.',
    done.length > 0 &&
      `You ordered ${missed.length ? 'some of what' : 'all that'} was essential: ${names(done)}.`,
    missed.length > 0 &&
      `Essential but not ordered, at ${cost(missed.length, COST_OF_MISSED_TEST)}: ${names(missed)}.`,
    needless.length > 0 &&
      `Not needed here, at ${cost(needless.length, COST_OF_NEEDLESS_TEST)}: ${names(needless)}.`,
    !needless.length && 'You ordered nothing unnecessary.',
  );
}

export function markInvestigations(
  record: Case,
  work: Work,
): Marked & Pick<Marks, 'missedTests' | 'unnecessaryTests'> {
  const ordered = [...new Set(work.orderedTestIds)].sort();
  const essential = essentialTests(record);
  const missed = essential.filter((id) => !hasEvidence(record, work, `test.${id}`));
  const done = essential.flatMap(
    (id) => waysToDo(record, id).find((way) => ordered.includes(way)) ?? [],
  );
  const unnecessaryTests = ordered.flatMap((id) => {
    const why = objectionTo(record, id);
    return why ? { id, name: nameOf(id), why } : [];
  });
  const needless = unnecessaryTests.map(({ id }) => id);
  return {
    score: investigationsScore(missed.length, needless.length),
    rationale: explain([...new Set(done)], missed, needless),
    missedTests: missed.map((id) => ({
      id,
      name: nameOf(id),
      why: record.tests[id]!.essential!,
      result: runTest(record, id).result,
    })),
    unnecessaryTests,
  };
}
