import type { Marks } from '@bedside/contract';
import type { Work } from '../../cases/evidence.ts';
import { requiredSystems } from '../../cases/facts.ts';
import { examinationFinding } from '../../cases/results.ts';
import type { Case } from '../../cases/schema.ts';
import { EXAMINATIONS } from '../../catalogue/examinations.ts';
import { shareScore } from '../scores.ts';
import { counted, listLabels, paragraph } from '../sentences.ts';
import type { Marked } from './marked.ts';

const nameOf = (id: string): string => EXAMINATIONS.get(id)?.name ?? id;

const names = (ids: string[]): string => listLabels(ids.map(nameOf));

function explain(done: string[], missed: string[]): string {
  if (!missed.length) return `You examined everything that this patient needed: ${names(done)}.`;
  const needed = counted(done.length + missed.length, 'examination');
  return done.length
    ? paragraph(
        `You did ${done.length} of the ${needed} that this patient needed: ${names(done)}.`,
        `Next time, add: ${names(missed)}.`,
      )
    : `This patient needed ${needed} that you did not do: ${names(missed)}.`;
}

export function markExamination(record: Case, work: Work): Marked & Pick<Marks, 'missedExams'> {
  const required = requiredSystems(record);
  const done = required.filter((id) => work.examSystems.includes(id));
  const missed = required.filter((id) => !done.includes(id));
  return {
    score: shareScore(done.length, required.length),
    rationale: explain(done, missed),
    missedExams: missed.map((id) => ({
      id,
      name: nameOf(id),
      why: record.examination[id]!.required!,
      finding: examinationFinding(record, id),
    })),
  };
}
