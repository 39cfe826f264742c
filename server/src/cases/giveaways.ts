import { foldSpelling, holdsPhrase, splitWords, wordKey } from '../text/words.ts';
import type { CaseDiagnosis } from './schema.ts';

type Names = Pick<CaseDiagnosis, 'title' | 'code' | 'synonyms' | 'giveaways'>;

/** Abbreviations that are also everyday words count only in capitals. */
const EVERYDAY_WORDS = new Set(
  'a ace aids all am an as at fit gad has he hit i id if im in is it ill mad me men ms of on or pad pots sad so ten to us'.split(
    ' ',
  ),
);

/** Endings that turn an organ or a process into the name of a disease. */
const DISEASE_ENDING = /^(\p{L}{5,}?)(?:[ct]?itis|osis|emia|ism|oma|iasis|opathy|algia)$/u;

const isAbbreviation = (name: string): boolean => /^[A-Z][A-Z0-9]{0,4}$/.test(name);

function holdsName(words: string[], keys: string[], name: string): boolean {
  const nameWords = splitWords(name);
  const joined = nameWords.join('');
  if (isAbbreviation(joined)) {
    const forms = [joined, `${joined}s`];
    if (EVERYDAY_WORDS.has(joined.toLowerCase())) return words.some((word) => forms.includes(word));
    const lowered = words.map((word) => word.toLowerCase());
    return [...forms.map((form) => [form]), nameWords].some((phrase) =>
      holdsPhrase(
        lowered,
        phrase.map((word) => word.toLowerCase()),
      ),
    );
  }
  // "pre-eclampsia", "pre eclampsia" and "preeclampsia" are one name.
  const whole = wordKey(joined);
  const couldStart = (word: string): boolean => foldSpelling(word)[0] === whole[0];
  return (
    holdsPhrase(keys, nameWords.map(wordKey)) ||
    words.some(
      (word, at) =>
        keys[at] === whole || (couldStart(word) && wordKey(word + (words[at + 1] ?? '')) === whole),
    )
  );
}

function findName(text: string, names: string[]): string | undefined {
  const words = splitWords(text);
  const keys = words.map(wordKey);
  return names.find((name) => holdsName(words, keys, name));
}

/** The name of the diagnosis that `text` holds, if any: its title, a synonym or its code. */
export function findDiagnosisName(
  text: string,
  { title, code, synonyms }: Names,
): string | undefined {
  const category = code.slice(0, 3);
  return new RegExp(`\\b${category}`, 'i').test(text) ? code : findName(text, [title, ...synonyms]);
}

/** As `findDiagnosisName`, and also the case's giveaways and word forms such as "appendix". */
export function findGiveaway(text: string, diagnosis: Names): string | undefined {
  const roots = [diagnosis.title, ...diagnosis.synonyms]
    .flatMap(splitWords)
    .flatMap((word) => DISEASE_ENDING.exec(foldSpelling(word))?.[1] ?? [])
    // "diagnosis" and "prognosis" name no disease.
    .filter((root) => !root.endsWith('gn'));
  return (
    findDiagnosisName(text, diagnosis) ??
    findName(text, diagnosis.giveaways) ??
    splitWords(text).find((word) => roots.some((root) => foldSpelling(word).startsWith(root)))
  );
}
