import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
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
import { lazy } from './lazy.ts';
import { loadBundledCases } from './library/bundled.ts';
import { createCaseReader } from './library/case-reader.ts';
import { createLimits } from './limits/limits.ts';
import { loadModels } from './load-models.ts';
import { createLogger } from './log.ts';
import { warmUp } from './marking/warm-up.ts';
import type { Services } from './services.ts';
import { createLibraryDrawer } from './studies/draw-library.ts';
import { createImages } from './studies/images.ts';

const MAINTENANCE_INTERVAL_MS = 30 * 60_000;
const DRAWING_INTERVAL_MS = 30_000;

export interface ServerOptions {
  onProgress?: (message: string) => void;
  now?: () => Date;
  /** The case files to keep loaded, in place of the bundled library. */
  caseFiles?: string[];
  /** Where log lines go, in place of standard output. */
  logTo?: DestinationStream;
}

export interface Server {
  /** Ready but not listening. Closing it stops everything else too. */
  app: FastifyInstance;
  services: Services;
}

type Close = () => Promise<void>;

async function assemble(
  config: Config,
  options: ServerOptions,
  closeLater: (close: Close) => void,
): Promise<Server> {
  const { onProgress, now = () => new Date() } = options;
  const log = createLogger(config.LOG_LEVEL, options.logTo);
  const opening = [openDatabase(config), loadModels(config, onProgress)] as const;
  for (const outcome of await Promise.allSettled(opening)) {
    if (outcome.status === 'fulfilled') closeLater(outcome.value.close);
  }
  const [database, { patient, planJudge }] = await Promise.all(opening);
  const { db, maintain } = database;
  const images = createImages(db, log);
  closeLater(images.close);

  const services = await database.setUpAlone(async () => {
    await loadBundledCases(db, options.caseFiles ?? findCaseFiles([BUNDLED_CASES]), onProgress);
    const jobs = await startJobs(database, log);
    closeLater(jobs.stop);
    const services: Services = {
      ...{ config, db, jobs, log, now, patient, planJudge, images },
      readCase: createCaseReader(db),
      limits: createLimits(config, db, log),
      providers: createProviders(config),
      stores: lazy(() => connectStores(config)),
    };
    await startScoring(services);
    await startAccountUpkeep(services);
    return services;
  });
  startRechecks(services);
  services.jobs.every(DRAWING_INTERVAL_MS, createLibraryDrawer(services));
  if (maintain) services.jobs.every(MAINTENANCE_INTERVAL_MS, maintain);
  return { app: await buildApp(services), services };
}

/**
 * Opens the database, loads the cases and the models, and starts the background work. If a step
 * fails, what the earlier ones opened is closed.
 */
export async function createServer(config: Config, options: ServerOptions = {}): Promise<Server> {
  const opened: Close[] = [];
  const closeAll = async (): Promise<void> => {
    for (const close of opened.splice(0).reverse()) await close();
  };
  try {
    const server = await assemble(config, options, (close) => opened.push(close));
    await server.app.addHook('onClose', closeAll).ready();
    warmUp().catch((err: unknown) => server.services.log.error({ err }, 'warm-up failed'));
    return server;
  } catch (error) {
    await closeAll();
    throw error;
  }
}
