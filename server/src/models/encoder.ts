import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { startInference } from './inference.ts';
import { fetchModel } from './model-files.ts';
import { meanDirection } from './vectors.ts';

const WIDTH = 384;
const MAX_TOKENS = 256;

export interface Encoder {
  /** A unit vector for the general meaning of each text. */
  embed(texts: string[]): Promise<Float32Array[]>;
  close(): Promise<void>;
}

/** Loads the sentence encoder, downloading it first if the model folder lacks it. */
export async function loadEncoder(
  options: { onProgress?: (message: string) => void } = {},
): Promise<Encoder> {
  const folder = await fetchModel(options.onProgress);
  const model = join(folder, 'onnx', 'model.onnx');
  const readJson = async (file: string) => JSON.parse(await readFile(join(folder, file), 'utf8'));
  const tokenizer = new Tokenizer(
    await readJson('tokenizer.json'),
    await readJson('tokenizer_config.json'),
  );
  const inference = startInference();
  await inference.open(model);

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
    close: () => inference.close(),
  };
}
