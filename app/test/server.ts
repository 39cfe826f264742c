import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs the real server from source, on loopback, with a database of its own. */
export async function startServer() {
  const folder = mkdtempSync(join(tmpdir(), 'bedside-app-'));
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'serve'], {
    cwd: join(__dirname, '../..'),
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: folder, WEB_DIR: folder },
  });
  const exited = once(server, 'exit');
  let output = '';
  server.stderr.on('data', (chunk) => (output += chunk));
  const origin = await new Promise((resolve, reject) => {
    server.stdout.on('data', (chunk) => {
      const ready = /ready at (\S+)/.exec(chunk);
      if (ready) resolve(ready[1]);
    });
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  return {
    origin,
    async stop() {
      server.kill('SIGKILL');
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
