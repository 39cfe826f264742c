import { answerKey, answersOf, mainSymptomOf } from '../cases/facts.ts';
import type { Case } from '../cases/schema.ts';
import { isPainful, mentionsPain } from './pain.ts';
import { TOPIC_LINES } from './stock-lines.ts';

/** Symptoms that people call by each other's names. */
const NEIGHBOURS = [
  ['abdominal-pain', 'flank-pain'],
  ['back-pain', 'flank-pain'],
  ['calf-pain', 'joint-pain'],
  ['leg-swelling', 'local-swelling', 'facial-swelling', 'lumps'],
  ['dizziness', 'fainting'],
  ['weakness', 'fatigue'],
  ['confusion', 'memory'],
  ['blood-in-stool', 'vaginal-bleeding', 'haematuria', 'haemoptysis', 'haematemesis'],
];

export const hasSymptom = (record: Case, topic: string | undefined): topic is string =>
  topic !== undefined && Object.hasOwn(record.symptoms, topic);

function areRelated(a: string, b: string): boolean {
  const isParent = (child: string, parent: string) =>
    TOPIC_LINES.get(child)?.parents.includes(parent);
  return (
    isParent(a, b) || isParent(b, a) || NEIGHBOURS.some((set) => set.includes(a) && set.includes(b))
  );
}

export interface Context {
  question: string;
  /** The symptoms that the patient has spoken of, the latest first. */
  mentioned: string[];
  /** What the last answer was about. */
  subject?: string;
}

/**
 * Which symptom a question about an attribute is about. It is one that the learner has named or
 * already heard of, so that a stray "where is it?" uncovers nothing.
 */
export function symptomDescribed(
  record: Case,
  attribute: string,
  named: string | undefined,
  { question, mentioned, subject }: Context,
): string {
  const main = mainSymptomOf(record);
  const known = [...mentioned, main];
  const describes = (symptom: string): boolean =>
    answersOf(record).has(answerKey(symptom, attribute));

  if (named) {
    const isDenied = Object.hasOwn(record.answers, named);
    if (describes(named) || isDenied) return named;
    return known.find((symptom) => areRelated(symptom, named) && describes(symptom)) ?? named;
  }
  const current = hasSymptom(record, subject) ? subject : main;
  const related = known.filter((symptom) => areRelated(symptom, current));
  const candidates = [current, ...related, main, ...mentioned];
  // "Does it hurt to breathe in?" names its pain by what brings it on.
  if (attribute === 'pleuritic') candidates.push(...Object.keys(record.symptoms));

  const painful = mentionsPain(question)
    ? candidates.filter((symptom) => isPainful(record, symptom))
    : [];
  // Every symptom has its own onset, so what is missing here can only be a lesser attribute.
  return painful.find(describes) ?? candidates.find(describes) ?? current;
}
