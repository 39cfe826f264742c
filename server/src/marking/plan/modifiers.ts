import type { Item } from './items.ts';
import { isIn, isKindOf, isModifier, isTreatment } from './lexicon.ts';
import type { Term } from './reading.ts';
import { isA } from './scope.ts';

const isTreatmentItem = ({ concept = '' }: Item): boolean => isTreatment(concept);

/** The "course of" in "a short course of steroids" does not come between the two. */
const isPassedOver = (item: Item): boolean =>
  item.concept
    ? isModifier(item.concept) || isA(item, 'any form', 'any vague word')
    : item.role === 'filler' || item.word === 'course';

/** The thing that a route, dose or timing is said of, where the clause shows it. */
function ownerOf(modifier: Item, items: Item[]): Item | undefined {
  const at = items.indexOf(modifier);
  const next = items.slice(at + 1).find((item) => !isPassedOver(item));
  const previous = items.slice(0, at).findLast((item) => !isPassedOver(item));
  // Whatever follows "with" is a phrase of its own, even with no thing in it that we know.
  if (previous?.word === 'with') return next?.concept ? next : modifier;
  if (next && isTreatmentItem(next)) return next;
  return items.slice(0, at).findLast(isTreatmentItem);
}

/**
 * Whether a modifier is said of another thing than the treatments among `terms`, as "long-term"
 * is in "steroids with long-term infliximab".
 */
export function belongsElsewhere(
  { item, clause }: Pick<Term, 'item' | 'clause'>,
  terms: Term[],
): boolean {
  const owner = ownerOf(item, clause.items)?.concept;
  const isOwner = ({ concept }: Term): boolean =>
    !isModifier(concept) && (isKindOf(concept, owner!) || isKindOf(owner!, concept));
  return owner !== undefined && terms.some((t) => isTreatment(t.concept)) && !terms.some(isOwner);
}

export const routesIn = (terms: Term[]): Term[] =>
  terms.filter(({ concept }) => isIn(concept, 'any route'));

export const drugsIn = (terms: Term[]): Term[] =>
  terms.filter(({ concept }) => isIn(concept, 'any drug'));
