import { correctTypo } from '../typos.ts';
import { conceptOf, isIn, lexicon, type Role } from './lexicon.ts';
import { keyOf, tokenise, type Token } from './tokens.ts';

/** A phrase of a plan: either a word of grammar, or something that the plan is about. */
export type Item = Token & ({ role: Role; concept?: never } | { role?: never; concept: string });

/** Shorter words are too often one letter from another real word. */
const SHORTEST_CORRECTED = 6;
const SHORTEST_CLIPPED = 4;
const SHORTEST_HALF = 3;

/** A word of the rubric is a drug or specialty that learners clip: "clopi", "nephro". */
function clippedFrom(word: string, rubricWords: ReadonlySet<string>): string | undefined {
  if (word.length < SHORTEST_CLIPPED) return undefined;
  const whole = [...rubricWords].filter(
    (each) => each.startsWith(word) && isIn(conceptOf(each), 'any drug', 'any specialty'),
  );
  return new Set(whole.map(conceptOf)).size === 1 ? whole[0] : undefined;
}

/** "Handwashing" for the rubric's "hand washing". */
function splitCompound(word: string, rubricKeys: ReadonlySet<string>): string[] | undefined {
  return Array.from(word, (_, at) => [word.slice(0, at), word.slice(at)]).find((halves) =>
    halves.every((half) => half.length >= SHORTEST_HALF && rubricKeys.has(keyOf(half))),
  );
}

function correct(tokens: Token[], rubricWords: ReadonlySet<string>): Token[] {
  const { spellings, keys } = lexicon();
  const rubricKeys = new Set([...rubricWords].map(keyOf));
  const candidates = [...spellings, ...rubricWords];
  return tokens.flatMap((token) => {
    const key = keyOf(token.word);
    if (keys.has(key) || rubricKeys.has(key)) return token;
    const { word } = token;
    const corrected =
      word.length >= SHORTEST_CORRECTED ? correctTypo(word, candidates, keyOf) : undefined;
    const meant = corrected ?? clippedFrom(word, rubricWords);
    const words = meant ? [meant] : (splitCompound(word, rubricKeys) ?? [word]);
    return words.map((each) => ({ ...token, word: each }));
  });
}

function toItems(tokens: Token[], expands = true): Item[] {
  const { entries, longestPhrase } = lexicon();
  const keys = tokens.map(({ word }) => keyOf(word));
  const items: Item[] = [];
  for (let at = 0; at < tokens.length;) {
    const entryOf = (length: number) => {
      const entry = entries.get(keys.slice(at, at + length).join(' '));
      return entry && (expands || !('words' in entry)) ? entry : undefined;
    };
    let length = Math.min(longestPhrase, tokens.length - at);
    while (length > 1 && !entryOf(length)) length--;
    const entry = entryOf(length) ?? { concept: keys[at]! };
    const token = { ...tokens[at]!, end: tokens[at + length - 1]!.end };
    if ('words' in entry) {
      const spelledOut = entry.words.map((word) => ({ ...token, word }));
      items.push(...toItems(spelledOut, false));
    } else items.push({ ...token, ...entry });
    at += length;
  }
  return items;
}

/** Reads a rubric's own words, which need no correcting. */
export function itemsOfRubric(text: string): Item[] {
  return toItems(tokenise(text));
}

/** Reads a learner's words. A slip may be for a word of the lexicon or of the rubric. */
export function itemsOfPlan(text: string, rubricWords: ReadonlySet<string>): Item[] {
  return toItems(correct(tokenise(text), rubricWords));
}
