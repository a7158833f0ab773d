import { createImportProblem, type ImportColumn, type ImportProblem } from '@campus/domain';
import * as v from 'valibot';
import type { ProblemCause, ProblemLists } from '../import-problems.ts';
import { REPLACEMENT_CHARACTER } from './sheet.ts';

export interface TableRow {
  sheet: string | null;
  row: number;
  /** Has no key for a column that the sheet lacks. */
  cells: Partial<Record<ImportColumn, string>>;
  /** A value to the right of the header's last cell, which means that the row's cells are shifted. */
  extraCell: string | undefined;
}

export type ParsedRow<Values> = Values & { source: TableRow };

const MAX_REPORTED_VALUE_LENGTH = 120;
const DATE_CELL_PATTERN = /^\d{4}-\d\d-\d\d \d\d:\d\d$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?])$/;

const INVALID_VALUE_CAUSES: Partial<Record<ImportColumn, ProblemCause>> = {
  studentNumber: 'invalid_student_number',
  email: 'invalid_email',
  weekday: 'invalid_weekday',
  startTime: 'invalid_time',
  endTime: 'invalid_time',
  lateAfterMinutes: 'invalid_minutes',
};

export function createCellProblem(
  cause: ProblemCause,
  { sheet, row, cells }: TableRow,
  column: ImportColumn,
  conflictsWith: string | null = null,
): ImportProblem {
  const value = (cells[column] ?? '').slice(0, MAX_REPORTED_VALUE_LENGTH);
  return createImportProblem(cause, { sheet, row, column, value, conflictsWith });
}

export function formatRowReference({ sheet, row }: TableRow): string {
  return sheet ? `${row} (${sheet})` : String(row);
}

/** Recognises text that a spreadsheet program has altered, even where the column's schema would accept it. */
function findCorruptionCause(text: string): ProblemCause | null {
  if (DATE_CELL_PATTERN.test(text)) return 'converted_to_date';
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) return 'lost_precision';
  if (FORMULA_ERROR_PATTERN.test(text)) return 'formula_error';
  return text.includes(REPLACEMENT_CHARACTER) ? 'invalid_text' : null;
}

function getIssueCause(issue: v.BaseIssue<unknown>, column: ImportColumn, text: string): ProblemCause {
  if (text === '') return 'missing_value';
  if (issue.type === 'max_length') return 'value_too_long';
  // checkTimeRange is the only raw check in the row schemas.
  if (issue.type === 'raw_check') return 'end_not_after_start';
  return INVALID_VALUE_CAUSES[column] ?? 'invalid_text';
}

/** Returns at most one error for each cell. */
function listRowErrors(source: TableRow, issues: v.BaseIssue<unknown>[]): ImportProblem[] {
  const { sheet, row, cells, extraCell } = source;
  if (extraCell)
    return [
      createImportProblem('extra_cell', { sheet, row, value: extraCell.slice(0, MAX_REPORTED_VALUE_LENGTH) }),
    ];

  return (Object.entries(cells) as [ImportColumn, string][]).flatMap(([column, text]) => {
    const issue = issues.find((candidate) => v.getDotPath(candidate) === column);
    const cause = findCorruptionCause(text) ?? (issue && getIssueCause(issue, column, text));
    return cause ? createCellProblem(cause, source, column) : [];
  });
}

/** Returns the valid rows, and appends the errors of the others to `problems`. */
export function parseRows<Values extends object>(
  rows: TableRow[],
  schema: v.GenericSchema<unknown, Values>,
  problems: ProblemLists,
): ParsedRow<Values>[] {
  return rows.flatMap((source) => {
    const result = v.safeParse(schema, source.cells, { abortPipeEarly: true });
    const errors = listRowErrors(source, result.issues ?? []);
    problems.errors.push(...errors);
    return result.success && errors.length === 0 ? [{ ...result.output, source }] : [];
  });
}
