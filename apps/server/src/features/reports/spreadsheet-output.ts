import Papa from 'papaparse';

export type CellValue = string | number | null;

// Without a byte order mark, Excel reads a CSV file in the system's code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses text that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export const HEADER_STYLE = { fontWeight: 'bold', textColor: '#FFFFFF', backgroundColor: '#16307A' } as const;

/** The cell stays text even after someone edits it. */
export const TEXT_STYLE = { type: String, format: '@' } as const;

/** Prefixes an apostrophe to text that a spreadsheet program would evaluate. */
export function writeCsv(rows: CellValue[][]): Buffer {
  return Buffer.from(`${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`);
}
