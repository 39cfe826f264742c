import type { Logger } from 'pino';
import type { Providers } from './accounts/providers/clients.ts';
import type { Stores } from './billing/stores.ts';
import type { Config } from './config.ts';
import type { Db } from './db/database.ts';
import type { Jobs } from './jobs/queue.ts';
import type { CaseReader } from './library/case-reader.ts';
import type { Limits } from './limits/limits.ts';
import type { PlanJudge } from './marking/plan/judge.ts';
import type { Patient } from './patient/turn.ts';
import type { Images } from './studies/images.ts';

/** What routes and jobs work with. */
export interface Services {
  config: Config;
  db: Db;
  jobs: Jobs;
  log: Logger;
  now(): Date;
  readCase: CaseReader;
  patient: Patient;
  planJudge: PlanJudge;
  images: Images;
  limits: Limits;
  providers: Providers;
  stores(): Promise<Stores>;
}
