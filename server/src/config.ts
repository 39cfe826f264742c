import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { UserError } from './errors.ts';
import { packagePath } from './paths.ts';

const Settings = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  WEB_DIR: z.string().default(packagePath('app', 'dist')),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  LLM_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
  LLM_MODEL: z.string().default('default'),
  LLM_API_KEY: z.string().optional(),
  SANDBOX_PURCHASES: z.stringbool().optional(),
  NODE_ENV: z.string().optional(),
});

export interface Config extends z.infer<typeof Settings> {
  /** Whether only this machine can reach the server. */
  isPrivate: boolean;
}

const isLoopback = (host: string): boolean =>
  host === 'localhost' || host === '::1' || (isIP(host) === 4 && host.startsWith('127.'));

export function readConfig(env: NodeJS.ProcessEnv): Config {
  // Compose files and shells pass an unset value as an empty one.
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = Settings.safeParse(given);
  if (error) {
    throw new UserError(
      error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
    );
  }
  return {
    ...data,
    DATA_DIR: resolve(data.DATA_DIR),
    WEB_DIR: resolve(data.WEB_DIR),
    isPrivate: isLoopback(data.HOST) && data.NODE_ENV !== 'production',
  };
}
