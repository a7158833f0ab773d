import { createPageSchema, studentAttendanceSchema, studentCourseSchema } from '@campus/domain';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as outcomeService from './outcome-service.ts';

export function registerOutcomeRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/courses',
    { schema: { response: { 200: createPageSchema(studentCourseSchema) } } },
    (request) => outcomeService.listOwnCourses(context, request.actor.userId),
  );
}

export function registerStaffOutcomeRoutes(server: HttpServer, context: ServerContext): void {
  const schema = { params: idParamsSchema, response: { 200: createPageSchema(studentAttendanceSchema) } };

  server.get('/courses/:id/attendance', { schema }, (request) =>
    outcomeService.listCourseAttendance(context, request.actor, request.params.id),
  );

  server.get('/sessions/:id/attendance', { schema }, (request) =>
    outcomeService.listSessionAttendance(context, request.actor, request.params.id),
  );
}
