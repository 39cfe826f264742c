import { splitWords } from '../text/words.ts';

/** Words as they are stored for search and looked for: plain, each after a space. */
export function searchWords(text: string): string[] {
  return splitWords(text).map((word) => ` ${word.toLowerCase()}`);
}

export function searchForm(text: string): string {
  return searchWords(text).join('');
}
