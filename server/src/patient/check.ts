import type { Problem } from '../cases/problem.ts';
import type { Case } from '../cases/schema.ts';
import { FRESH_MEMORY } from './memory.ts';
import type { Patient } from './turn.ts';

/** The question that a hint or the debrief recommends must uncover its finding. */
export async function checkQuestions(record: Case, patient: Patient): Promise<Problem[]> {
  const problems: Problem[] = [];
  for (const [id, { question, topics }] of Object.entries(record.findings)) {
    const { findingIds, answerKeys } = await patient.answer(record, FRESH_MEMORY, question);
    if (findingIds.includes(id)) continue;
    problems.push({
      path: ['findings', id, 'question'],
      message: `This gets ${answerKeys.join(', ') || 'no answer'}, not ${topics.join(' or ')}. Reword it.`,
    });
  }
  return problems;
}
