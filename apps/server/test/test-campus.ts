import { pino } from 'pino';
import { createServer } from '../src/create-server.ts';
import { connectDatabase } from '../src/database/connect-database.ts';
import { createAccessTokenCodec } from '../src/features/auth/access-token-codec.ts';
import { createFakeClock } from './fakes/fake-clock.ts';
import { createFakeJobQueue } from './fakes/fake-job-queue.ts';
import { createFakeMailSender } from './fakes/fake-mail-sender.ts';
import { createMemoryPhotoStore } from './fakes/memory-photo-store.ts';
import { createTestDatabase } from './test-database.ts';

/**
 * Starts the real server on its own database, with fake clock, mail, jobs and photo store.
 * The clock starts on Monday 11 January 2027 at 08:10 in Asia/Jakarta.
 */
export async function startTestCampus({ httpOptions = {}, contextOverrides = {} } = {}) {
  const testDatabase = await createTestDatabase();
  const clock = createFakeClock('2027-01-11T08:10:00+07:00');
  const context = {
    database: await connectDatabase(testDatabase.url),
    photoStore: createMemoryPhotoStore(clock),
    mailSender: createFakeMailSender(),
    jobQueue: createFakeJobQueue(),
    accessTokens: createAccessTokenCodec('test-secret-0123456789abcdefghijklmnop'),
    clock,
    logger: pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
    campusTimeZone: 'Asia/Jakarta',
    photoRetentionDays: null,
    ...contextOverrides,
  };
  const server = await createServer(context, httpOptions);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  /** Sends a request as `user`, or without a token when `user` is null. `body` is JSON or FormData. */
  async function request(user, method, path, body = undefined) {
    const headers = user ? { authorization: `Bearer ${user.accessToken}` } : {};
    const isJson = body !== undefined && !(body instanceof FormData);
    if (isJson) headers['content-type'] = 'application/json';
    const response = await fetch(url + path, { method, headers, body: isJson ? JSON.stringify(body) : body });
    const hasJsonBody = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  async function stop() {
    const closing = server.close();
    server.server.close();
    server.server.closeAllConnections();
    await closing;
    await context.database.destroy();
    await testDatabase.drop();
  }

  return {
    ...context,
    context,
    server,
    url,
    databaseName: testDatabase.name,
    databaseUrl: testDatabase.url,
    request,
    stop,
  };
}
