import type { Management } from '../../cases/schema.ts';
import { CORE_WEIGHT } from '../scores.ts';
import { itemsOfRubric } from './items.ts';
import { conceptOf, isIn, isModifier, isNumber } from './lexicon.ts';
import { isImplied, readSentences, type Term } from './reading.ts';
import { tokenise } from './tokens.ts';

/** One way of saying an action, as the terms that a plan must hold. */
export interface Wording {
  text: string;
  required: Term[];
  /** A plan may leave these out, but not say otherwise: the "IV" of "IV antibiotics". */
  optional: Term[];
}

export interface Criterion {
  id: string;
  label: string;
  isCore: boolean;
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

function isOptional(term: Term, terms: Term[]): boolean {
  const { concept, item, clause } = term;
  const before = clause.items.slice(0, clause.items.indexOf(item));
  if (before.some(({ role }) => role === 'condition')) return true;
  if (isNumber(concept)) {
    // The numbers of "88-92%" are the point of it, and those of "for 5 days" are not.
    const counted = terms.slice(terms.indexOf(term)).find((each) => !isNumber(each.concept));
    return isIn(counted?.concept ?? '', 'any unit');
  }
  // "Lipids" will do for "check lipids", but "aspirin" not for "review aspirin".
  const checksDrug =
    isIn(concept, 'any check') && terms.some((each) => isIn(each.concept, 'any drug'));
  return isModifier(concept) || (isIn(concept, 'any vague word') && !checksDrug);
}

function actionWordings(text: string): Wording[] {
  const all = termsOf(text);
  const terms = all.filter((term) => !isImplied(term));
  const needed = terms.filter((term) => !isOptional(term, terms));
  const required = needed.length ? needed : terms;
  const wording = { text, required, optional: terms.filter((term) => !required.includes(term)) };
  // Giving a thing up does what cutting it down would.
  const [verb, ...rest] = required;
  const givenUp =
    verb?.concept === conceptOf('reduce') && verb.item.word !== 'reduction' && rest.length > 0
      ? [{ ...wording, required: rest.map((term) => ({ ...term, stance: 'withheld' as const })) }]
      : [];
  const implied = all.filter(isImplied).map((term) => ({ text, required: [term], optional: [] }));
  return [wording, ...givenUp, ...implied];
}

/** Nobody is accused of a harm on part of its wording. */
const harmWordings = (text: string): Wording[] => [
  { text, required: termsOf(text).filter((term) => !isImplied(term)), optional: [] },
];

function criteria(
  entries: Record<string, { label: string; weight?: number; wordings: string[] }>,
  read: (text: string) => Wording[],
): Criterion[] {
  return Object.entries(entries).map(([id, { label, weight, wordings }]) => ({
    id,
    label,
    isCore: weight === CORE_WEIGHT,
    wordings: [...wordings, label].flatMap(read).filter(({ required }) => required.length),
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
    actions: criteria(actions, actionWordings),
    harms: criteria(harmful, harmWordings),
    words: new Set(texts.flatMap(tokenise).map(({ word }) => word)),
    concepts: new Set(wanted.flatMap(termsOf).map(({ concept }) => concept)),
  };
  rubrics.set(management, rubric);
  return rubric;
}
