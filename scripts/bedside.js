// The `bedside` command in a checkout: installs and builds what is out of date, then runs it.
import { buildServer, buildWebApp, install } from './steps.js';

await install();
await buildServer();
if (process.argv[2] === 'serve') await buildWebApp();
await import('../server/dist/main.js');
