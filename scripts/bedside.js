// The `bedside` command in a checkout: installs and builds what is out of date, then runs it.
// `npm start` runs it with `exec`, or signals would stop at npm's shell; its `||` is for Windows.
import { buildServer, buildWebApp, install } from './steps.js';

await install();
await buildServer();
if (process.argv[2] === 'serve') await buildWebApp();
await import('../server/dist/main.js');
