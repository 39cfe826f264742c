import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { ageInYears } from '../cases/facts.ts';
import { MANNERS, type Case } from '../cases/schema.ts';
import { packagePath } from '../paths.ts';
import { capitalise } from '../text/words.ts';

const Lines = z.array(z.string());

const TopicLines = z.object({
  name: z.string(),
  noun: z.string().optional(),
  askBack: z.string(),
  default: Lines.default([]),
  parents: Lines.default([]),
  words: Lines.default([]),
  only: z
    .object({
      sex: z.enum(['female', 'male']),
      minAge: z.number(),
      maxAge: z.number(),
      pregnant: z.boolean(),
    })
    .partial()
    .default({}),
  otherwise: z
    .partialRecord(z.enum(['sex', 'young', 'old', 'notPregnant']), z.string())
    .default({}),
});
type TopicLines = z.infer<typeof TopicLines>;

const MannerLine = z.enum([
  'greeting',
  'acknowledgement',
  'empathy',
  'thanks',
  'summary',
  'explanation',
  'examine',
  'goodbye',
  'wantsAnswer',
  'outOfRole',
  'dontKnow',
  'unintelligible',
  'askBack',
  'misunderstood',
  'slowDown',
  'again',
  'aside',
  'lead',
]);
export type MannerLine = z.infer<typeof MannerLine>;

const read = (file: string): unknown => parse(readFileSync(packagePath('content', file), 'utf8'));

/** What any patient says about a topic that their case leaves out. */
export const TOPIC_LINES: ReadonlyMap<string, TopicLines> = new Map(
  Object.entries(z.record(z.string(), TopicLines).parse(read('topic-lines.yaml'))),
);

/** What a patient of each manner says when no fact is asked for. */
export const MANNER_LINES = z
  .record(z.enum(MANNERS), z.record(MannerLine, Lines.min(2)))
  .parse(read('manners.yaml'));

/** Why a topic cannot apply to this patient, if it cannot. */
export function misfitOf(
  topic: string,
  patient: Case['patient'],
): keyof TopicLines['otherwise'] | undefined {
  const { sex, minAge = 0, maxAge = Infinity, pregnant } = TOPIC_LINES.get(topic)?.only ?? {};
  const age = ageInYears(patient);
  if (sex && sex !== patient.sex) return 'sex';
  if (age < minAge) return 'young';
  if (Math.floor(age) > maxAge) return 'old';
  return pregnant && !patient.pregnant ? 'notPregnant' : undefined;
}

export function appliesTo(topic: string, patient: Case['patient']): boolean {
  return !misfitOf(topic, patient);
}

const FEMININE: Record<string, string> = { he: 'she', him: 'her', his: 'her', himself: 'herself' };

function feminine(text: string): string {
  return text.replace(/\b(?:he|him|his|himself)\b/gi, (word) => {
    const swapped = FEMININE[word.toLowerCase()] ?? word;
    return word.startsWith('H') ? capitalise(swapped) : swapped;
  });
}

/** Settles each `{I|he}` for the patient, or for whoever speaks for them. */
export function inVoiceOf({ speaker, sex }: Case['patient'], line: string): string {
  return line.replace(/\{([^|}]*)\|([^}]*)\}/g, (_, own: string, carers: string) => {
    if (!speaker) return own;
    return sex === 'female' ? feminine(carers) : carers;
  });
}
