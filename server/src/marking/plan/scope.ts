import type { Item } from './items.ts';
import { isIn, isModifier, isNumber, isTreatment, type Group } from './lexicon.ts';

/**
 * What a plan says of a thing.
 * - `unclear`: a negation may or may not reach it, as in "stop NSAIDs, PPI"
 * - `mentioned`: it is only spoken of, as in "caused by ibuprofen" or "check potassium"
 */
export type Stance = 'given' | 'withheld' | 'unclear' | 'mentioned';

export type Stances = Map<Item, Stance>;

export const isA = (item: Item | undefined, ...groups: Group[]): boolean =>
  isIn(item?.concept ?? '', ...groups);

export const things = (items: Item[]): Item[] =>
  items.filter(({ concept }) => concept && !isModifier(concept));

export const isVerb = (item: Item): boolean => item.role === 'do' || isA(item, 'any verb');

export const isCue = ({ role }: Item): boolean =>
  role === 'stop' || role === 'not' || role === 'ruledOut';

const startsAside = (item: Item): boolean =>
  item.role === 'reason' || item.role === 'condition' || isA(item, 'any order');

const isPreposition = ({ role }: Item): boolean => role === 'link' || role === 'about';

/** The items before any preposition, reason or condition. */
export function headOf(items: Item[]): Item[] {
  const end = items.findIndex((item) => isPreposition(item) || startsAside(item));
  return end < 0 ? items : items.slice(0, end);
}

/** "Ibuprofen should be stopped" and "antibiotics not needed" speak of what came before. */
function looksBack(items: Item[], at: number): boolean {
  const cue = items[at]!;
  const subject = items.slice(0, at).findLast(({ concept }) => concept && !isNumber(concept));
  const rest = items.slice(at + 1);
  const isPassive = /(ed|held)$/.test(cue.word);
  // "He should avoid" and "he must stop" have a subject of their own.
  const hasOwnSubject = items
    .slice(Math.max(at - 2, 0), at)
    .some(({ word }) => /^(he|she|they|i|we)$/.test(word));
  if (!subject || hasOwnSubject) return false;
  if (cue.role === 'ruledOut' || isPassive) return true;
  const hasObject = things(headOf(rest)).length > 0;
  if (!isTreatment(things(items.slice(0, at)).at(-1)?.concept ?? ''))
    return !hasObject && !things(rest).length;
  const verb = items.slice(0, at).findLast(({ role }) => role !== 'filler');
  return verb?.role === 'be' || verb?.word === 'do' || /^(do|wo).*nt$/.test(cue.word) || !hasObject;
}

/** The word that the cue at `at` undoes: "do not stop" and "avoid delaying" call for the thing. */
export function cancelledBy(items: Item[], at: number): Item | undefined {
  const cue = items[at]!;
  const next = items
    .slice(at + 1)
    .find((item) => things([item]).length || isCue(item) || item.role === 'reason');
  if (!next || cue.role === 'ruledOut') return undefined;
  if (isA(next, 'any wait')) return next;
  if (next.role !== 'stop' && next.role !== 'ruledOut') return undefined;
  return cue.role === 'not' || next.word.endsWith('ing') ? next : undefined;
}

/** "Vitamin K for warfarin" only speaks of warfarin, but "admit for heparin" gives it. */
function afterPreposition(item: Item, previous: Item | undefined): Stance | undefined {
  if (item.role !== 'about' || !previous?.concept) return undefined;
  // "Warn about NSAIDs" and "assess for anticoagulation" could go either way.
  if (isA(previous, 'any telling', 'any check')) return 'unclear';
  const mentions = item.word === 'for' ? isTreatment(previous.concept) : !isVerb(previous);
  return mentions ? 'mentioned' : undefined;
}

/** The stance that a concept gives to what follows it, if any. */
function governs(item: Item, rest: Item[]): Stance | undefined {
  if (isA(item, 'any check', 'any caution', 'any order')) return 'mentioned';
  if (isA(item, 'any taper')) return 'unclear';
  const swaps = isA(item, 'any swap') && rest.some(({ word }) => /^(to|with|for)$/.test(word));
  return swaps ? 'unclear' : undefined;
}

