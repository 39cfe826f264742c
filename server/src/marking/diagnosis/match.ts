import type { DecisionDraft, DiagnosisVerdict } from '@bedside/contract';
import { isWithinCode } from './list.ts';
import {
  isWordOfAnswer,
  namesOtherSubtype,
  namesWithin,
  type Answer,
  type Name,
  type Standing,
} from './names.ts';
import { splitParts, type Part } from './parts.ts';
import { contradicts, isDiseaseWord, isQualifier, keysOfName, keysOfTyped } from './vocabulary.ts';

/** What one diagnosis field says. `unknown` names no disease that the list or the case knows. */
export type FieldReading = 'right' | 'list' | 'negated' | 'other' | 'unknown';

type Keys = ReadonlySet<string>;

/** `detail` is qualifiers alone; `list` is several diseases with nothing between them. */
type Meaning = Standing | 'detail' | 'unknown' | 'list';

/** B12 and T1DM have the shape of a code, and are not one. */
const CODE = /\b(?!B12\b|T[12]\D)[A-Z]\d\d(?:\.?[0-9A-Z]{1,4})?\b/gi;

/** "Anaemia due to a bleed from an ulcer" is as long as an honest chain of causes gets. */
const MAX_LINKED_DISEASES = 2;

const isSubset = (some: Keys, all: Keys): boolean => [...some].every((key) => all.has(key));

/** The names that `keys` hold, leaving out any that is only a piece of a longer one. */
function fullestNames(answer: Answer, keys: Keys): Name[] {
  const held = namesWithin(answer, keys);
  return held.filter((name) =>
    held.every((longer) => longer.keys.size <= name.keys.size || !isSubset(name.keys, longer.keys)),
  );
}

function typedKeys({ diagnosis, rivals }: Answer, text: string): Keys {
  const caseNames = [diagnosis.title, ...diagnosis.synonyms, ...rivals.map(({ title }) => title)];
  return keysOfTyped(text.replace(CODE, ' '), caseNames);
}

function meaningOfWords(answer: Answer, keys: Keys): Meaning {
  const names = fullestNames(answer, keys);
  const right = names.filter(({ standing }) => standing === 'right');
  if (!right.length) {
    if (!names.length) return [...keys].every(isQualifier) ? 'detail' : 'unknown';
    return (names.find(({ standing }) => standing === 'rival') ?? names[0]!).standing;
  }
  const extra = [...keys].filter((key) => right.every((name) => !name.keys.has(key)));
  const others = names.filter(
    (name) => name.standing !== 'related' && extra.some((key) => name.keys.has(key)),
  );
  if (others.some((name) => extra.some((key) => name.keys.has(key) && !isQualifier(key)))) {
    return 'list';
  }
  const title = keysOfName(answer.diagnosis.title);
  const changesDisease = (key: string): boolean =>
    !isWordOfAnswer(answer, key) && (isDiseaseWord(key) || contradicts(key, title));
  return extra.some(changesDisease) || namesOtherSubtype(answer, keys) ? 'other' : 'right';
}

function meaningOf(answer: Answer, text: string): Meaning {
  const ofWords = meaningOfWords(answer, typedKeys(answer, text));
  const codes = text.match(CODE) ?? [];
  const rightCodes = codes.filter((code) => isWithinCode(code, answer.diagnosis.code));
  if (!codes.length || (ofWords !== 'detail' && ofWords !== 'unknown')) return ofWords;
  if (!rightCodes.length) return 'other';
  return rightCodes.length === codes.length ? 'right' : 'list';
}

type ReadPart = Part & { meaning: Meaning };

const namesDisease = ({ meaning }: ReadPart): boolean =>
  meaning !== 'detail' && meaning !== 'unknown';

const textOf = (parts: Part[]): string => parts.map(({ text }) => text).join(' ');

/** "PE: ruled out" denies the part before it. "PE, not severe" does not. */
const BARE_DENIAL =
  /^\W*((un|less )?likely|ruled out|excluded|doubt\w*|negative|absent|present)?\W*$/i;

function deniesAnswer(answer: Answer, parts: ReadPart[]): boolean {
  // "MI without ST elevation" denies what makes it the answer.
  const isInTitle = (keys: Keys): boolean =>
    keys.size > 0 && isSubset(keys, keysOfName(answer.diagnosis.title));
  return parts.some(
    ({ negated, meaning, text }, at) =>
      negated &&
      (meaning === 'right' ||
        isInTitle(typedKeys(answer, text)) ||
        (parts[at - 1]?.meaning === 'right' && BARE_DENIAL.test(text))),
  );
}

