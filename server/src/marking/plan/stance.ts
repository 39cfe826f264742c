import type { Clause } from './clauses.ts';
import type { Item } from './items.ts';
import { isIn, isModifier, isTreatment } from './lexicon.ts';

/**
 * What a plan says of a thing.
 * - `unclear`: a negation may or may not reach it, as in "stop NSAIDs, PPI"
 * - `mentioned`: it is only spoken of, as in "caused by ibuprofen" or "check potassium"
 */
export type Stance = 'given' | 'withheld' | 'unclear' | 'mentioned';

export type Stances = Map<Item, Stance>;

const things = (items: Item[]): Item[] =>
  items.filter(({ concept }) => concept && !isModifier(concept));

const isDrug = (item: Item | undefined): boolean => isIn(item?.concept ?? '', 'any drug');

const isVerb = (item: Item): boolean => item.role === 'do' || isIn(item.concept ?? '', 'any verb');

const isCue = ({ role }: Item): boolean => role === 'stop' || role === 'not' || role === 'ruledOut';

const endsScope = ({ role, concept = '' }: Item): boolean =>
  ['link', 'about', 'reason', 'condition'].includes(role ?? '') || isIn(concept, 'any order');

/** "Ibuprofen should be stopped" and "antibiotics not needed" speak of what came before. */
function looksBack(items: Item[], at: number): boolean {
  const cue = items[at]!;
  const before = things(items.slice(0, at));
  const rest = items.slice(at + 1);
  const end = rest.findIndex(endsScope);
  const hasObject = things(end < 0 ? rest : rest.slice(0, end)).length > 0;
  if (!before.length) return false;
  if (cue.role === 'ruledOut' || /(ed|held)$/.test(cue.word)) return true;
  const hasSubject = isTreatment(before.at(-1)!.concept!);
  const followsBe = items.slice(0, at).findLast(({ role }) => role !== 'filler')?.role === 'be';
  if (hasSubject && followsBe) return true;
  return !hasObject && (hasSubject || !things(rest).length);
}

/** "Do not stop" and "should not be delayed" call for the thing itself. */
function cancelledBy(items: Item[], at: number): Item | undefined {
  if (items[at]!.role !== 'not' && items[at]!.role !== 'stop') return undefined;
  const next = items
    .slice(at + 1)
    .find((item) =>
      item.concept ? !isModifier(item.concept) : isCue(item) || item.role === 'reason',
    );
  const cancels =
    next &&
    (next.role === 'stop' || next.role === 'ruledOut' || isIn(next.concept ?? '', 'any wait'));
  return cancels && (items[at]!.role === 'not' || !next.role || /(ing|ion)$/.test(next.word))
    ? next
    : undefined;
}

interface Reach {
  /** What the clause passes on to a list that continues it. */
  onward: Stance | undefined;
  /** What it says of a list that led up to it. */
  backward: Stance | undefined;
}

function readClause(items: Item[], inherited: Stance | undefined, stances: Stances): Reach {
  let scope = inherited;
  let taken: Item[] = [];
  let inCondition = false;
  let backward: Stance | undefined;
  const settled = new Set<Item>();
  const open = (stance: Stance | undefined): void => {
    [scope, taken] = [stance, []];
  };
  const reachBack = (at: number, stance: Stance, count = Infinity): void => {
    const start = items.slice(0, at).findLastIndex(({ role }) => role === 'reason') + 1;
    const reached = things(items.slice(start, at)).slice(-count);
    for (const item of reached) if (stances.get(item) !== 'withheld') stances.set(item, stance);
    if (count > 1 && start === 0 && !items.slice(0, at).some(isVerb)) backward = stance;
  };

  items.forEach((item, at) => {
    const { role, concept } = item;
    const previous = items.slice(0, at).findLast((each) => each.role !== 'filler');
    if (settled.has(item)) return;
    if (isCue(item)) {
      const cancelled = cancelledBy(items, at);
      if (cancelled) {
        settled.add(cancelled);
        stances.set(cancelled, 'withheld');
        open(undefined);
      } else if (inCondition && role !== 'stop') open('unclear');
      else if (looksBack(items, at)) reachBack(at, 'withheld');
      else open('withheld');
    } else if (role === 'free') reachBack(at, 'withheld', 1);
    else if (role === 'describes') reachBack(at, 'mentioned', 1);
    else if (role === 'reason') open(scope === 'withheld' && !taken.length ? scope : 'mentioned');
    else if (role === 'condition') {
      inCondition = true;
      open(undefined);
    } else if (role === 'about' && previous?.concept && !isVerb(previous)) open('mentioned');
    else if (taken.length && (isVerb(item) || endsScope(item))) {
      // "Do not give fluids with potassium" and "no need to refer for surgery" stay in doubt.
      open(role === 'link' || role === 'about' ? scope && 'unclear' : undefined);
    } else if (role === 'do' && scope === 'mentioned' && !previous) open(undefined);
    if (!concept) return;

    // "Stop NSAIDs PPI" has lost its comma.
    const runsOn = scope === 'withheld' && taken.some(isDrug);
    stances.set(
      item,
      previous?.role === 'non' ? 'withheld' : runsOn ? 'unclear' : (scope ?? 'given'),
    );
    if (!isModifier(concept)) taken.push(item);
    if (scope !== 'withheld' && isIn(concept, 'any check', 'any caution', 'any order')) {
      open('mentioned');
    }
  });
  return { onward: scope, backward };
}

