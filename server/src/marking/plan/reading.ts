import { splitSentences, type Clause } from './clauses.ts';
import { tentativeClauses } from './conditions.ts';
import type { Item } from './items.ts';
import { readStances, type Stance } from './stance.ts';

/** Something that a plan or a wording speaks of, and what it says of it. */
export interface Term {
  concept: string;
  stance: Stance;
  /** It hangs on a condition, is only considered, or is put off. */
  tentative: boolean;
  item: Item;
  clause: Clause;
}

export interface Sentence {
  clauses: Clause[];
  terms: Term[];
}

export function readSentences(items: Item[]): Sentence[] {
  return splitSentences(items).map((clauses) => {
    const stances = readStances(clauses);
    const tentative = tentativeClauses(clauses);
    const terms = clauses.flatMap((clause) =>
      clause.items.flatMap((item) => {
        const { concept } = item;
        const stance = stances.get(item) ?? 'given';
        return concept ? { concept, stance, tentative: tentative.has(clause), item, clause } : [];
      }),
    );
    return { clauses, terms };
  });
}

const LONGEST_QUOTE = 200;

/** The learner's own words for `terms`: their clauses, and any that a negation came from. */
export function quoteOf(plan: string, { clauses }: Sentence, terms: Term[]): string {
  const places = terms.map(({ clause }) => clauses.indexOf(clause));
  const isNegated = terms.some(({ stance }) => stance === 'withheld');
  const hasCue = ({ items }: Clause): boolean =>
    items.some(({ role }) => role && ['stop', 'not', 'non', 'free', 'ruledOut'].includes(role));
  let [first, last] = [Math.min(...places), Math.max(...places)];
  if (isNegated && !clauses.slice(first, last + 1).some(hasCue)) {
    const before = clauses.slice(0, first).findLastIndex(hasCue);
    if (before >= 0) first = before;
    else last = Math.max(last, clauses.findIndex(hasCue));
  }
  const whole = plan.slice(clauses[first]!.items[0]!.start, clauses[last]!.items.at(-1)!.end);
  if (whole.length <= LONGEST_QUOTE) return whole;
  const starts = terms.map(({ item }) => item.start);
  return plan.slice(Math.min(...starts), Math.max(...terms.map(({ item }) => item.end)));
}
