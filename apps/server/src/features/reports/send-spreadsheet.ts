import { SPREADSHEET_MIME_TYPES, type SpreadsheetFormat } from '@campus/domain';
import type { FastifyReply } from 'fastify';

export interface SpreadsheetFile {
  /** The file name without its extension. It can contain users' text. */
  baseName: string;
  format: SpreadsheetFormat;
  content: Buffer;
}

export function sendSpreadsheet(
  reply: FastifyReply,
  { baseName, format, content }: SpreadsheetFile,
): FastifyReply {
  return reply
    .type(SPREADSHEET_MIME_TYPES[format])
    .header('content-disposition', `attachment; filename="${baseName.replace(/\W+/g, '-')}.${format}"`)
    .send(content);
}
