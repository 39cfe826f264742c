import { foldSpelling, splitWords, wordKey } from '../../text/words.ts';

/** A word, number or mark, and where it stands in the text. */
export interface Token {
  word: string;
  start: number;
  end: number;
}

const PATTERNS = [
  // The number of a list item
  String.raw`(?<item>(?<=^|[\n.;:]\s*|\s)\(?\d{1,2}\)|(?<=^\s*|\n\s*|[.;:]\s+)\d{1,2}\.(?!\d))`,
  String.raw`(?<word>\b(?:\p{L}\.)+\p{L}\b\.?|\b[dwr]/[cwvo]\b|\bc/i\b|\b2/2\b|\bf/u\b|\p{L}[\p{L}\p{M}\p{Cf}]*(?:['’‘]\p{L}+)?)`,
  // Ward shorthand for time: 3/7, 2/52 and 6/12
  String.raw`(?<period>(?<=\d)/(?:7|52|12)\b)`,
  // The dot of "H. pylori" and "Dr. Lee" ends no sentence.
  String.raw`(?<skip>(?<=(?<!vitamin|vit|hepatitis|hep)(?:^|\W)[hcepsn]|\b(?:dr|st|vs|approx|incl?|eg|ie))\.|(?<=\d),(?=\d{3})|(?<=\d):(?=\d)|(?<=\d)/)`,
  String.raw`(?<number>\d+(?:\.\d+)?)`,
  String.raw`(?<dash>(?<=\s)[-–—]+(?=\s)|—|(?<=\p{L})-(?=\s))`,
  String.raw`(?<mark>\n\s*\n|\+/-|-+>|=>|[\n.;!,:/&+()[\]?%<>±→•·|])`,
];
const TOKEN = new RegExp(PATTERNS.join('|'), 'giu');

/** Marks that do another's job. */
const MARKS: Record<string, string> = {
  '!': '.',
  '•': '\n',
  '·': '\n',
  '|': ';',
  '[': '(',
  ']': ')',
  '±': '+/-',
};

const PERIODS: Record<string, string> = { '/7': 'days', '/52': 'weeks', '/12': 'months' };

function wordOf(match: RegExpExecArray, text: string): string | undefined {
  const { item, word, period, number, dash, mark } = match.groups!;
  if (period) return PERIODS[period];
  if (word) return foldSpelling(splitWords(word).join(''));
  if (item) return '\n';
  if (dash) return /(^|\n)\s*$/.test(text.slice(0, match.index)) ? undefined : ':';

  if (mark?.endsWith('>') && mark.length > 1) return '→';
  if (mark?.startsWith('\n') && mark.length > 1) return '.';
  return number ?? MARKS[mark ?? ''] ?? mark;
}

export function tokenise(text: string): Token[] {
  return [...text.matchAll(TOKEN)].flatMap((match) => {
    const word = wordOf(match, text);
    return word ? { word, start: match.index, end: match.index + match[0].length } : [];
  });
}

/** Words that the stemmer would confuse with another: "withdrawal" is not "withdraw". */
const UNSTEMMED = new Set(
  `ambulance avoidant causes consultant continuous contraindication definitive depending general induced initial
  initially internal makes medical normally once positive preferably preventer surgically typically
  usually withdrawal worsens`.split(/\s+/),
);

/** What the inflections of a word share. Very short stems clash, as "one" and "on" would. */
export function keyOf(word: string): string {
  if (UNSTEMMED.has(word)) return word;
  const singular = word.replace(/s$/, '');
  if (UNSTEMMED.has(singular)) return singular;
  const stem = wordKey(word);
  return stem.length < 3 || word.endsWith('itis') ? word : stem;
}
