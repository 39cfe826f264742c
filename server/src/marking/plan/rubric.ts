import type { Management } from '../../cases/schema.ts';
import { itemsOfRubric } from './items.ts';
import { isIn, isModifier, isNumber } from './lexicon.ts';
import { readSentences, type Term } from './reading.ts';
import { tokenise } from './tokens.ts';

/** One way of saying an action, as the terms that a plan must hold. */
export interface Wording {
  required: Term[];
  /** A plan may leave these out, but not say otherwise: the "IV" of "IV antibiotics". */
  optional: Term[];
}

export interface Criterion {
  id: string;
  wordings: Wording[];
}

export interface Rubric {
  actions: Criterion[];
  harms: Criterion[];
  /** Every word of the rubric and the model plan. */
  words: ReadonlySet<string>;
  /** Every concept of the actions and the model plan. */
  concepts: ReadonlySet<string>;
}

export const termsOf = (text: string): Term[] =>
  readSentences(itemsOfRubric(text)).flatMap(({ terms }) => terms);

function actionWording(text: string): Wording {
  const terms = termsOf(text);
  const hasDrug = terms.some(({ concept }) => isIn(concept, 'any drug'));
  const followsCondition = ({ item, clause }: Term): boolean =>
    clause.items.slice(0, clause.items.indexOf(item)).some(({ role }) => role === 'condition');
  // The numbers of "88-92%" are the point of it, and those of "for 5 days" are not.
  const isTarget = (at: number): boolean =>
    isNumber(terms[at]!.concept) &&
    !isIn(terms.slice(at).find(({ concept }) => !isNumber(concept))?.concept ?? '', 'any unit');
  const isOptional = (term: Term, at: number): boolean =>
    (isModifier(term.concept) && !isTarget(at)) ||
    followsCondition(term) ||
    // "Lipids" will do for "check lipids", but "aspirin" not for "review aspirin".
    (isIn(term.concept, 'any vague word') && !(hasDrug && isIn(term.concept, 'any check')));
  const required = terms.filter((term, at) => !isOptional(term, at));
  const standsWithout = required.some(
    ({ concept }) =>
      !isIn(concept, 'any vague word') &&
      (!isIn(concept, 'any routine care') || isIn(concept, 'any drug')),
  );
  return standsWithout
    ? { required, optional: terms.filter((term) => !required.includes(term)) }
    : { required: terms, optional: [] };
}

/** Nobody is accused of a harm on part of its wording. */
const harmWording = (text: string): Wording => ({ required: termsOf(text), optional: [] });

function criteria(
  entries: Record<string, { label: string; wordings: string[] }>,
  read: (text: string) => Wording,
): Criterion[] {
  return Object.entries(entries).map(([id, { label, wordings }]) => ({
    id,
    wordings: [...wordings, label].map(read).filter(({ required }) => required.length),
  }));
}

const rubrics = new WeakMap<Management, Rubric>();

export function rubricOf(management: Management): Rubric {
  const known = rubrics.get(management);
  if (known) return known;
  const { actions, harmful, modelPlan } = management;
  const textsOf = (entries: { label: string; wordings: string[] }[]): string[] =>
    entries.flatMap(({ label, wordings }) => [label, ...wordings]);
  const wanted = [modelPlan, ...textsOf(Object.values(actions))];
  const texts = [...wanted, ...textsOf(Object.values(harmful))];
  const rubric = {
    actions: criteria(actions, actionWording),
    harms: criteria(harmful, harmWording),
    words: new Set(texts.flatMap(tokenise).map(({ word }) => word)),
    concepts: new Set(wanted.flatMap(termsOf).map(({ concept }) => concept)),
  };
  rubrics.set(management, rubric);
  return rubric;
}
