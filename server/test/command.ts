import { execFile } from 'node:child_process';
import { packagePath } from '../src/paths.ts';

/** Runs the `bedside` command from source, to its end. */
export function runCommand(args, { input = '', env = {} } = {}) {
  const script = ['--import', 'tsx', packagePath('server', 'src', 'cli', 'main.ts')];
  return new Promise((resolve) => {
    const options = { cwd: packagePath(), env: { ...process.env, ...env } };
    const child = execFile(
      process.execPath,
      [...script, ...args],
      options,
      (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}
