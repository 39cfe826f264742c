// `npm run phone`: the server and Expo's development server, for a phone on the same network.
import { spawn } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { buildServer, install, root } from './steps.js';

const PRIVATE_ADDRESS = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;

function localNetworkAddress() {
  return Object.values(networkInterfaces())
    .flat()
    .find(({ address }) => PRIVATE_ADDRESS.test(address))?.address;
}

const host = process.env.HOST || localNetworkAddress();
if (!host || !isIPv4(host) || host === '0.0.0.0') {
  console.error("Join the phone's network, or set HOST to this computer's IPv4 address on it.");
  process.exit(1);
}
const isLoopback = host.startsWith('127.');
const apiUrl = `http://${host}:${process.env.PORT || 3000}`;

await install();
await buildServer();
// A phone needs no web build, but the server warns if its folder is missing.
mkdirSync(join(root, 'app/dist'), { recursive: true });

console.error(`
${isLoopback ? 'Only this computer' : 'Anyone on this network'} can reach these, over plain HTTP, until you press Ctrl-C:
  - Bedside at ${apiUrl}, with the accounts in ${process.env.DATABASE_URL ? 'DATABASE_URL' : process.env.DATA_DIR || '.data'}.
    Sign-up is open, and Standard is free unless SANDBOX_PURCHASES is false.
  - Expo's development server, on ${isLoopback ? 'loopback' : 'every address of this computer'}. It hands out the app's source.
`);

const server = spawn(process.execPath, ['server/dist/main.js', 'serve'], {
  cwd: root,
  env: { SANDBOX_PURCHASES: 'true', ...process.env, HOST: host },
  stdio: ['ignore', 'inherit', 'inherit'],
});

const expoCommand = createRequire(join(root, 'app/package.json')).resolve('expo/bin/cli');
const expo = spawn(
  process.execPath,
  [expoCommand, 'start', isLoopback ? '--localhost' : '--lan', ...process.argv.slice(2)],
  {
    cwd: join(root, 'app'),
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    stdio: 'inherit',
  },
);

// Neither is left exposed once the other has gone.
function stop() {
  server.kill();
  expo.kill();
}
process.on('SIGINT', stop).on('SIGTERM', stop).on('SIGHUP', stop);
for (const child of [server, expo]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}
