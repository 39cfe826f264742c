import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { UserError } from './errors.ts';
import { packagePath } from './paths.ts';

const WebAddress = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));

const CommaList = z.string().transform((list) => list.trim().split(/\s*,\s*/));

const Proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'Give addresses, CIDR ranges, "loopback" or "uniquelocal".',
);

/** Given as a path and read at once, so that a wrong one stops the start and not a purchase. */
const fileOf = (kind: string, parse: (contents: Buffer) => unknown) =>
  z.string().transform((path, context) => {
    try {
      const contents = readFileSync(path);
      parse(contents);
      return contents;
    } catch {
      context.addIssue(`${path} could not be read as ${kind}.`);
      return z.NEVER;
    }
  });

const PrivateKeyFile = fileOf('a private key', createPrivateKey);
const CertificateFile = fileOf('a certificate', (contents) => new X509Certificate(contents));
const ServiceAccountFile = fileOf("a service account's key", (contents) =>
  createPrivateKey(JSON.parse(contents.toString()).private_key),
);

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
  NODE_ENV: z.string().optional(),
  EXPO_PUBLIC_SENTRY_DSN: WebAddress.optional(),

  PUBLIC_URL: WebAddress.optional(),
  TRUST_PROXY: CommaList.pipe(z.array(Proxy)).optional(),
  LIMIT_SCALE: z.coerce.number().positive().max(10_000).optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),

  SIGN_IN_RETURN_URLS: CommaList.pipe(z.array(z.url())).default(['bedside://signed-in']),
  GOOGLE_ISSUER: WebAddress.default('https://accounts.google.com'),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  APPLE_ISSUER: WebAddress.default('https://appleid.apple.com'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: PrivateKeyFile.optional(),

  SANDBOX_PURCHASES: z.stringbool().optional(),
  STORE_TEST_PURCHASES: z.stringbool().default(false),
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_KEY_FILE: PrivateKeyFile.optional(),
  APP_STORE_ROOT_FILE: CertificateFile.optional(),
  GOOGLE_PLAY_PACKAGE: z.string().optional(),
  GOOGLE_PLAY_KEY_FILE: ServiceAccountFile.optional(),
  GOOGLE_PLAY_NOTIFICATION_KEY: z.string().min(20).optional(),
});
type Settings = z.infer<typeof Settings>;

/** Settings that work only together. */
const FEATURES = {
  mail: ['SMTP_URL', 'MAIL_FROM'],
  googleSignIn: ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET', 'PUBLIC_URL'],
  appleSignIn: ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE', 'PUBLIC_URL'],
  appStore: [
    'APP_STORE_BUNDLE_ID',
    'APP_STORE_APP_ID',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
    'APP_STORE_KEY_FILE',
    'APP_STORE_ROOT_FILE',
  ],
  googlePlay: ['GOOGLE_PLAY_PACKAGE', 'GOOGLE_PLAY_KEY_FILE'],
} as const satisfies Record<string, (keyof Settings)[]>;
type Feature = keyof typeof FEATURES;

export interface Config extends Settings {
  /** Whether only this machine can reach the server. */
  isPrivate: boolean;
}

export type ConfigWith<Name extends Feature> = Config &
  Required<Pick<Config, (typeof FEATURES)[Name][number]>>;

export function isConfigured<Name extends Feature>(
  config: Config,
  feature: Name,
): config is ConfigWith<Name> {
  return FEATURES[feature].every((name) => config[name] !== undefined);
}

function halfConfigured(settings: Settings): string[] {
  return Object.values(FEATURES).flatMap((names: (keyof Settings)[]) => {
    const given = names.find((name) => name !== 'PUBLIC_URL' && settings[name] !== undefined);
    const missing = names.filter((name) => settings[name] === undefined);
    return given && missing.length ? [`${given} also needs ${missing.join(', ')}.`] : [];
  });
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
  const gaps = halfConfigured(data);
  if (gaps.length) throw new UserError(gaps.join('\n'));

  const isProxied = Boolean(data.PUBLIC_URL ?? data.TRUST_PROXY);
  return {
    ...data,
    DATA_DIR: resolve(data.DATA_DIR),
    WEB_DIR: resolve(data.WEB_DIR),
    isPrivate: isLoopback(data.HOST) && !isProxied && data.NODE_ENV !== 'production',
  };
}
