import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundles in server/dist both lie two folders below the package's root.
const root = fileURLToPath(new URL('../..', import.meta.url));

/** A file that ships with the package, wherever that is installed. */
export function packagePath(...segments: string[]): string {
  return join(root, ...segments);
}

/** Where the sentence encoder is kept: downloaded there once, or put there by the operator. */
export function modelDirectory(): string {
  return process.env.MODEL_DIR || join(homedir(), '.cache', 'bedside', 'models');
}
