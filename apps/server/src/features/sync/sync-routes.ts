import { recordChangesQuerySchema, recordChangesSchema, recordUploadSchema } from '@campus/domain';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as syncService from './sync-service.ts';

export function registerSyncRoutes(server: HttpServer, context: ServerContext): void {
  server.post('/sync/records', { schema: { body: recordUploadSchema } }, async (request, reply) => {
    await syncService.saveRecords(context, request.actor.userId, request.body.records);
    return reply.code(204).send();
  });

  server.get(
    '/sync/records',
    { schema: { querystring: recordChangesQuerySchema, response: { 200: recordChangesSchema } } },
    (request) => syncService.listChanges(context, request.actor.userId, request.query.cursor),
  );
}
