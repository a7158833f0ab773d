import { userSchema } from '@campus/domain';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as userService from '../users/user-service.ts';

export function registerProfileRoutes(server: HttpServer, context: ServerContext): void {
  server.get('/me', { schema: { response: { 200: userSchema } } }, (request) =>
    userService.getUser(context, request.actor.userId),
  );
}
