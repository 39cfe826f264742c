import type { Encoder } from '../../models/encoder.ts';
import { createNgramScorer, SEPARATOR, START } from './ngrams.ts';
import type { Utterance } from './types.ts';
import type { Trained } from './weights.ts';

const MAX_TOKENS = 256;
const NGRAM_SHARE = 0.35;

export interface Rating {
  /** A topic or an act. */
  label: string;
  /** Log odds: above zero, the label is more likely than not. */
  score: number;
  /** The token at which the turn speaks of it. */
  position: number;
}

export interface Reading {
  tokens: number[];
  /** Every label, best first. */
  ratings: Rating[];
}

/** One label's scores over a turn's own tokens, pooled as in training. */
function pool(byToken: Float32Array, width: number, column: number, tokenCount: number) {
  let [odds, weightedPosition] = [0, 0];
  for (let position = 0; position < tokenCount; position++) {
    // The first row belongs to the start marker.
    const tokenOdds = Math.exp(byToken[(position + 1) * width + column]!);
    odds += tokenOdds;
    weightedPosition += tokenOdds * position;
  }
  return { score: Math.log(odds), position: weightedPosition / odds };
}

/** Rates a normalised turn for every topic and act, by the tuned encoder and the n-gram model. */
export async function createClassifier(
  encoder: Encoder,
  { adapter, ngrams }: Trained,
): Promise<(utterance: Utterance) => Promise<Reading>> {
  const { labels, context } = adapter;
  const scoreTokens = await encoder.tune(adapter);
  const scoreNgrams = createNgramScorer(ngrams);

  return async ({ question, lastQuestion, lastAnswer }) => {
    const tokens = encoder.tokenise(question).slice(-MAX_TOKENS);
    if (tokens.length === 0) return { tokens, ratings: [] };
    const asked = encoder.tokenise(lastQuestion).slice(-context.lastQuestion);
    const ids = [START, ...tokens, SEPARATOR];
    // A long turn stands by itself, and leaving its context out keeps it quick.
    if (asked.length > 0 && tokens.length <= context.questionUpTo) {
      ids.push(...asked, SEPARATOR);
      if (tokens.length <= context.answerUpTo) {
        ids.push(...encoder.tokenise(lastAnswer).slice(0, context.lastAnswer));
      }
    }
    const segments = ids.map((_, index) => (index < tokens.length + 2 ? 0 : 1));
    const byToken = await scoreTokens({ ids, segments });
    const byNgrams = scoreNgrams(tokens, asked);
    const ratings = labels.map((label, column) => {
      const { score, position } = pool(byToken, labels.length, column, tokens.length);
      const blended = (1 - NGRAM_SHARE) * score + NGRAM_SHARE * byNgrams[column]!;
      return { label, score: blended, position };
    });
    return { tokens, ratings: ratings.sort((a, b) => b.score - a.score) };
  };
}
