// ONNX Runtime computes on the thread that calls it, so it gets a thread of its own. This file is
// plain JavaScript because a worker is started by path, from source and from the bundle alike.
import { parentPort } from 'node:worker_threads';
import { InferenceSession, Tensor } from 'onnxruntime-node';

const OPTIONS = { intraOpNumThreads: 1, interOpNumThreads: 1, enableCpuMemArena: false };
const sessions = [];

const row = (values) => new Tensor('int64', BigInt64Array.from(values, BigInt), [1, values.length]);

const operations = {
  async open({ graph, folder }) {
    const extra = { session: { model_external_initializers_file_folder_path: folder } };
    return sessions.push(await InferenceSession.create(graph, { ...OPTIONS, extra })) - 1;
  },
  async run({ model, ids, segments, output }) {
    const inputs = {
      input_ids: row(ids),
      token_type_ids: row(segments),
      attention_mask: row(ids.map(() => 1)),
    };
    const outputs = await sessions[model].run(inputs, [output]);
    return outputs[output].data;
  },
  async close() {
    for (const session of sessions.splice(0)) await session.release();
  },
};

// One request at a time, so that closing waits for whatever was asked before it.
let queue = Promise.resolve();
parentPort.on('message', ({ id, operation, ...request }) => {
  queue = queue
    .then(() => operations[operation](request))
    .then(
      (result) => parentPort.postMessage({ id, result }),
      (error) => parentPort.postMessage({ id, error: error.message }),
    );
});
