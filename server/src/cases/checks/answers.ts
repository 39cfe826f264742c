import { appliesTo, TOPIC_LINES } from '../../patient/stock-lines.ts';
import { TOPICS } from '../../patient/topics.ts';
import { foldSpelling, splitWords } from '../../text/words.ts';
import { ageInYears, answersOf, mainSymptomOf } from '../facts.ts';
import { answerPassages, pathOfAnswer } from '../passages.ts';
import type { Problem } from '../problem.ts';
import type { Case } from '../schema.ts';

const MIN_ANSWERS = 40;

const ALWAYS =
  'complaint tell-more ideas concerns expectations impact medical-history surgery medication allergies family-history living-situation';
const ADULT = 'smoking alcohol recreational-drugs occupation';
const CHILDBEARING = 'last-period periods pregnancy contraception';
const SMALL_CHILD = 'birth-history development immunisation';
const ATTRIBUTES =
  'onset onset-speed trigger character severity timing progression aggravating relieving treatments-tried previous-episodes';

/** Answers that speak of other people's illnesses, or of imagined ones. */
const NOT_THE_PATIENTS_OWN = ['family-history', 'sick-contacts', 'concerns', 'ideas'];

/** Unstemmed, since a stem would take "wear and tear" for "tearful". */
const spaced = (text: string): string => ` ${splitWords(text).map(foldSpelling).join(' ')} `;

const SPACED_PHRASES = new Map(
  [...TOPIC_LINES.values()].flatMap(({ words }) =>
    words.map((phrase) => [phrase, spaced(phrase)] as const),
  ),
);

function requiredTopics({ patient }: Case): string[] {
  const age = ageInYears(patient);
  const groups = [
    ALWAYS,
    age >= 16 && ADULT,
    patient.sex === 'female' && age >= 13 && age <= 52 && CHILDBEARING,
    age < 6 && SMALL_CHILD,
  ];
  return groups.flatMap((group) => (group ? group.split(' ') : []));
}

function* checkTopics(record: Case): Generator<Problem> {
  for (const id of Object.keys(record.topics)) {
    if (TOPICS.has(id))
      yield { path: ['topics', id], message: `"${id}" is a shared topic already.` };
    if (!answersOf(record).has(id)) yield { path: ['topics', id], message: 'It has no answer.' };
  }
  for (const section of ['symptoms', 'answers'] as const) {
    for (const id of Object.keys(record[section])) {
      const path = [section, id];
      const kind = TOPICS.get(id)?.kind;
      if (!kind && !Object.hasOwn(record.topics, id)) {
        yield { path, message: `"${id}" is not a topic. Use a shared one or add it under topics.` };
      } else if (kind === 'attribute') {
        yield { path, message: `"${id}" is an attribute: put it under the symptom it describes.` };
      } else if (section === 'symptoms' && kind && kind !== 'symptom') {
        yield { path, message: `"${id}" is not a symptom: put it under answers.` };
      } else if (section === 'symptoms' && Object.hasOwn(record.answers, id)) {
        yield { path, message: `"${id}" is under both symptoms and answers.` };
      }
    }
  }
}

function* checkAttributes(record: Case): Generator<Problem> {
  for (const [symptom, answers] of Object.entries(record.symptoms)) {
    for (const attribute of Object.keys(answers)) {
      if (attribute !== 'answer' && TOPICS.get(attribute)?.kind !== 'attribute') {
        yield {
          path: ['symptoms', symptom, attribute],
          message: 'This is not an attribute topic.',
        };
      }
    }
    const ofPain = /pain|headache/.test(symptom) ? ['site', 'radiation'] : [];
    const needed =
      symptom === mainSymptomOf(record) ? [...ATTRIBUTES.split(' '), ...ofPain] : ['onset'];
    const missing = needed.filter((attribute) => !answers[attribute]);
    if (missing.length)
      yield { path: ['symptoms', symptom], message: `Add ${missing.join(', ')}.` };
  }
}

/** A topic with no answer is denied, so the case must not affirm it anywhere else. */
function* checkDefaults(record: Case): Generator<Problem> {
  const answers = answersOf(record);
  for (const symptom of Object.keys(record.symptoms)) {
    for (const parent of TOPIC_LINES.get(symptom)?.parents ?? []) {
      if (!answers.has(parent)) {
        yield { path: ['symptoms', symptom], message: `Answer "${parent}" too, or it is denied.` };
      }
    }
  }
  const passages = [{ path: ['briefing'], text: record.briefing }, ...answerPassages(record)]
    .filter(({ path }) => !NOT_THE_PATIENTS_OWN.includes(`${path[1]}`))
    .map(({ path, text }) => ({ path, words: spaced(text) }));
  const vocabulary = new Set(passages.flatMap(({ words }) => words.split(' ')));
  for (const [topic, { words }] of TOPIC_LINES) {
    if (answers.has(topic) || !appliesTo(topic, record.patient)) continue;
    for (const phrase of words) {
      const wanted = SPACED_PHRASES.get(phrase) ?? '';
      if (!wanted.split(' ').every((word) => vocabulary.has(word))) continue;
      const path = passages.find((passage) => passage.words.includes(wanted))?.path;
      if (!path) continue;
      yield { path, message: `This mentions "${phrase}", but "${topic}" is left to its default.` };
      break;
    }
  }
}

export function* checkAnswers(record: Case): Generator<Problem> {
  const answers = answersOf(record);
  if (!mainSymptomOf(record)) yield { path: ['symptoms'], message: 'Give the presenting symptom.' };
  if (answers.size < MIN_ANSWERS) {
    yield {
      path: ['answers'],
      message: `Give at least ${MIN_ANSWERS} answers, not ${answers.size}.`,
    };
  }
  const missing = requiredTopics(record).filter((topic) => !answers.has(topic));
  if (missing.length) yield { path: ['answers'], message: `Add ${missing.join(', ')}.` };
  for (const [key, wordings] of answers) {
    if (new Set(wordings.filter(Boolean)).size < Math.max(2, wordings.length)) {
      yield {
        path: pathOfAnswer(record, key),
        message: 'Give the answer, then " | ", then the same fact in other words.',
      };
    }
  }
  yield* checkTopics(record);
  yield* checkAttributes(record);
  yield* checkDefaults(record);
}
