import { privacySettingsSchema } from '@campus/domain';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as privacyService from './privacy-service.ts';

export function registerPrivacyRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/privacy',
    { config: { isPublic: true }, schema: { response: { 200: privacySettingsSchema } } },
    () => ({ photoRetentionDays: context.photoRetentionDays }),
  );

  server.get('/me/export', { schema: { produces: ['application/json'] } }, async (request, reply) => {
    const json = await privacyService.exportUserData(context, request.actor.userId);
    return reply.type('application/json').send(json);
  });

  server.delete('/me', async (request, reply) => {
    await privacyService.deleteAccount(context, request.actor.userId);
    return reply.code(204).send();
  });
}
