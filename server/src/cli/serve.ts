import { readConfig } from '../config.ts';
import { UserError } from '../errors.ts';
import { lazy } from '../lazy.ts';
import { createServer } from '../server.ts';
import { warmUp } from '../warm-up.ts';

/** Long enough for a turn that waits on a language model, and for the jobs after it. */
const SHUTDOWN_TIMEOUT_MS = 35_000;

export async function serve(): Promise<void> {
  const config = readConfig(process.env);
  console.error('Starting Bedside');
  const { app, services } = await createServer(config, { onProgress: console.error });
  await warmUp(services);
  try {
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await app.close();
    throw new UserError(`${(error as Error).message}. Choose another PORT or HOST.`);
  }

  // npm passes on a Ctrl-C that the terminal has already sent, so a signal may come twice.
  const stop = lazy(async () => {
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    await app.close();
    process.exit();
  });
  process.on('SIGINT', stop).on('SIGTERM', stop);
  console.log(`Bedside is ready at ${app.listeningOrigin}`);
}
