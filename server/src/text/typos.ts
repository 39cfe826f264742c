import { distance } from 'fastest-levenshtein';

const SHORTEST_MARKED = 5;
const SHORTEST_WITH_TWO_SLIPS = 9;

/** Parts of a word that carry its meaning, so that changing one is never a slip. */
const MEANINGFUL_PARTS = [
  /^(hypo|hyper|endo|ecto|exo|intra|inter|extra|brady|tachy|micro|macro)/,
  /(itis|osis|ectomy|ostomy|otomy|oscopy|ology|ologist|ogram)$/,
];

function changesMeaning(typed: string, word: string): boolean {
  return MEANINGFUL_PARTS.some((part) => {
    const [mine, theirs] = [part.exec(typed)?.[0], part.exec(word)?.[0]];
    return mine && theirs && mine !== theirs;
  });
}

function swapsNeighbours(typed: string, word: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  return typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2) === word;
}

function slipsBetween(typed: string, word: string): number {
  const length = Math.max(typed.length, word.length);
  const allowed = length >= SHORTEST_WITH_TWO_SLIPS ? 2 : 1;
  if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > allowed) return Infinity;
  const edits = distance(typed, word);
  const slips = edits === 2 && swapsNeighbours(typed, word) ? 1 : edits;
  return slips > allowed || changesMeaning(typed, word) ? Infinity : slips;
}

/** The words that the fewest slips could have turned into `typed`, in their given order. */
export function nearestWords(typed: string, words: Iterable<string>, shortest: number): string[] {
  if (typed.length < shortest || /\d/.test(typed)) return [];
  let fewest = 2;
  let nearest: string[] = [];
  for (const word of words) {
    const slips = word.length < shortest ? Infinity : slipsBetween(typed, word);
    if (slips < fewest) [fewest, nearest] = [slips, []];
    if (slips === fewest) nearest.push(word);
  }
  return nearest;
}

/**
 * The word that `typed` is a slip for, where a mark depends on it. There is none when two words
 * that differ in `meaningOf` are equally near.
 */
export function correctTypo(
  typed: string,
  words: Iterable<string>,
  meaningOf: (word: string) => string,
): string | undefined {
  const nearest = nearestWords(typed, words, SHORTEST_MARKED);
  return new Set(nearest.map(meaningOf)).size === 1 ? nearest[0] : undefined;
}
