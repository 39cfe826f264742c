// `npm run build`, and the `prepare` step of `npm install`, `npm pack` and an install from git.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { copyRuntime } from './runtime.js';
import { buildServer, buildWebApp, install, root } from './steps.js';

const isPreparing = process.env.npm_lifecycle_event === 'prepare';
const npmHasInstalled = isPreparing && existsSync(join(root, 'node_modules/esbuild'));

if (!npmHasInstalled) await install();
await buildServer();
if (process.argv[2] !== 'server') await buildWebApp();
if (isPreparing) copyRuntime();
