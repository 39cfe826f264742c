import type { Clause } from './clauses.ts';
import type { Item } from './items.ts';
import type { PlanJudgement } from './judgement.ts';
import { classesOf, conceptOf, isIn, isKindOf, isModifier, isTreatment } from './lexicon.ts';
import type { Match } from './matches.ts';
import type { Sentence, Term } from './reading.ts';
import type { Criterion, Rubric } from './rubric.ts';
import { isA } from './scope.ts';
import { keyOf, tokenise } from './tokens.ts';

const BARE_RUN = { actions: 4, grammarShare: 0.2, keywordShare: 0.8 };
/** Shares of the wordings' vocabulary that the plan uses, and of the plan that is that vocabulary. */
const RECITAL = { fewestWords: 15, nearlyAll: 0.9, most: 0.7, littleElse: 0.7 };
const UNRELATED_TREATMENTS = 5;
const STOCK_LIST = { fewestSteps: 6, ownShare: 0.5 };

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

/** "Antibiotics" and "stop smoking", but not "amoxicillin" or "no antibiotics". */
function isStock({ concept, stance }: Term): boolean {
  const isMember = classesOf(concept).some((parent) => isIn(parent, 'any stock step'));
  const isChoice = isIn(concept, 'any drug') && (isMember || stance === 'withheld');
  return isIn(concept, 'any stock step') && !isChoice;
}

/** A run through the ward's usual steps, in which the right one is there by chance. */
function isStockList(sentences: Sentence[]): boolean {
  const terms = sentences.flatMap((sentence) => sentence.terms);
  const count = (some: Term[]): number => new Set(some.map(({ concept }) => concept)).size;
  const usual = count(
    terms.filter((term) => isStock(term) || isIn(term.concept, 'any routine care')),
  );
  const own = count(terms.filter((term) => isParticular(term) && !isStock(term)));
  return usual >= STOCK_LIST.fewestSteps && own <= STOCK_LIST.ownShare * usual;
}

const isDose = (item: Item | undefined): boolean =>
  isA(item, 'any unit') && !isA(item, 'any period', 'any hours');

/** The "stop" of "stop NSAIDs" is part of a keyword. */
const isGrammar = (item: Item): boolean =>
  item.role ? item.role !== 'stop' && item.role !== 'free' : isDose(item);

/** The items of a clause that are one of an action's wordings, word for word. */
function keywordsIn(items: Item[], { label, wordings }: Criterion): Item[] {
  return wordings
    .filter(({ text }) => text !== label)
    .flatMap(({ required }) => {
      const keyword = required[0]!.clause.items;
      const start = items.findIndex((_, at) =>
        keyword.every(({ word }, offset) => items[at + offset]?.word === word),
      );
      return start < 0 ? [] : items.slice(start, start + keyword.length);
    });
}

/** The rubric's wordings end to end. Their own verbs and doses do not make them a sentence. */
function isKeywordRun({ items }: Clause, { actions }: Rubric): boolean {
  const keywords = actions.map((each) => keywordsIn(items, each)).filter(({ length }) => length);
  return (
    keywords.length >= BARE_RUN.actions &&
    new Set(keywords.flat()).size >= BARE_RUN.keywordShare * items.length
  );
}

/** Many actions in one breath, with no punctuation and next to no verbs or doses. */
function isBareRun(clause: Clause, actions: Match[]): boolean {
  const met = actions.filter(({ terms }) => terms[0]!.clause === clause).map(({ id }) => id);
  const grammar = clause.items.filter((item, at, all) => isGrammar(item) || isDose(all[at + 1]));
  return (
    new Set(met).size >= BARE_RUN.actions &&
    grammar.length < BARE_RUN.grammarShare * clause.items.length
  );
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
  const clauses = sentences.flatMap((sentence) => sentence.clauses);
  return (
    clauses.some((clause) => isBareRun(clause, actions) || isKeywordRun(clause, rubric)) ||
    recitesWordings(rubric, plan) ||
    scattersTreatments(rubric, sentences, actions)
  );
}

/** `credited` holds the terms that earned the plan its actions. */
export function flawOf(
  { heap, sentences }: { heap: boolean; sentences: Sentence[] },
  credited: Term[],
): Pick<PlanJudgement, 'flaw'> {
  if (heap) return { flaw: 'heap' };
  const particular = credited.filter(isParticular);
  const isGeneric = !particular.length || (particular.every(isStock) && isStockList(sentences));
  return credited.length && isGeneric ? { flaw: 'generic' } : {};
}
