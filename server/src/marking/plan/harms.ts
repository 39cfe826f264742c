import type { Clause } from './clauses.ts';
import type { Item } from './items.ts';
import { conceptOf, isIn, isKindOf, isModifier, isTreatment } from './lexicon.ts';
import { findMatches, type Match, type Meets } from './matches.ts';
import { belongsElsewhere } from './modifiers.ts';
import type { Sentence, Term } from './reading.ts';
import type { Criterion } from './rubric.ts';
import { isA, isCue, isVerb } from './scope.ts';

/** A harm must be plainly meant, and meant now. */
const meetsHarm: Meets = (said, wanted) =>
  isKindOf(said.concept, wanted.concept) &&
  (!said.tentative || wanted.tentative) &&
  (said.stance === wanted.stance || (wanted.stance === 'mentioned' && said.stance === 'given'));

const isTreatmentItem = ({ concept = '' }: Item): boolean => isTreatment(concept);

const hasDose = ({ items }: Clause): boolean =>
  items.some(({ concept = '' }) => isModifier(concept));

/** Verbs that bring about what follows them. */
const ORDERING = ['admit', 'refer', 'discharge', 'advise', 'increase'];

const isOrdering = ({ role, concept, word }: Item): boolean =>
  role === 'do' ||
  (ORDERING.some((verb) => conceptOf(verb) === concept) &&
    !/^(discuss|explain|warn|t[ae]l)/.test(word));

/** "Stop aspirin 75 mg and ibuprofen 400 mg": a list that may still be under its first verb. */
function continuesDoubt({ sentence: { clauses }, terms }: Match): boolean {
  const own = terms[0]!.clause;
  const governing = clauses
    .slice(0, clauses.indexOf(own) + 1)
    .flatMap(({ items }) => items)
    .filter(({ start }) => start <= terms[0]!.item.start)
    .findLast((item) => isVerb(item) || isCue(item));
  if (!governing || own.items.includes(governing)) return false;
  return (
    isCue(governing) || [conceptOf('review'), conceptOf('remove')].includes(governing.concept!)
  );
}

/**
 * There are endless ways to speak of a thing without ordering it ("too unwell to go home", "an
 * NSAID ulcer"), so only the few ways of ordering it count.
 */
function isPlainOrder(match: Match): boolean {
  const { clause } = match.terms[0]!;
  const places = match.terms.map(({ item }) => clause.items.indexOf(item)).filter((at) => at >= 0);
  const before = clause.items.slice(0, Math.min(...places));
  const next = clause.items[Math.max(...places) + 1];
  const lead = before.findLast(
    (item) => item.role === 'do' || (item.concept && !isModifier(item.concept)),
  );
  const isOrdered = lead !== undefined && isOrdering(lead);
  // "Treat the STEMI with alteplase"
  const isMeans = before.at(-1)?.word === 'with' && before.some(isOrdering);
  const opensClause = !lead && !before.some(({ word }) => word === 'on');
  const followsWell =
    isOrdered || isMeans || opensClause || (lead !== undefined && isTreatmentItem(lead));
  const endsWell =
    !next?.concept ||
    isOrdered ||
    hasDose(clause) ||
    isTreatmentItem(next) ||
    isA(next, 'any form', 'any routine care');
  return followsWell && endsWell && !continuesDoubt(match);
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

/** A drug that the plan stops elsewhere, or that the patient is on, needs a verb or a dose. */
function isBareMention({ wording, terms }: Match, sentences: Sentence[]): boolean {
  const isOrdered = terms.some(({ clause }) =>
    clause.items.some(({ role, concept = '' }) => role === 'do' || isModifier(concept)),
  );
  const isStoppedElsewhere = ({ concept, stance }: Term): boolean =>
    stance === 'given' &&
    sentences.some((each) =>
      each.terms.some(
        (t) => t.stance === 'withheld' && isKindOf(concept, t.concept) && isTreatment(t.concept),
      ),
    );
  return !isOrdered && (/^continu/i.test(wording.text) || terms.some(isStoppedElsewhere));
}

const borrowsModifier = ({ terms }: Match): boolean =>
  terms.some((term) => isModifier(term.concept) && belongsElsewhere(term, terms));

const OTHER_PEOPLE = /^(partners?|contacts?|household|family|relatives|carers?|staff)$/;

/** "PrEP for partners" is not given to the patient. */
function isForSomeoneElse({ terms }: Match): boolean {
  const { items } = terms[0]!.clause;
  const own = terms.map(({ item }) => item);
  const isRecipient = (item: Item, at: number): boolean => {
    const lead = items.slice(0, at).findLast(({ role }) => role && role !== 'filler');
    return OTHER_PEOPLE.test(item.word) && /^(for|to|offer|give)$/.test(lead?.word ?? '');
  };
  // "Discharge to his family" is still about him.
  return (
    !own.some(isVerb) && items.some((item, at) => !own.includes(item) && isRecipient(item, at))
  );
}

function isAccompanied({ wording: { unless = [] } }: Match, sentences: Sentence[]): boolean {
  return sentences
    .flatMap(({ terms }) => terms)
    .some(
      ({ concept, stance }) =>
        stance !== 'withheld' && unless.some((wanted) => isKindOf(concept, wanted)),
    );
}

export function findHarms(harms: Criterion[], sentences: Sentence[], actions: Match[]): Match[] {
  const isOneClause = ({ wording, terms }: Match): boolean =>
    new Set(terms.map(({ clause }) => clause)).size <=
    new Set(wording.required.map(({ clause }) => clause)).size;
  return findMatches(
    harms,
    sentences,
    meetsHarm,
    (match) =>
      isOneClause(match) &&
      isPlainOrder(match) &&
      !borrowsModifier(match) &&
      !isForSomeoneElse(match) &&
      !isAccompanied(match, sentences) &&
      !isBareMention(match, sentences) &&
      !isPartOfAction(match, actions) &&
      !followsAction(match, actions),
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
