import {
  authResultSchema,
  refreshRequestSchema,
  signInSchema,
  signUpSchema,
  tokenPairSchema,
} from '@campus/domain';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as authService from './auth-service.ts';

export function registerAuthRoutes(server: HttpServer, context: ServerContext): void {
  const config = { isPublic: true };

  server.post(
    '/auth/sign-up',
    { config, schema: { body: signUpSchema, response: { 201: authResultSchema } } },
    async (request, reply) => reply.code(201).send(await authService.signUp(context, request.body)),
  );

  server.post(
    '/auth/sign-in',
    { config, schema: { body: signInSchema, response: { 200: authResultSchema } } },
    (request) => authService.signIn(context, request.body),
  );

  server.post(
    '/auth/refresh',
    { config, schema: { body: refreshRequestSchema, response: { 200: tokenPairSchema } } },
    (request) => authService.refreshTokens(context, request.body.refreshToken),
  );

  server.post(
    '/auth/sign-out',
    { config, schema: { body: refreshRequestSchema } },
    async (request, reply) => {
      await authService.signOut(context, request.body.refreshToken);
      return reply.code(204).send();
    },
  );
}
