import { getCalendarDate, getTimeOfDay, MAX_IMPORT_ROW_COUNT, MINUTE_MS } from '@campus/domain';
import readXlsxFile, { type CellValue, type SheetData } from 'read-excel-file/node';
import { ImportRefusal, refuseFile } from '../import-problems.ts';
import { HEADER_SEARCH_ROW_COUNT, normalizeText, type Sheet } from './sheet.ts';
import { unpackWorkbook } from './unpack-workbook.ts';
import { readWorkbookLayout, type SheetLayout } from './workbook-layout.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_FILLED_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
// read-excel-file allocates every cell of a sheet's extent, including the empty ones.
const MAX_CELL_COUNT = 10_000_000;
// Spreadsheet programs keep 15 significant digits.
const MIN_ROUNDED_NUMBER = 1e15;
// A time without a date falls on the workbook's epoch, which is in 1899 or 1904.
const MAX_EPOCH_YEAR = 1904;

function formatDateCell(date: Date): string {
  // A time is stored as a fraction of a day, so 08:00 can be read as 07:59:59.999.
  const instant = new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const time = getTimeOfDay(instant);
  return date.getUTCFullYear() <= MAX_EPOCH_YEAR ? time : `${getCalendarDate(instant)} ${time}`;
}

/** A rounded number gets the scientific notation that it has in a CSV file. */
function formatNumberCell(value: number, paddingFormat?: string): string {
  if (value >= MIN_ROUNDED_NUMBER) return value.toExponential().toUpperCase();
  if (!paddingFormat) return String(value);
  const [, fractionDigits = ''] = paddingFormat.split('.');
  return value.toFixed(fractionDigits.length).padStart(paddingFormat.length, '0');
}

function formatCell(value: CellValue | null): string {
  if (value instanceof Date) return formatDateCell(value);
  return typeof value === 'number' ? formatNumberCell(value) : String(value ?? '');
}

/** Returns the text that a spreadsheet program displays. A merged cell's text applies to each of its rows. */
function formatRows(data: SheetData, { paddedCells, errorCells, mergedRanges }: SheetLayout): string[][] {
  const rows = data.map((values) => values.map(formatCell));
  for (const { rowIndex, columnIndex, format } of paddedCells) {
    const value = data[rowIndex]?.[columnIndex];
    const cells = rows[rowIndex];
    if (cells && typeof value === 'number') cells[columnIndex] = formatNumberCell(value, format);
  }
  for (const { rowIndex, columnIndex } of errorCells) {
    const cells = rows[rowIndex];
    if (cells && columnIndex < cells.length) cells[columnIndex] = '#ERROR!';
  }
  for (const { start, end } of mergedRanges) {
    const text = rows[start.rowIndex]?.[start.columnIndex];
    if (!text) continue;
    for (const cells of rows.slice(start.rowIndex, end.rowIndex + 1)) cells[start.columnIndex] = text;
  }
  return rows;
}

async function readVisibleSheets(content: Buffer): Promise<Sheet[]> {
  const layouts = readWorkbookLayout(unpackWorkbook(content));
  if (layouts.some(({ filledRowCount }) => filledRowCount > MAX_FILLED_ROW_COUNT))
    refuseFile('too_many_rows');
  const cellCount = layouts.reduce((total, { rowCount, columnCount }) => total + rowCount * columnCount, 0);
  if (cellCount > MAX_CELL_COUNT) refuseFile('workbook_too_large');

  const sheets = await readXlsxFile(content);
  return sheets.flatMap(({ sheet, data }, index) => {
    const layout = layouts[index];
    if (!layout) refuseFile('unreadable_file');
    if (layout.isHidden || data.length === 0) return [];
    return { name: sheets.length > 1 ? normalizeText(sheet) : null, rows: formatRows(data, layout) };
  });
}

export function isWorkbook(content: Buffer): boolean {
  return content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

export function readWorkbook(content: Buffer): Promise<Sheet[]> {
  return readVisibleSheets(content).catch((error: unknown) => {
    if (error instanceof ImportRefusal) throw error;
    // The ZIP and XML parsers have no common error class.
    return refuseFile('unreadable_file');
  });
}
