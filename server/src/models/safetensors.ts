import { readFile } from 'node:fs/promises';
import { sha256 } from '../hash.ts';

export interface Weights {
  floats: ReadonlyMap<string, Float32Array>;
  integers: ReadonlyMap<string, Int32Array | Uint8Array>;
  metadata: Record<string, string>;
  /** Changes whenever the file does. */
  digest: string;
}

interface Entry {
  dtype: string;
  data_offsets: [number, number];
}

/** A bfloat16 value is the upper half of a float32 one. */
function widen(halves: Uint16Array): Float32Array {
  const bits = new Uint32Array(halves.length);
  for (let i = 0; i < bits.length; i++) bits[i] = halves[i]! << 16;
  return new Float32Array(bits.buffer);
}

/** Reads a safetensors file, in the three number types that training writes. */
export async function readWeights(path: string): Promise<Weights> {
  const file = await readFile(path);
  const dataStart = 8 + Number(file.readBigUInt64LE(0));
  const { __metadata__: metadata, ...entries } = JSON.parse(file.toString('utf8', 8, dataStart));
  const floats = new Map<string, Float32Array>();
  const integers = new Map<string, Int32Array | Uint8Array>();
  for (const [name, { dtype, data_offsets: offsets }] of Object.entries<Entry>(entries)) {
    const bytes = new Uint8Array(file.subarray(dataStart + offsets[0], dataStart + offsets[1]));
    if (dtype === 'BF16') floats.set(name, widen(new Uint16Array(bytes.buffer)));
    else if (dtype === 'I32') integers.set(name, new Int32Array(bytes.buffer));
    else if (dtype === 'U8') integers.set(name, bytes);
    else throw new Error(`${path}: cannot read ${name}, which is ${dtype}`);
  }
  return { floats, integers, metadata, digest: sha256(file) };
}
