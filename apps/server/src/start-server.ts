import { SECOND_MS } from '@campus/domain';
import { startPgBossJobQueue } from './adapters/pg-boss-job-queue.ts';
import type { ServerVariables } from './configuration.ts';
import { createServer, type HttpOptions } from './create-server.ts';
import { connectDatabase } from './database/connect-database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { createAccessTokenCodec } from './features/auth/access-token-codec.ts';
import { JOBS } from './jobs.ts';
import { throwOperatorError } from './operator-error.ts';
import type { ServerContext } from './server-context.ts';
import { drainHttpServer, shutDownOnSignal } from './shutdown.ts';

// Longer than the transaction of a bulk import, on whose locks another request can wait.
const QUERY_TIMEOUT_MS = 45 * SECOND_MS;

type Adapters = Pick<ServerContext, 'photoStore' | 'mailSender' | 'logger'>;

async function migrateWithoutTimeout(databaseUrl: string): Promise<void> {
  const database = await connectDatabase(databaseUrl);
  await migrateDatabase(database).finally(() => database.destroy());
}

/** Migrates the database, starts the job workers and listens until SIGTERM or SIGINT. */
export async function startServer(
  variables: ServerVariables,
  adapters: Adapters,
  httpOptions: HttpOptions,
): Promise<ServerContext> {
  await migrateWithoutTimeout(variables.DATABASE_URL);
  const database = await connectDatabase(variables.DATABASE_URL, QUERY_TIMEOUT_MS);
  const jobQueue = await startPgBossJobQueue(variables.DATABASE_URL, QUERY_TIMEOUT_MS, adapters.logger);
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
  const { HOST: host, PORT: port } = variables;
  await server
    .listen({ host, port })
    .catch((error: unknown) => throwOperatorError(`Cannot listen on HOST ${host} and PORT ${port}`, error));

  shutDownOnSignal(adapters.logger, async () => {
    await drainHttpServer(server);
    await jobQueue.stopWorkers();
    await database.destroy();
  });
  return context;
}
