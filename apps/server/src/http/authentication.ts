import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';
import type { Actor } from '../features/auth/auth-repository.ts';
import { authenticateAccessToken } from '../features/auth/auth-service.ts';
import type { ServerContext } from '../server-context.ts';
import type { HttpServer } from './schema-validation.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that does not declare `isPublic`. */
    actor: Actor;
    /** The time at which the headers arrived, before the body was read. */
    receivedAtMs: number;
  }
}

export function addAuthentication(server: HttpServer, context: ServerContext): void {
  server.decorateRequest('actor');
  server.decorateRequest('receivedAtMs', 0);
  server.addHook('onRequest', async (request) => {
    request.receivedAtMs = context.clock.getNowMs();
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!accessToken)
      throw new ApiError('unauthorized', 'Authorization header must be "Bearer <accessToken>"');
    request.actor = await authenticateAccessToken(context, accessToken);
  });
}

export async function requireAdministrator(request: FastifyRequest): Promise<void> {
  if (!request.actor.isAdmin) throw new ApiError('forbidden', 'route requires an administrator');
}
