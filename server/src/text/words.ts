import { LRUCache } from 'lru-cache';
import { stemmer } from 'stemmer';

/** Checking a case compares each of its lines with many phrases, and so asks the same again. */
function remembered<Result extends object | string>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const cache = new LRUCache<string, Result>({ max: 10_000, memoMethod: (text) => compute(text) });
  return (text) => cache.memo(text);
}

/** Splits text into words, without accents, apostrophes or the dots of "P.E.". Case is kept. */
export function splitWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/['’‘`]s\b/giu, '')
    .replace(/['’‘`]/g, '')
    .replace(/\b(?:\p{L}\.)+\p{L}\b/gu, (dotted) => dotted.replaceAll('.', ''));
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** One lower-case spelling for the British and American forms of a word. */
export const foldSpelling = remembered((word) =>
  word
    .toLowerCase()
    .replace(/[ao]e(?=\p{L}{2}|a$)/gu, 'e')
    .replace(/(?<=\p{L}{3})our(?=s?$|ed$|ing$)/u, 'or')
    .replace(/(?<=\p{L}{2}[iy])z(?=e|ing|ation)/u, 's')
    .replace(/(?<=\p{L}{2}[tb])re(?=s?$)/u, 'er')
    .replace('leuc', 'leuk')
    .replace('sulph', 'sulf'),
);

/** What two words share when they differ only in case, spelling or inflection. */
export const wordKey = remembered((word) => stemmer(foldSpelling(word)));

export function wordKeys(text: string): string[] {
  return splitWords(text).map(wordKey);
}

/** Whether `phrase` stands in `words`, whole and in order. */
export function holdsPhrase(words: readonly string[], phrase: readonly string[]): boolean {
  return (
    phrase.length > 0 &&
    words.some((_, start) => phrase.every((word, offset) => words[start + offset] === word))
  );
}

const keysOfCaseText = remembered(wordKeys);

/** The first of `phrases` that `text` holds, in any spelling or inflection. */
export function findPhrase(text: string, phrases: readonly string[]): string | undefined {
  const words = keysOfCaseText(text);
  return phrases.find((phrase) => holdsPhrase(words, keysOfCaseText(phrase)));
}

export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.!?…]["”’]?)(?<!\b(?:Dr|Mr|Mrs|Ms|St)\.)\s+/u).filter(Boolean);
}

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
