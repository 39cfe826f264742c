import { z } from 'zod';
import { lazyInSteps, mapInSteps } from '../../lazy.ts';
import { foldSpelling, splitWords, wordKey } from '../../text/words.ts';
import { Phrases, readLexiconFile } from '../lexicon-file.ts';
import { correctTypo } from '../../text/typos.ts';
import { listedDiagnoses, namesOf } from './list.ts';

const DiagnosisLexicon = z.strictObject({
  ignored: Phrases,
  same: z.array(Phrases),
  shorthand: z.record(z.string(), z.string()),
  qualifiers: z.array(Phrases),
  opposites: z.array(Phrases),
  subtypes: z.array(Phrases),
  distinct: Phrases,
});

/** Some abbreviations are everyday words too, as is the "A" of hepatitis A. */
const isEveryday = (word: string, before = ''): boolean =>
  /^(as|all|me|an)$/.test(word) ||
  (/^a$/i.test(word) && !/^(hep|type|h(a)?emoph|influ)/i.test(before));

const foldedWords = (text: string): string[] =>
  splitWords(
    text
      .replaceAll('#', ' fracture ')
      .replace(/\btype(?=\d)/gi, 'type ')
      .replace(/\btype[\s-]+i\b/gi, 'type 1'),
  )
    .filter((word, at, all) => at === all.length - 1 || !isEveryday(word, all[at - 1]))
    .map(foldSpelling);

/** "Gastro-oesophageal" closes up as both "gastrooesophageal" and "gastroesophageal". */
const joinedForms = (name: string): string[] =>
  [splitWords(name), foldedWords(name)].map((words) => foldSpelling(words.join('')));

// The stemmer would make "pancreatitis" and "pancreatic" one word, and "AFE" and "AF".
const stem = (word: string): string =>
  word.length <= 3 || word.endsWith('itis') ? word : wordKey(word);

export const lexicon = lazyInSteps(function* () {
  const file = readLexiconFile('diagnoses.yaml', DiagnosisLexicon);
  yield;
  const firstOfSame = new Map(
    file.same.flatMap((words) => {
      const stems = words.map((word) => stem(foldSpelling(word)));
      return stems.map((each) => [each, stems[0]!] as const);
    }),
  );
  const keyOf = (word: string): string => firstOfSame.get(stem(word)) ?? stem(word);
  const keysOf = (phrases: string[]): string[] => phrases.flatMap(foldedWords).map(keyOf);
  const names = listedDiagnoses().flatMap(namesOf);
  const diseaseWords = new Set(
    (yield* mapInSteps([...names, ...file.distinct], foldedWords)).flat(),
  );
  const diseaseKeys = new Set(yield* mapInSteps([...diseaseWords], keyOf));
  const qualifiers = [...file.qualifiers, ...file.subtypes].flat();
  const hyphenated = names.flatMap((name) => name.match(/\p{L}+(?:-\p{L}+)+/gu) ?? []);
  return {
    keyOf,
    ignored: new Set(file.ignored),
    /** Words that stand for several: shorthand, and names typed without their hyphen. */
    expansions: new Map([
      ...hyphenated.flatMap((name) => joinedForms(name).map((form) => [form, foldedWords(name)])),
      ...Object.entries(file.shorthand).map(([short, long]) => [short, foldedWords(long)]),
    ] as [string, string[]][]),
    words: new Set([...diseaseWords, ...[...file.same.flat(), ...qualifiers].flatMap(foldedWords)]),
    diseaseKeys,
    qualifiers: new Set(keysOf(qualifiers)),
    subtypes: file.subtypes.map(keysOf),
    opposites: file.opposites.map(keysOf),
  };
});

/** "pseudo gout" as "pseudogout". */
function joinSplitWords(words: string[]): string[] {
  const joined: string[] = [];
  for (const word of words) {
    const whole = foldSpelling(`${joined.at(-1)}${word}`);
    if (word.length > 3 && lexicon().words.has(whole)) joined.splice(-1, 1, whole);
    else joined.push(word);
  }
  return joined;
}

function toKeys(words: string[]): Set<string> {
  const { expansions, ignored, keyOf } = lexicon();
  const expanded = words.flatMap((word) => expansions.get(word) ?? word);
  return new Set(expanded.filter((word) => !ignored.has(word)).map(keyOf));
}

/** The words of a name, in no order, so that "cancer of the ovary" is "ovarian cancer". */
export function keysOfName(name: string): Set<string> {
  return toKeys(joinSplitWords(foldedWords(name)));
}

/** As `keysOfName`, with slips corrected. A word of any known name is never changed. */
export function keysOfTyped(text: string, caseNames: string[]): Set<string> {
  const { words, expansions, ignored, keyOf, diseaseKeys } = lexicon();
  const caseWords = caseNames.flatMap(foldedWords);
  const isKnown = (word: string): boolean =>
    [words, expansions, ignored].some((known) => known.has(word)) ||
    caseWords.includes(word) ||
    diseaseKeys.has(keyOf(word));
  return toKeys(
    joinSplitWords(foldedWords(text)).map((word) =>
      isKnown(word) ? word : (correctTypo(word, [...words, ...caseWords], keyOf) ?? word),
    ),
  );
}

/** A side, site, grade, cause or hedge: a word that leaves the diagnosis what it was. */
export function isQualifier(key: string): boolean {
  return /^\d/.test(key) || lexicon().qualifiers.has(key);
}

/** A word that helps to name some disease, and so might turn one diagnosis into another. */
export function isDiseaseWord(key: string): boolean {
  return lexicon().diseaseKeys.has(key) && !isQualifier(key);
}

const denies = (groups: string[][], key: string, words: ReadonlySet<string>): boolean =>
  !words.has(key) &&
  groups.some((group) => group.includes(key) && group.some((each) => words.has(each)));

/** Whether `key` denies a word of `name`, as "chronic" denies "acute pancreatitis". */
export function contradicts(key: string, name: ReadonlySet<string>): boolean {
  return denies(lexicon().opposites, key, name);
}

/** Whether `key` names another subtype than `words` do, as "inferior" beside "anterior STEMI". */
export function isOtherSubtype(key: string, words: ReadonlySet<string>): boolean {
  return denies(lexicon().subtypes, key, words);
}
