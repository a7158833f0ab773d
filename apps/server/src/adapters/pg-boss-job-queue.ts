import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, SECOND_MS } from '@campus/domain';
import { fromKysely, PgBoss, type QueueOptions } from 'pg-boss';
import type { Logger } from 'pino';
import { createTimeoutOptions } from '../database/connection-pool.ts';
import type { ServerContext } from '../server-context.ts';
import type { Job, JobQueue } from './job-queue.ts';

const MAX_CONNECTION_COUNT = 2;
const WORKER_COUNT = 2;
const FAILURE_DELAY_MS = 2 * SECOND_MS;
const STOP_TIMEOUT_MS = 10 * SECOND_MS;
// Durations are in seconds.
const QUEUE_OPTIONS: QueueOptions = {
  // Retries for about a day.
  retryLimit: 300,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 300,
  // The job of a killed process is retried once its heartbeat stops, long before it expires.
  heartbeatSeconds: 60,
  expireInSeconds: (12 * HOUR_MS) / SECOND_MS,
  // A payload can identify a user.
  deleteAfterSeconds: HOUR_MS / SECOND_MS,
};

interface PgBossJobQueue extends JobQueue {
  startWorkers(jobs: Job[], context: ServerContext): Promise<void>;
  /** Waits for running jobs, and returns those that exceed STOP_TIMEOUT_MS to the queue. */
  stopWorkers(): Promise<void>;
}

async function executeJob(context: ServerContext, job: Job, payload: object): Promise<void> {
  try {
    await job.execute(context, payload);
  } catch (error) {
    context.logger.warn({ err: error, jobName: job.name }, 'job failed');
    // Without the delay, a worker would fail its whole backlog in a tight loop while a service is down.
    await sleep(FAILURE_DELAY_MS);
    throw error;
  }
}

export async function startPgBossJobQueue(
  databaseUrl: string,
  queryTimeoutMs: number,
  logger: Logger,
): Promise<PgBossJobQueue> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    ...createTimeoutOptions(queryTimeoutMs),
  });
  // pg-boss emits a worker's error as a plain object.
  boss.on('error', ({ message }) => logger.error({ reason: message }, 'job queue failed'));
  await boss.start();

  async function startQueue(job: Job, context: ServerContext): Promise<void> {
    await boss.createQueue(job.name, QUEUE_OPTIONS);
    if (job.cron) await boss.schedule(job.name, job.cron, {}, { tz: context.campusTimeZone });
    // Without burstWhenBatchFull, a worker takes one job every two seconds however many are waiting.
    const workOptions = { burstWhenBatchFull: true, localConcurrency: job.cron ? 1 : WORKER_COUNT };
    await boss.work<object>(job.name, workOptions, async (queuedJobs) => {
      for (const { data } of queuedJobs) await executeJob(context, job, data);
    });
  }

  return {
    async enqueueJob(database, job, payload) {
      await boss.send(job.name, payload, { db: fromKysely(database.withoutPlugins()) });
    },
    async startWorkers(jobs, context) {
      for (const job of jobs) await startQueue(job, context);
    },
    stopWorkers: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
