import { z } from 'zod';
import { foldSpelling, splitWords, wordKey } from '../../text/words.ts';
import { lazy } from '../lazy.ts';
import { Phrases, readLexiconFile } from '../lexicon-file.ts';
import { correctTypo } from '../typos.ts';
import { listedDiagnoses, namesOf } from './list.ts';

const DiagnosisLexicon = z.strictObject({
  ignored: Phrases,
  same: z.array(Phrases),
  shorthand: z.record(z.string(), z.string()),
  qualifiers: z.array(Phrases),
  opposites: z.array(Phrases),
  distinct: Phrases,
});

/** Some abbreviations are everyday words too, as is the "A" of hepatitis A. */
const isEveryday = (word: string, before = ''): boolean =>
  /^(as|all|me|an)$/.test(word) ||
  (/^a$/i.test(word) && !/^(hep|type|h(a)?emoph|influ)/i.test(before));

const foldedWords = (text: string): string[] =>
  splitWords(text.replaceAll('#', ' fracture ').replace(/\btype(?=\d)/gi, 'type '))
    .filter((word, at, all) => at === all.length - 1 || !isEveryday(word, all[at - 1]))
    .map(foldSpelling);

/** "Gastro-oesophageal" closes up as both "gastrooesophageal" and "gastroesophageal". */
const joinedForms = (name: string): string[] =>
  [splitWords(name), foldedWords(name)].map((words) => foldSpelling(words.join('')));

// The stemmer would make "pancreatitis" and "pancreatic" one word, and "AFE" and "AF".
const stem = (word: string): string =>
  word.length <= 3 || word.endsWith('itis') ? word : wordKey(word);

const lexicon = lazy(() => {
  const file = readLexiconFile('diagnoses.yaml', DiagnosisLexicon);
  const firstOfSame = new Map(
    file.same.flatMap((words) => {
      const stems = words.map((word) => stem(foldSpelling(word)));
      return stems.map((each) => [each, stems[0]!] as const);
    }),
  );
  const keyOf = (word: string): string => firstOfSame.get(stem(word)) ?? stem(word);
  const keysOf = (phrases: string[]): string[] => phrases.flatMap(foldedWords).map(keyOf);
  const names = listedDiagnoses().flatMap(namesOf);
  const diseaseWords = [...names, ...file.distinct];
  const hyphenated = names.flatMap((name) => name.match(/\p{L}+(?:-\p{L}+)+/gu) ?? []);
  return {
    keyOf,
    ignored: new Set(file.ignored),
    /** Words that stand for several: shorthand, and names typed without their hyphen. */
    expansions: new Map([
      ...hyphenated.flatMap((name) => joinedForms(name).map((form) => [form, foldedWords(name)])),
      ...Object.entries(file.shorthand).map(([short, long]) => [short, foldedWords(long)]),
    ] as [string, string[]][]),
    words: new Set([diseaseWords, file.same, file.qualifiers].flat(2).flatMap(foldedWords)),
    diseaseKeys: new Set(keysOf(diseaseWords)),
    qualifiers: new Set(keysOf(file.qualifiers.flat())),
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

/** Whether `key` denies a word of `name`, as "chronic" denies "acute pancreatitis". */
export function contradicts(key: string, name: ReadonlySet<string>): boolean {
  return (
    !name.has(key) &&
    lexicon().opposites.some((group) => group.includes(key) && group.some((each) => name.has(each)))
  );
}
