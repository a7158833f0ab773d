import {
  COLUMN_HEADINGS,
  listTemplateColumns,
  type ImportKind,
  type SpreadsheetOptions,
} from '@campus/domain';
import writeXlsxFile, { type Row } from 'write-excel-file/node';
import { HEADER_STYLE, TEXT_STYLE, writeCsv } from '../reports/spreadsheet-output.ts';

const COLUMN_WIDTH = 22;
// Cells formatted as text keep leading zeros, long numbers and times such as 09.40 as they are typed.
const FORMATTED_ROW_COUNT = 5000;

/** Returns a file with the headings and one example row. */
export async function createTemplate(
  kind: ImportKind,
  { format, language }: SpreadsheetOptions,
): Promise<Buffer> {
  const columns = listTemplateColumns(kind, language);
  const headings = columns.map(({ column }) => COLUMN_HEADINGS[column][language]);
  const examples = columns.map(({ example }) => example);
  if (format === 'csv') return writeCsv([headings, examples]);

  const rows: Row[] = [
    headings.map((value) => ({ value, ...HEADER_STYLE })),
    examples.map((value) => ({ value, ...TEXT_STYLE })),
    ...Array.from({ length: FORMATTED_ROW_COUNT }, () => columns.map(() => TEXT_STYLE)),
  ];
  return writeXlsxFile(rows, {
    columns: columns.map(() => ({ width: COLUMN_WIDTH })),
    stickyRowsCount: 1,
  }).toBuffer();
}
