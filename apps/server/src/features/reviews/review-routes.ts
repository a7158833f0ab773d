import {
  checkInSchema,
  createPageSchema,
  pageQuerySchema,
  rejectionSchema,
  staffCheckInSchema,
} from '@campus/domain';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as reviewService from './review-service.ts';

export function registerReviewRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/sessions/:id/checkins',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(staffCheckInSchema) },
      },
    },
    (request) =>
      reviewService.listSessionCheckIns(context, request.actor, request.params.id, request.query.cursor),
  );

  server.post(
    '/checkins/:id/reject',
    { schema: { params: idParamsSchema, body: rejectionSchema, response: { 200: checkInSchema } } },
    (request) => reviewService.rejectCheckIn(context, request.actor, request.params.id, request.body.reason),
  );

  server.post(
    '/checkins/:id/restore',
    { schema: { params: idParamsSchema, response: { 200: checkInSchema } } },
    (request) => reviewService.undoRejection(context, request.actor, request.params.id),
  );
}
