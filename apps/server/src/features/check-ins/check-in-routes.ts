import { checkInSchema, checkInSubmissionSchema, createPageSchema, pageQuerySchema } from '@campus/domain';
import { readMultipartForm, requireFile } from '../../http/multipart-form.ts';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import { sendJpeg } from '../../http/send-jpeg.ts';
import { parseJsonInput } from '../../parse-input.ts';
import type { ServerContext } from '../../server-context.ts';
import * as checkInPhotoService from './check-in-photo-service.ts';
import * as checkInService from './check-in-service.ts';

export function registerCheckInRoutes(server: HttpServer, context: ServerContext): void {
  server.post(
    '/checkins',
    {
      schema: {
        multipart: { fields: { checkIn: checkInSubmissionSchema }, files: { photo: 'image/jpeg' } },
        response: { 201: checkInSchema },
      },
    },
    async (request, reply) => {
      const form = await readMultipartForm(request);
      const checkIn = await checkInService.submitCheckIn(context, request.actor.userId, {
        submission: parseJsonInput(checkInSubmissionSchema, form.fields.get('checkIn'), 'checkIn'),
        photo: requireFile(form, 'photo'),
        receivedAtMs: request.receivedAtMs,
      });
      return reply.code(201).send(checkIn);
    },
  );

  server.get(
    '/checkins',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(checkInSchema) } } },
    (request) => checkInService.listOwnCheckIns(context, request.actor.userId, request.query.cursor),
  );

  server.get(
    '/checkins/:id/photo',
    { schema: { params: idParamsSchema, produces: ['image/jpeg'] } },
    async (request, reply) =>
      sendJpeg(reply, await checkInPhotoService.getPhoto(context, request.actor, request.params.id)),
  );

  server.get(
    '/checkins/:id/thumbnail',
    { schema: { params: idParamsSchema, produces: ['image/jpeg'] } },
    async (request, reply) =>
      sendJpeg(reply, await checkInPhotoService.getThumbnail(context, request.actor, request.params.id)),
  );
}
