import { isAlternative, runsOn, type Clause } from './clauses.ts';
import type { Item } from './items.ts';
import { isNumber, isTreatment } from './lexicon.ts';
import { headOf, isA, isCue, isVerb, things } from './scope.ts';

/** "In six weeks" and "after endoscopy" put a step off, as "once stable" does. */
function setsCondition(item: Item, at: number, items: Item[]): boolean {
  if (item.role === 'condition' || /^(after|following|post|tomorrow|next)$/.test(item.word))
    return true;
  // "Thrombolysis for massive PE only"
  if (item.word === 'for' && items.at(-1)!.word === 'only') return true;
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

/** "Discharge: needs a plan" names a topic, but "Naproxen: 500 mg" gives a dose. */
function isHeading({ items }: Clause, next: Clause | undefined): boolean {
  const dose = next?.items.some((item) => isA(item, 'any unit') || isNumber(item.concept ?? ''));
  return next?.joiner === 'colon' && !dose && items.length === 1;
}

/** "Unstable: thrombolysis" leaves out its "if". */
function namesState({ items }: Clause, next: Clause | undefined): boolean {
  const named = things(items);
  const leadsOn = next?.joiner === 'colon' || next?.joiner === 'then';
  return leadsOn && named.length <= 2 && isA(named.at(-1), 'any state') && !items.some(isVerb);
}

/** "Flucloxacillin, but he is allergic" takes back what it began with. */
function isTakenBack(next: Clause | undefined): boolean {
  if (next?.joiner !== 'but') return false;
  const { items } = next;
  if (items.some(({ role }) => role === 'ruledOut')) return !things(headOf(items)).length;
  return (
    items.some(({ word }) => /^(allerg|resistan|intoleran)/.test(word)) &&
    !items.some((item) => isCue(item) || isA(item, 'any check'))
  );
}

function startsGroup(clause: Clause): boolean {
  const { joiner, items } = clause;
  const lead = items.find(({ role }) => role !== 'filler');
  return !isAlternative(clause) && (joiner !== 'and' || (lead !== undefined && isVerb(lead)));
}

/** The clauses of a sentence that hang on a condition, are only considered, or come later. */
export function tentativeClauses(sentence: Clause[]): Set<Clause> {
  const tentative = new Set(
    sentence.filter(
      (clause, at) =>
        isRemark(clause) ||
        isHeading(clause, sentence[at + 1]) ||
        isTakenBack(sentence[at + 1]) ||
        sentence.slice(0, at).some((earlier, index) => namesState(earlier, sentence[index + 1])),
    ),
  );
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