function isListOfGuesses(answer: Answer, parts: ReadPart[]): boolean {
  const others = parts.filter(({ meaning }) => meaning === 'other' || meaning === 'rival');
  if (others.length > MAX_LINKED_DISEASES || parts.some(({ meaning }) => meaning === 'list')) {
    return true;
  }
  // "Muscle pull" is on no list, and is a guess all the same.
  const isGuess = (part: ReadPart): boolean =>
    others.includes(part) ||
    (part.meaning === 'unknown' &&
      [...typedKeys(answer, part.text)].slice(0, 1).some(isDiseaseWord));
  return parts.some((part, at) => {
    const earlier = parts.slice(0, at);
    const pair = [earlier.findLast(({ meaning }) => meaning !== 'detail') ?? earlier.at(-1), part];
    const meanings = pair.map((each) => each?.meaning);
    if (!at || part.link === 'cause' || meanings.every((each) => each === 'right')) return false;
    // "Ulcer due to aspirin and ibuprofen" lists causes, not guesses.
    const inCauses = earlier.some(({ link }) => link === 'cause');
    if (inCauses && !meanings.includes('right') && !meanings.includes('rival')) return false;
    if (part.link === 'or')
      return part.meaning !== 'detail' || earlier.at(-1)!.meaning !== 'detail';
    if (part.meaning === 'detail') return false;
    if (meanings.includes('rival')) return true;
    return (
      part.link === 'and' &&
      meanings.some((each) => each !== 'unknown') &&
      pair.some((each) => isGuess(each!))
    );
  });
}

/** "COPD with recurrent exacerbations" does not say that this is one. */
const tellsOfPast = ({ link, meaning, text }: ReadPart): boolean =>
  link === 'cause' &&
  meaning !== 'right' &&
  /^\s*(?:\w+ )?(?:exacerbations|flares)\s*$/i.test(text);

/** Reads one field: the primary diagnosis, or one differential. */
export function readField(answer: Answer, field: string): FieldReading {
  const all = splitParts(field).map((part) => ({ ...part, meaning: meaningOf(answer, part.text) }));
  // A name may itself hold a link, as "dementia with Lewy bodies" does.
  const whole = typedKeys(answer, field);
  const exact = fullestNames(answer, whole).find(({ keys }) => keys.size === whole.size);
  if (exact && !all.some(({ link }) => link === 'or')) {
    return exact.standing === 'right' ? 'right' : 'other';
  }

  const parts = all.filter((part) => !part.negated && !tellsOfPast(part));
  if (deniesAnswer(answer, all) || (all.length > 0 && !parts.length)) return 'negated';
  if (isListOfGuesses(answer, parts)) return 'list';

  // Words on both sides of a link can make one name: "stroke (haemorrhagic)", "ulcer with bleeding".
  const keys = typedKeys(answer, textOf(parts));
  const together = fullestNames(answer, keys);
  const makesRightName = together.some(({ standing }) => standing === 'right');
  if (parts.some(({ meaning }) => meaning === 'right')) {
    const detailed = parts.filter(({ meaning }) => meaning === 'right' || meaning === 'detail');
    const becomesOther = together.length > 0 && !makesRightName && !field.match(CODE);
    return meaningOf(answer, textOf(detailed)) === 'right' && !becomesOther ? 'right' : 'other';
  }
  if (parts.length > 1 && makesRightName && parts.every(({ meaning }) => meaning !== 'rival')) {
    return namesOtherSubtype(answer, keys) ? 'other' : 'right';
  }
  return parts.some(namesDisease) ? 'other' : 'unknown';
}

/** A code picked from the suggestions counts unless the text says something else. */
export function readPrimary(answer: Answer, decision: DecisionDraft): FieldReading {
  const reading = readField(answer, decision.diagnosisText);
  const pickedRight = isWithinCode(decision.diagnosisCode ?? '', answer.diagnosis.code);
  return reading === 'unknown' && pickedRight ? 'right' : reading;
}

export function judgeDiagnosis(answer: Answer, decision: DecisionDraft): DiagnosisVerdict {
  if (readPrimary(answer, decision) === 'right') return 'correct';
  const listed = decision.differentials.some((field) => readField(answer, field) === 'right');
  return listed ? 'differential' : 'wrong';
}
