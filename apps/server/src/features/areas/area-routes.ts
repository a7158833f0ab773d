import { areaChangesSchema, areaInputSchema, areaSchema, createPageSchema } from '@campus/domain';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as areaService from './area-service.ts';

export function registerStaffAreaRoutes(server: HttpServer, context: ServerContext): void {
  server.get('/areas', { schema: { response: { 200: createPageSchema(areaSchema) } } }, () =>
    areaService.listAreas(context),
  );
}

export function registerAdminAreaRoutes(server: HttpServer, context: ServerContext): void {
  server.post(
    '/areas',
    { schema: { body: areaInputSchema, response: { 201: areaSchema } } },
    async (request, reply) => reply.code(201).send(await areaService.createArea(context, request.body)),
  );

  server.patch(
    '/areas/:id',
    { schema: { params: idParamsSchema, body: areaChangesSchema, response: { 200: areaSchema } } },
    (request) => areaService.updateArea(context, request.params.id, request.body),
  );
}
