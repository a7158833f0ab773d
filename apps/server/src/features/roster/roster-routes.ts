import {
  createPageSchema,
  rosterEntryInputSchema,
  rosterEntrySchema,
  searchQuerySchema,
} from '@campus/domain';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as linkService from '../roster-links/link-service.ts';
import * as rosterService from './roster-service.ts';

export function registerRosterRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/roster',
    { schema: { querystring: searchQuerySchema, response: { 200: createPageSchema(rosterEntrySchema) } } },
    (request) => rosterService.searchEntries(context, request.query),
  );

  server.post(
    '/roster',
    { schema: { body: rosterEntryInputSchema, response: { 201: rosterEntrySchema } } },
    async (request, reply) => reply.code(201).send(await rosterService.createEntry(context, request.body)),
  );

  server.put(
    '/roster/:id',
    {
      schema: { params: idParamsSchema, body: rosterEntryInputSchema, response: { 200: rosterEntrySchema } },
    },
    (request) => rosterService.updateEntry(context, request.params.id, request.body),
  );

  server.delete('/roster/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await rosterService.deleteEntry(context, request.params.id);
    return reply.code(204).send();
  });

  server.delete('/roster/:id/link', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await linkService.removeLink(context, request.params.id);
    return reply.code(204).send();
  });
}
