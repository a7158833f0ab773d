import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { ServerContext } from '../server-context.ts';
import type { Job, JobQueue } from './job-queue.ts';

const MAX_CONNECTION_COUNT = 2;
// Delays are in seconds.
const RETRY_OPTIONS = { retryLimit: 20, retryDelay: 2, retryBackoff: true, retryDelayMax: 300 };

interface PgBossJobQueue extends JobQueue {
  startWorkers(jobs: Job[], context: ServerContext): Promise<void>;
  stopWorkers(): Promise<void>;
}

export async function startPgBossJobQueue(databaseUrl: string, logger: Logger): Promise<PgBossJobQueue> {
  const boss = new PgBoss({ connectionString: databaseUrl, max: MAX_CONNECTION_COUNT });
  boss.on('error', (error) => logger.error({ err: error }, 'job queue failed'));
  await boss.start();

  async function startWorker(job: Job, context: ServerContext): Promise<void> {
    await boss.createQueue(job.name, RETRY_OPTIONS);
    if (job.cron) await boss.schedule(job.name, job.cron, {}, { tz: context.campusTimeZone });
    await boss.work<object>(job.name, async (queuedJobs) => {
      try {
        for (const { data } of queuedJobs) await job.execute(context, data);
      } catch (error) {
        logger.warn({ err: error, jobName: job.name }, 'job failed');
        throw error;
      }
    });
  }

  return {
    async enqueueJob(database, job, payload) {
      await boss.send(job.name, payload, { db: fromKysely(database.withoutPlugins()) });
    },
    async startWorkers(jobs, context) {
      for (const job of jobs) await startWorker(job, context);
    },
    stopWorkers: () => boss.stop(),
  };
}
