/**
 * How a part of a diagnosis field is tied to what precedes it.
 * - `cause`: "X secondary to Y", "X with Y"
 * - `gloss`: "X (Y)", "X: Y"
 * - `and`: "X and Y", "X, Y"
 * - `or`: "X or Y", "X/Y", "?X ?Y"
 */
export type Link = 'cause' | 'gloss' | 'and' | 'or';

export interface Part {
  text: string;
  link: Link | undefined;
  negated: boolean;
}

const LINKS: Record<Link, string> = {
  cause: String.raw`\b(?:secondary to|2(?:ry|o|°|nd)? to|2/2|due to|d/t|owing to|because of|caused by|(?:as a )?result(?:ing)? (?:of|from|in)|causing|leading to|from|following|after|(?:precipitated|triggered|provoked|complicated|exacerbated|induced) by|complicating|(?:associated |presenting )?with|w/|presenting as|(?:on|with) (?:a |the )?background(?: of)?|in the (?:context|setting) of|in an?|in known|related to|given|based on)(?![\p{L}\d])|-+>|→`,
  gloss: String.raw`[()[\]:=–—]|\s-+\s?|-\s|\b(?:i\.?e|aka|specifically|namely)\b`,
  or: String.raw`\+/-|[/|±]|\b(?:or|vs?|versus|either|ddx|differentials?|alternatively|otherwise)\b|(?<=\p{L}.*)\?(?=\s*\p{L})`,
  and: String.raw`[,;&+\n]|(?<=\p{L}{3})\.\s|\b(?:and|plus|also|but)\b`,
};

/** Negations that begin a part of their own: "PE not pneumonia". */
const DENIES_WHAT_FOLLOWS =
  /\b(?:not|no|never|neither|nor|without|rather than|instead of|anything but|other than|except|rule out|r o|exclude|unlikely to be)\b/i;
const DENIES_ITS_PART =
  /\b(?:unlikely|less likely|ruled out|excluded|doubt\w*|negative|absent|mimic\w*)\b/i;

const BOUNDARY = new RegExp(
  [
    ...Object.entries(LINKS).map(([link, pattern]) => `(?<${link}>${pattern})`),
    `(?<denial>${DENIES_WHAT_FOLLOWS.source})`,
  ].join('|'),
  'giu',
);

/** When links meet, as in "X (or Y)" and "X, due to Y", the earlier in this list holds. */
const STRENGTH: Link[] = ['or', 'cause', 'gloss', 'and'];

export function splitParts(field: string): Part[] {
  const text = field
    .normalize('NFKC')
    .replace(/\br\/o\b/gi, 'rule out')
    .replace(/\b(?:is|do|does|ca|wo|was|ai)n['’]?t\b|\bcannot\b/gi, 'not')
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '));
  const parts: Part[] = [];
  let links: string[] = [];
  let start = 0;
  const close = (end: number): void => {
    const words = text.slice(start, end);
    const before = parts.at(-1);
    if (!/[\p{L}\d]/u.test(words)) return;
    const link = before && (STRENGTH.find((each) => links.includes(each)) ?? 'and');
    const negated =
      links.includes('denial') || DENIES_ITS_PART.test(words) || (link === 'or' && before!.negated);
    parts.push({ text: words, link, negated });
    links = [];
  };
  for (const boundary of text.matchAll(BOUNDARY)) {
    close(boundary.index);
    links.push(Object.keys(boundary.groups!).find((name) => boundary.groups![name])!);
    start = boundary.index + boundary[0].length;
  }
  close(text.length);
  if (links.includes('denial')) parts.push({ text: '', link: 'and', negated: true });
  return parts;
}