/** "Potassium monitoring" and "fluid restriction" give neither. */
function describesLast(item: Item, before: Item | undefined, rest: Item[]): boolean {
  if (item.role === 'describes') return true;
  const isNoun =
    isA(item, 'any check', 'any caution') && /(ion|al|review|monitoring|testing)$/.test(item.word);
  return isNoun && Boolean(before?.concept) && !things(headOf(rest)).length;
}

/** In dictated text with no stops, a negation must not reach back through the whole plan. */
const LONGEST_SUBJECT = 8;

/** Nor forward into what is plainly the next order: "IV clindamycin", "omeprazole 20 mg". */
function startsOrder(item: Item, [next]: Item[]): boolean {
  return isA(item, 'any route')
    ? isA(next, 'any drug')
    : isA(item, 'any drug') && isNumber(next?.concept ?? '');
}

export interface Reach {
  /** What the clause passes on to a list that continues it. */
  onward: Stance | undefined;
  /** What it says of a list that led up to it. */
  backward: Stance | undefined;
}

/** Records the stance on each thing in one clause, starting from what it inherits. */
export function readScopes(items: Item[], inherited: Stance | undefined, stances: Stances): Reach {
  let scope = inherited;
  let taken: Item[] = [];
  let backward: Stance | undefined;
  let cancelled: Item | undefined;
  const open = (stance: Stance | undefined): void => {
    [scope, taken] = [stance, []];
  };
  const reachBack = (before: Item[], stance: Stance, count = Infinity): void => {
    const phrase = before.slice(before.findLastIndex(startsAside) + 1).slice(-LONGEST_SUBJECT);
    for (const item of count === Infinity ? phrase : things(phrase).slice(-count)) {
      if (stances.get(item) !== 'withheld') stances.set(item, stance);
    }
    const reachesStart = phrase.length === before.length && things(phrase).length <= count;
    if (reachesStart && !before.some(isVerb)) backward = stance;
  };

  items.forEach((item, at) => {
    const { role, concept } = item;
    const [before, rest] = [items.slice(0, at), items.slice(at + 1)];
    const previous = before.findLast((each) => each.role !== 'filler');
    const topic = afterPreposition(item, previous);
    // A verb is not yet the object of a negation: "no need to refer to surgery".
    const hasObject = taken.some((each) => !isVerb(each));
    if (item === cancelled) stances.set(item, 'withheld');
    else if (isCue(item)) {
      cancelled = cancelledBy(items, at);
      const inCondition = before.some((each) => each.role === 'condition');
      if (cancelled) open(undefined);
      else if (inCondition && role !== 'stop') open('unclear');
      else if (looksBack(items, at)) reachBack(before, 'withheld');
      else open('withheld');
    } else if (role === 'free' && before.at(-1)?.concept) reachBack(before, 'withheld', 1);
    else if (describesLast(item, before.at(-1), rest)) reachBack(before, 'mentioned', 1);
    else if (role === 'reason') open(scope === 'withheld' && !taken.length ? scope : 'mentioned');
    else if (role === 'condition') open(undefined);
    else if (topic && (hasObject || scope !== 'withheld')) open(topic);
    else if (hasObject && isPreposition(item)) open(scope === 'withheld' ? 'unclear' : scope);
    else if (hasObject && (isVerb(item) || startsAside(item))) open(undefined);
    else if (hasObject && scope && startsOrder(item, rest)) open('unclear');
    if (!concept || item === cancelled) return;

    // "Stop NSAIDs PPI" has lost its comma.
    const lostComma = scope === 'withheld' && taken.some((each) => isA(each, 'any drug'));
    const stance = lostComma ? 'unclear' : (scope ?? 'given');
    stances.set(item, previous?.role === 'non' ? 'withheld' : stance);
    if (!isModifier(concept)) taken.push(item);
    const governed = scope === 'withheld' ? undefined : governs(item, rest);
    if (governed) open(governed);
  });
  return { onward: scope, backward };
}
