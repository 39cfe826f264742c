import { z } from 'zod';
import type { Encoder } from '../../models/encoder.ts';
import { readWeights } from '../../models/safetensors.ts';
import { packagePath } from '../../paths.ts';
import { createNormaliser } from './normalise.ts';
import type { Utterance } from './types.ts';

export const WEIGHTS_PATH =
  process.env.W ?? packagePath('server', 'weights', 'questions.safetensors');

/** What training records beside the weights. */
const notesSchema = z.object({
  labels: z.array(z.string()),
  context: z.object({
    questionUpTo: z.number(),
    lastQuestion: z.number(),
    answerUpTo: z.number(),
    lastAnswer: z.number(),
  }),
  symptomNames: z.record(z.string(), z.array(z.string())),
  vocabulary: z.array(z.string()),
});

const START = 101;
const SEPARATOR = 102;
const MAX_TOKENS = 160;

export interface Rating {
  /** A topic or an act. */
  label: string;
  /** Log odds: above zero, the label is more likely than not. */
  score: number;
  /** The token at which the turn speaks of it. */
  position: number;
}

export interface Reading {
  /** The turn as clean text. */
  text: string;
  tokens: number[];
  /** Every label, best first. */
  ratings: Rating[];
}

export interface Classifier {
  labels: string[];
  symptomNames: Record<string, string[]>;
  vocabulary: string[];
  normalise(text: string): string;
  read(utterance: Utterance): Promise<Reading>;
}

/** Pools the scores of a turn's own tokens, which follow the start marker, as training did. */
function rate(labels: string[], scores: Float32Array, tokenCount: number): Rating[] {
  const ratings = labels.map((label, column) => {
    let [odds, weightedPosition] = [0, 0];
    for (let position = 0; position < tokenCount; position++) {
      const tokenOdds = Math.exp(scores[(position + 1) * labels.length + column]!);
      odds += tokenOdds;
      weightedPosition += tokenOdds * position;
    }
    return { label, score: Math.log(odds), position: weightedPosition / odds };
  });
  return ratings.sort((a, b) => b.score - a.score);
}

/** The encoder as tuned by training/train.py, which rates a turn for every topic and act. */
export async function loadClassifier(encoder: Encoder): Promise<Classifier> {
  const weights = await readWeights(WEIGHTS_PATH);
  const { labels, context, symptomNames, vocabulary } = notesSchema.parse(
    JSON.parse(weights.metadata.notes!),
  );
  const scoreTokens = await encoder.tune(weights);
  const normalise = createNormaliser(vocabulary, (word) => encoder.tokenise(word).length === 1);

  // A long turn stands by itself, and leaving its context out keeps it quick.
  function contextFor(length: number, { lastQuestion, lastAnswer }: Utterance): number[] {
    if (length > context.questionUpTo || !lastQuestion.trim()) return [];
    const asked = encoder.tokenise(normalise(lastQuestion)).slice(-context.lastQuestion);
    const answered = length > context.answerUpTo ? [] : encoder.tokenise(lastAnswer);
    return [...asked, SEPARATOR, ...answered.slice(0, context.lastAnswer)];
  }

  return {
    labels,
    symptomNames,
    vocabulary,
    normalise,
    async read(utterance) {
      const text = normalise(utterance.question);
      const tokens = encoder.tokenise(text).slice(-MAX_TOKENS);
      if (tokens.length === 0) return { text, tokens, ratings: [] };
      const own = [START, ...tokens, SEPARATOR];
      const ids = [...own, ...contextFor(tokens.length, utterance)];
      const segments = ids.map((_, index) => (index < own.length ? 0 : 1));
      const scores = await scoreTokens({ ids, segments });
      return { text, tokens, ratings: rate(labels, scores, tokens.length) };
    },
  };
}
