import { findDiagnosisName, findGiveaway } from '../giveaways.ts';
import { answerPassages, hintPassages, openPassages } from '../passages.ts';
import type { Problem } from '../problem.ts';
import type { Case } from '../schema.ts';

/** Nothing that a learner can read before committing may name the diagnosis. */
export function* checkSecrecy(record: Case): Generator<Problem> {
  const { diagnosis } = record;
  for (const { path, text } of hintPassages(record)) {
    const word = findGiveaway(text, diagnosis);
    if (word) yield { path, message: `This hint gives the diagnosis away with "${word}".` };
  }
  const findings = Object.entries(record.findings).map(([id, { label }]) => ({
    path: ['findings', id, 'label'],
    text: `${id}; ${label}`,
  }));
  const examinations = Object.entries(record.examination).map(([id, { finding = '' }]) => ({
    path: ['examination', id, 'finding'],
    text: finding,
  }));
  for (const { path, text } of [
    ...openPassages(record),
    ...answerPassages(record),
    ...findings,
    ...examinations,
  ]) {
    const name = findDiagnosisName(text, diagnosis);
    if (name) yield { path, message: `This names the diagnosis ("${name}").` };
  }
}
