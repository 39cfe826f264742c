import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, Db } from '../db/database.ts';

const BATCH_SIZE = 16;

/**
 * Background work, shared between servers. The queue only delivers: what is owed is recorded in
 * our own rows, and a sweep queues it again, so every handler must be safe to repeat.
 */
export interface Jobs {
  /** Queues work on the thing with this id, with `transaction` when one is given. */
  send(queue: string, id: string, transaction?: Db): Promise<void>;
  /** Has this server look at a queue now instead of at its next poll. */
  wake(queue: string): void;
  work(queue: string, handle: (id: string) => Promise<void>): Promise<void>;
  /** Runs `task` on this server, `milliseconds` after the end of each run. */
  every(milliseconds: number, task: () => Promise<void>): void;
  stop(): Promise<void>;
}

export async function startJobs(database: Database, log: Logger): Promise<Jobs> {
  const report = (err: unknown): void => log.error({ err }, 'background work failed');
  const adapter = (transaction?: Db): PgBoss.Db => ({
    executeSql: (text, values) => database.executeSql(text, values, transaction),
  });
  const boss = new PgBoss({
    db: adapter(),
    schedule: false,
    archiveCompletedAfterSeconds: 600,
    deleteAfterHours: 1,
  }).on('error', report);
  await boss.start();

  const workers = new Map<string, string>();
  const timers = new Set<NodeJS.Timeout>();
  const running = new Set<Promise<void>>();
  let stopped = false;

  const wake = (queue: string): void => boss.notifyWorker(workers.get(queue) ?? '');

  return {
    async send(queue, id, transaction) {
      await boss.send(
        queue,
        { id },
        { db: adapter(transaction), retryLimit: 0, expireInMinutes: 5 },
      );
    },
    wake,
    async work(queue, handle) {
      await boss.createQueue(queue);
      const options = { batchSize: BATCH_SIZE, pollingIntervalSeconds: 2 };
      const worker = await boss.work<{ id: string }>(queue, options, async (jobs) => {
        await Promise.all(jobs.map(({ data }) => handle(data.id).catch(report)));
        if (jobs.length === BATCH_SIZE) wake(queue);
      });
      workers.set(queue, worker);
    },
    every(milliseconds, task) {
      const timer = setTimeout(() => {
        const run = task()
          .catch(report)
          .finally(() => {
            running.delete(run);
            if (!stopped) timer.refresh();
          });
        running.add(run);
      }, milliseconds);
      timers.add(timer);
    },
    async stop() {
      stopped = true;
      timers.forEach(clearTimeout);
      await Promise.all([boss.stop({ timeout: 10_000 }), ...running]);
    },
  };
}
