import { lte } from 'drizzle-orm';
import { resetCodes, revocations, signInCodes, signInFlows } from '../db/schema/accounts.ts';
import { dropExpiredCounts } from '../limits/limits.ts';
import type { Services } from '../services.ts';
import { ERASE_QUEUE, eraseUser, queueErasures } from './erase.ts';
import { queueRevocations, REVOKE_QUEUE, revokeToken } from './providers/revoke.ts';

const SWEEP_INTERVAL_MS = 60_000;

export async function sweepAccounts(services: Services): Promise<void> {
  const { db, now } = services;
  for (const table of [resetCodes, signInFlows, signInCodes, revocations]) {
    await db.delete(table).where(lte(table.expiresAt, now()));
  }
  await dropExpiredCounts(db, now());
  await queueErasures(services);
  await queueRevocations(services);
}

export async function startAccountUpkeep(services: Services): Promise<void> {
  const { jobs } = services;
  await jobs.work(ERASE_QUEUE, (id) => eraseUser(services, id));
  await jobs.work(REVOKE_QUEUE, (id) => revokeToken(services, id));
  jobs.every(SWEEP_INTERVAL_MS, () => sweepAccounts(services));
}
