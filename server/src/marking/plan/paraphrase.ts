import { LRUCache } from 'lru-cache';
import type { Encoder } from '../../models/encoder.ts';
import { similarity } from '../../models/vectors.ts';
import { runsOn, type Clause } from './clauses.ts';
import { isParticular } from './flaws.ts';
import { isIn, isKindOf } from './lexicon.ts';
import { contradicts } from './matches.ts';
import { wordsOf, type Sentence, type Term } from './reading.ts';
import type { Criterion, Wording } from './rubric.ts';
import type { RuleReading } from './rules.ts';
import { isCue, isVerb } from './scope.ts';

/** Bare nouns must be nearer, since they may be a diagnosis and no instruction at all. */
const LEAST_SIMILARITY = {
  instruction: 0.48,
  bareNouns: 0.6,
};
/** These keep the longest plan within its time. */
const MAX_PHRASES = 16;
const LONGEST_PHRASE = 160;
const CACHED_WORDINGS = 8000;

/** Some of the learner's words, taken as one thought. */
export interface Phrase {
  text: string;
  terms: Term[];
  isInstruction: boolean;
}

/** Each clause, and each run of clauses joined by "and" or "or". */
function phrasesOf(plan: string, { clauses, terms }: Sentence): Phrase[] {
  const runs: Clause[][] = [];
  for (const clause of clauses) {
    if (runsOn(clause)) runs.at(-1)!.push(clause);
    else runs.push([clause]);
  }
  const pieces = [...clauses.map((clause) => [clause]), ...runs.filter(({ length }) => length > 1)];
  return pieces.map((piece) => ({
    text: wordsOf(plan, piece),
    terms: terms.filter(({ clause }) => piece.includes(clause)),
    isInstruction: piece.some(({ items }) =>
      items.some((item) => isVerb(item) || isCue(item) || item.role === 'be'),
    ),
  }));
}

/** To an encoder one drug, test or specialty is much like the next, so the lexicon decides those. */
const isNamed = ({ concept }: Term): boolean =>
  isIn(concept, 'any drug', 'any procedure', 'any specialty', 'any test', 'any habit');

function namesSomethingElse({ terms }: Phrase, { wordings }: Criterion): boolean {
  const own = wordings.flatMap(({ required }) => required.map(({ concept }) => concept));
  const isOwn = ({ concept }: Term): boolean =>
    !isIn(concept, 'any drug') &&
    own.some((each) => isKindOf(concept, each) || isKindOf(each, concept));
  return !terms.filter(isNamed).every(isOwn);
}

/** Nor can an encoder tell "play rugby" from "avoid rugby", or routine from urgent. */
function agrees({ terms }: Phrase, wording: Wording): boolean {
  const wanted = [...wording.required, ...wording.optional];
  const withholds = (some: Term[]) => some.some(({ stance }) => stance === 'withheld');
  const cutsBack = (some: Term[]) =>
    withholds(some) || some.some(({ concept }) => isIn(concept, 'any caution'));
  return (
    (!withholds(terms) || cutsBack(wanted)) &&
    (!withholds(wanted) || cutsBack(terms) || terms.some(({ stance }) => stance === 'unclear')) &&
    !contradicts(wanted, terms)
  );
}

function unplacedPhrases(plan: string, { sentences, actions, harms }: RuleReading): Phrase[] {
  const placed = new Set([...actions, ...harms].flatMap(({ terms }) => terms.map((t) => t.item)));
  return sentences
    .flatMap((sentence) => phrasesOf(plan, sentence))
    .filter(({ text }) => text.length <= LONGEST_PHRASE)
    .filter(({ terms }) => terms.some(isParticular) && !terms.some(({ item }) => placed.has(item)));
}

/** The phrase that does each action, by the action's id. */
export type FindParaphrases = (plan: string, reading: RuleReading) => Promise<Map<string, Phrase>>;

/** Looks for the actions that the rules missed among the phrases that they could not place. */
export function createParaphraseFinder(encoder: Encoder): FindParaphrases {
  const vectors = new LRUCache<string, Float32Array>({
    max: CACHED_WORDINGS,
    fetchMethod: async (text) => (await encoder.embed([text]))[0],
  });

  async function nearest(phrase: Phrase, references: [Criterion, Wording][]) {
    const [vector] = await encoder.embed([phrase.text]);
    const scored = [];
    for (const [action, wording] of references) {
      const score = similarity(vector!, await vectors.forceFetch(wording.text));
      scored.push({ action, wording, score });
    }
    return scored.reduce((best, each) => (each.score > best.score ? each : best));
  }

  return async (plan, reading) => {
    const { actions } = reading.rubric;
    const missed = actions.filter(({ id }) => !reading.actions.some((match) => match.id === id));
    // The labels of actions already met stay in, to draw off phrases that belong to them.
    const references = actions.flatMap((action) =>
      action.wordings
        .filter(
          ({ text, required }) =>
            text === action.label || (missed.includes(action) && !required.every(isNamed)),
        )
        .map((wording): [Criterion, Wording] => [action, wording]),
    );
    const mayDo = (phrase: Phrase) => missed.filter((each) => !namesSomethingElse(phrase, each));
    const phrases = unplacedPhrases(plan, reading).filter((phrase) => mayDo(phrase).length);
    const found = new Map<string, Phrase>();
    for (const phrase of references.length ? phrases.slice(0, MAX_PHRASES) : []) {
      const { action, wording, score } = await nearest(phrase, references);
      const isNear = score >= LEAST_SIMILARITY[phrase.isInstruction ? 'instruction' : 'bareNouns'];
      if (
        isNear &&
        mayDo(phrase).includes(action) &&
        agrees(phrase, wording) &&
        !found.has(action.id)
      ) {
        found.set(action.id, phrase);
      }
    }
    return found;
  };
}
