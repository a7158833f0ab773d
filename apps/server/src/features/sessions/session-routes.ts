import {
  createPageSchema,
  dateSchema,
  sessionInputSchema,
  staffSessionSchema,
  upcomingSessionsSchema,
} from '@campus/domain';
import * as v from 'valibot';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as sessionService from './session-service.ts';

export function registerSessionRoutes(server: HttpServer, context: ServerContext): void {
  server.get('/sessions', { schema: { response: { 200: upcomingSessionsSchema } } }, (request) =>
    sessionService.listUpcomingSessions(context, request.actor.userId),
  );
}

export function registerStaffSessionRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/sessions',
    {
      schema: {
        querystring: v.object({ date: dateSchema }),
        response: { 200: createPageSchema(staffSessionSchema) },
      },
    },
    (request) => sessionService.listStaffSessions(context, request.actor, request.query),
  );

  server.get(
    '/courses/:id/sessions',
    { schema: { params: idParamsSchema, response: { 200: createPageSchema(staffSessionSchema) } } },
    (request) => sessionService.listStaffSessions(context, request.actor, { courseId: request.params.id }),
  );

  server.post(
    '/sessions',
    { schema: { body: sessionInputSchema, response: { 201: staffSessionSchema } } },
    async (request, reply) =>
      reply.code(201).send(await sessionService.createSession(context, request.actor, request.body)),
  );

  server.get(
    '/sessions/:id',
    { schema: { params: idParamsSchema, response: { 200: staffSessionSchema } } },
    (request) => sessionService.getStaffSession(context, request.actor, request.params.id),
  );

  server.put(
    '/sessions/:id',
    { schema: { params: idParamsSchema, body: sessionInputSchema, response: { 200: staffSessionSchema } } },
    (request) => sessionService.updateSession(context, request.actor, request.params.id, request.body),
  );

  server.post(
    '/sessions/:id/cancel',
    { schema: { params: idParamsSchema, response: { 200: staffSessionSchema } } },
    (request) => sessionService.cancelSession(context, request.actor, request.params.id),
  );
}
