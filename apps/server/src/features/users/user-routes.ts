import {
  adminFlagSchema,
  createPageSchema,
  managedUserSchema,
  searchQuerySchema,
  studentNumberChangeSchema,
  userSchema,
} from '@campus/domain';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as userService from './user-service.ts';

export function registerUserRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/users',
    { schema: { querystring: searchQuerySchema, response: { 200: createPageSchema(managedUserSchema) } } },
    (request) => userService.searchUsers(context, request.query),
  );

  server.put(
    '/users/:id/admin',
    { schema: { params: idParamsSchema, body: adminFlagSchema, response: { 200: userSchema } } },
    (request) => userService.setAdminFlag(context, request.params.id, request.body.isAdmin),
  );

  server.put(
    '/users/:id/student-number',
    { schema: { params: idParamsSchema, body: studentNumberChangeSchema, response: { 200: userSchema } } },
    (request) => userService.correctStudentNumber(context, request.params.id, request.body.studentNumber),
  );
}
