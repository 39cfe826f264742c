import { findDiagnosisName } from '../cases/giveaways.ts';
import type { CaseDiagnosis } from '../cases/schema.ts';
import { splitWords, wordKey, wordKeys } from '../text/words.ts';

/** How much longer than the script a reply may be, in characters. */
const MAX_PADDING = 80;

/** Small words that may be added to a statement, or dropped from it, without changing it. */
const FILLER = new Set(
  wordKeys(`a actually am an and are be been did do does got had has have having he her him his i im
    is it ive just me my noticed really she so that the there they theyve was were`),
);

/** Whole clauses that carry only tone. */
const INTERJECTION =
  /^(?:oh|ah|um+|erm?|hmm|well|so|okay|sorry|doctor|honestly|actually|really|goodness|oh dear|you know|you see|i mean|im afraid|i suppose|let me think|to be honest|if im honest)?$/;

const NEGATION =
  /^(?:no|not|never|nothing|none|nobody|neither|nor|without|cannot|(?:do|does|did|is|are|was|were|has|have|had|ca|could|wo|would|should|ai)nt)$/;

const ANSWER_WORDS: Record<string, 'yes' | 'no'> = {
  yes: 'yes',
  yeah: 'yes',
  no: 'no',
  nope: 'no',
};

interface Reading {
  /** The yes or no that it opens with, if any. */
  opening?: 'yes' | 'no';
  /** Its words of substance in order, each marked with the denials before it in its clause. */
  claims: string[];
}

function claimsOf(clause: string[]): string[] {
  const claims = clause.flatMap((word, at) => {
    if (NEGATION.test(word) || FILLER.has(wordKey(word))) return [];
    const denials = clause.slice(0, at).filter((earlier) => NEGATION.test(earlier));
    return '-'.repeat(denials.length) + wordKey(word);
  });
  // "Actually I have" holds only small words, and can still undo what came before it.
  const endsInDenial = NEGATION.test(clause.at(-1) ?? '');
  return claims.length && !endsInDenial ? claims : [clause.join(' ')];
}

function read(text: string): Reading {
  const clauses = text
    .toLowerCase()
    .split(/[.!?;:,—–…]|\bbut\b/)
    .map(splitWords)
    .filter((words) => !INTERJECTION.test(words.join(' ')));
  const first = clauses[0]?.join(' ') ?? '';
  const opening = Object.hasOwn(ANSWER_WORDS, first) ? ANSWER_WORDS[first] : undefined;
  return { opening, claims: clauses.slice(opening ? 1 : 0).flatMap(claimsOf) };
}

/** Marks and people that the script lacks: stage directions, questions, a fact moved to another. */
function hasStrangers(reply: string, script: string): boolean {
  const marks = reply.match(/[^\p{L}\p{N} .,!'’…—–-]/gu) ?? [];
  const people = [/\b(he|him|his)\b/i, /\b(she|her)\b/i, /\bthey\b/i, /\b(I|my|me)\b/];
  return (
    marks.some((mark) => !script.includes(mark)) ||
    people.some((person) => person.test(reply) && !person.test(script))
  );
}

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
  if (hasStrangers(reply, script) || reply.length > script.length + MAX_PADDING) {
    return 'leaves the role';
  }
  const [said, scripted] = [read(reply), read(script)];
  // "No, only on Fridays" says something else without its "no".
  const needsOpening = scripted.opening === 'no' && !scripted.claims[0]?.startsWith('-');
  const keepsOpening = said.opening === scripted.opening || (!said.opening && !needsOpening);
  return keepsOpening && said.claims.join() === scripted.claims.join()
    ? undefined
    : 'changes the facts';
}
