import { classesOf, isIn, isKindOf, isModifier, isTreatment } from './lexicon.ts';
import type { Sentence, Term } from './reading.ts';
import type { Criterion, Wording } from './rubric.ts';

/** Where a plan says one wording of an action or a harm. */
export interface Match {
  id: string;
  isCore: boolean;
  wording: Wording;
  sentence: Sentence;
  terms: Term[];
}

type Meets = (said: Term, wanted: Term) => boolean;

/** How many other terms may stand among those of a wording. */
const MAX_GAP = 4;

/** Doubt is settled in the learner's favour: an unclear term meets an action either way. */
const meetsAction: Meets = (said, wanted) => {
  if (wanted.stance === 'withheld') {
    // Stopping NSAIDs stops the ibuprofen.
    const covers =
      isKindOf(said.concept, wanted.concept) || classesOf(wanted.concept).includes(said.concept);
    return covers && (said.stance === 'withheld' || said.stance === 'unclear');
  }
  if (!isKindOf(said.concept, wanted.concept)) return false;
  if (wanted.stance !== 'given')
    return (
      said.stance !== 'withheld' ||
      (wanted.stance === 'unclear' && wanted.clause.joiner !== undefined)
    );
  return said.stance === 'mentioned' ? !isIn(said.concept, 'any drug') : said.stance !== 'withheld';
};

/** A harm must be plainly meant, and meant now. */
const meetsHarm: Meets = (said, wanted) =>
  isKindOf(said.concept, wanted.concept) &&
  (!said.tentative || wanted.tentative) &&
  (said.stance === wanted.stance || (wanted.stance === 'mentioned' && said.stance === 'given'));

/** Every way of meeting each of `wanted` with a nearby term of its own. */
function* placings(sentence: Sentence, wanted: Term[], meets: Meets): Generator<Term[]> {
  const reach = wanted.length + MAX_GAP;
  function* extend(places: number[]): Generator<Term[]> {
    const next = wanted[places.length];
    if (!next) return yield places.map((at) => sentence.terms[at]!);
    const from = places.length ? Math.max(0, Math.max(...places) - reach + 1) : 0;
    const to = Math.min(sentence.terms.length, Math.min(...places) + reach);
    for (let at = from; at < to; at++) {
      if (!places.includes(at) && meets(sentence.terms[at]!, next)) yield* extend([...places, at]);
    }
  }
  yield* extend([]);
}

/** "Thiamine before glucose" is not "glucose before thiamine". */
function keepsOrder(terms: Term[]): boolean {
  const pivot = terms.findIndex(({ concept }) => isIn(concept, 'any order'));
  const start = terms[pivot]?.item.start ?? 0;
  return pivot < 0 || terms.every(({ item }, at) => at < pivot === item.start < start);
}

/** "Oral antibiotics" are not "IV antibiotics", nor a routine referral an urgent one. */
export function contradicts(wanted: Term[], said: Term[]): boolean {
  const agree = (a: Term, b: Term): boolean =>
    isKindOf(a.concept, b.concept) || isKindOf(b.concept, a.concept);
  return (['any route', 'any timing'] as const).some((group) => {
    const [ours, theirs] = [wanted, said].map((some) =>
      some.filter((t) => isIn(t.concept, group)),
    ) as [Term[], Term[]];
    return (
      ours.length > 0 && theirs.length > 0 && !ours.some((a) => theirs.some((b) => agree(a, b)))
    );
  });
}

function inSameClauses({ sentence, terms }: Match): Term[] {
  return sentence.terms.filter(({ clause }) => terms.some((term) => term.clause === clause));
}

/** Items of a list do not combine, though a verb or a heading reaches along it. */
function hangsTogether({ sentence: { clauses }, terms }: Match): boolean {
  const [first, ...rest] = terms.toSorted((a, b) => a.item.start - b.item.start);
  const crossed = clauses.slice(
    clauses.indexOf(first!.clause) + 1,
    clauses.indexOf((rest.at(-1) ?? first!).clause) + 1,
  );
  const commas = crossed.filter(({ joiner }) => joiner === 'comma');
  return commas.length <= 1 || isIn(first!.concept, 'any verb');
}

function find(
  criteria: Criterion[],
  sentences: Sentence[],
  meets: Meets,
  holds: (match: Match) => boolean,
): Match[] {
  const matches: Match[] = [];
  for (const { id, isCore, wordings } of criteria) {
    for (const sentence of sentences) {
      for (const wording of wordings) {
        for (const terms of placings(sentence, wording.required, meets)) {
          const match = { id, isCore, wording, sentence, terms };
          if (!keepsOrder(terms) || !holds(match)) continue;
          matches.push(match);
          break;
        }
      }
    }
  }
  return matches;
}

export function findActions(actions: Criterion[], sentences: Sentence[]): Match[] {
  return find(
    actions,
    sentences,
    meetsAction,
    (match) => hangsTogether(match) && !contradicts(match.wording.optional, inSameClauses(match)),
  );
}

/** Words that do a wanted action are not also a harm: "topical steroid" against "steroids". */
function isPartOfAction({ wording, terms }: Match, actions: Match[]): boolean {
  const isAsExact = (action: Match, term: Term, at: number): boolean => {
    const wanted = action.wording.required[action.terms.indexOf(term)];
    return wanted !== undefined && isKindOf(wanted.concept, wording.required[at]!.concept);
  };
  return actions.some(
    (action) =>
      terms.every((term, at) => isAsExact(action, term, at)) ||
      (action.terms.length > terms.length && terms.every((term) => action.terms.includes(term))),
  );
}

/** "Alpha blocker, then beta blocker" puts a step after the one that makes it safe. */
function followsAction({ sentence, terms }: Match, actions: Match[]): boolean {
  const { clauses } = sentence;
  const then = clauses
    .slice(0, clauses.indexOf(terms[0]!.clause) + 1)
    .findLastIndex(({ joiner }) => joiner === 'then');
  const isEarlierTreatment = ({ clause, concept }: Term): boolean =>
    clauses.slice(0, Math.max(then, 0)).includes(clause) &&
    isTreatment(concept) &&
    !isIn(concept, 'any routine care');
  return actions.some(({ isCore, terms }) => isCore && terms.some(isEarlierTreatment));
}

export function findHarms(harms: Criterion[], sentences: Sentence[], actions: Match[]): Match[] {
  const isOneClause = ({ wording, terms }: Match): boolean =>
    new Set(terms.map(({ clause }) => clause)).size <=
    new Set(wording.required.map(({ clause }) => clause)).size;
  return find(
    harms,
    sentences,
    meetsHarm,
    (match) =>
      isOneClause(match) && !isPartOfAction(match, actions) && !followsAction(match, actions),
  );
}

/** "Oral antibiotics at home", where that is a harm, does not also earn "antibiotics". */
export function withoutHarms(actions: Match[], harms: Match[]): Match[] {
  const things = (terms: Term[]) => terms.filter(({ concept }) => !isModifier(concept));
  return actions.filter(
    ({ terms }) =>
      !things(terms).length ||
      !harms.some((harm) => things(terms).every((term) => harm.terms.includes(term))),
  );
}
