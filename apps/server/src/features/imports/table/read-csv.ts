import { MAX_IMPORT_ROW_COUNT, type ImportKind } from '@campus/domain';
import { analyse } from 'chardet';
import Papa from 'papaparse';
import { refuseFile } from '../import-problems.ts';
import { findHeader } from './find-header.ts';
import { HEADER_SEARCH_ROW_COUNT, type Sheet } from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'];
// Bounds the work before data rows can be counted. It admits an empty line after each data row.
const MAX_LINE_COUNT = 2 * MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
const LINE_FEED = 0x0a;
const MAX_ASCII_BYTE = 0x7f;
const SAMPLE_BLOCK_BYTES = 32 * 1024;

// On a list of names, chardet can report Windows-1252 as ISO-8859-1 or as the almost identical Turkish code pages.
const SUPPORTED_ENCODING_PATTERN = /^(ASCII|UTF-8|UTF-16[LB]E|windows-125[24]|ISO-8859-[19])$/;

/** chardet blocks for about a second for each megabyte, so it gets two blocks, from the first that is not ASCII. */
function selectSample(content: Buffer): Buffer {
  const firstIndex = Math.max(
    content.findIndex((byte) => byte > MAX_ASCII_BYTE),
    0,
  );
  const startIndex = firstIndex - (firstIndex % SAMPLE_BLOCK_BYTES);
  return content.subarray(startIndex, startIndex + 2 * SAMPLE_BLOCK_BYTES);
}

function decodeText(content: Buffer): string {
  const encoding = analyse(selectSample(content)).find(({ name }) => SUPPORTED_ENCODING_PATTERN.test(name));
  if (!encoding) refuseFile('unreadable_file');
  return new TextDecoder(encoding.name).decode(content);
}

/** Papa Parse's own choice relies on rows of equal length, which a title above the header defeats. */
function selectDelimiter(text: string, kind: ImportKind): string | undefined {
  const headingCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return findHeader(data, kind).columnIndexes.size;
  });
  return DELIMITERS[headingCounts.indexOf(Math.max(...headingCounts))];
}

export function readCsv(content: Buffer, kind: ImportKind): Sheet {
  const lineCount = content.reduce((count, byte) => (byte === LINE_FEED ? count + 1 : count), 0);
  if (lineCount > MAX_LINE_COUNT) refuseFile('too_many_rows');

  const text = decodeText(content).replace(/\r\n?/g, '\n');
  // Only a binary file, such as XLS, an encrypted workbook or an image, contains U+0000.
  if (text.includes('\0')) refuseFile('unreadable_file');

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: selectDelimiter(text, kind) });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) refuseFile('unclosed_quote', { row: (quoteError.row ?? 0) + 1 });
  return { name: null, rows: data };
}
