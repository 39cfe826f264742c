import { clausesBySentence, type Clause } from './clauses.ts';
import { tentativeClauses } from './conditions.ts';
import { impliedBy, resolveSenses } from './implied.ts';
import type { Item } from './items.ts';
import type { Stance } from './scope.ts';
import { readStances } from './stance.ts';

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
  return clausesBySentence(items).map((unresolved) => {
    const clauses = unresolved.map(resolveSenses);
    const stances = readStances(clauses);
    const tentative = tentativeClauses(clauses);
    const terms = clauses.flatMap((clause) =>
      clause.items.flatMap((item) => {
        if (!item.concept) return [];
        const said = { stance: stances.get(item)!, tentative: tentative.has(clause), item, clause };
        const concepts = new Set([item.concept, ...impliedBy(item, clause, clauses)]);
        return [...concepts].map((concept) => ({ ...said, concept }));
      }),
    );
    return { clauses, terms };
  });
}

export const isImplied = ({ concept, item }: Term): boolean => concept !== item.concept;

/** A run of clauses as the learner wrote it. */
export function wordsOf(plan: string, clauses: Clause[]): string {
  return plan.slice(clauses[0]!.items[0]!.start, clauses.at(-1)!.items.at(-1)!.end);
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
  const whole = wordsOf(plan, clauses.slice(first, last + 1));
  if (whole.length <= LONGEST_QUOTE) return whole;
  const starts = terms.map(({ item }) => item.start);
  return plan.slice(Math.min(...starts), Math.max(...terms.map(({ item }) => item.end)));
}
