import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, Db } from '../db/database.ts';

const JOBS_AT_ONCE = 16;
const POLL_INTERVAL_MS = 2_000;
const STOP_TIMEOUT_MS = 5_000;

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
  every(milliseconds: number, task: (stopping: AbortSignal) => Promise<void>): void;
  /** Gives work in hand a few seconds. What is cut short is swept up like a crash. */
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

  const wakers = new Map<string, () => void>();
  const timers = new Set<NodeJS.Timeout>();
  const running = new Set<Promise<unknown>>();
  const stopping = new AbortController();

  /** Starts a task that `stop` waits for, and whose failure is logged. */
  function launch(task: () => Promise<void>): Promise<unknown> {
    const run = task()
      .catch(report)
      .finally(() => running.delete(run));
    running.add(run);
    return run;
  }

  /**
   * pg-boss's own worker holds a queue until the slowest job of a batch ends, and brings the
   * process down if the database is lost as it records a result.
   */
  function createWorker(queue: string, handle: (id: string) => Promise<void>): () => void {
    const fetches = pLimit(1);
    let free = JOBS_AT_ONCE;

    async function run({ id, data }: PgBoss.Job<{ id: string }>): Promise<void> {
      free--;
      await handle(data.id).catch(report);
      if (free++ === 0) wake();
      await boss.deleteJob(queue, id);
    }

    async function fetchJobs(): Promise<void> {
      if (stopping.signal.aborted || !free) return;
      const batchSize = free;
      const jobs = await boss.fetch<{ id: string }>(queue, { batchSize });
      for (const job of jobs) void launch(() => run(job));
      if (jobs.length === batchSize) wake();
    }

    function wake(): void {
      if (!fetches.pendingCount) void launch(() => fetches(fetchJobs));
    }
    return wake;
  }

  return {
    async send(queue, id, transaction) {
      const options = { db: adapter(transaction), retryLimit: 0, expireInMinutes: 5 };
      await boss.send(queue, { id }, options);
    },
    wake: (queue) => wakers.get(queue)?.(),
    async work(queue, handle) {
      await boss.createQueue(queue);
      const wake = createWorker(queue, handle);
      wakers.set(queue, wake);
      timers.add(setInterval(wake, POLL_INTERVAL_MS));
    },
    every(milliseconds, task) {
      const timer = setTimeout(async () => {
        await launch(() => task(stopping.signal));
        if (!stopping.signal.aborted) timer.refresh();
      }, milliseconds);
      timers.add(timer);
    },
    async stop() {
      stopping.abort();
      timers.forEach(clearTimeout);
      const finish = async (): Promise<void> => {
        while (running.size) await Promise.all(running);
      };
      await Promise.race([finish(), sleep(STOP_TIMEOUT_MS, undefined, { ref: false })]);
      await boss.stop({ graceful: false });
    },
  };
}
