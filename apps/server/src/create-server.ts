import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@campus/domain';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { fastify, type FastifyBaseLogger } from 'fastify';
import { addAuthentication } from './http/authentication.ts';
import { addErrorHandling, sendError } from './http/error-handling.ts';
import { requireHttps } from './http/https-guard.ts';
import { addOpenApi } from './http/openapi.ts';
import { addRateLimit } from './http/rate-limit.ts';
import { addRequestLogging, RequestLogController } from './http/request-logging.ts';
import { addSchemaValidation, type HttpServer } from './http/schema-validation.ts';
import type { TlsCredentials } from './http/tls-credentials.ts';
import { registerRoutes } from './routes.ts';
import type { ServerContext } from './server-context.ts';

const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const DEFAULT_IDLE_TIMEOUT_MS = MINUTE_MS;

export interface HttpOptions {
  tls?: TlsCredentials;
  /** The comma-separated addresses or CIDR ranges of the proxies that terminate TLS. */
  trustedProxy?: string;
  /** Closes the connection of a request that transfers no data for this long, such as a stalled upload. */
  idleTimeoutMs?: number;
  /** Registers an entry point's own plugins, whose hooks run before authentication. */
  registerPlugins?: (server: HttpServer) => Promise<void>;
}

export async function createServer(context: ServerContext, options: HttpOptions = {}): Promise<HttpServer> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const server = addSchemaValidation(
    fastify({
      https: options.tls ?? null,
      trustProxy: options.trustedProxy,
      loggerInstance,
      logController: new RequestLogController({ requestIdLogLabel: 'requestId' }),
      genReqId: () => randomUUID(),
      requestTimeout: REQUEST_TIMEOUT_MS,
      connectionTimeout: options.idleTimeoutMs ?? DEFAULT_IDLE_TIMEOUT_MS,
      // Fastify's own 503 is not in the API's error format, and the database stays open while requests drain.
      return503OnClosing: false,
      frameworkErrors: sendError,
    }),
  );
  addRequestLogging(server);
  addErrorHandling(server);
  await options.registerPlugins?.(server);
  await server.register(helmet);
  // The app keeps its own cache for each user. A phone's HTTP cache would outlive sign-out.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'private, no-store');
  });
  await server.register(multipart);
  if (options.trustedProxy) server.addHook('onRequest', requireHttps);
  addAuthentication(server, context);
  await addRateLimit(server);
  await addOpenApi(server);
  await registerRoutes(server, context);
  return server;
}
