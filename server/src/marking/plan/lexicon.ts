import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { lazy } from '../../lazy.ts';
import { Phrases, readLexiconFile } from '../lexicon-file.ts';
import { keyOf, tokenise } from './tokens.ts';

/** What a word does in a sentence. content/lexicon/grammar.yaml describes each. */
const Role = z.enum([
  'end',
  'line',
  'comma',
  'and',
  'or',
  'slash',
  'then',
  'but',
  'colon',
  'stop',
  'not',
  'non',
  'free',
  'ruledOut',
  'do',
  'link',
  'about',
  'reason',
  'describes',
  'condition',
  'hedge',
  'be',
  'filler',
]);
export type Role = z.infer<typeof Role>;

const Lines = z.union([Phrases, z.array(Phrases).transform((lines) => lines.flat())]);

const Grammar = z.record(Role, Lines);

const Terms = z.strictObject({
  same: z.array(Phrases).default([]),
  kinds: z.record(z.string(), Lines).default({}),
  shorthand: z.record(z.string(), z.string()).default({}),
});

const TERM_FILES = ['drugs.yaml', 'care.yaml'];

/** What a phrase stands for: a role, one concept, or other words. */
export type Entry = { role: Role } | { concept: string } | { words: string[] };

const wordsOf = (phrase: string): string[] => tokenise(phrase).map(({ word }) => word);

const idOf = (phrase: string): string => wordsOf(phrase).map(keyOf).join(' ');

const MARKS: Partial<Record<Role, string[]>> = {
  end: ['.', ';'],
  line: ['\n'],
  comma: [',', '(', ')', '+'],
  and: ['&'],
  slash: ['/'],
  then: ['→'],
  colon: [':'],
  hedge: ['?'],
  filler: ['%', '<', '>'],
};

export const lexicon = lazy(() => {
  const entries = new Map<string, Entry>();
  const spellings = new Set<string>();
  const parents = new Map<string, string[]>();
  const clashes: string[] = [];
  const define = (phrase: string, entry: Entry): void => {
    const earlier = entries.get(idOf(phrase));
    if (earlier && !isDeepStrictEqual(earlier, entry)) clashes.push(phrase);
    for (const word of wordsOf(phrase)) spellings.add(word);
    entries.set(idOf(phrase), entry);
  };
  const conceptOf = (phrase: string): string => {
    const known = entries.get(idOf(phrase));
    return known && 'concept' in known ? known.concept : idOf(phrase);
  };
  const defineSame = (names: string[]): string => {
    const concept = conceptOf(names[0]!);
    for (const name of names) define(name, { concept });
    return concept;
  };

  const files = TERM_FILES.map((name) => readLexiconFile(name, Terms));
  files.flatMap(({ same }) => same).forEach(defineSame);
  for (const [kind, members] of files.flatMap(({ kinds }) => Object.entries(kinds))) {
    const parent = defineSame([kind]);
    for (const concept of members.map((member) => defineSame(member.split(' = ')))) {
      parents.set(concept, [...(parents.get(concept) ?? []), parent]);
    }
  }
  for (const [shorts, long] of files.flatMap(({ shorthand }) => Object.entries(shorthand))) {
    for (const short of Phrases.parse(shorts)) define(short, { words: wordsOf(long) });
  }
  const grammar = readLexiconFile('grammar.yaml', Grammar);
  for (const role of Role.options) {
    for (const phrase of grammar[role]) define(phrase, { role });
    for (const mark of MARKS[role] ?? []) entries.set(mark, { role });
  }

  entries.set('+/-', { words: ['/', '?'] });
  if (clashes.length) throw new Error(`The lexicon gives two meanings to: ${clashes.join(', ')}.`);

  const ancestorsOf = (concept: string): string[] => [
    concept,
    ...(parents.get(concept) ?? []).flatMap(ancestorsOf),
  ];
  return {
    entries,
    spellings,
    keys: new Set([...spellings].map(keyOf)),
    longestPhrase: Math.max(...[...entries.keys()].map((id) => id.split(' ').length)),
    conceptOf,
    parents,
    ancestors: new Map([...parents.keys()].map((each) => [each, new Set(ancestorsOf(each))])),
  };
});

/** Whether `concept` is `kind` or a sort of it: naproxen is an NSAID. */
export function isKindOf(concept: string, kind: string): boolean {
  return concept === kind || (lexicon().ancestors.get(concept)?.has(kind) ?? false);
}

/** The groups in the lexicon that the rules themselves rely on. */
export type Group =
  | 'any drug'
  | 'any procedure'
  | 'any route'
  | 'any timing'
  | 'any manner'
  | 'any number'
  | 'any unit'
  | 'any period'
  | 'any order'
  | 'any wait'
  | 'any check'
  | 'any caution'
  | 'any taper'
  | 'any swap'
  | 'any telling'
  | 'any hours'
  | 'any way back'
  | 'any visit'
  | 'any habit'
  | 'any state'
  | 'any stock step'
  | 'any form'
  | 'any intake'
  | 'any specialty'
  | 'any test'
  | 'any verb'
  | 'any vague word'
  | 'any routine care';

const groupIds = new Map<Group, string>();

export function isIn(concept: string, ...groups: Group[]): boolean {
  return groups.some((group) => {
    if (!groupIds.has(group)) groupIds.set(group, idOf(group));
    return isKindOf(concept, groupIds.get(group)!);
  });
}

/** The classes that a concept belongs to directly, without the rules' own groups. */
export function classesOf(concept: string): string[] {
  return (lexicon().parents.get(concept) ?? []).filter((id) => !id.startsWith(`${idOf('any')} `));
}

export const conceptOf = (phrase: string): string => lexicon().conceptOf(phrase);

export const isNumber = (concept: string): boolean =>
  /^[\d.]+$/.test(concept) || isIn(concept, 'any number');

/** A route, dose or timing: it says how a thing is done, and not what. */
export function isModifier(concept: string): boolean {
  return isNumber(concept) || isIn(concept, 'any route', 'any timing', 'any manner', 'any unit');
}

export const isTreatment = (concept: string): boolean => isIn(concept, 'any drug', 'any procedure');
