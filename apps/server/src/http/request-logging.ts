import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import type { HttpServer } from './schema-validation.ts';

/** Has the route pattern instead of the URL, whose parameters and query string can hold personal data. */
function describeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, userId: request.actor?.userId };
}

/** Replaces Fastify's two lines for each request with one. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const outcome = {
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      err: error ?? undefined,
    };
    request.log.info({ ...describeRequest(request), ...outcome }, 'request completed');
  }
}

/** Returns the request id in the X-Request-Id header, and logs a request that ends without a response. */
export function addRequestLogging(server: HttpServer): void {
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  server.addHook('onRequestAbort', (request, done) => {
    request.log.info(describeRequest(request), 'request aborted');
    done();
  });
}
