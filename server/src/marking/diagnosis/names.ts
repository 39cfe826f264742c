import type { Case } from '../../cases/schema.ts';
import { lazyInSteps, mapInSteps } from '../../lazy.ts';
import { isWithinCode, listedDiagnoses, namesOf, type ListedDiagnosis } from './list.ts';
import { isOtherSubtype, keysOfName } from './vocabulary.ts';

export type Answer = Pick<Case, 'diagnosis' | 'rivals'>;

/**
 * What a name is to one case. `related` names, the case's giveaways, earn nothing but are no
 * second guess either: "DKA and type 1 diabetes".
 */
export type Standing = 'right' | 'rival' | 'related' | 'other';

export interface Name {
  keys: ReadonlySet<string>;
  standing: Standing;
}

const idOf = (keys: ReadonlySet<string>): string => [...keys].sort().join(' ');

const idsOf = (names: string[]): string[] => names.map((name) => idOf(keysOfName(name)));

/** Each listed diagnosis with the ids of its names, the title's first. */
export const listedIds = lazyInSteps(function* () {
  return new Map(
    yield* mapInSteps(listedDiagnoses(), (listed) => [listed, idsOf(namesOf(listed))] as const),
  );
});

/** The ids of listed names under their first word, which a text must hold to hold the name. */
export const listedByWord = lazyInSteps(function* () {
  const byWord = new Map<string, Set<string>>();
  for (const id of [...listedIds().values()].flat()) {
    const [word = ''] = id.split(' ');
    byWord.set(word, (byWord.get(word) ?? new Set<string>()).add(id));
    yield;
  }
  return byWord;
});

/** Whether `keys` name a subtype that the case's own names rule out. */
export function namesOtherSubtype({ diagnosis }: Answer, keys: Iterable<string>): boolean {
  const names = [diagnosis.title, ...diagnosis.synonyms];
  const own = new Set(names.flatMap((name) => [...keysOfName(name)]));
  return [...keys].some((key) => isOtherSubtype(key, own));
}

/** Listed diagnoses that are the answer: by code, or because the case gives their title. */
export function listedAsRight(answer: Answer): ListedDiagnosis[] {
  const { diagnosis } = answer;
  const own = idsOf([diagnosis.title, ...diagnosis.synonyms]);
  const all = [...listedIds()];
  // ICD-10-CM files some unlike diseases under one code.
  const sharesCode = all.filter(([{ code }]) => code === diagnosis.code).length > 1;
  return all
    .filter(([{ code }, ids]) =>
      sharesCode && code === diagnosis.code
        ? ids.some((id) => own.includes(id))
        : isWithinCode(code, diagnosis.code) || own.includes(ids[0]!),
    )
    .filter(([, [title]]) => !namesOtherSubtype(answer, title!.split(' ')))
    .map(([listed]) => listed);
}

function standings(answer: Answer): Map<string, Standing> {
  const { title, synonyms, giveaways } = answer.diagnosis;
  const withAliases = (ids: string[]): string[] => [
    ...ids,
    ...[...listedIds().values()]
      .filter((listed) => listed.some((id) => ids.includes(id)))
      .filter((listed) => !listed.includes(idOf(keysOfName(title))))
      .flat(),
  ];
  const as = (standing: Standing, ids: string[]) => ids.map((id) => [id, standing] as const);
  const right = listedAsRight(answer).flatMap((listed) => listedIds().get(listed)!);
  // NSTEMI is a rival to "myocardial infarction" whether or not the case says so.
  const rightWords = [...right, ...idsOf(synonyms)].map((id) => id.split(' '));
  const extendsRightName = (id: string): boolean => {
    const words = id.split(' ');
    return rightWords.some((name) => name.every((word) => words.includes(word)));
  };
  const neighbours = [...listedIds().values()].filter((ids) => ids.some(extendsRightName)).flat();
  // Later entries win: what the case itself says outranks what the list implies.
  return new Map([
    ...as('related', withAliases(idsOf(giveaways))),
    ...as('rival', neighbours),
    ...as('right', right),
    ...as('rival', withAliases(idsOf(answer.rivals.map((rival) => rival.title)))),
    ...as('right', idsOf([title, ...synonyms])),
  ]);
}

const standingsByCase = new WeakMap<Answer, Map<string, Standing>>();

function standingsOf(answer: Answer): Map<string, Standing> {
  if (!standingsByCase.has(answer)) standingsByCase.set(answer, standings(answer));
  return standingsByCase.get(answer)!;
}

/** Every known name of a disease whose words are all in `keys`, with what it is to this case. */
export function namesWithin(answer: Answer, keys: ReadonlySet<string>): Name[] {
  const special = standingsOf(answer);
  const listed = [...keys].flatMap((key) => [...(listedByWord().get(key) ?? [])]);
  return [...new Set([...special.keys(), ...listed])]
    .filter((id) => id.split(' ').every((key) => keys.has(key)))
    .map((id) => ({ keys: new Set(id.split(' ')), standing: special.get(id) ?? 'other' }));
}

/** Whether a word belongs to any name that earns the mark. */
export function isWordOfAnswer(answer: Answer, key: string): boolean {
  return [...standingsOf(answer)].some(
    ([id, standing]) => standing === 'right' && id.split(' ').includes(key),
  );
}
