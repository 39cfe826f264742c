import { readConfig } from '../config.ts';
import { UserError } from '../errors.ts';
import { createServer } from '../server.ts';

export async function serve(): Promise<void> {
  const config = readConfig(process.env);
  console.error('Starting Bedside');
  const { app } = await createServer(config, { onProgress: console.error });
  try {
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await app.close();
    throw new UserError(`${(error as Error).message}. Choose another PORT or HOST.`);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void app.close().then(() => process.exit()));
  }
  console.log(`Bedside is ready at ${app.listeningOrigin}`);
}
