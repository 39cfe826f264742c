import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { SCORES_OUTPUT } from './adapter.ts';
import { slimGraph } from './graph.ts';
import { startInference, type Tokens } from './inference.ts';
import { fetchModel } from './model-files.ts';
import type { Weights } from './safetensors.ts';
import { meanDirection } from './vectors.ts';

const WIDTH = 384;
const MAX_TOKENS = 256;

/** Scores every token for every label: one row a token, laid end to end. */
export type TokenScorer = (tokens: Tokens) => Promise<Float32Array>;

export interface Encoder {
  /** A unit vector for the general meaning of each text. */
  embed(texts: string[]): Promise<Float32Array[]>;
  /** The ids of a text's word pieces, with no start or end marker. */
  tokenise(text: string): number[];
  /** Loads a tuned copy of the encoder. `embed` is unaffected. */
  tune(adapter: Weights): Promise<TokenScorer>;
  close(): Promise<void>;
}

/** Loads the sentence encoder, downloading it first if the model folder lacks it. */
export async function loadEncoder(
  options: { onProgress?: (message: string) => void } = {},
): Promise<Encoder> {
  const folder = await fetchModel(options.onProgress);
  const path = join(folder, 'onnx', 'model.onnx');
  const readJson = async (file: string) => JSON.parse(await readFile(join(folder, file), 'utf8'));
  const tokenizer = new Tokenizer(
    await readJson('tokenizer.json'),
    await readJson('tokenizer_config.json'),
  );
  const graph = await slimGraph(path);
  const inference = startInference();
  const model = await inference.open(graph, dirname(path));

  async function embedOne(text: string): Promise<Float32Array> {
    const { ids } = tokenizer.encode(text);
    if (ids.length > MAX_TOKENS) ids.splice(MAX_TOKENS - 1, ids.length - MAX_TOKENS);
    const tokens = { ids, segments: ids.map(() => 0) };
    return meanDirection(await inference.run(model, tokens, 'last_hidden_state'), WIDTH);
  }

  return {
    // One text at a time: a patient's turn never queues behind a long batch.
    async embed(texts) {
      const vectors = [];
      for (const text of texts) vectors.push(await embedOne(text));
      return vectors;
    },
    tokenise: (text) => tokenizer.encode(text, { add_special_tokens: false }).ids,
    async tune(adapter) {
      const tuned = await inference.open(await slimGraph(path, adapter), dirname(path));
      return (tokens) => inference.run(tuned, tokens, SCORES_OUTPUT);
    },
    close: () => inference.close(),
  };
}