/** A clause with a verb, dose or route of its own is a new instruction. */
function standsAlone({ items }: Clause): boolean {
  const end = items.findIndex((item) => endsScope(item) && item !== items[0]);
  const head = end < 0 ? items : items.slice(0, end);
  const lead = head.find(({ role }) => role !== 'filler');
  return (
    (lead !== undefined && (isVerb(lead) || isCue(lead) || lead.role === 'be')) ||
    head.some(({ concept = '' }) => isIn(concept, 'any route', 'any unit', 'any timing'))
  );
}

const isListItem = (clause: Clause): boolean =>
  clause.joiner === 'or' ||
  ((clause.joiner === 'comma' || clause.joiner === 'and' || clause.joiner === 'colon') &&
    !standsAlone(clause));

/** How surely a negation in the clause before `at` reaches the clause at `at`. */
function inheritance(
  sentence: Clause[],
  at: number,
  onward: Stance | undefined,
): Stance | undefined {
  const [before, clause] = [sentence[at - 1]!, sentence[at]!];
  if (!onward) return undefined;
  if (!things(before.items).length && clause.joiner === 'colon') return onward;
  if (!isListItem(clause)) return undefined;
  if (onward === 'mentioned')
    return clause.joiner === 'comma' || clause.joiner === 'colon' ? undefined : onward;
  if (onward === 'unclear') return onward;
  const rest = sentence.slice(at);
  const last = rest.findIndex(({ joiner }) => joiner === 'and' || joiner === 'or');
  const list = rest.slice(0, last + 1);
  if (last < 0 || !list.every(isListItem)) return 'unclear';
  const allDrugs = [before, ...list].every(({ items }) => items.some(isDrug));
  return list.at(-1)!.joiner === 'or' || allDrugs ? 'withheld' : 'unclear';
}

/** "Ramipril and ibuprofen should be stopped", "Ibuprofen: stop" */
function spreadBack(sentence: Clause[], from: number, stance: Stance, stances: Stances): void {
  for (let at = from; at > 0 && sentence[at]!.joiner !== 'then'; at--) {
    const before = sentence[at - 1]!;
    if (standsAlone(before) || sentence[at]!.joiner === 'but') return;
    const firm = at === from && sentence[at]!.joiner !== 'comma';
    for (const item of things(before.items)) stances.set(item, firm ? stance : 'unclear');
  }
}

/** The stance that a sentence takes on each thing in it. */
export function readStances(sentence: Clause[]): Stances {
  const stances: Stances = new Map();
  let onward: Stance | undefined;
  sentence.forEach((clause, at) => {
    const reach = readClause(
      clause.items,
      at ? inheritance(sentence, at, onward) : undefined,
      stances,
    );
    onward = reach.onward;
    if (reach.backward && clause.joiner !== 'comma' && clause.joiner !== 'colon') {
      spreadBack(sentence, at, reach.backward, stances);
    }
    const end = clause.items.findIndex(endsScope);
    const head = end < 0 ? clause.items : clause.items.slice(0, end);
    const isBareCue =
      head.some(isCue) &&
      !things(head).length &&
      onward !== undefined &&
      !cancelledBy(head, head.findIndex(isCue));
    const isAside = clause.joiner === 'colon' || clause.joiner === 'comma';
    const hasOwnObject = end >= 0 && head.at(-1)?.role === 'not' && clause.joiner === 'comma';
    if (at > 0 && isBareCue && isAside && !hasOwnObject && sentence[at + 1]?.joiner !== 'colon') {
      for (const item of things(sentence[at - 1]!.items)) stances.set(item, 'withheld');
      onward = undefined;
    }
  });
  return stances;
}
