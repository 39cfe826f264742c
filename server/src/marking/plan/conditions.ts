import type { Clause } from './clauses.ts';
import type { Item } from './items.ts';
import { isIn, isNumber, isTreatment } from './lexicon.ts';

/** "In six weeks" and "after endoscopy" put a step off, as "once stable" does. */
function setsCondition(item: Item, at: number, items: Item[]): boolean {
  if (item.role === 'condition' || item.word === 'after') return true;
  const [first, ...rest] = items.slice(at + 1, at + 5);
  const period = [first, ...rest].find((each) => !isNumber(each?.concept ?? '') && !each?.role);
  return (item.word === 'in' || item.word === 'at') && isIn(period?.concept ?? '', 'any period');
}

const startsGroup = ({ joiner }: Clause): boolean => joiner !== 'and' && joiner !== 'or';

/** The clauses of a sentence that hang on a condition, are only considered, or come later. */
export function tentativeClauses(sentence: Clause[]): Set<Clause> {
  const tentative = new Set<Clause>();
  sentence.forEach((clause, at) => {
    const { items } = clause;
    const marker = items.findIndex(setsCondition);
    const isHedged = items.some(({ role }) => role === 'hedge');
    if (marker < 0 && !isHedged) return;

    const leads = marker >= 0 && !items.slice(0, marker).some(({ concept }) => concept);
    const next = sentence.findIndex((later, index) => index > at && startsGroup(later));
    const end = leads || next < 0 ? sentence.length : next;
    // "Thrombolysis, but only if shocked" holds a condition and nothing else.
    const qualifiesLast =
      leads &&
      (clause.joiner !== 'comma' || !items.some(({ concept }) => isTreatment(concept ?? '')));
    const from = qualifiesLast ? at - 1 : at;
    const start = marker < 0 ? at : sentence.slice(0, from + 1).findLastIndex(startsGroup);
    for (const reached of sentence.slice(Math.max(start, 0), end)) tentative.add(reached);
  });
  return tentative;
}
