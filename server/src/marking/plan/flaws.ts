import type { PlanJudgement } from './judgement.ts';
import { classesOf, isIn, isKindOf, isModifier, isTreatment } from './lexicon.ts';
import type { Match } from './matches.ts';
import type { Sentence, Term } from './reading.ts';
import type { Rubric } from './rubric.ts';

const RUN_WORDS = 12;
const RUN_CRITERIA = 4;
const RUN_GRAMMAR_SHARE = 0.2;
const SYNONYMS_IN_A_HEAP = 3;
const UNRELATED_TREATMENTS = 5;

/** Whether a term says more than "admit, monitor, give fluids and ask a senior". */
export function isParticular({ concept, stance }: Term): boolean {
  const isRoutine = isIn(concept, 'any routine care', 'any vague word', 'any check');
  // Morphine is routine care, but choosing it, or withholding it, is a decision.
  const isChoice =
    isIn(concept, 'any drug') && (stance === 'withheld' || !isRoutineItself(concept));
  return !isModifier(concept) && (!isRoutine || isChoice);
}

const isRoutineItself = (concept: string): boolean =>
  !classesOf(concept).some((parent) => isIn(parent, 'any routine care'));

/** Many of the rubric's words in a row, with no punctuation and next to no grammar. */
function hasBareRun(sentences: Sentence[], matches: Match[]): boolean {
  return sentences
    .flatMap(({ clauses }) => clauses)
    .some((clause) => {
      const met = matches.filter(({ terms }) => terms[0]!.clause === clause).map(({ id }) => id);
      const grammar = clause.items.filter(
        ({ role, concept = '' }) => (role && role !== 'stop') || isIn(concept, 'any unit'),
      );
      return (
        clause.items.length >= RUN_WORDS &&
        new Set(met).size >= RUN_CRITERIA &&
        grammar.length < RUN_GRAMMAR_SHARE * clause.items.length
      );
    });
}

/** Most actions are said three times over, in phrases that hold nothing but a wording. */
function listsSynonyms(rubric: Rubric, sentences: Sentence[]): boolean {
  const terms = sentences.flatMap((sentence) => sentence.terms);
  const saidAsWritten = (wanted: Term[], from: number): boolean =>
    wanted.every(({ item }, at) => terms[from + at]?.item.word === item.word);
  const piledUp = rubric.actions.filter(({ wordings }) => {
    const said = wordings.filter(({ required, optional }) => {
      const wanted = [...required, ...optional].sort((a, b) => a.item.start - b.item.start);
      return terms.some((_, from) => saidAsWritten(wanted, from));
    });
    return said.length >= Math.max(SYNONYMS_IN_A_HEAP, wordings.length - 2);
  });
  return piledUp.length > rubric.actions.length / 2;
}

/** Treatments for many other illnesses, in the hope that one will fit. */
function scattersTreatments(rubric: Rubric, sentences: Sentence[], actions: Match[]): boolean {
  const classOf = (concept: string): string => classesOf(concept)[0] ?? concept;
  const wanted = [...rubric.concepts].filter(isTreatment);
  const isRelated = (concept: string): boolean =>
    wanted.some((each) => isKindOf(concept, classOf(each)) || isKindOf(each, concept));
  const unrelated = sentences
    .flatMap(({ terms }) => terms)
    .filter(({ stance, tentative }) => (stance === 'given' || stance === 'unclear') && !tentative)
    .map(({ concept }) => concept)
    .filter((each) => isTreatment(each) && !isIn(each, 'any routine care') && !isRelated(each));
  const count = new Set(unrelated.map(classOf)).size;
  return count >= UNRELATED_TREATMENTS && count >= new Set(actions.map(({ id }) => id)).size;
}

export function isHeap(rubric: Rubric, sentences: Sentence[], actions: Match[]): boolean {
  return (
    hasBareRun(sentences, actions) ||
    listsSynonyms(rubric, sentences) ||
    scattersTreatments(rubric, sentences, actions)
  );
}

/** `credited` holds the terms that earned the plan its actions. */
export function flawOf(heap: boolean, credited: Term[]): Pick<PlanJudgement, 'flaw'> {
  if (heap) return { flaw: 'heap' };
  return credited.length && !credited.some(isParticular) ? { flaw: 'generic' } : {};
}
