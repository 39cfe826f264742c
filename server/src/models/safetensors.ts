import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

export interface Weights {
  tensors: ReadonlyMap<string, Float32Array>;
  metadata: Record<string, string>;
  /** Changes whenever the file does. */
  digest: string;
}

interface Entry {
  dtype: string;
  data_offsets: [number, number];
}

/** Reads a safetensors file of bfloat16 values, which are the upper halves of float32 ones. */
export async function readWeights(path: string): Promise<Weights> {
  const file = await readFile(path);
  const dataStart = 8 + Number(file.readBigUInt64LE(0));
  const { __metadata__: metadata, ...entries } = JSON.parse(file.toString('utf8', 8, dataStart));
  const tensors = new Map<string, Float32Array>();
  for (const [name, entry] of Object.entries<Entry>(entries)) {
    if (entry.dtype !== 'BF16') throw new Error(`${path}: ${name} is ${entry.dtype}, not BF16`);
    const [start, end] = entry.data_offsets;
    const bits = new Uint32Array((end - start) / 2);
    for (let i = 0; i < bits.length; i++) {
      bits[i] = file.readUInt16LE(dataStart + start + 2 * i) << 16;
    }
    tensors.set(name, new Float32Array(bits.buffer));
  }
  return { tensors, metadata, digest: createHash('sha256').update(file).digest('hex') };
}
