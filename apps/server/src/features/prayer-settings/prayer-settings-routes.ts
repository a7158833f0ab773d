import { prayerLocationSchema, prayerSettingsSchema, ramadanDatesSchema } from '@campus/domain';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as prayerSettingsService from './prayer-settings-service.ts';

export function registerPrayerSettingsRoutes(server: HttpServer, context: ServerContext): void {
  server.get('/prayer-settings', { schema: { response: { 200: prayerSettingsSchema } } }, () =>
    prayerSettingsService.getPrayerSettings(context),
  );
}

export function registerAdminPrayerSettingsRoutes(server: HttpServer, context: ServerContext): void {
  server.put(
    '/prayer-settings/location',
    { schema: { body: prayerLocationSchema } },
    async (request, reply) => {
      await prayerSettingsService.saveLocation(context, request.body);
      return reply.code(204).send();
    },
  );

  server.put('/prayer-settings/ramadan', { schema: { body: ramadanDatesSchema } }, async (request, reply) => {
    await prayerSettingsService.saveAnnouncement(context, request.body);
    return reply.code(204).send();
  });
}
