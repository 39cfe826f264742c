import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { modelDirectory } from '../paths.ts';

const MODEL = 'Xenova/all-MiniLM-L6-v2';
const FILES = ['tokenizer.json', 'tokenizer_config.json', 'onnx/model.onnx'];

/** Writes a file that other processes see either whole or not at all. */
export async function writeAtomically(
  path: string,
  data: Parameters<typeof writeFile>[1],
): Promise<void> {
  const partial = `${path}.${randomUUID()}.partial`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(partial, data);
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

async function download(file: string, folder: string): Promise<void> {
  const hub = process.env.HF_ENDPOINT || 'https://huggingface.co';
  const response = await fetch(`${hub}/${MODEL}/resolve/main/${file}`);
  if (!response.ok || !response.body) throw new Error(`the hub answered ${response.status}`);
  await writeAtomically(join(folder, file), response.body);
}

/** The folder that holds the encoder's files, after downloading any that it lacks. */
export async function fetchModel(onProgress?: (message: string) => void): Promise<string> {
  const folder = join(modelDirectory(), MODEL);
  const missing = FILES.filter((file) => !existsSync(join(folder, file)));
  if (missing.length === 0) return folder;

  onProgress?.(`Downloading the sentence encoder ${MODEL} (90 MB, once) to ${folder}`);
  try {
    for (const file of missing) await download(file, folder);
  } catch (cause) {
    throw new Error(
      `Could not download the sentence encoder ${MODEL}: ${(cause as Error).message}. ` +
        `Try again when online, or copy ${FILES.join(', ')} from that model's page on Hugging ` +
        `Face into a folder's ${MODEL}/ and set MODEL_DIR to that folder (now ${modelDirectory()}).`,
      { cause },
    );
  }
  return folder;
}
