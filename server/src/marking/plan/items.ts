import { correctTypo } from '../../text/typos.ts';
import { conceptOf, isIn, lexicon, type Entry, type Role } from './lexicon.ts';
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

/** Cuts tokens into the longest phrases that `accepts` takes, each with its entry if it has one. */
function toPhrases(tokens: Token[], accepts: (entry: Entry) => boolean): [Token[], Entry?][] {
  const { entries, longestPhrase } = lexicon();
  const keys = tokens.map(({ word }) => keyOf(word));
  const phrases: [Token[], Entry?][] = [];
  for (let at = 0; at < tokens.length;) {
    const entryOf = (length: number): Entry | undefined => {
      const entry = entries.get(keys.slice(at, at + length).join(' '));
      return entry && accepts(entry) ? entry : undefined;
    };
    let length = Math.min(longestPhrase, tokens.length - at);
    while (length > 1 && !entryOf(length)) length--;
    phrases.push([tokens.slice(at, at + length), entryOf(length)]);
    at += length;
  }
  return phrases;
}

const spanOf = (phrase: Token[]): Token => ({ ...phrase[0]!, end: phrase.at(-1)!.end });

/** Shorthand is spelled out first, so that "lose wt" can then be read as "lose weight". */
function toItems(tokens: Token[]): Item[] {
  const spelledOut = toPhrases(tokens, () => true).flatMap(([phrase, entry]) =>
    entry && 'words' in entry ? entry.words.map((word) => ({ ...spanOf(phrase), word })) : phrase,
  );
  return toPhrases(spelledOut, (entry) => !('words' in entry)).map(([phrase, entry]) => ({
    ...spanOf(phrase),
    ...(entry && !('words' in entry) ? entry : { concept: keyOf(phrase[0]!.word) }),
  }));
}

/** Reads a rubric's own words, which need no correcting. */
export function itemsOfRubric(text: string): Item[] {
  return toItems(tokenise(text));
}

/** Reads a learner's words. A slip may be for a word of the lexicon or of the rubric. */
export function itemsOfPlan(text: string, rubricWords: ReadonlySet<string>): Item[] {
  return toItems(correct(tokenise(text), rubricWords));
}
