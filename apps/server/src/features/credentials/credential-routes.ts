import {
  authResultSchema,
  emailVerificationSchema,
  passwordChangeSchema,
  passwordResetSchema,
  resetRequestSchema,
  userSchema,
  verificationRequestSchema,
} from '@campus/domain';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as credentialService from './credential-service.ts';

export function registerCredentialRoutes(server: HttpServer, context: ServerContext): void {
  server.post(
    '/me/verification-code',
    { schema: { body: verificationRequestSchema } },
    async (request, reply) => {
      await credentialService.requestVerificationCode(context, request.actor.userId, request.body.language);
      return reply.code(204).send();
    },
  );

  server.post(
    '/me/verify-email',
    { schema: { body: emailVerificationSchema, response: { 200: userSchema } } },
    (request) => credentialService.verifyEmail(context, request.actor.userId, request.body.code),
  );

  server.put('/me/password', { schema: { body: passwordChangeSchema } }, async (request, reply) => {
    await credentialService.changePassword(context, request.actor, request.body);
    return reply.code(204).send();
  });

  server.post(
    '/auth/reset-code',
    { config: { isPublic: true }, schema: { body: resetRequestSchema } },
    async (request, reply) => {
      await credentialService.requestResetCode(context, request.body);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/reset-password',
    {
      config: { isPublic: true },
      schema: { body: passwordResetSchema, response: { 200: authResultSchema } },
    },
    (request) => credentialService.resetPassword(context, request.body),
  );
}
