import { findDiagnosisName } from '../cases/giveaways.ts';
import type { CaseDiagnosis } from '../cases/schema.ts';
import { splitWords, wordKey, wordKeys } from '../text/words.ts';

/** Words that carry no clinical fact, and so may be added or dropped. */
const FILLER = new Set(
  wordKeys(`a about actually afraid ah am an and are as at be been being bit but did do doctor does
    er erm fact feel felt for frankly get go goodness got had has have having he hed her him his hmm
    honest honestly how i id im in is it ive just kind know like look me mean mind mm my noticed of
    oh ok okay or our really right see she shed so sorry sort suppose take tell thank that the them
    then there they theyve thing think this to too truth um us was we well were weve with yeah yes
    you`),
);

/** Fillers that are facts after all when the case's own line holds them. */
const AMBIGUOUS = new Set(wordKeys('right well'));

const NEGATION = /^(no|not|never|nothing|none|nobody|neither|nor|without|nope|cannot|\w+nt)$/i;
const NOT_NEGATIONS = /[aeiou]u?nt$|rnt$/i;
const CONTRACTIONS = /^(dont|wont|cant|arent|werent|aint)$/i;

const isNegation = (word: string): boolean =>
  NEGATION.test(word) && (CONTRACTIONS.test(word) || !NOT_NEGATIONS.test(word));

/** A text's words of substance in order, each marked with whether its clause denies it. */
function claimsOf(text: string): string[] {
  return text.split(/[.!?;:,—–]|\bbut\b/i).flatMap((clause) => {
    const words = splitWords(clause);
    const denialAt = words.findIndex(isNegation);
    return words.flatMap((word, at) => {
      const key = wordKey(word);
      const isInterjection = words.length <= 2 && AMBIGUOUS.has(key);
      if (isNegation(word) || isInterjection || (FILLER.has(key) && !AMBIGUOUS.has(key))) return [];
      return denialAt >= 0 && at > denialAt ? `not ${key}` : key;
    });
  });
}

const opensWith = (text: string): string | undefined =>
  /^(?:\w+, )?(yes|yeah|no|nope)[,.!]/i.exec(text)?.[1]?.charAt(0).toLowerCase();

/** Who is being spoken of: a reply must not move a fact from the patient to someone else. */
const peopleIn = (text: string): string[] =>
  splitWords(text.toLowerCase()).flatMap((word) =>
    /^(he|him|his)$/.test(word) ? 'he' : /^(she|her)$/.test(word) ? 'she' : [],
  );

export type Fault = 'names the diagnosis' | 'leaves the role' | 'changes the facts';

/**
 * Why a generated reply may not stand in for `script`, the case's own lines. It may change the
 * small words and the tone; every word of substance must stay, in order, with its yes or no.
 */
export function faultIn(
  reply: string,
  script: string,
  diagnosis: CaseDiagnosis,
): Fault | undefined {
  if (findDiagnosisName(reply, diagnosis)) return 'names the diagnosis';

  const allowedMarks = new RegExp(String.raw`[^\p{L}\p{N} .,!'’…—–-]`, 'gu');
  const hasStrangeMarks = reply.match(allowedMarks)?.some((mark) => !script.includes(mark));
  const isDoctorsVoice =
    /\b(i['’]?m|i am|as)\b[\w ]{0,12}\bdoctor\b|\byou(['’]ve| have| had| are| take| feel| get| got| do)\b/i;
  const strangers = peopleIn(reply).some((person) => !peopleIn(script).includes(person));
  if (hasStrangeMarks || strangers || reply.length > script.length + 80) return 'leaves the role';
  if (isDoctorsVoice.test(reply) && !isDoctorsVoice.test(script)) return 'leaves the role';

  const [said, scripted] = [claimsOf(reply), claimsOf(script)];
  const isDenial = scripted.some((claim) => claim.startsWith('not '));
  const opening = opensWith(reply);
  const expected = opensWith(script) ?? (isDenial ? 'n' : 'y');
  const isFaithful = said.join() === scripted.join() && said.length > 0;
  return isFaithful && (!opening || opening === expected) ? undefined : 'changes the facts';
}
