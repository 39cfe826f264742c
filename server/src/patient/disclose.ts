import { answerKey, answersOf, mainSymptomOf } from '../cases/facts.ts';
import type { Case } from '../cases/schema.ts';
import type { Memory } from './memory.ts';
import { TOPIC_LINES } from './stock-lines.ts';
import { hasSymptom, whatIsDescribed } from './subject.ts';
import { TOPICS } from './topics.ts';
import type { Ask } from './understand/types.ts';
import { INTRODUCTIONS, wordFact, type Fact } from './wording.ts';

/** A name and an age are given on top of these. */
const MAX_ANSWERS = 4;

/** What "tell me more" may add, in order, if it holds no key finding. */
const COLOUR = ['character', 'timing', 'progression', 'onset'];

export interface Disclosure {
  facts: Fact[];
  /** Every key finding that these facts tell, whether or not it was known. */
  findingIds: string[];
  /** More was asked than was answered. */
  isCutShort: boolean;
  subject?: string;
}

type Choice = Pick<Fact, 'key' | 'aboutNoun'>;

const symptomOfKey = (key: string): string => key.split('.')[0] ?? key;

function findingsToldBy(record: Case, key: string): string[] {
  return Object.keys(record.findings).filter((id) => record.findings[id]?.topics.includes(key));
}

/** Picks the answers for one turn, following the subject as it moves from ask to ask. */
class Chooser {
  readonly chosen: Choice[] = [];
  subject: string | undefined;
  private readonly main: string;

  constructor(
    private readonly record: Case,
    private readonly memory: Memory,
    private readonly question: string,
  ) {
    this.main = mainSymptomOf(record);
    this.subject = memory.subject;
  }

  answer({ topic, symptom }: Ask): void {
    if (topic === 'tell-more') this.elaborate(symptom ?? this.subject);
    else if (TOPICS.get(topic)?.kind === 'attribute') this.describe(topic, symptom);
    else this.state(topic);
  }

  private isTold(key: string): boolean {
    return Object.hasOwn(this.memory.told, key) || this.chosen.some((choice) => choice.key === key);
  }

  private add(key: string, aboutNoun?: string): void {
    if (!this.chosen.some((choice) => choice.key === key)) this.chosen.push({ key, aboutNoun });
  }

  private state(topic: string): void {
    this.add(topic);
    this.subject = TOPICS.get(topic)?.kind === 'conversation' ? this.main : topic;
  }

  /** A symptom is owned up to, or denied, before anything is said of it. False if it is denied. */
  private raise(symptom: string): boolean {
    const isPresent = hasSymptom(this.record, symptom);
    if (!isPresent || this.isNew(symptom)) this.add(symptom);
    this.subject = symptom;
    return isPresent;
  }

  private describe(asked: string, named: string | undefined): void {
    const { record, question, subject } = this;
    const mentioned = [...Object.keys(this.memory.told), ...this.chosen.map(({ key }) => key)]
      .filter((key) => hasSymptom(record, key))
      .reverse();
    const context = { question, mentioned, subject };
    const { symptom, attribute, isUnclear } = whatIsDescribed(record, asked, named, context);
    const aboutNoun =
      isUnclear && !this.isNew(symptom) ? TOPIC_LINES.get(symptom)?.noun : undefined;
    if (this.raise(symptom)) this.add(answerKey(symptom, attribute), aboutNoun);
  }

  private isNew(symptom: string): boolean {
    return symptom !== this.main && !this.isTold(symptom);
  }

  private elaborate(topic = this.main): void {
    if (topic === this.main && !this.isTold('tell-more')) {
      if (!this.isTold('complaint') && !this.isTold(topic)) this.add('complaint');
      return this.state('tell-more');
    }
    if (this.isNew(topic) && !this.raise(topic)) return;
    const colour = COLOUR.map((attribute) => answerKey(topic, attribute)).find(
      (key) =>
        answersOf(this.record).has(key) &&
        !this.isTold(key) &&
        !findingsToldBy(this.record, key).length,
    );
    this.subject = topic;
    if (colour || !this.chosen.length) this.add(colour ?? answerKey(topic, 'tell-more'));
  }
}

/** The answers that a turn has earned, and the key findings that they tell. */
export function disclose(record: Case, memory: Memory, asks: Ask[], question: string): Disclosure {
  const chooser = new Chooser(record, memory, question);
  // "Anything else, like a cough?" is a question about the cough.
  const specific = asks.filter(({ topic }) => !['greeting', 'anything-else'].includes(topic));
  const wanted = specific.length ? specific : asks.filter(({ topic }) => topic !== 'greeting');
  const counted = (choices: Choice[]): number =>
    choices.filter(({ key }) => !INTRODUCTIONS.includes(key)).length;

  let isCutShort = false;
  for (const ask of wanted) {
    const { chosen, subject } = chooser;
    const before = chosen.length;
    chooser.answer(ask);
    if (counted(chosen) > MAX_ANSWERS) {
      chosen.length = before;
      chooser.subject = subject;
      isCutShort = true;
      break;
    }
  }

  const facts = chooser.chosen.map((choice) => ({
    ...wordFact(record, memory, choice.key, question),
    ...choice,
  }));
  // A second wording may be too brief to tell a finding, but by then the first has told it.
  const findingIds = [...new Set(facts.flatMap(({ key }) => findingsToldBy(record, key)))];
  // After a list, "since when?" is about the item that got a yes.
  const affirmed = facts
    .map(({ key }) => symptomOfKey(key))
    .findLast((key) => hasSymptom(record, key));
  return { facts, findingIds, isCutShort, subject: affirmed ?? chooser.subject };
}
