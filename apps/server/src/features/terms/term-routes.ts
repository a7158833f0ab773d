import { createPageSchema, termInputSchema, termSchema } from '@campus/domain';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as termService from './term-service.ts';

export function registerTermRoutes(server: HttpServer, context: ServerContext): void {
  server.get('/terms', { schema: { response: { 200: createPageSchema(termSchema) } } }, () =>
    termService.listTerms(context),
  );

  server.post(
    '/terms',
    { schema: { body: termInputSchema, response: { 201: termSchema } } },
    async (request, reply) => reply.code(201).send(await termService.createTerm(context, request.body)),
  );

  server.put(
    '/terms/:id',
    { schema: { params: idParamsSchema, body: termInputSchema, response: { 200: termSchema } } },
    (request) => termService.updateTerm(context, request.params.id, request.body),
  );

  server.delete('/terms/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await termService.deleteTerm(context, request.params.id);
    return reply.code(204).send();
  });
}
