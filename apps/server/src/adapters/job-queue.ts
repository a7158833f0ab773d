import type { Database } from '../database/schema.ts';
import type { ServerContext } from '../server-context.ts';

/** Background work. It is retried with backoff when `execute` rejects, so `execute` must be idempotent. */
export interface Job<Payload extends object = object> {
  name: string;
  /** A cron expression in the campus time zone, for a job that runs by itself. */
  cron?: string;
  execute(context: ServerContext, payload: Payload): Promise<void>;
}

export interface JobQueue {
  /** Pass a transaction as `database` to enqueue the job only if that transaction commits. */
  enqueueJob<Payload extends object>(database: Database, job: Job<Payload>, payload: Payload): Promise<void>;
}
