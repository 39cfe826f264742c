import { cpSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { root } from './steps.js';

/** The platforms that a package runs on: the one that made it, and servers. */
const PLATFORMS = [`${process.platform}/${process.arch}`, 'linux/x64', 'linux/arm64'];

/** @param {string} path Within one of ONNX Runtime's packages. */
function isNeeded(path) {
  const [folder, , system, processor] = path.split(sep);
  if (folder !== 'bin') return folder !== 'script' && folder !== 'lib';
  return !processor || PLATFORMS.includes(`${system}/${processor}`);
}

/**
 * Puts ONNX Runtime beside the built server. As a dependency it would download GPU libraries on
 * Linux, and fail the install wherever their host is out of reach.
 */
export function copyRuntime() {
  for (const name of ['onnxruntime-node', 'onnxruntime-common']) {
    const source = join(root, 'node_modules', name);
    cpSync(source, join(root, 'server/dist/node_modules', name), {
      recursive: true,
      filter: (path) => isNeeded(relative(source, path)),
    });
  }
}
