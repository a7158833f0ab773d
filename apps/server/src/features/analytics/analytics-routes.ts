import { analyticsEventSchema, createPageSchema, dailyUsageSchema } from '@campus/domain';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import * as analyticsService from './analytics-service.ts';

export function registerAnalyticsRoutes(server: HttpServer, context: ServerContext): void {
  // Public, because a token would identify the user.
  server.post(
    '/analytics/events',
    { config: { isPublic: true }, schema: { body: analyticsEventSchema } },
    async (request, reply) => {
      await analyticsService.recordEvent(context, request.body);
      return reply.code(204).send();
    },
  );
}

export function registerAdminAnalyticsRoutes(server: HttpServer, context: ServerContext): void {
  server.get('/analytics', { schema: { response: { 200: createPageSchema(dailyUsageSchema) } } }, () =>
    analyticsService.listDailyUsage(context),
  );
}
