import type { Clock } from '@campus/domain';
import type { Logger } from 'pino';
import type { JobQueue } from './adapters/job-queue.ts';
import type { MailSender } from './adapters/mail-sender.ts';
import type { PhotoStore } from './adapters/photo-store.ts';
import type { Database } from './database/schema.ts';
import type { AccessTokenCodec } from './features/auth/access-token-codec.ts';

/** The dependencies of every service and job. An entry point or a test creates them. */
export interface ServerContext {
  database: Database;
  photoStore: PhotoStore;
  mailSender: MailSender;
  jobQueue: JobQueue;
  accessTokens: AccessTokenCodec;
  clock: Clock;
  logger: Logger;
  campusTimeZone: string;
  /** Null keeps attendance photos until their account is deleted. */
  photoRetentionDays: number | null;
}
