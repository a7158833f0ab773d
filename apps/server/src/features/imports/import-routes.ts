import {
  idSchema,
  IMPORT_KINDS,
  rosterImportSchema,
  SPREADSHEET_MIME_TYPES,
  spreadsheetOptionsSchema,
  timetableImportSchema,
} from '@campus/domain';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { getCampusTime } from '../../campus-time.ts';
import { readMultipartForm, requireFile } from '../../http/multipart-form.ts';
import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { sendSpreadsheet } from '../reports/send-spreadsheet.ts';
import { createTemplate } from './import-template.ts';
import type { ImportRequest } from './import-transaction.ts';
import { importRoster } from './roster/roster-import-service.ts';
import { importTimetable } from './timetable/timetable-import-service.ts';

const multipart = { files: { file: 'application/octet-stream' } };
const rosterQuerySchema = v.object({ dryRun: v.optional(v.picklist(['true', 'false']), 'false') });
const timetableQuerySchema = v.object({ ...rosterQuerySchema.entries, termId: idSchema });

export function registerImportRoutes(server: HttpServer, context: ServerContext): void {
  async function readImportRequest(request: FastifyRequest, dryRun: string): Promise<ImportRequest> {
    const content = requireFile(await readMultipartForm(request), 'file');
    return { content, isDryRun: dryRun === 'true', campusTime: getCampusTime(context) };
  }

  server.post(
    '/imports/roster',
    { schema: { querystring: rosterQuerySchema, multipart, response: { 200: rosterImportSchema } } },
    async (request) => importRoster(context.database, await readImportRequest(request, request.query.dryRun)),
  );

  server.post(
    '/imports/timetable',
    { schema: { querystring: timetableQuerySchema, multipart, response: { 200: timetableImportSchema } } },
    async (request) => {
      const { termId, dryRun } = request.query;
      return importTimetable(context.database, termId, await readImportRequest(request, dryRun));
    },
  );

  for (const kind of IMPORT_KINDS) {
    server.get(
      `/imports/${kind}/template`,
      { schema: { querystring: spreadsheetOptionsSchema, produces: Object.values(SPREADSHEET_MIME_TYPES) } },
      async ({ query }, reply) => {
        const content = await createTemplate(kind, query);
        return sendSpreadsheet(reply, { baseName: `${kind}-template`, format: query.format, content });
      },
    );
  }
}
