import type { Subject } from '../catalogue/subject.ts';
import type { Case } from './schema.ts';

const PER_YEAR: Record<string, number> = { day: 365, week: 52, month: 12 };

export function ageInYears({ age }: Case['patient']): number {
  if (typeof age === 'number') return age;
  const [count, unit = ''] = age.replace(/s$/, '').split(' ');
  return Number(count) / (PER_YEAR[unit] ?? 1);
}

/** What the catalogues need in order to say what is normal for this patient. */
export function subjectOf({ id, patient, vitals }: Case): Subject {
  const { sex, pregnant } = patient;
  return { seed: id, ageYears: ageInYears(patient), sex, pregnant, vitals };
}

export function mainSymptomOf(record: Case): string {
  return Object.keys(record.symptoms)[0] ?? '';
}

/** An answer's key is its topic ("smoking"), or a symptom and an attribute ("cough.onset"). */
export function answerKey(symptom: string, attribute: string): string {
  return attribute === 'answer' ? symptom : `${symptom}.${attribute}`;
}

/** The topic that a learner asks about to get the answer with this key. */
export function topicOfKey(key: string): string {
  return key.slice(key.indexOf('.') + 1);
}

export function splitWordings(answer: string): string[] {
  return answer.split('|').map((wording) => wording.trim());
}

const answerMaps = new WeakMap<Case, ReadonlyMap<string, string[]>>();

/** The wordings of every answer that the case gives, by key. */
export function answersOf(record: Case): ReadonlyMap<string, string[]> {
  const known = answerMaps.get(record);
  if (known) return known;
  const aboutSymptoms = Object.entries(record.symptoms).flatMap(([symptom, answers]) =>
    Object.entries(answers).map(
      ([attribute, text]) => [answerKey(symptom, attribute), text] as const,
    ),
  );
  const answers = new Map(
    [...aboutSymptoms, ...Object.entries(record.answers)].map(([key, text]) => [
      key,
      splitWordings(text),
    ]),
  );
  answerMaps.set(record, answers);
  return answers;
}

export function requiredSystems(record: Case): string[] {
  return Object.keys(record.examination).filter((id) => record.examination[id]?.required);
}

export function essentialTests(record: Case): string[] {
  return Object.keys(record.tests).filter((id) => record.tests[id]?.essential);
}
