import type { Management } from '../../cases/schema.ts';
import { CORE_WEIGHT } from '../scores.ts';
import { itemsOfRubric } from './items.ts';
import { conceptOf, isIn, isModifier, isNumber, isTreatment } from './lexicon.ts';
import { drugsIn, routesIn } from './modifiers.ts';
import { isImplied, readSentences, type Term } from './reading.ts';
import type { Stance } from './scope.ts';
import { tokenise } from './tokens.ts';

/** One way of saying an action, as the terms that a plan must hold. */
export interface Wording {
  text: string;
  required: Term[];
  /** A plan may leave these out, but not say otherwise: the "IV" of "IV antibiotics". */
  optional: Term[];
  /** The action's label says "later", so that to do it now is to do something else. */
  isDeferred?: boolean;
  /** The harm lies in giving this alone, so it is done only by a plan with none of these. */
  unless?: string[];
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
  const isAboutDrug =
    isIn(concept, 'any check', 'any telling') &&
    terms.some((each) => isIn(each.concept, 'any drug'));
  return isModifier(concept) || (isIn(concept, 'any vague word') && !isAboutDrug);
}

/** In a wording, `unclear` takes any stance: "driving advice" is met by "no driving". */
function wantedStance(term: Term, terms: Term[]): Stance {
  const others = terms.filter((each) => each !== term);
  const isTopic = others.some(
    ({ concept, item }) =>
      isIn(concept, 'any telling') && (item.start > term.item.start || term.stance === 'unclear'),
  );
  if (term.stance === 'withheld') return term.stance;
  if (isTopic) return 'unclear';
  // "Stop and reverse the warfarin" does "reverse warfarin".
  if (
    term.stance === 'mentioned' &&
    isIn(term.concept, 'any drug') &&
    others.some(({ concept }) => isIn(concept, 'any check', 'any caution'))
  )
    return 'unclear';
  if (term.stance !== 'unclear') return term.stance;
  return others.some(({ stance }) => stance === 'withheld') ? 'unclear' : 'mentioned';
}

const withheld = (terms: Term[]): Term[] => terms.map((term) => ({ ...term, stance: 'withheld' }));

function actionWordings(text: string): Wording[] {
  const all = termsOf(text);
  const said = all.filter((term) => !isImplied(term));
  const terms = said.map((term) => ({ ...term, stance: wantedStance(term, said) }));
  const needed = terms.filter((term) => !isOptional(term, terms));
  const required = needed.length ? needed : terms;
  const wording = { text, required, optional: terms.filter((term) => !required.includes(term)) };
  // Giving a thing up does what cutting it down would. To reduce a hernia is another matter.
  const rest = required.filter(({ concept }) => concept !== conceptOf('reduce'));
  const cutsDown =
    rest.length > 0 &&
    rest.length < required.length &&
    required[0]!.item.word !== 'reduction' &&
    !rest.some(({ concept }) => isIn(concept, 'any procedure'));
  const implied = all
    .filter((term) => isImplied(term) && isIn(term.concept, 'any routine care'))
    .map((term) => ({ text, required: [term], optional: [] }));
  return [wording, ...(cutsDown ? [{ ...wording, required: withheld(rest) }] : []), ...implied];
}

/** Beside "stop indapamide", "switch indapamide" asks for the same, and not for the drug. */
function alignStances(wordings: Wording[]): Wording[] {
  const stopped = wordings
    .flatMap(({ required }) => required)
    .filter(({ stance, concept }) => stance === 'withheld' && isIn(concept, 'any drug'));
  const isStopped = (term: Term) => stopped.some(({ concept }) => concept === term.concept);
  const isSwap = ({ concept }: Term) => isIn(concept, 'any swap');
  return wordings.flatMap((wording): Wording | Wording[] => {
    const { text, required, optional } = wording;
    return optional.some(isSwap) && required.every(isStopped)
      ? [
          { text, required: withheld(required), optional: [] },
          { text, required: [...optional.filter(isSwap), ...required], optional: [] },
        ]
      : wording;
  });
}

/** A label that gives a drug by a route allows that route, and those of its wordings, alone. */
function bindRoutes(label: string, wordings: Wording[]): Wording[] {
  const ofLabel = termsOf(label);
  if (!routesIn(ofLabel).length || drugsIn(ofLabel).length > 1) return wordings;
  const routes = wordings.flatMap(({ required, optional }) => routesIn([...required, ...optional]));
  return wordings.map((wording) => {
    const { required, optional } = wording;
    const isDrugOrDose =
      drugsIn(required).length > 0 || required.every(({ concept }) => isNumber(concept));
    return isDrugOrDose && !routesIn([...required, ...optional]).length
      ? { ...wording, optional: [...optional, ...routes] }
      : wording;
  });
}

function actionOf([id, { label, weight, wordings }]: [
  string,
  Management['actions'][string],
]): Criterion {
  const read = [...wordings, label]
    .flatMap(actionWordings)
    .filter(({ required }) => required.length);
  const isDeferred = /\blater\b/i.test(label);
  const bound = bindRoutes(label, alignStances(read)).map((each) => ({ ...each, isDeferred }));
  return { id, label, isCore: weight === CORE_WEIGHT, wordings: bound };
}

/** Nobody is accused of a harm on part of its wording. */
function harmWording(text: string): Wording {
  return { text, required: termsOf(text).filter((term) => !isImplied(term)), optional: [] };
}

/** "Beta blocker alone" needs no "alone" in a plan that lacks the drugs that matter most. */
function withAloneImplied(wording: Wording, actions: Criterion[]): Wording[] {
  const required = wording.required.filter(({ concept }) => concept !== conceptOf('alone'));
  if (required.length === wording.required.length || !drugsIn(required).length) return [wording];
  const core = actions
    .filter(({ isCore }) => isCore)
    .flatMap(({ wordings }) => wordings.flatMap((each) => each.required));
  const wanted = drugsIn(core).length ? drugsIn(core) : core;
  return [wording, { ...wording, required, unless: wanted.map(({ concept }) => concept) }];
}

function harmOf(
  [id, { label, wordings }]: [string, Management['harmful'][string]],
  actions: Criterion[],
): Criterion {
  // "Giving an NSAID" can serve as a wording. "Treating it as a stroke" would catch any "stroke".
  const namesTreatment = termsOf(label).some(({ concept }) => isTreatment(concept));
  const read = [...wordings, ...(namesTreatment ? [label] : [])]
    .map(harmWording)
    .flatMap((wording) => withAloneImplied(wording, actions));
  return { id, label, isCore: false, wordings: read.filter(({ required }) => required.length) };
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
  const criteria = Object.entries(actions).map(actionOf);
  const rubric = {
    actions: criteria,
    harms: Object.entries(harmful).map((harm) => harmOf(harm, criteria)),
    words: new Set(texts.flatMap(tokenise).map(({ word }) => word)),
    concepts: new Set(wanted.flatMap(termsOf).map(({ concept }) => concept)),
  };
  rubrics.set(management, rubric);
  return rubric;
}
