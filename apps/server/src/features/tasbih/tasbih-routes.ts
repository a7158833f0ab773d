import { dateSchema, getTasbihDayId, tasbihDayUploadSchema } from '@campus/domain';
import * as v from 'valibot';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as syncService from '../sync/sync-service.ts';

export function registerTasbihRoutes(server: HttpServer, context: ServerContext): void {
  server.put(
    '/tasbih/:date',
    { schema: { params: v.object({ date: dateSchema }), body: tasbihDayUploadSchema } },
    async (request, reply) => {
      const { version, replicaId, ...data } = request.body;
      const id = getTasbihDayId(request.params.date, replicaId);
      await syncService.saveRecords(context, request.actor.userId, [
        { kind: 'tasbih_day', id, version, replicaId, data },
      ]);
      return reply.code(204).send();
    },
  );
}
