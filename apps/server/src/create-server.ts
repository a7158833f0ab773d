import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@campus/domain';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { fastify, type FastifyBaseLogger } from 'fastify';
import { addAuthentication } from './http/authentication.ts';
import { addErrorHandling, sendError } from './http/error-handling.ts';
import { requireHttps } from './http/https-guard.ts';
import { addRateLimit } from './http/rate-limit.ts';
import { addSchemaValidation, type HttpServer } from './http/schema-validation.ts';
import { registerRoutes } from './routes.ts';
import type { ServerContext } from './server-context.ts';

const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

export interface HttpOptions {
  tls?: { cert: Buffer; key: Buffer };
  /** The address of the proxy that terminates TLS. */
  trustedProxy?: string;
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
      genReqId: () => randomUUID(),
      requestTimeout: REQUEST_TIMEOUT_MS,
      frameworkErrors: sendError,
    }),
  );
  addErrorHandling(server);
  await options.registerPlugins?.(server);
  await server.register(helmet);
  await server.register(multipart);
  if (options.trustedProxy) server.addHook('onRequest', requireHttps);
  addAuthentication(server, context);
  await addRateLimit(server);
  await registerRoutes(server, context);
  return server;
}
