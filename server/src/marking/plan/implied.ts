import type { Clause } from './clauses.ts';
import type { Item } from './items.ts';
import { conceptOf, isModifier, isNumber } from './lexicon.ts';
import { isA, isVerb, things } from './scope.ts';

type Context = (before: Item[], after: Item[]) => boolean;

type Sense = [sense: string, applies: Context];

const isAlone: Context = (before, after) => things([...before, ...after]).every(isVerb);

/** Words whose sense depends on their neighbours: the sense, and when they take it. */
const SENSES = new Map<string, Sense>([
  // "Correct Mg", not "40 mg"
  ['mg', ['magnesium', (before) => !isNumber(before.at(-1)?.concept ?? '')]],
  // "Refer to PT", not "reassure pt"
  ['pt', ['physiotherapy', (before, after) => !after.length && !before.at(-1)?.concept]],
  // "Heparin drip" is a route, and "put up a drip" is fluids.
  ['drip', ['infusion', (before) => before.some((item) => isA(item, 'any drug'))]],
  // "Advise abstinence", with nothing named
  ...['abstain', 'abstinence'].map((word): [string, Sense] => [word, ['teetotalism', isAlone]]),
  // "Home with advice", not "rest at home" or "home oxygen"
  [
    'home',
    [
      'discharge',
      (before, [next]) =>
        before.every(({ role }) => role === 'do' || role === 'be' || role === 'not') &&
        (!next?.concept || isModifier(next.concept)),
    ],
  ],
]);

/** "Ibuprofen off" and "off ibuprofen" stop it, and "off-label" and "start off with" do not. */
function isOffDrug(before: Item[], [next]: Item[]): boolean {
  if (!before.length) return !next || isA(next, 'any drug');
  return isA(things(before).at(-1), 'any drug') && !before.at(-1)!.role && !next?.concept;
}

export function resolveSenses(clause: Clause): Clause {
  const items = clause.items.map((item, at, all): Item => {
    const [sense, applies] = SENSES.get(item.word) ?? [];
    const { word, start, end } = item;
    const [before, after] = [all.slice(0, at), all.slice(at + 1)];
    if (word === 'off' && isOffDrug(before, after)) return { word, start, end, role: 'stop' };
    return sense && applies?.(before, after)
      ? { word, start, end, concept: conceptOf(sense) }
      : item;
  });
  return { ...clause, items };
}

/** What an item amounts to in its place, without its being named. */
export function impliedBy(item: Item, clause: Clause, sentence: Clause[]): string[] {
  const isConditional = sentence.some(({ items }) => items.some(({ word }) => word === 'if'));
  const isTimed = clause.items.some((each) => isA(each, 'any period', 'any hours'));
  return [
    // "Bring him back if he gets a fever", "If it spreads, go to A&E"
    ...(isA(item, 'any way back') && isConditional ? ['safety-net'] : []),
    // "Low salt"
    ...(item.word === 'low' && isA(clause.items[clause.items.indexOf(item) + 1], 'any intake')
      ? ['reduce']
      : []),
    // "R/v 1/52", "see him in two days"
    ...(isA(item, 'any visit') && isTimed ? ['follow-up'] : []),
  ].map(conceptOf);
}
