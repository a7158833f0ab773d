import * as v from 'valibot';
import { pingDatabase } from '../../database/connect-database.ts';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';

export function registerHealthRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/health',
    { config: { isPublic: true }, schema: { response: { 200: v.object({ status: v.string() }) } } },
    async () => {
      await pingDatabase(context.database);
      return { status: 'ok' };
    },
  );
}
