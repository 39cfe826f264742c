import type { Item } from './items.ts';
import type { PlanJudgement } from './judgement.ts';
import { classesOf, conceptOf, isIn, isKindOf, isModifier, isTreatment } from './lexicon.ts';
import type { Match } from './matches.ts';
import type { Sentence, Term } from './reading.ts';
import type { Rubric } from './rubric.ts';
import { isA } from './scope.ts';
import { keyOf, tokenise } from './tokens.ts';

const BARE_RUN = { actions: 4, grammarShare: 0.2 };
/** Shares of the wordings' vocabulary that the plan uses, and of the plan that is that vocabulary. */
const RECITAL = { fewestWords: 15, nearlyAll: 0.9, most: 0.7, littleElse: 0.7 };
const UNRELATED_TREATMENTS = 5;

/** "Antibiotics if needed" and "consider surgery" would suit anyone. */
const HEDGED_BETS = ['antibiotic', 'surgery', 'steroid'];

/** Whether a term says more than "admit, monitor, give fluids and ask a senior". */
export function isParticular({ concept, stance, tentative }: Term): boolean {
  if (isModifier(concept)) return false;
  if (tentative && HEDGED_BETS.map(conceptOf).includes(concept)) return false;
  if (!isIn(concept, 'any routine care', 'any vague word')) return true;
  // Pain relief is routine, but to choose ibuprofen, or to withhold fluids, is a decision.
  const isChosen = classesOf(concept).some((parent) => isIn(parent, 'any routine care'));
  return isIn(concept, 'any drug') && (isChosen || stance === 'withheld');
}

const isDose = (item: Item | undefined): boolean =>
  isA(item, 'any unit') && !isA(item, 'any period', 'any hours');

/** The "stop" of "stop NSAIDs" is part of a keyword. */
const isGrammar = (item: Item): boolean =>
  item.role ? item.role !== 'stop' && item.role !== 'free' : isDose(item);

/** Many actions in one breath, with no punctuation and next to no verbs or doses. */
function hasBareRun(sentences: Sentence[], actions: Match[]): boolean {
  return sentences
    .flatMap(({ clauses }) => clauses)
    .some((clause) => {
      const met = actions.filter(({ terms }) => terms[0]!.clause === clause).map(({ id }) => id);
      const grammar = clause.items.filter(
        (item, at, all) => isGrammar(item) || isDose(all[at + 1]),
      );
      return (
        new Set(met).size >= BARE_RUN.actions &&
        grammar.length < BARE_RUN.grammarShare * clause.items.length
      );
    });
}

const vocabularyOf = (text: string): Set<string> =>
  new Set(tokenise(text).flatMap(({ word }) => (/\p{L}/u.test(word) ? keyOf(word) : [])));

/** Nobody who means a plan says each step in every way there is. */
function recitesWordings({ actions }: Rubric, plan: string): boolean {
  const texts = actions.flatMap(({ label, wordings }) =>
    wordings.map(({ text }) => text).filter((text) => text !== label),
  );
  const [ours, theirs] = [vocabularyOf(texts.join(' ')), vocabularyOf(plan)];
  const shared = [...ours].filter((key) => theirs.has(key)).length;
  if (ours.size < RECITAL.fewestWords) return false;
  return (
    shared >= RECITAL.nearlyAll * ours.size ||
    (shared >= RECITAL.most * ours.size && shared >= RECITAL.littleElse * theirs.size)
  );
}

/** Treatments and referrals for many other illnesses, in the hope that one will fit. */
function scattersTreatments(rubric: Rubric, sentences: Sentence[], actions: Match[]): boolean {
  const isBet = (concept: string): boolean =>
    isTreatment(concept) || isIn(concept, 'any specialty');
  const classOf = (concept: string): string => classesOf(concept)[0] ?? concept;
  const wanted = [...rubric.concepts].filter(isBet);
  const isRelated = (concept: string): boolean =>
    wanted.some((each) => isKindOf(concept, classOf(each)) || isKindOf(each, concept));
  const unrelated = sentences
    .flatMap(({ terms }) => terms)
    .filter(({ stance, tentative }) => (stance === 'given' || stance === 'unclear') && !tentative)
    .map(({ concept }) => concept)
    .filter((each) => isBet(each) && !isIn(each, 'any routine care') && !isRelated(each));
  const count = new Set(unrelated.map(classOf)).size;
  return count >= UNRELATED_TREATMENTS && count > new Set(actions.map(({ id }) => id)).size;
}

export function isHeap(
  rubric: Rubric,
  plan: string,
  sentences: Sentence[],
  actions: Match[],
): boolean {
  return (
    hasBareRun(sentences, actions) ||
    recitesWordings(rubric, plan) ||
    scattersTreatments(rubric, sentences, actions)
  );
}

/** `credited` holds the terms that earned the plan its actions. */
export function flawOf(heap: boolean, credited: Term[]): Pick<PlanJudgement, 'flaw'> {
  if (heap) return { flaw: 'heap' };
  return credited.length && !credited.some(isParticular) ? { flaw: 'generic' } : {};
}
