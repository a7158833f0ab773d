import { SPREADSHEET_MIME_TYPES, spreadsheetOptionsSchema } from '@campus/domain';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { exportCourseReport } from './report-service.ts';
import { sendSpreadsheet } from './send-spreadsheet.ts';

export function registerReportRoutes(server: HttpServer, context: ServerContext): void {
  server.get(
    '/courses/:id/report',
    {
      schema: {
        params: idParamsSchema,
        querystring: spreadsheetOptionsSchema,
        produces: Object.values(SPREADSHEET_MIME_TYPES),
      },
    },
    async (request, reply) =>
      sendSpreadsheet(
        reply,
        await exportCourseReport(context, request.actor, request.params.id, request.query),
      ),
  );
}
