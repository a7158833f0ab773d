import { startPgBossJobQueue } from './adapters/pg-boss-job-queue.ts';
import type { ServerVariables } from './configuration.ts';
import { createServer, type HttpOptions } from './create-server.ts';
import { connectDatabase } from './database/connect-database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { createAccessTokenCodec } from './features/auth/access-token-codec.ts';
import { JOBS } from './jobs.ts';
import type { ServerContext } from './server-context.ts';

type Adapters = Pick<ServerContext, 'photoStore' | 'mailSender' | 'logger'>;

/** Migrates the database, starts the job workers and listens until SIGTERM or SIGINT. */
export async function startServer(
  variables: ServerVariables,
  adapters: Adapters,
  httpOptions: HttpOptions,
): Promise<ServerContext> {
  const database = await connectDatabase(variables.DATABASE_URL);
  await migrateDatabase(database);
  const jobQueue = await startPgBossJobQueue(variables.DATABASE_URL, adapters.logger);
  const context: ServerContext = {
    ...adapters,
    database,
    jobQueue,
    accessTokens: createAccessTokenCodec(variables.JWT_SECRET),
    clock: { getNowMs: Date.now },
    campusTimeZone: variables.CAMPUS_TIME_ZONE,
    photoRetentionDays: variables.PHOTO_RETENTION_DAYS ?? null,
  };
  await jobQueue.startWorkers(JOBS, context);
  const server = await createServer(context, httpOptions);
  await server.listen({ host: variables.HOST, port: variables.PORT });

  async function stopServer(): Promise<void> {
    await server.close();
    await jobQueue.stopWorkers();
    await database.destroy();
  }
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void stopServer());
  return context;
}
