import { nearestWords } from '../../text/typos.ts';
import { SHORTHAND } from './shorthand.ts';

const HESITATION = /\b(?:u+[hm]+|erm?|h?mm+(?:-hmm)?)\b[,.]*\s*/g;
const STAMMER = /\b(\w[\w']*(?: [\w']+){0,2})(?:,? \1\b(?!'))+/g;
const SHORTHAND_FORM = /\b(?:n\/v\/d|[a-z][/&+][a-z])\b|\bw\/|[&+]|[a-z][a-z\d']*/g;
const SHORTEST_CORRECTED = 4;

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
    word.includes("'") || known.has(word) || isOrdinaryWord(word)
      ? word
      : (nearestWords(word, vocabulary, SHORTEST_CORRECTED)[0] ?? word);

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
