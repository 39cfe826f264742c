import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { loadEncoder } from './encoder.ts';
import { fetchModel } from './model-files.ts';
import { similarity } from './vectors.ts';

let encoder;
let downloaded;

beforeAll(async () => {
  encoder = await loadEncoder();
  downloaded = await fetchModel();
});
afterAll(() => encoder.close());
afterEach(() => vi.unstubAllEnvs());

/** Points the encoder at an empty model folder and a hub of the test's own. */
async function useHub(respond) {
  const directory = await mkdtemp(join(tmpdir(), 'bedside-model-'));
  const hub = createServer(respond).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  vi.stubEnv('MODEL_DIR', directory);
  vi.stubEnv('HF_ENDPOINT', `http://127.0.0.1:${hub.address().port}`);
  onTestFinished(async () => {
    hub.close();
    await rm(directory, { recursive: true });
  });
  return join(directory, 'Xenova', 'all-MiniLM-L6-v2');
}

describe('embedding', () => {
  it('gives unit vectors that are near when the meanings are', async () => {
    const [drip, fluids, scan] = await encoder.embed([
      'start an intravenous drip',
      'give IV fluids',
      'book a knee scan',
    ]);
    expect(similarity(drip, drip)).toBeCloseTo(1, 4);
    expect(similarity(drip, fluids)).toBeGreaterThan(similarity(drip, scan) + 0.2);
  });

  it('gives a text the same vector whatever comes with it', async () => {
    const [[alone], [, together]] = await Promise.all([
      encoder.embed(['aspirin']),
      encoder.embed(['a much longer sentence than the other one', 'aspirin']),
    ]);
    expect(together).toEqual(alone);
  });

  it('takes empty and very long texts', async () => {
    for (const vector of await encoder.embed(['', 'word '.repeat(2000)])) {
      expect(similarity(vector, vector)).toBeCloseTo(1, 4);
    }
  });
});

describe('the model folder', () => {
  it('needs no hub once it holds the files, and the encoder refuses work once closed', async () => {
    const respond = vi.fn((_, response) => response.writeHead(500).end());
    await cp(downloaded, await useHub(respond), {
      recursive: true,
      filter: (path) => !path.includes('derived-'),
    });
    const offline = await loadEncoder();
    expect(await offline.embed(['cough'])).toEqual(await encoder.embed(['cough']));
    expect(respond).not.toHaveBeenCalled();
    await offline.close();
    await expect(offline.embed(['cough'])).rejects.toThrow('closed');
  });

  it('says what to do when the hub refuses', async () => {
    await useHub((_, response) => response.writeHead(403).end());
    await expect(loadEncoder()).rejects.toThrow(/403.*MODEL_DIR/);
  });

  it('keeps nothing of a download that breaks off', async () => {
    const folder = await useHub((_, response) => {
      response.writeHead(200, { 'content-length': 1000 }).write('{', () => response.destroy());
    });
    await mkdir(folder, { recursive: true });
    await expect(loadEncoder()).rejects.toThrow('MODEL_DIR');
    expect(await readdir(folder)).toEqual([]);
  });

  it('names a damaged model file', async () => {
    const folder = await useHub((_, response) => response.writeHead(500).end());
    await cp(downloaded, folder, { recursive: true, filter: (path) => !path.includes('.onnx') });
    await writeFile(join(folder, 'onnx', 'model.onnx'), '<html>Sign in to the network</html>');
    await expect(loadEncoder()).rejects.toThrow(/model\.onnx is damaged/);
  });
});
