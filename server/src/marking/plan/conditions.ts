import { isAlternative, runsOn, type Clause } from './clauses.ts';
import type { Item } from './items.ts';
import { isNumber, isTreatment } from './lexicon.ts';
import { isA, isVerb } from './scope.ts';

/** "In six weeks" and "after endoscopy" put a step off, as "once stable" does. */
function setsCondition(item: Item, at: number, items: Item[]): boolean {
  if (item.role === 'condition' || /^(after|following|post|tomorrow|next)$/.test(item.word))
    return true;
  const period = items.slice(at + 1).find(({ concept }) => concept && !isNumber(concept));
  return (item.word === 'in' || item.word === 'at') && isA(period, 'any period', 'any hours');
}

/** "Steroids are best avoided" and "NSAIDs can harm kidneys" are remarks, not orders. */
function isRemark({ items }: Clause): boolean {
  const verb = items.findIndex(({ role }) => role === 'be');
  const hasSubject = items
    .slice(0, Math.max(verb, 0))
    .some(({ concept }) => isTreatment(concept ?? ''));
  return hasSubject && !items.slice(verb).some(({ role }) => role === 'do' || role === 'stop');
}

function startsGroup(clause: Clause): boolean {
  const { joiner, items } = clause;
  const lead = items.find(({ role }) => role !== 'filler');
  return !isAlternative(clause) && (joiner !== 'and' || (lead !== undefined && isVerb(lead)));
}

/** The clauses of a sentence that hang on a condition, are only considered, or come later. */
export function tentativeClauses(sentence: Clause[]): Set<Clause> {
  const tentative = new Set(sentence.filter(isRemark));
  sentence.forEach(({ items, joiner }, at) => {
    const marker = items.findIndex(setsCondition);
    if (marker < 0 && !items.some(({ role }) => role === 'hedge')) return;

    const leads = marker >= 0 && !items.slice(0, marker).some(({ concept }) => concept);
    const next = sentence.findIndex((later, index) => index > at && !runsOn(later));
    const end = leads || next < 0 ? sentence.length : next;
    // "Thrombolysis, but only if shocked" holds a condition and nothing else.
    const qualifiesLast =
      leads && (joiner !== 'comma' || !items.some(({ concept }) => isTreatment(concept ?? '')));
    const from = qualifiesLast ? at - 1 : at;
    const start = marker < 0 ? at : sentence.slice(0, from + 1).findLastIndex(startsGroup);
    for (const reached of sentence.slice(Math.max(start, 0), end)) tentative.add(reached);
  });
  return tentative;
}
