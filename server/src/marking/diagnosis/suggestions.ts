import type { Diagnosis } from '@bedside/contract';
import MiniSearch, { type SearchOptions } from 'minisearch';
import { lazyInSteps, mapInSteps } from '../../lazy.ts';
import { foldSpelling, splitWords } from '../../text/words.ts';
import { listedDiagnoses, namesOf, plainCode, type ListedDiagnosis } from './list.ts';
import { isQualifier, keysOfName } from './vocabulary.ts';

const MAX_SUGGESTIONS = 8;
const MAX_QUERY_WORDS = 8;
const CODE_START = /^[a-z]\d[\da-z]?\.?[\da-z]{0,4}$/i;
const IGNORED = new Set(['of', 'the', 'likely', 'probable', 'possible', 'suspected', 'query']);

interface Name {
  id: number;
  text: string;
  folded: string;
  diagnosis: ListedDiagnosis;
}

const tokenize = (text: string): string[] =>
  splitWords(text).filter((word) => !IGNORED.has(word.toLowerCase()));

const fold = (text: string): string => tokenize(text).map(foldSpelling).join(' ');

export const searchable = lazyInSteps(function* () {
  const listed = listedDiagnoses().flatMap((diagnosis) =>
    namesOf(diagnosis).map((text) => ({ text, diagnosis })),
  );
  const names: Name[] = yield* mapInSteps([...listed.entries()], ([id, name]) => ({
    ...name,
    id,
    folded: fold(name.text),
  }));
  const index = new MiniSearch<Name>({
    fields: ['text'],
    tokenize,
    // A half-typed "hae" cannot be folded yet, so both spellings are indexed.
    processTerm: (word) => [...new Set([foldSpelling(word), word.toLowerCase()])],
    searchOptions: { processTerm: foldSpelling, prefix: true, combineWith: 'AND' },
  });
  yield* mapInSteps(names, (name) => index.add(name));
  return { names, index };
});

const fuzzy: SearchOptions = { fuzzy: (word) => word.length > 3 && 0.25, maxFuzzy: 2 };

/** Ever looser searches. Each runs only when those before it find nothing. */
function* searchesFor(query: string): Generator<[string[], SearchOptions]> {
  const words = tokenize(query).slice(0, MAX_QUERY_WORDS);
  yield [words, {}];
  yield [words, fuzzy];
  const telling = words.filter((word) => ![...keysOfName(word)].every(isQualifier));
  yield [telling, fuzzy];
  yield [telling, { ...fuzzy, prefix: false, combineWith: 'OR' }];
}

function searchNames(query: string): ListedDiagnosis[] {
  const { names, index } = searchable();
  for (const [sought, options] of searchesFor(query)) {
    const folded = fold(sought.join(' '));
    const closeness = ({ text, folded: name, diagnosis }: Name): number => {
      if (name === folded) return 3;
      return name.startsWith(folded) ? 1 + Number(text === diagnosis.title) : 0;
    };
    const found = index.search(sought.join(' '), options).map(({ id }) => names[id]!);
    if (found.length) {
      return found.sort((a, b) => closeness(b) - closeness(a)).map(({ diagnosis }) => diagnosis);
    }
  }
  return [];
}

function searchCodes(query: string): ListedDiagnosis[] {
  if (!CODE_START.test(query)) return [];
  return listedDiagnoses()
    .filter(({ code }) => plainCode(code).startsWith(plainCode(query)))
    .sort((a, b) => a.code.localeCompare(b.code));
}

/** Diagnoses for what has been typed so far. No case has any part in their choice or order. */
export function suggestDiagnoses(query: string): Diagnosis[] {
  const byCode = searchCodes(query.trim());
  return [...new Set(byCode.length ? byCode : searchNames(query))]
    .slice(0, MAX_SUGGESTIONS)
    .map(({ title, code }) => ({ title, code }));
}
