import { capitalise } from '../text/words.ts';
import type { Fact } from './wording.ts';

const YES_OR_NO = /^(?:Oh,? )?(?:yes|no|yeah)[,.] (?=\S+ \S+ \S)/i;

/** Words that are capitalised only because they open a sentence. Names and "I" are not. */
const EVERYDAY_OPENER =
  /^(?:a|about|an|at|he|her|his|it|just|my|never|no|nobody|none|not|nothing|on|only|our|she|since|some|that|the|there|they|this|we|when|yes|around|for|in|all|one|two|three|four|five|six|more|most|much|very|worse|better|last|every|like)\b/i;

const alternatives = new Intl.ListFormat('en-GB', { type: 'disjunction' });

/** A lead-in such as "Like I said," and then the sentence that it leads into. */
export function afterLeadIn(leadIn: string, text: string): string {
  const opener = EVERYDAY_OPENER.exec(text)?.[0];
  if (opener) return `${leadIn} ${opener.toLowerCase()}${text.slice(opener.length)}`;
  return /^I\b/.test(text) ? `${leadIn} ${text}` : `${leadIn.replace(/,$/, '.')} ${text}`;
}

/** Several answers as one reply: what the patient has first, then one sentence of denials. */
export function joinFacts(facts: Fact[]): string {
  const denied = facts.filter(({ deniedNoun }) => deniedNoun);
  const merged = denied.length > 1 ? denied : [];
  const inFull = [
    ...facts.filter(({ deniedNoun }) => !deniedNoun),
    ...denied.filter((fact) => !merged.includes(fact)),
  ];
  const sentences = inFull.map(({ text, aboutNoun }, at) => {
    if (aboutNoun) return `The ${aboutNoun}? ${text}`;
    // A bare yes or no answers only the question that it comes first for.
    return at === 0 && facts[0] === inFull[0] ? text : capitalise(text.replace(YES_OR_NO, ''));
  });
  if (merged.length) {
    const nouns = alternatives.format(merged.map(({ deniedNoun = '' }) => deniedNoun));
    sentences.push(sentences.length ? `No ${nouns}.` : `No, no ${nouns}.`);
  }
  return sentences.join(' ');
}
