import { findPhrase } from '../../text/words.ts';
import { answersOf, mainSymptomOf } from '../facts.ts';
import { answerPassages, openPassages, pathOfAnswer } from '../passages.ts';
import type { Problem } from '../problem.ts';
import type { Case } from '../schema.ts';

const FINDINGS = { min: 6, max: 12 };
const OPEN_QUESTIONS = ['greeting', 'name', 'age', 'complaint', 'tell-more', 'anything-else'];

/** A finding must be uncovered exactly when the patient tells it. */
export function* checkFindings(record: Case): Generator<Problem> {
  const findings = Object.entries(record.findings);
  if (findings.length < FINDINGS.min || findings.length > FINDINGS.max) {
    yield { path: ['findings'], message: `Give ${FINDINGS.min} to ${FINDINGS.max} key findings.` };
  }
  const answers = answerPassages(record);
  for (const [id, { topics, tells }] of findings) {
    for (const [at, key] of topics.entries()) {
      const path = ['findings', id, 'topics', at];
      const [firstWording] = answersOf(record).get(key) ?? [];
      if (!firstWording) {
        yield { path, message: `The case has no answer "${key}".` };
      } else if (OPEN_QUESTIONS.includes(key) || key === mainSymptomOf(record)) {
        yield { path, message: `"${key}" is told freely, so it cannot hold a key finding.` };
      } else if (!findPhrase(firstWording, tells)) {
        yield {
          path: pathOfAnswer(record, key),
          message: `This uncovers "${id}" but its first wording says none of: ${tells.join(', ')}.`,
        };
      }
    }
    // Asking about a symptom's attribute always tells the symptom first.
    const elsewhere = answers.filter(
      ({ key }) => !topics.some((topic) => key === topic || key.startsWith(`${topic}.`)),
    );
    const unearnedThinking = record.hints.thinking.flatMap(({ needs, leadsTo, text }, at) =>
      [...needs, leadsTo].includes(`finding.${id}`)
        ? []
        : { path: ['hints', 'thinking', at, 'text'], text },
    );
    for (const { path, text } of [...openPassages(record), ...elsewhere, ...unearnedThinking]) {
      const phrase = findPhrase(text, tells);
      if (phrase) yield { path, message: `"${phrase}" gives away the key finding "${id}".` };
    }
  }
}
