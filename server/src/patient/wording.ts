import { answersOf, topicOfKey } from '../cases/facts.ts';
import type { Case } from '../cases/schema.ts';
import { splitSentences } from '../text/words.ts';
import type { Memory } from './memory.ts';
import { inVoiceOf, misfitOf, TOPIC_LINES } from './stock-lines.ts';

export interface Fact {
  key: string;
  /** The wording to use this time. */
  text: string;
  /** Whether to own up to having said it before. */
  isRepeat: boolean;
  /** For a symptom that the case leaves to its default denial: its lay name. */
  deniedNoun?: string;
  /** Where it may be unclear which symptom this describes: that symptom's lay name. */
  aboutNoun?: string;
}

export const INTRODUCTIONS = ['name', 'age'];

const OPEN_INVITATIONS = ['tell-more', 'anything-else'];

const QUANTITY =
  /\d|\b(once|twice|half|couple|few|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(twen|thir|for|fif|six)ty)\b/i;
const PERIOD = /\b(ago|since|yesterday|last \w+|(hour|day|week|month|year)s)\b/i;

/** What a follow-up asks for, and how to tell a sentence that gives it. */
const DETAILS: [asks: RegExp, gives: RegExp][] = [
  [/\b(how long|when)\b/i, PERIOD],
  [/\bhow (many|much|high|often|old|far)\b/i, QUANTITY],
  [/\bwhich (side|one|leg|arm|knee|eye|ear|foot|hand)\b|\bwhere\b/i, /\b(left|right|both)\b/i],
];

function introduction({ name, age, speaker }: Case['patient'], topic: string): string[] {
  if (topic === 'age') {
    const spoken = typeof age === 'string' ? age : `${age} ${age === 1 ? 'year' : 'years'}`;
    return [`{I'm|He's} ${age}.`, `{I'm|He's} ${spoken} old.`];
  }
  return speaker
    ? [
        `This is ${name}. I'm {|his} ${speaker.relation}, ${speaker.name}.`,
        `{|His} name's ${name}.`,
      ]
    : [`I'm ${name}.`, `My name's ${name}.`];
}

/** What any patient like this one would say where the case is silent. */
function stockWordings(patient: Case['patient'], topic: string): string[] {
  if (INTRODUCTIONS.includes(topic)) return introduction(patient, topic);
  const lines = TOPIC_LINES.get(topic);
  const misfit = misfitOf(topic, patient);
  const instead = misfit && lines?.otherwise[misfit];
  return instead ? [instead] : (lines?.default ?? []);
}

/** The part of an answer already given that a follow-up such as "how many a day?" is after. */
function detailWanted(
  question: string,
  wordings: string[],
  lastAnswer: string,
): string | undefined {
  const gives = DETAILS.find(([asks]) => asks.test(question))?.[1];
  const sentences = wordings.flatMap(splitSentences).filter((sentence) => gives?.test(sentence));
  return sentences.find((sentence) => !lastAnswer.includes(sentence)) ?? sentences[0];
}

/** Puts an answer into words: the first wording the first time, and another after that. */
export function wordFact(record: Case, memory: Memory, key: string, question: string): Fact {
  const { patient } = record;
  const topic = topicOfKey(key);
  const own = answersOf(record).get(key);
  const wordings = own ?? stockWordings(patient, topic).map((line) => inVoiceOf(patient, line));
  const times = memory.told[key] ?? 0;

  const isFollowUp = times > 0 && key === memory.subject && question !== memory.lastQuestion;
  const detail = own && isFollowUp ? detailWanted(question, own, memory.lastAnswer) : undefined;
  if (detail) return { key, text: detail, isRepeat: memory.lastAnswer.includes(detail) };

  const text = wordings[times % wordings.length] ?? '';
  const isDenial = !own && !misfitOf(key, patient) && /^No\b/.test(text);
  return {
    key,
    text,
    isRepeat: times > 0 && !isFollowUp && (Boolean(own) || !OPEN_INVITATIONS.includes(topic)),
    deniedNoun: isDenial ? TOPIC_LINES.get(key)?.noun : undefined,
  };
}
