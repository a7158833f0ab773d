import {
  createPageSchema,
  linkConfirmationSchema,
  linkRequestCountSchema,
  linkRequestFilterSchema,
  linkRequestSchema,
} from '@campus/domain';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as linkService from './link-service.ts';

export function registerLinkRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/link-requests/classes',
    { schema: { response: { 200: createPageSchema(linkRequestCountSchema) } } },
    (request) => linkService.countRequestsByClass(context, request.actor),
  );

  server.get(
    '/link-requests',
    {
      schema: {
        querystring: linkRequestFilterSchema,
        response: { 200: createPageSchema(linkRequestSchema) },
      },
    },
    (request) => linkService.listRequests(context, request.actor, request.query),
  );

  server.post('/links', { schema: { body: linkConfirmationSchema } }, async (request, reply) => {
    await linkService.confirmLinks(context, request.actor, request.body.links);
    return reply.code(204).send();
  });
}
