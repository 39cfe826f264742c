import { classesOf, conceptOf, isIn, isKindOf } from './lexicon.ts';
import { belongsElsewhere, drugsIn, routesIn } from './modifiers.ts';
import type { Sentence, Term } from './reading.ts';
import type { Criterion, Wording } from './rubric.ts';
import { isA } from './scope.ts';

/** Where a plan says one wording of an action or a harm. */
export interface Match {
  id: string;
  isCore: boolean;
  wording: Wording;
  sentence: Sentence;
  terms: Term[];
}

export type Meets = (said: Term, wanted: Term) => boolean;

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
  if (wanted.stance !== 'given') return said.stance !== 'withheld' || wanted.stance === 'unclear';
  return said.stance === 'mentioned' ? !isIn(said.concept, 'any drug') : said.stance !== 'withheld';
};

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

/** What a match's clauses say of it. "IV not oral thiamine" says only "IV". */
function saidOf({ sentence, terms }: Match): Term[] {
  return sentence.terms.filter(
    (said) =>
      terms.some(
        ({ clause, stance }) =>
          clause === said.clause && (said.stance !== 'withheld' || stance === 'withheld'),
      ) && !belongsElsewhere(said, terms),
  );
}

/** "Aspirin now" is not the aspirin that must wait for tomorrow's scan. */
function isTooSoon({ wording, terms }: Match): boolean {
  const isNow = ({ clause, tentative }: Term): boolean =>
    !tentative &&
    clause.items.some(
      (item) =>
        (item.word === 'now' || item.concept === conceptOf('urgent')) &&
        !belongsElsewhere({ item, clause }, terms),
    );
  return wording.isDeferred === true && drugsIn(terms).some(isNow);
}

const isContradicted = (match: Match): boolean =>
  contradicts(match.wording.optional, saidOf(match)) || isTooSoon(match);

/** In "oral co-amoxiclav and metronidazole", the route goes for both. */
function sharesRoute(match: Match, earlier: Match): boolean {
  const { clauses } = match.sentence;
  const [from, to] = [earlier, match].map(({ terms }) => clauses.indexOf(terms[0]!.clause));
  const follows = to === from! + 1 && ['and', 'comma'].includes(clauses[to]!.joiner!);
  return (
    earlier.id === match.id &&
    earlier.sentence === match.sentence &&
    follows &&
    drugsIn(match.terms).length > 0 &&
    routesIn(saidOf(earlier)).length > 0 &&
    !routesIn(saidOf(match)).length &&
    !clauses[to]!.items.some((item) => item.role === 'do' || isA(item, 'any timing'))
  );
}

/** Items of a list do not combine, though a verb or a heading reaches along it. */
function hangsTogether({ sentence: { clauses }, terms }: Match): boolean {
  const [first, ...rest] = terms.toSorted((a, b) => a.item.start - b.item.start);
  const crossed = clauses.slice(
    clauses.indexOf(first!.clause) + 1,
    clauses.indexOf((rest.at(-1) ?? first!).clause) + 1,
  );
  const commas = crossed.filter(({ joiner }) => joiner === 'comma');
  if (commas.some(({ items }) => items[0]!.role === 'do')) return false;
  return commas.length <= 1 || isIn(first!.concept, 'any verb');
}

export function findMatches(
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
  const find = (contradicted: boolean): Match[] =>
    findMatches(
      actions,
      sentences,
      meetsAction,
      (match) => hangsTogether(match) && isContradicted(match) === contradicted,
    );
  const refused = find(true);
  return find(false).filter((match) => !refused.some((earlier) => sharesRoute(match, earlier)));
}
