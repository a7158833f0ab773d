/** The header must be within this many rows of the top of its sheet. */
export const HEADER_SEARCH_ROW_COUNT = 100;

export interface Sheet {
  /** Null when the file has one sheet. */
  name: string | null;
  /** The text of each cell. Empty rows are included, so row 1 is at index 0. */
  rows: string[][];
}

export const REPLACEMENT_CHARACTER = '\uFFFD';

// After a character outside ASCII, a zero-width joiner or non-joiner is part of the spelling.
const INVISIBLE_CHARACTER_PATTERN = /(?!(?<=\P{ASCII})\p{Join_Control})\p{Cf}/gu;

/** Removes invisible characters, collapses white space, and turns other control characters into U+FFFD. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(/\p{Cc}/gu, REPLACEMENT_CHARACTER)
    .trim();
}

/** Keeps only letters and digits, in lower case: "Jum'at" gives "jumat" and "E-Mail *" gives "email". */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
