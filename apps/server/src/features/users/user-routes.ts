import { adminFlagSchema, createPageSchema, userSchema, userSearchSchema } from '@campus/domain';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as userService from './user-service.ts';

export function registerUserRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/users',
    { schema: { querystring: userSearchSchema, response: { 200: createPageSchema(userSchema) } } },
    (request) => userService.searchUsers(context, request.query),
  );

  server.put(
    '/users/:id/admin',
    { schema: { params: idParamsSchema, body: adminFlagSchema, response: { 200: userSchema } } },
    (request) => userService.setAdminFlag(context, request.params.id, request.body.isAdmin),
  );
}
