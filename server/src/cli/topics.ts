import { createInterface } from 'node:readline';
import { LIMITS, textLength } from '@bedside/contract';
import { z } from 'zod';
import { readConfig } from '../config.ts';
import { UserError } from '../errors.ts';
import { loadModels } from '../load-models.ts';

const Earlier = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

const Line = z.object({
  id: z.unknown().optional(),
  question: z
    .string()
    .refine(
      (text) => textLength(text) <= LIMITS.messageLength,
      `over ${LIMITS.messageLength} characters`,
    ),
  lastQuestion: Earlier,
  lastAnswer: Earlier,
});

function parseLine(text: string, number: number): z.infer<typeof Line> {
  try {
    return Line.parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new UserError(`Line ${number}: ${cause}`);
  }
}

/** `clarify`, when present, is the topic that the patient would ask back about. */
export async function printTopics(): Promise<void> {
  const { patient, close } = await loadModels(readConfig(process.env), console.error);
  let number = 0;
  for await (const line of createInterface({ input: process.stdin })) {
    number++;
    // Trimming also drops a byte order mark.
    if (!line.trim()) continue;
    const { id = null, ...utterance } = parseLine(line.trim(), number);
    const { asks, unsure } = await patient.understand(utterance);
    const topics = [...new Set(asks.map(({ topic }) => topic))];
    console.log(JSON.stringify({ id, topics, clarify: unsure?.topic }));
  }
  await close();
}
