import { z } from 'zod';
import { readWeights, type Weights } from '../../models/safetensors.ts';
import { packagePath } from '../../paths.ts';

// What training/train.py records beside each model's weights.
const labels = z.array(z.string());
const adapterNotes = z.object({
  labels,
  /** In tokens: how short a turn must be to see the last exchange, and how much it then sees. */
  context: z.object({
    questionUpTo: z.number(),
    lastQuestion: z.number(),
    answerUpTo: z.number(),
    lastAnswer: z.number(),
  }),
});
const ngramNotes = z.object({
  labels,
  symptomNames: z.record(z.string(), z.array(z.string())),
  /** The words of the training lines, commonest first. */
  vocabulary: z.array(z.string()),
});

export interface Trained {
  adapter: Weights & z.infer<typeof adapterNotes>;
  ngrams: Weights & z.infer<typeof ngramNotes>;
}

async function read<Notes>(name: string, notes: z.ZodType<Notes>): Promise<Weights & Notes> {
  const weights = await readWeights(packagePath('server', 'weights', `${name}.safetensors`));
  return { ...weights, ...notes.parse(JSON.parse(weights.metadata.notes!)) };
}

export async function readTrained(): Promise<Trained> {
  return { adapter: await read('adapter', adapterNotes), ngrams: await read('ngrams', ngramNotes) };
}
