import {
  createPageSchema,
  excuseDecisionSchema,
  excuseFilterSchema,
  excuseRequestSchema,
  excuseSchema,
  pageQuerySchema,
  recordedExcuseSchema,
} from '@campus/domain';
import { readMultipartForm } from '../../http/multipart-form.ts';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import { sendJpeg } from '../../http/send-jpeg.ts';
import { parseJsonInput } from '../../parse-input.ts';
import type { ServerContext } from '../../server-context.ts';
import * as excuseService from './excuse-service.ts';

const pageResponse = { 200: createPageSchema(excuseSchema) };

export function registerExcuseRoutes(server: HttpServer, context: ServerContext): void {
  server.get('/excuses', { schema: { querystring: pageQuerySchema, response: pageResponse } }, (request) =>
    excuseService.listOwnExcuses(context, request.actor.userId, request.query.cursor),
  );

  server.post(
    '/excuses',
    { schema: { multipart: { fields: { excuse: excuseRequestSchema }, files: { image: 'image/jpeg' } } } },
    async (request, reply) => {
      const form = await readMultipartForm(request);
      const excuse = parseJsonInput(excuseRequestSchema, form.fields.get('excuse'), 'excuse');
      await excuseService.requestExcuse(context, request.actor.userId, excuse, form.files.get('image'));
      return reply.code(204).send();
    },
  );

  server.get(
    '/excuses/:id/image',
    { schema: { params: idParamsSchema, produces: ['image/jpeg'] } },
    async (request, reply) =>
      sendJpeg(reply, await excuseService.getExcuseImage(context, request.actor, request.params.id)),
  );
}

export function registerStaffExcuseRoutes(server: HttpServer, context: ServerContext): void {
  server.get('/excuses', { schema: { querystring: excuseFilterSchema, response: pageResponse } }, (request) =>
    excuseService.listManagedExcuses(context, request.actor, request.query),
  );

  server.post('/excuses', { schema: { body: recordedExcuseSchema } }, async (request, reply) => {
    await excuseService.recordExcuse(context, request.actor, request.body);
    return reply.code(204).send();
  });

  server.post(
    '/excuses/:id/decision',
    { schema: { params: idParamsSchema, body: excuseDecisionSchema } },
    async (request, reply) => {
      await excuseService.decideExcuse(context, request.actor, request.params.id, request.body);
      return reply.code(204).send();
    },
  );
}
