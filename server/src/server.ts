import type { FastifyInstance } from 'fastify';
import { createProviders } from './accounts/providers/clients.ts';
import { startAccountUpkeep } from './accounts/upkeep.ts';
import { startScoring } from './attempts/scoring.ts';
import { startRechecks } from './billing/recheck.ts';
import { connectStores } from './billing/stores.ts';
import { findCaseFiles, BUNDLED_CASES } from './cases/files.ts';
import type { Config } from './config.ts';
import { openDatabase } from './db/open.ts';
import { buildApp } from './http/app.ts';
import { startJobs } from './jobs/queue.ts';
import { loadBundledCases } from './library/bundled.ts';
import { createCaseReader } from './library/case-reader.ts';
import { createLimits } from './limits/limits.ts';
import { loadModels } from './load-models.ts';
import { createLogger } from './log.ts';
import { lazy } from './marking/lazy.ts';
import type { Services } from './services.ts';

const MAINTENANCE_INTERVAL_MS = 30 * 60_000;

export interface ServerOptions {
  onProgress?: (message: string) => void;
  now?: () => Date;
  /** The case files to keep loaded, in place of the bundled library. */
  caseFiles?: string[];
}

export interface Server {
  /** Ready but not listening. Closing it stops everything else too. */
  app: FastifyInstance;
  services: Services;
}

/** Opens the database, loads the cases and the models, and starts the background work. */
export async function createServer(config: Config, options: ServerOptions = {}): Promise<Server> {
  const {
    onProgress,
    now = () => new Date(),
    caseFiles = findCaseFiles([BUNDLED_CASES]),
  } = options;
  const log = createLogger(config.LOG_LEVEL);
  const [database, models] = await Promise.all([
    openDatabase(config),
    loadModels(config, onProgress),
  ]);
  const { db, maintain } = database;
  await loadBundledCases(db, caseFiles, onProgress);

  const jobs = await startJobs(database, log);
  const { patient, planJudge } = models;
  const readCase = createCaseReader(db);
  const services: Services = {
    config,
    db,
    jobs,
    log,
    now,
    readCase,
    patient,
    planJudge,
    limits: createLimits(config, db, log),
    providers: createProviders(config),
    stores: lazy(() => connectStores(config)),
  };
  await startScoring(services);
  await startAccountUpkeep(services);
  startRechecks(services);
  if (maintain) jobs.every(MAINTENANCE_INTERVAL_MS, maintain);

  const app = await buildApp(services);
  app.addHook('onClose', async () => {
    await jobs.stop();
    await Promise.all([database.close(), models.close()]);
  });
  await app.ready();
  return { app, services };
}
