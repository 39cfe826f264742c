import type { DecisionDraft, DiagnosisVerdict } from '@bedside/contract';
import { isWithinCode } from './list.ts';
import { namesFor, type Answer, type Name, type Standing } from './names.ts';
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
  const held = namesFor(answer).filter((name) => isSubset(name.keys, keys));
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
  const isOwnWord = (key: string): boolean =>
    namesFor(answer).some((name) => name.standing === 'right' && name.keys.has(key));
  const changesDisease = (key: string): boolean =>
    !isOwnWord(key) && (isDiseaseWord(key) || contradicts(key, title));
  return extra.some(changesDisease) ? 'other' : 'right';
}

function meaningOf(answer: Answer, text: string): Meaning {
  const ofWords = meaningOfWords(answer, typedKeys(answer, text));
  const codes = text.match(CODE) ?? [];
  const rightCodes = codes.filter((code) => isWithinCode(code, answer.diagnosis.code));
  if (!codes.length || (ofWords !== 'detail' && ofWords !== 'unknown')) return ofWords;
  if (!rightCodes.length) return 'other';
  return rightCodes.length === codes.length ? 'right' : 'list';
}

const namesDisease = (meaning: Meaning): boolean => meaning !== 'detail' && meaning !== 'unknown';

function isListOfGuesses(parts: (Part & { meaning: Meaning })[]): boolean {
  if (parts.some(({ meaning }) => meaning === 'list')) return true;
  const others = parts.filter(({ meaning }) => meaning === 'other' || meaning === 'rival');
  if (others.length > MAX_LINKED_DISEASES) return true;
  const named = parts.filter(({ meaning }) => meaning !== 'detail');
  let inCauses = false;
  return named.some(({ link, meaning }, at) => {
    if (at === 0) return false;
    const pair = [named[at - 1]!.meaning, meaning];
    inCauses ||= link === 'cause';
    if (link === 'cause' || pair.every((each) => each === 'right')) return false;
    // "Ulcer due to aspirin and ibuprofen" lists causes, not guesses.
    if (inCauses && !pair.includes('right') && !pair.includes('rival')) return false;
    if (link === 'or') return true;
    return pair.includes('rival') || (link === 'and' && pair.includes('other'));
  });
}

/** Reads one field: the primary diagnosis, or one differential. */
export function readField(answer: Answer, field: string): FieldReading {
  // A name may itself hold a link, as "dementia with Lewy bodies" does.
  const whole = typedKeys(answer, field);
  const all = splitParts(field).map((part) => ({ ...part, meaning: meaningOf(answer, part.text) }));
  const exact = fullestNames(answer, whole).find(({ keys }) => keys.size === whole.size);
  if (exact && all.every(({ link }) => link !== 'or')) {
    return exact.standing === 'right' ? 'right' : 'other';
  }

  const deniesAnswer = all.some(
    ({ negated, meaning }, at) =>
      negated && (meaning === 'right' || (meaning === 'detail' && isBareDenial(all, at))),
  );
  if (deniesAnswer) return 'negated';
  const parts = all.filter(({ negated }) => !negated);
  if (!parts.length) return 'negated';
  if (isListOfGuesses(parts)) return 'list';

  // Words on both sides of a link can make one name: "stroke (haemorrhagic)", "ulcer with bleeding".
  const together = fullestNames(answer, typedKeys(answer, parts.map(({ text }) => text).join(' ')));
  const hasRightName = together.some(({ standing }) => standing === 'right');
  const detail = parts.filter(({ meaning }) => meaning === 'right' || meaning === 'detail');
  if (parts.some(({ meaning }) => meaning === 'right')) {
    const withDetail = meaningOf(answer, detail.map(({ text }) => text).join(' '));
    const absorbed = together.length > 0 && !hasRightName && !field.match(CODE);
    return withDetail === 'right' && !absorbed ? 'right' : 'other';
  }
  if (parts.length > 1 && hasRightName && parts.every(({ meaning }) => meaning !== 'rival')) {
    return 'right';
  }
  return parts.some(({ meaning }) => namesDisease(meaning)) ? 'other' : 'unknown';
}

/** "PE: ruled out" denies the part before it. "PE, not severe" does not. */
function isBareDenial(parts: (Part & { meaning: Meaning })[], at: number): boolean {
  const bare = /^\W*((un|less )?likely|ruled out|excluded|doubt\w*|negative|absent|present)?\W*$/i;
  return parts[at - 1]?.meaning === 'right' && bare.test(parts[at]!.text);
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
