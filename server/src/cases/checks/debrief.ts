import { LIMITS, textLength } from '@bedside/contract';
import { EXAMINATIONS } from '../../catalogue/examinations.ts';
import { TESTS } from '../../catalogue/tests.ts';
import { CORE_WEIGHT } from '../../marking/scores.ts';
import { TOPICS } from '../../patient/topics.ts';
import { splitEvidenceRef } from '../evidence.ts';
import { answersOf } from '../facts.ts';
import type { Path, Problem } from '../problem.ts';
import type { Case } from '../schema.ts';

const MIN_ACTIONS = 4;

function exists(record: Case, ref: string): boolean {
  const [kind, id] = splitEvidenceRef(ref);
  if (kind === 'finding') return Object.hasOwn(record.findings, id);
  if (kind === 'answer') return answersOf(record).has(id) || TOPICS.get(id)?.kind === 'symptom';
  if (kind === 'exam') return EXAMINATIONS.has(id);
  return kind === 'briefing' || TESTS.has(id);
}

function evidenceRefs({ diagnosis, rivals, hints }: Case): [Path, string][] {
  const ofGrid = (path: Path, row: Case['rivals'][number]): [Path, string][] =>
    (['for', 'against'] as const).flatMap((side) =>
      Object.keys(row[side]).map((ref): [Path, string] => [[...path, side, ref], ref]),
    );
  return [
    ...ofGrid(['diagnosis'], diagnosis),
    ...rivals.flatMap((rival, at) => ofGrid(['rivals', at], rival)),
    ...hints.thinking.flatMap(({ needs, leadsTo }, at) =>
      [...needs, leadsTo].map((ref): [Path, string] => [['hints', 'thinking', at], ref]),
    ),
  ];
}

export function* checkDebrief(record: Case): Generator<Problem> {
  for (const [path, ref] of evidenceRefs(record)) {
    if (!exists(record, ref)) yield { path, message: `The case has no "${ref}".` };
  }
  if (!record.hints.thinking.some(({ needs }) => !needs.length)) {
    yield { path: ['hints', 'thinking'], message: 'Give one line that needs nothing.' };
  }
  const actions = Object.values(record.management.actions);
  if (actions.length < MIN_ACTIONS || !actions.some(({ weight }) => weight === CORE_WEIGHT)) {
    yield {
      path: ['management', 'actions'],
      message: `Give at least ${MIN_ACTIONS} actions, one or more of weight ${CORE_WEIGHT}.`,
    };
  }
  if (textLength(record.management.modelPlan) < LIMITS.planMinLength) {
    yield { path: ['management', 'modelPlan'], message: 'This is too short to be a plan.' };
  }
}
