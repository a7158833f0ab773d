import * as v from 'valibot';
import { LANGUAGES } from '../common/language.ts';

export const spreadsheetOptionsSchema = v.object({
  format: v.optional(v.picklist(['xlsx', 'csv']), 'xlsx'),
  language: v.optional(v.picklist(LANGUAGES), 'en'),
});
export type SpreadsheetOptions = v.InferOutput<typeof spreadsheetOptionsSchema>;
export type SpreadsheetFormat = SpreadsheetOptions['format'];

export const SPREADSHEET_MIME_TYPES: Record<SpreadsheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};
