import { MAX_IMPORT_ROW_COUNT } from '@campus/domain';

/** The header must be within this many rows of the top of its sheet. */
export const HEADER_SEARCH_ROW_COUNT = 100;

/** Bounds the work before data rows can be counted. It admits an empty row after each data row. */
export const MAX_SHEET_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

export interface Sheet {
  /** Null when the file has one sheet. */
  name: string | null;
  /** The text of each cell. Empty rows are included, so row 1 is at index 0. */
  rows: string[][];
}

/** Removes invisible characters, and collapses white space and control characters to one space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Keeps only letters and digits, in lower case: "Jum'at" gives "jumat" and "E-Mail *" gives "email". */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
