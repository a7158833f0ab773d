import * as v from 'valibot';
import { COLUMN_HEADINGS, type ImportColumn } from './import-columns.ts';

export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

const FILE_ERROR_CAUSES = [
  'file_too_large',
  'workbook_too_large',
  'too_many_rows',
  'unreadable_file',
  'unclosed_quote',
  'missing_column',
  'duplicate_column',
  'no_rows',
] as const;

const ROW_ERROR_CAUSES = [
  'extra_cell',
  'missing_value',
  'value_too_long',
  'converted_to_date',
  'lost_precision',
  'formula_error',
  'leading_zeros_differ',
  'invalid_student_number',
  'invalid_email',
  'invalid_weekday',
  'invalid_time',
  'invalid_minutes',
  'invalid_text',
  'end_not_after_start',
  'conflicting_rows',
  'email_in_use',
  'unknown_area',
  'inactive_area',
  'ambiguous_area',
] as const;

const WARNING_CAUSES = [
  'skipped_sheet',
  'repeated_row',
  'short_student_number',
  'missing_class',
  'empty_class',
  'unknown_lecturer',
  'unverified_lecturer',
] as const;

const columnSchema = v.picklist(Object.keys(COLUMN_HEADINGS) as ImportColumn[]);

const problemSchema = v.object({
  cause: v.picklist([...FILE_ERROR_CAUSES, ...ROW_ERROR_CAUSES, ...WARNING_CAUSES]),
  /** Null unless the workbook has several sheets. */
  sheet: v.nullable(v.string()),
  /** The number that a spreadsheet program shows. Null for a problem of the whole file or sheet. */
  row: v.nullable(v.number()),
  column: v.nullable(columnSchema),
  value: v.string(),
  /** The row number or student number with which `value` conflicts. */
  conflictsWith: v.nullable(v.string()),
});
export type ImportProblem = v.InferOutput<typeof problemSchema>;

/** The `details` of the error with which the server refuses an import. */
export const importRefusalSchema = v.object({ errors: v.array(problemSchema) });

const differenceSchema = v.object({ column: columnSchema, oldValue: v.string(), newValue: v.string() });
export type ImportDifference = v.InferOutput<typeof differenceSchema>;

const changeSchema = v.picklist(['added', 'updated', 'removed', 'unchanged']);
export type ImportChange = v.InferOutput<typeof changeSchema>;

const changeFields = { change: changeSchema, differences: v.array(differenceSchema) };

/** Any error prevents the whole import. A warning does not. */
const problemFields = { errors: v.array(problemSchema), warnings: v.array(problemSchema) };

const rosterRowSchema = v.object({
  studentNumber: v.string(),
  fullName: v.string(),
  classGroup: v.string(),
  email: v.nullable(v.string()),
  ...changeFields,
});
export type RosterImportRow = v.InferOutput<typeof rosterRowSchema>;

export const rosterImportSchema = v.object({ rows: v.array(rosterRowSchema), ...problemFields });
export type RosterImport = v.InferOutput<typeof rosterImportSchema>;

/** One weekly schedule. */
const timetableRowSchema = v.object({
  courseCode: v.string(),
  courseName: v.string(),
  classGroup: v.string(),
  weekday: v.number(),
  startTime: v.string(),
  endTime: v.string(),
  areaName: v.string(),
  lecturerEmails: v.array(v.string()),
  lateAfterMinutes: v.nullable(v.number()),
  ...changeFields,
});
export type TimetableImportRow = v.InferOutput<typeof timetableRowSchema>;

export const timetableImportSchema = v.object({
  rows: v.array(timetableRowSchema),
  courseCount: v.number(),
  /** The number of future sessions that the file's courses have after the import. */
  sessionCount: v.number(),
  ...problemFields,
});
export type TimetableImport = v.InferOutput<typeof timetableImportSchema>;

export type ImportResult = RosterImport | TimetableImport;
export type ImportRow = RosterImportRow | TimetableImportRow;

export function createImportProblem(
  cause: ImportProblem['cause'],
  details: Partial<ImportProblem> = {},
): ImportProblem {
  return { cause, sheet: null, row: null, column: null, value: '', conflictsWith: null, ...details };
}

export function countImportChanges(rows: ImportRow[]): Record<ImportChange, number> {
  const counts = { added: 0, updated: 0, removed: 0, unchanged: 0 };
  for (const { change } of rows) counts[change]++;
  return counts;
}
