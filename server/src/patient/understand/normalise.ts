import { distance } from 'fastest-levenshtein';
import { SHORTHAND } from './shorthand.ts';

const HESITATION = /\b(?:u+[hm]+|erm?|h?mm+(?:-hmm)?)\b[,.]*\s*/g;
const STAMMER = /\b(\w[\w']*(?: [\w']+){0,2})(?:,? \1\b(?!'))+/g;
const SHORTHAND_FORM = /\b(?:n\/v\/d|[a-z][/&+][a-z])\b|\bw\/|[&+]|[a-z][a-z\d']*/g;
const SHORTEST_CORRECTED = 4;

const sorted = (word: string) => [...word].sort().join('');

/** The commonest known word that one slip, or two in a long word, could have turned into this. */
function nearestWord(typed: string, vocabulary: readonly string[]): string {
  let best = { word: typed, slips: typed.length < 8 ? 2 : 3 };
  for (const word of vocabulary) {
    if (word[0] !== typed[0] || Math.abs(word.length - typed.length) >= best.slips) continue;
    const edits = distance(word, typed);
    // Swapped letters take two edits to undo, but are the likeliest slip of all.
    const slips = edits === 2 && sorted(word) === sorted(typed) ? 0.5 : edits;
    if (slips < best.slips) best = { word, slips };
  }
  return best.word;
}

/**
 * Makes speech and hurried typing read like clean text: lower case, with no hesitations,
 * stammers, shorthand or typos. `vocabulary` lists the words of history taking, commonest first.
 */
export function createNormaliser(
  vocabulary: readonly string[],
  isOrdinaryWord: (word: string) => boolean,
): (text: string) => string {
  const known = new Set(vocabulary);
  const correct = (word: string) =>
    word.length < SHORTEST_CORRECTED ||
    /['\d]/.test(word) ||
    known.has(word) ||
    isOrdinaryWord(word)
      ? word
      : nearestWord(word, vocabulary);

  return (text) => {
    const plain = text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}\p{Cf}]/gu, '')
      .replace(/[‘’`ʼ]/g, "'")
      .replace(/\p{Extended_Pictographic}/gu, ' ')
      .replace(/([?!.,])[?!.,]+/g, (marks, first: string) => (marks.includes('?') ? '?' : first))
      .replace(/\s+/g, ' ')
      .trim();
    const fluent = plain.replace(HESITATION, '').replace(STAMMER, '$1').trim() || plain;
    return fluent
      .replace(SHORTHAND_FORM, (word) => {
        const meaning = SHORTHAND.get(word);
        if (!meaning) return correct(word);
        return /^[&+]$|\/$/.test(word) ? ` ${meaning} ` : meaning;
      })
      .replace(/ +/g, ' ')
      .trim();
  };
}
