import { createImportProblem, MAX_IMPORT_ROW_COUNT, type ImportKind } from '@campus/domain';
import { ImportRefusal, refuseFile, type ProblemLists } from '../import-problems.ts';
import { findDuplicateColumn, findHeader, listMissingColumns, type Header } from './find-header.ts';
import { readCsv } from './read-csv.ts';
import { isWorkbook, readWorkbook } from './read-workbook.ts';
import { normalizeText, toKeyword, type Sheet } from './sheet.ts';
import type { TableRow } from './table-row.ts';

const PLACEHOLDER_PATTERN = /^([-–—]+|n\/a|null)$/i;
const TOTAL_LABEL_PATTERN = /^(total|jumlah)(mahasiswa|students|sks)?\d*$/;

function isRepeatedHeader(texts: string[], { keywords, columnIndexes }: Header): boolean {
  return columnIndexes.values().every((index) => toKeyword(texts[index] ?? '') === keywords[index]);
}

function isTotalRow(texts: string[]): boolean {
  return TOTAL_LABEL_PATTERN.test(toKeyword(texts.find(Boolean) ?? ''));
}

function selectCells(texts: string[], { columnIndexes }: Header): TableRow['cells'] {
  const cells: TableRow['cells'] = {};
  for (const [column, index] of columnIndexes)
    cells[column] = texts[index]?.replace(PLACEHOLDER_PATTERN, '') ?? '';
  return cells;
}

function listDataRows({ name: sheet, rows }: Sheet, header: Header): TableRow[] {
  const duplicateColumn = findDuplicateColumn(header);
  if (duplicateColumn)
    refuseFile('duplicate_column', { sheet, row: header.rowIndex + 1, column: duplicateColumn });

  return rows.flatMap((rawTexts, rowIndex) => {
    if (rowIndex <= header.rowIndex) return [];
    const texts = rawTexts.map(normalizeText);
    const cells = selectCells(texts, header);
    if (!Object.values(cells).some(Boolean) || isRepeatedHeader(texts, header) || isTotalRow(texts))
      return [];
    return { sheet, row: rowIndex + 1, cells, extraCell: texts.slice(header.keywords.length).find(Boolean) };
  });
}

/** Returns the data rows of every sheet that has the required columns. Throws ImportRefusal for an unusable file. */
export async function readTable(
  content: Buffer,
  kind: ImportKind,
  problems: ProblemLists,
): Promise<TableRow[]> {
  if (content.length === 0) refuseFile('no_rows');
  const sheets = isWorkbook(content) ? await readWorkbook(content) : [readCsv(content, kind)];
  const tables = sheets.map((sheet) => {
    const header = findHeader(sheet.rows, kind);
    return { sheet, header, missingColumns: listMissingColumns(header, kind) };
  });

  const [bestTable] = tables.toSorted(
    (left, right) => left.missingColumns.length - right.missingColumns.length,
  );
  if (bestTable?.missingColumns.length) {
    const { sheet, missingColumns } = bestTable;
    throw new ImportRefusal(
      missingColumns.map((column) => createImportProblem('missing_column', { sheet: sheet.name, column })),
    );
  }

  const rows = tables.flatMap(({ sheet, header, missingColumns }) => {
    if (missingColumns.length === 0) return listDataRows(sheet, header);
    problems.warnings.push(createImportProblem('skipped_sheet', { sheet: sheet.name }));
    return [];
  });
  if (rows.length === 0) refuseFile('no_rows');
  if (rows.length > MAX_IMPORT_ROW_COUNT) refuseFile('too_many_rows');
  return rows;
}
