import { answersOf } from '../cases/facts.ts';
import type { Case } from '../cases/schema.ts';
import { splitWords } from '../text/words.ts';

const PAIN = String.raw`(?:pain(?:s|ful)?|hurt(?:s|ing)?|sore|\w*aches?|aching|tender|stings?|cramps?|agony)`;
const MENTIONS_PAIN = new RegExp(String.raw`\b${PAIN}\b`, 'i');
const DENIES_PAIN = new RegExp(String.raw`(?:\bno|\bnot|n['’]t|\bnever)\b[^.,;]*\b${PAIN}\b`, 'gi');

/** "Are you in any pain?", with no place named. No single topic covers it. */
const PAIN_ANYWHERE =
  /(?:^|\bin |\bany (?:other )?|\bhave |\bhad )(?:aches (?:or|and) )?pains?(?: at all| anywhere(?: else)?| right now| now| at the moment)*\W*$|\b(?:anything|anywhere) (?:hurt|sore)\W*$|\bhurt anywhere\W*$/i;

const BARE_QUESTION_WORDS = 14;

/** The entry of topic-lines.yaml for a patient with no pain at all. */
export const NO_PAIN = 'pain-anywhere';

export const mentionsPain = (text: string): boolean => MENTIONS_PAIN.test(text);

/** After a longer preamble, a bare "any pain?" is about whatever the preamble spoke of. */
export function asksAboutPainAnywhere(question: string): boolean {
  const isOpen = /anywhere/i.test(question) || splitWords(question).length <= BARE_QUESTION_WORDS;
  return isOpen && PAIN_ANYWHERE.test(question);
}

export function isPainful(record: Case, symptom: string): boolean {
  if (/pain|ache|sore|dysuria/.test(symptom)) return true;
  const answers = answersOf(record);
  return [symptom, `${symptom}.character`].some((key) =>
    mentionsPain(answers.get(key)?.[0]?.replace(DENIES_PAIN, '') ?? ''),
  );
}
