import { MAX_RUN_POINT_COUNT, runUploadResultSchema, runUploadSchema } from '@campus/domain';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as runService from './run-service.ts';

// A point whose numbers have full double precision takes about 100 bytes of JSON.
const MAX_BODY_BYTE_COUNT = MAX_RUN_POINT_COUNT * 120;

export function registerRunRoutes(server: HttpServer, context: ServerContext): void {
  server.post(
    '/runs',
    {
      bodyLimit: MAX_BODY_BYTE_COUNT,
      schema: { body: runUploadSchema, response: { 201: runUploadResultSchema } },
    },
    async (request, reply) => {
      await runService.saveRun(context, request.actor.userId, request.body);
      return reply.code(201).send({ id: request.body.id });
    },
  );
}
