import { like, lte, or } from 'drizzle-orm';
import type { Logger } from 'pino';
import { RateLimiterDrizzle, RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config.ts';
import type { Db } from '../db/database.ts';
import { rateLimits } from '../db/schema/limits.ts';
import { Refusal } from '../errors.ts';
import { sha256 } from '../hash.ts';
import { GUARDS, PRIVATE_SCALE, VOLUMES, type Allowance } from './allowances.ts';

/** A server reports to the others each time it has counted this share of an allowance. */
const BATCH_SHARE = 1 / 20;

export interface Guard {
  spend(email: string, address: string): Promise<void>;
  /** Takes back a try that proved to be the owner's, and their slips before it. */
  forgive(email: string, address: string): Promise<void>;
}

/** Spending throws a 429 refusal once the allowance is used up. */
export type Limits = Record<keyof typeof VOLUMES, (subject: string) => Promise<void>> &
  Record<keyof typeof GUARDS, Guard>;

function refuse(outcome: unknown): never {
  if (!(outcome instanceof RateLimiterRes)) throw outcome;
  const seconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
  const wait = seconds <= 60 ? 'a minute' : `${Math.ceil(seconds / 60)} minutes`;
  throw new Refusal(429, 'rate_limited', `Too many requests. Try again in ${wait}.`, {
    'retry-after': String(seconds),
  });
}

function sharedCounter(db: Db, name: string, { points, minutes }: Allowance): RateLimiterDrizzle {
  return new RateLimiterDrizzle({
    storeClient: db,
    schema: rateLimits,
    keyPrefix: name,
    points,
    duration: minutes * 60,
    clearExpiredByTimeout: false,
  });
}

/** Counts in memory and shares in batches, so that no call waits on a write. */
function createVolume(
  db: Db,
  log: Logger,
  name: string,
  allowance: Allowance,
): (subject: string) => Promise<void> {
  const { points, minutes } = allowance;
  const local = new RateLimiterMemory({ points, duration: minutes * 60 });
  const shared = sharedCounter(db, name, allowance);
  const batch = Math.ceil(points * BATCH_SHARE);

  async function share(subject: string): Promise<void> {
    const { remainingPoints, msBeforeNext } = await shared.penalty(sha256(subject), batch);
    // A block of no length would last for ever.
    if (remainingPoints === 0 && msBeforeNext > 0) await local.block(subject, msBeforeNext / 1000);
  }

  return async (subject) => {
    const { consumedPoints } = await local.consume(subject).catch(refuse);
    if (consumedPoints % batch !== 0) return;
    share(subject).catch((err: unknown) => log.error({ err }, 'sharing a limit failed'));
  };
}

/** Counts each try in the database before it is made, so that parallel tries gain nothing. */
function createGuard(db: Db, name: keyof typeof GUARDS): Guard {
  const fromOneAddress = sharedCounter(db, name, GUARDS[name].fromOneAddress);
  const fromAnywhere = sharedCounter(db, name, GUARDS[name].fromAnywhere);
  const pair = (email: string, address: string): string => `${sha256(email)}:${sha256(address)}`;
  return {
    async spend(email, address) {
      await fromOneAddress.consume(pair(email, address)).catch(refuse);
      await fromAnywhere.consume(sha256(email)).catch(refuse);
    },
    async forgive(email, address) {
      await Promise.all([
        fromOneAddress.delete(pair(email, address)),
        fromAnywhere.reward(sha256(email)),
      ]);
    },
  };
}

export function createLimits(config: Config, db: Db, log: Logger): Limits {
  const scale = config.LIMIT_SCALE ?? (config.isPrivate ? PRIVATE_SCALE : 1);
  const volumes = Object.entries(VOLUMES).map(([name, { points, minutes }]) => [
    name,
    createVolume(db, log, name, { points: Math.ceil(points * scale), minutes }),
  ]);
  return {
    ...Object.fromEntries(volumes),
    wrongPasswords: createGuard(db, 'wrongPasswords'),
    resetCodes: createGuard(db, 'resetCodes'),
  };
}

/** Removes every count kept against these emails or account ids. */
export async function forgetCounts(db: Db, ...subjects: [string, ...string[]]): Promise<void> {
  const mentions = subjects.map((subject) => like(rateLimits.key, `%:${sha256(subject)}%`));
  await db.delete(rateLimits).where(or(...mentions));
}

export async function dropExpiredCounts(db: Db, now: Date): Promise<void> {
  await db.delete(rateLimits).where(lte(rateLimits.expire, now));
}
