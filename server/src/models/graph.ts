import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import proto from 'onnx-proto';
import { applyAdapter } from './adapter.ts';
import { writeAtomically } from './model-files.ts';
import type { Weights } from './safetensors.ts';
import { sha256 } from '../hash.ts';

const { ModelProto, TensorProto } = proto.onnx;

/** Raise this when the same files would give a different graph, so that no stale one is used. */
const FORMAT = 1;
const LARGE_TENSOR_BYTES = 500_000;

function decode(file: Buffer, path: string) {
  try {
    return ModelProto.decode(file);
  } catch (cause) {
    throw new Error(`${path} is damaged. Delete it, and it will be downloaded again.`, { cause });
  }
}

async function derive(path: string, adapter?: Weights): Promise<Uint8Array> {
  const file = await readFile(path);
  const model = decode(file, path);
  if (adapter) applyAdapter(model, adapter.floats);
  for (const weight of model.graph!.initializer!) {
    const bytes = weight.rawData!;
    // A decoded tensor is a view into the file's bytes, unless the adapter has replaced it.
    if (bytes.buffer !== file.buffer || bytes.length < LARGE_TENSOR_BYTES) continue;
    delete weight.rawData;
    weight.dataLocation = TensorProto.DataLocation.EXTERNAL;
    weight.externalData = [
      { key: 'location', value: basename(path) },
      { key: 'offset', value: String(bytes.byteOffset - file.byteOffset) },
      { key: 'length', value: String(bytes.length) },
    ];
  }
  return ModelProto.encode(model).finish();
}

/**
 * The ONNX model at `path`, with any adapter merged in, as a small graph that points into that
 * file for its large tensors. The runtime maps those instead of copying them, which saves about
 * 200 MB. The graph is kept beside the model for the next start.
 */
export async function slimGraph(path: string, adapter?: Weights): Promise<Uint8Array> {
  const { size } = await stat(path);
  const key = sha256(`${FORMAT} ${size} ${adapter?.digest}`);
  const cached = join(dirname(path), `derived-${key.slice(0, 16)}.onnx`);
  if (existsSync(cached)) return readFile(cached);
  const graph = await derive(path, adapter);
  // A read-only model folder costs a slower start and nothing else.
  await writeAtomically(cached, graph).catch(() => {});
  return graph;
}
