import proto, { type onnx } from 'onnx-proto';

/**
 * What training changed. `LAYER.down` and `LAYER.up` multiply to a change in a linear layer,
 * `head.weight` and `head.bias` score each token, and any other tensor replaces its namesake.
 */
export type Adapter = ReadonlyMap<string, Float32Array>;

export const SCORES_OUTPUT = 'scores';

const { AttributeProto, TensorProto } = proto.onnx;

// Seven bits, because eight can overflow the integer multiply of processors that lack VNNI.
const LARGEST_LEVEL = 63;

const bytesOf = (values: Float32Array | Int8Array) => new Uint8Array(values.buffer);

function tensor(name: string, dims: number[], values: Float32Array | Int8Array): onnx.ITensorProto {
  const { FLOAT, INT8 } = TensorProto.DataType;
  const dataType = values instanceof Int8Array ? INT8 : FLOAT;
  return { name, dims, dataType, rawData: bytesOf(values) };
}

/** Adds `down` times `up` to the matrix, four ranks to a pass, for speed. */
function addProduct(matrix: Float32Array, rows: number, down: Float32Array, up: Float32Array) {
  const columns = matrix.length / rows;
  const rank = down.length / rows;
  const upRow = (k: number) => up.subarray(k * columns, (k + 1) * columns);
  for (let k = 0; k < rank; k += 4) {
    const [u0, u1, u2, u3] = [upRow(k), upRow(k + 1), upRow(k + 2), upRow(k + 3)];
    for (let row = 0, cell = 0; row < rows; row++) {
      const d0 = down[row * rank + k]!;
      const d1 = down[row * rank + k + 1]!;
      const d2 = down[row * rank + k + 2]!;
      const d3 = down[row * rank + k + 3]!;
      for (let i = 0; i < columns; i++) {
        matrix[cell++]! += d0 * u0[i]! + d1 * u1[i]! + d2 * u2[i]! + d3 * u3[i]!;
      }
    }
  }
}

function quantise(matrix: Float32Array, columns: number) {
  const scales = new Float32Array(columns);
  const levels = new Int8Array(matrix.length);
  for (let start = 0; start < matrix.length; start += columns) {
    for (let i = 0; i < columns; i++) {
      const scale = Math.abs(matrix[start + i]!) / LARGEST_LEVEL;
      if (scale > scales[i]!) scales[i] = scale;
    }
  }
  for (let start = 0; start < matrix.length; start += columns) {
    for (let i = 0; i < columns; i++) {
      levels[start + i] = Math.floor(matrix[start + i]! / scales[i]! + 0.5);
    }
  }
  return { levels, scales };
}

/** Merges an adapter into the encoder, and makes its layers integer, which nearly halves a run. */
export function applyAdapter(model: onnx.ModelProto, adapter: Adapter): void {
  const graph = model.graph as onnx.GraphProto;
  const weights = new Map(graph.initializer.map((weight) => [weight.name!, weight]));
  const set = (weight: onnx.ITensorProto) => weights.set(weight.name!, weight);

  for (const [name, values] of adapter) {
    if (/\.(up|down)$|^head\./.test(name)) continue;
    const replaced = weights.get(name);
    if (!replaced) throw new Error(`The encoder has no ${name}: is it all-MiniLM-L6-v2?`);
    replaced.rawData = bytesOf(values);
  }

  for (const node of graph.node) {
    // "/encoder/layer.0/output/dense/MatMul" multiplies by layer "encoder.layer.0.output.dense".
    const layer = node.name!.split('/').slice(1, -1).join('.');
    const [down, up] = [adapter.get(`${layer}.down`), adapter.get(`${layer}.up`)];
    if (node.opType !== 'MatMul' || !down || !up) continue;

    const name = node.input![1]!;
    const { dims, rawData } = weights.get(name)!;
    const [rows, columns] = dims!.map(Number) as [number, number];
    const matrix = new Float32Array(new Uint8Array(rawData!).buffer);
    addProduct(matrix, rows, down, up);
    const { levels, scales } = quantise(matrix, columns);
    set(tensor(name, [rows, columns], levels));
    set(tensor(`${name}.scales`, [columns], scales));
    node.input!.push(`${name}.scales`);
    Object.assign(node, { domain: 'com.microsoft', opType: 'DynamicQuantizeMatMul' });
  }

  const [head, bias] = [adapter.get('head.weight')!, adapter.get('head.bias')!];
  set(tensor('head.weight', [bias.length, head.length / bias.length], head));
  set(tensor('head.bias', [bias.length], bias));
  const transposed = { name: 'transB', type: AttributeProto.AttributeType.INT, i: 1 };
  const byToken = { name: 'axis', type: AttributeProto.AttributeType.INT, i: 2 };
  graph.node.push(
    { opType: 'Flatten', input: ['last_hidden_state'], output: ['tokens'], attribute: [byToken] },
    {
      opType: 'Gemm',
      input: ['tokens', 'head.weight', 'head.bias'],
      output: [SCORES_OUTPUT],
      attribute: [transposed],
    },
  );
  graph.output = [
    { name: SCORES_OUTPUT, type: { tensorType: { elemType: TensorProto.DataType.FLOAT } } },
  ];
  graph.initializer = [...weights.values()];
  model.opsetImport.push({ domain: 'com.microsoft', version: 1 });
}
