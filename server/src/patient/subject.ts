import { answerKey, answersOf, mainSymptomOf } from '../cases/facts.ts';
import type { Case } from '../cases/schema.ts';
import { splitWords } from '../text/words.ts';
import { isPainful, mentionsPain } from './pain.ts';
import { TOPIC_LINES } from './stock-lines.ts';
import { TOPICS } from './topics.ts';

/** Symptoms that people call by each other's names. */
const NEIGHBOURS = [
  ['abdominal-pain', 'flank-pain'],
  ['back-pain', 'flank-pain'],
  ['calf-pain', 'joint-pain'],
  ['calf-pain', 'leg-swelling'],
  ['leg-swelling', 'local-swelling', 'facial-swelling', 'lumps'],
  ['dizziness', 'fainting'],
  ['weakness', 'fatigue'],
  ['confusion', 'memory'],
  ['blood-in-stool', 'vaginal-bleeding', 'haematuria', 'haemoptysis', 'haematemesis'],
];

/** Attributes that any symptom has, so that a follow-up about one stays with that symptom. */
const UNIVERSAL = [
  'onset',
  'onset-speed',
  'site',
  'character',
  'severity',
  'timing',
  'progression',
];

/** Attributes that a symptom's own answer usually covers. */
const IN_THE_ANSWER = ['site', 'character', 'severity'];

/** A question this short leans on the last answer for its meaning. */
const FOLLOW_UP_WORDS = 4;

export const hasSymptom = (record: Case, topic: string | undefined): topic is string =>
  topic !== undefined && Object.hasOwn(record.symptoms, topic);

function areRelated(a: string, b: string): boolean {
  const isParent = (child: string, parent: string) =>
    TOPIC_LINES.get(child)?.parents.includes(parent);
  return (
    isParent(a, b) || isParent(b, a) || NEIGHBOURS.some((set) => set.includes(a) && set.includes(b))
  );
}

/** Whether the question says "the bleeding" or "your cough" of a symptom already spoken of. */
function isCalledBy(question: string, symptom: string): boolean {
  const head = TOPIC_LINES.get(symptom)
    ?.noun?.replace(/ in the .*| trouble$/, '')
    .split(' ')
    .at(-1);
  if (!head || mentionsPain(head)) return false;
  const names = /^bl(ood|eeding)$/.test(head) ? 'blood|bleeding' : head;
  return new RegExp(`\\b(the|this|that|your|his|her) (${names})\\b`, 'i').test(question);
}

export interface Context {
  question: string;
  /** The symptoms that the patient has spoken of, the latest first. */
  mentioned: string[];
  /** What the last answer was about. */
  subject?: string;
}

export interface Described {
  symptom: string;
  /** The attribute asked about, or `answer` where the symptom's own answer must do. */
  attribute: string;
  /** The learner may have had something else in mind, so the reply should name the symptom. */
  isUnclear: boolean;
}

/**
 * Which symptom a question about an attribute is about. It is one that the learner has named or
 * already heard of, so that a stray "where is it?" uncovers nothing.
 */
export function whatIsDescribed(
  record: Case,
  attribute: string,
  heard: string | undefined,
  { question, mentioned, subject }: Context,
): Described {
  const main = mainSymptomOf(record);
  const known = [...mentioned, main];
  const describes = (symptom: string): boolean =>
    answersOf(record).has(answerKey(symptom, attribute));
  const orNeighbour = (symptom: string): string | undefined =>
    [symptom, ...known.filter((other) => areRelated(other, symptom))].find(describes);
  const described = (symptom: string, isUnclear = false): Described => ({
    symptom,
    attribute:
      !describes(symptom) && symptom !== main && IN_THE_ANSWER.includes(attribute)
        ? 'answer'
        : attribute,
    isUnclear,
  });

  const named = heard ?? known.find((symptom) => isCalledBy(question, symptom));
  if (named) {
    const isDenied = Object.hasOwn(record.answers, named);
    return described(isDenied ? named : (orNeighbour(named) ?? named));
  }
  const current = hasSymptom(record, subject) ? subject : main;
  if (mentionsPain(question) || attribute === 'pleuritic') {
    // "Does it hurt to breathe in?" names its pain by what brings it on, heard of or not.
    const unheard = attribute === 'pleuritic' ? Object.keys(record.symptoms).filter(describes) : [];
    const pains = [current, main, ...mentioned, ...unheard].filter((symptom) =>
      isPainful(record, symptom),
    );
    const pain = pains.find(describes) ?? pains[0];
    if (pain) return described(pain, pain !== current && pains.some((other) => other !== pain));
  }
  const elsewhere = UNIVERSAL.includes(attribute)
    ? undefined
    : [main, ...mentioned].find(describes);
  const symptom = orNeighbour(current) ?? elsewhere ?? current;
  const followsOtherTalk = TOPICS.get(subject ?? '')?.kind === 'background';
  return described(
    symptom,
    symptom !== current ||
      (mentionsPain(question) && !isPainful(record, symptom)) ||
      (followsOtherTalk && splitWords(question).length <= FOLLOW_UP_WORDS),
  );
}
