import { Worker } from 'node:worker_threads';

export interface Tokens {
  ids: number[];
  /** For each token, 0 in the first text of a pair and 1 in the second. */
  segments: number[];
}

/** Runs ONNX models away from the event loop. */
export interface Inference {
  /** Loads a model whose external weights lie in `folder`, and returns its number. */
  open(graph: Uint8Array, folder: string): Promise<number>;
  /** The named output: one row for each token, laid end to end. */
  run(model: number, tokens: Tokens, output: string): Promise<Float32Array>;
  close(): Promise<void>;
}

interface Reply {
  id: number;
  result: unknown;
  error?: string;
}

export function startInference(): Inference {
  const worker = new Worker(new URL('inference-worker.js', import.meta.url), {
    execArgv: [],
  });
  const waiting = new Map<number, (reply: Omit<Reply, 'id'>) => void>();
  let nextId = 0;
  let stopped: string | undefined;

  worker.on('message', (reply: Reply) => waiting.get(reply.id)?.(reply));
  worker.on('error', (error) => (stopped = `The encoder failed: ${error.message}`));
  worker.on('exit', () => {
    stopped ??= 'The encoder is closed';
    for (const settle of waiting.values()) settle({ result: undefined, error: stopped });
  });

  function call<Result>(operation: string, request = {}): Promise<Result> {
    if (stopped) return Promise.reject(new Error(stopped));
    return new Promise((resolve, reject) => {
      const id = nextId++;
      waiting.set(id, ({ result, error }) => {
        waiting.delete(id);
        // An idle encoder must not keep the process alive.
        if (waiting.size === 0 && !stopped) worker.unref();
        if (error === undefined) resolve(result as Result);
        else reject(new Error(error));
      });
      worker.ref();
      worker.postMessage({ id, operation, ...request });
    });
  }

  return {
    open: (graph, folder) => call('open', { graph, folder }),
    run: (model, tokens, output) => call('run', { model, ...tokens, output }),
    async close() {
      if (stopped) return;
      const released = call('close');
      stopped = 'The encoder is closed';
      await released;
      await worker.terminate();
    },
  };
}
