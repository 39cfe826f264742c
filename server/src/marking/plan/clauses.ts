import type { Item } from './items.ts';
import type { Role } from './lexicon.ts';

const JOINERS = ['comma', 'and', 'or', 'slash', 'then', 'but', 'colon'] as const satisfies Role[];
export type Joiner = (typeof JOINERS)[number];

/** The words between two commas, conjunctions or the like. */
export interface Clause {
  /** What ties it to the clause before, in the same sentence. */
  joiner: Joiner | undefined;
  items: Item[];
}

/** Whether a clause offers another choice than the one before. */
export const isAlternative = ({ joiner }: Clause): boolean => joiner === 'or' || joiner === 'slash';

/** Whether a clause goes on with the one before, with no pause between them. */
export const runsOn = (clause: Clause): boolean => clause.joiner === 'and' || isAlternative(clause);

const isJoiner = (role: Role | undefined): role is Joiner => JOINERS.some((each) => each === role);

/** A line ends a sentence, unless it is in a list under a heading such as "Avoid:". */
export function clausesBySentence(items: Item[]): Clause[][] {
  const sentences: Clause[][] = [[]];
  let joiner: Joiner | undefined;
  let clause: Clause | undefined;
  let underHeading = false;
  items.forEach((item, at) => {
    const sentence = sentences.at(-1)!;
    if (item.role === 'colon' && items[at + 1]?.role === 'line' && clause) {
      if (underHeading) sentences.push([Object.assign(sentence.pop()!, { joiner: undefined })]);
      underHeading = clause.items.some(({ role }) => role && isGoverning(role));
    }
    if (item.role === 'end' || (item.role === 'line' && !underHeading)) {
      if (sentence.length) sentences.push([]);
      [joiner, clause, underHeading] = [undefined, undefined, false];
    } else if (item.role === 'line' || isJoiner(item.role)) {
      const next = item.role === 'line' ? 'comma' : item.role;
      // In ", or" and "and then", the word says more than what precedes it.
      if (!joiner || next !== 'comma')
        joiner = joiner === 'comma' && next === 'and' ? joiner : next;
      clause = undefined;
    } else {
      if (!clause)
        sentence.push((clause = { joiner: sentence.length ? joiner : undefined, items: [] }));
      joiner = undefined;
      clause.items.push(item);
    }
  });
  return sentences.filter((sentence) => sentence.length);
}

function isGoverning(role: Role): boolean {
  return role === 'stop' || role === 'not' || role === 'condition' || role === 'ruledOut';
}
