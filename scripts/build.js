import { buildServer, buildWebApp, install } from './steps.js';

// When npm itself calls this, it has already installed the packages.
if (process.env.npm_lifecycle_event !== 'prepare') await install();
await buildServer();
if (process.argv[2] !== 'server') await buildWebApp();
