import type { Weights } from '../../models/safetensors.ts';

export const START = 101;
export const SEPARATOR = 102;

// Features are numbered as in training/tuning/ngrams.py. No token reaches BASE.
const BASE = 1 << 15;
const SHORT_TURN = 9;

function features(turn: number[], lastQuestion: number[]): Set<number> {
  const pairs = turn.map((token, i) => (turn[i - 1] ?? START) * BASE + token);
  const context = turn.length <= SHORT_TURN ? lastQuestion : [];
  return new Set([...turn, ...pairs, ...context.map((token) => SEPARATOR * BASE + token)]);
}

/** A sparse linear model that gives log odds for every label from words and word pairs. */
export function createNgramScorer({
  floats,
  integers,
}: Weights): (turn: number[], lastQuestion: number[]) => Float32Array {
  const rowOf = new Map(Array.from(integers.get('features')!, (feature, row) => [feature, row]));
  const [ends, labels] = [integers.get('ends')!, integers.get('labels')!];
  const [weights, bias] = [floats.get('weights')!, floats.get('bias')!];

  return (turn, lastQuestion) => {
    const scores = bias.slice();
    for (const feature of features(turn, lastQuestion)) {
      const row = rowOf.get(feature);
      if (row === undefined) continue;
      for (let i = ends[row - 1] ?? 0; i < ends[row]!; i++) scores[labels[i]!]! += weights[i]!;
    }
    return scores;
  };
}
