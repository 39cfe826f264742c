import type { Case } from '../../cases/schema.ts';
import { lazy } from '../lazy.ts';
import { isWithinCode, listedDiagnoses, namesOf, type ListedDiagnosis } from './list.ts';
import { keysOfName } from './vocabulary.ts';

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
const listedIds = lazy(
  () => new Map(listedDiagnoses().map((listed) => [listed, idsOf(namesOf(listed))])),
);

const listedNames = lazy(() =>
  [...new Set([...listedIds().values()].flat())].map((id) => [id, new Set(id.split(' '))] as const),
);

/** Listed diagnoses that are the answer: by code, or because the case gives their title. */
export function listedAsRight({ diagnosis }: Answer): ListedDiagnosis[] {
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
  // Later entries win: what the case itself says outranks what the list implies.
  return new Map([
    ...as('related', withAliases(idsOf(giveaways))),
    ...as(
      'right',
      listedAsRight(answer).flatMap((listed) => listedIds().get(listed)!),
    ),
    ...as('rival', withAliases(idsOf(answer.rivals.map((rival) => rival.title)))),
    ...as('right', idsOf([title, ...synonyms])),
  ]);
}

const namesByCase = new WeakMap<Answer, Name[]>();

/** Every name of a disease that is known, with what it is to this case. */
export function namesFor(answer: Answer): Name[] {
  const known = namesByCase.get(answer);
  if (known) return known;
  const special = standings(answer);
  const names: Name[] = [
    ...[...special].map(([id, standing]) => ({ keys: new Set(id.split(' ')), standing })),
    ...listedNames()
      .filter(([id]) => !special.has(id))
      .map(([, keys]) => ({ keys, standing: 'other' as const })),
  ];
  namesByCase.set(answer, names);
  return names;
}
