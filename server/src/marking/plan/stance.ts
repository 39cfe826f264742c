import { isAlternative, runsOn, type Clause } from './clauses.ts';
import {
  cancelledBy,
  headOf,
  isA,
  isCue,
  isVerb,
  readScopes,
  things,
  type Stance,
  type Stances,
} from './scope.ts';

const hasDrug = ({ items }: Clause): boolean => items.some((item) => isA(item, 'any drug'));

const isAside = ({ joiner }: Clause): boolean => joiner === 'comma' || joiner === 'colon';

/** A clause with a verb, dose or route of its own is a new instruction. */
function standsAlone({ items }: Clause): boolean {
  const head = headOf(items);
  const lead = head.find(({ role }) => role !== 'filler');
  return (
    (lead !== undefined && (isVerb(lead) || isCue(lead))) ||
    head.some((item) => item.role === 'be' || isA(item, 'any route', 'any unit', 'any timing'))
  );
}

const isListItem = (clause: Clause): boolean =>
  isAlternative(clause) || ((clause.joiner === 'and' || isAside(clause)) && !standsAlone(clause));

/** How surely what `before` says reaches the first of the clauses in `rest`. */
function inheritance(before: Clause, rest: Clause[], onward: Stance): Stance | undefined {
  const clause = rest[0]!;
  // "Avoid: NSAIDs"
  if (clause.joiner === 'colon' && !things(before.items).length) return onward;
  if (!isListItem(clause)) return undefined;
  if (onward === 'unclear') return onward;
  if (onward === 'mentioned') {
    const last = things(before.items).at(-1);
    const isAlike = isA(last, 'any drug', 'any verb') || !hasDrug(clause);
    return isAlike && !isAside(clause) ? onward : undefined;
  }
  if (isAlternative(clause)) return onward;
  // Only a closing "or", or an "and" among drugs, shows that commas join one list.
  const list = rest.slice(0, rest.findIndex((each) => !isAside(each)) + 1);
  const closer = list.at(-1)?.joiner;
  const isOneList = closer === 'or' || (closer === 'and' && [before, ...list].every(hasDrug));
  return isOneList && !list.some(standsAlone) ? 'withheld' : 'unclear';
}

/** "Ramipril and ibuprofen should be stopped" */
function spreadBack(clauses: Clause[], stance: Stance, stances: Stances): void {
  for (let at = clauses.length - 1; at > 0; at--) {
    const [before, clause] = [clauses[at - 1]!, clauses[at]!];
    const isNearest = at === clauses.length - 1;
    const joins = runsOn(clause) || (clause.joiner === 'comma' && !isNearest);
    if (!joins || standsAlone(before)) return;
    const isFirm = isNearest && (isAlternative(clause) || stance === 'withheld');
    for (const item of things(before.items)) stances.set(item, isFirm ? stance : 'unclear');
  }
}

/** Whether a clause withholds something without naming it: "stop", "not needed", "stop it". */
function lacksObject({ items }: Clause, next: Clause | undefined): boolean {
  const head = headOf(items);
  const cue = head.findIndex(isCue);
  const objectFollows = head.length < items.length && head.at(-1)?.role === 'not';
  return (
    cue >= 0 &&
    !things(head).length &&
    !cancelledBy(head, cue) &&
    !objectFollows &&
    next?.joiner !== 'colon'
  );
}

/** "Ibuprofen: stop" is firm. "It is the ibuprofen, so stop it" is left for the rubric to settle. */
function withholdEarlier(earlier: Clause[], clause: Clause, stances: Stances): void {
  const isVerdict =
    isAside(clause) &&
    !clause.items.some(({ role }) => role === 'condition' || role === 'link') &&
    !clause.items.some((item) => isA(item, 'any order'));
  if (isVerdict) {
    for (const item of things(earlier.at(-1)!.items)) stances.set(item, 'withheld');
    return;
  }
  const drugs = earlier.findLast(hasDrug)?.items.filter((item) => isA(item, 'any drug')) ?? [];
  for (const drug of drugs) if (stances.get(drug) !== 'withheld') stances.set(drug, 'unclear');
}

/** The stance that a sentence takes on each thing in it. */
export function readStances(sentence: Clause[]): Stances {
  const stances: Stances = new Map();
  let onward: Stance | undefined;
  sentence.forEach((clause, at) => {
    const before = sentence[at - 1];
    const inherited = before && onward && inheritance(before, sentence.slice(at), onward);
    const reach = readScopes(clause.items, inherited, stances);
    onward = reach.onward;
    if (reach.backward) spreadBack(sentence.slice(0, at + 1), reach.backward, stances);
    if (before && lacksObject(clause, sentence[at + 1])) {
      withholdEarlier(sentence.slice(0, at), clause, stances);
      onward = undefined;
    }
  });
  return stances;
}
