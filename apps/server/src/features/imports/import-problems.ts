import {
  COLUMN_HEADINGS,
  createImportProblem,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  type ImportProblem,
} from '@campus/domain';
import { ApiError } from '../../api-error.ts';

export type ProblemCause = ImportProblem['cause'];

/** Each step of an import appends to the same lists, so that one preview shows every problem. */
export interface ProblemLists {
  errors: ImportProblem[];
  warnings: ImportProblem[];
}

const SIZE_CAUSES: ProblemCause[] = ['file_too_large', 'workbook_too_large', 'too_many_rows'];

const DESCRIPTIONS: Record<ProblemCause, string> = {
  file_too_large: `file must be at most ${MAX_IMPORT_BYTES} bytes`,
  workbook_too_large: 'workbook is too large when unpacked; copy the table to a new workbook',
  too_many_rows: `file must have at most ${MAX_IMPORT_ROW_COUNT} rows`,
  unreadable_file: 'file must be XLSX without a password, or CSV in UTF-8, UTF-16 or Windows-1252',
  unclosed_quote: 'a cell that starts with a quotation mark must end with one',
  missing_column: 'column is missing from the header',
  duplicate_column: 'is the heading of more than one column',
  no_rows: 'file has no data rows',
  extra_cell: 'is beyond the last heading; quote a value that contains the delimiter',
  missing_value: 'must not be empty',
  value_too_long: 'exceeds the maximum length',
  converted_to_date: 'is a date cell; format the column as text and enter the value again',
  lost_precision: 'was rounded as a number; format the column as text and enter the value again',
  formula_error: 'is the result of a failed formula',
  leading_zeros_differ: 'differs only in leading zeros from the stored student number',
  invalid_student_number: 'must consist of letters, digits, dots, slashes, spaces and hyphens',
  invalid_email: 'must be an e-mail address',
  invalid_weekday: 'must be one weekday, such as Monday or Senin',
  invalid_time: 'must be a time such as 08:00',
  invalid_minutes: 'must be an integer between 0 and 600',
  invalid_text: 'contains a control character or an undecodable byte',
  end_not_after_start: 'must be after the start time',
  conflicting_rows: 'conflicts with row',
  email_in_use: 'is also the e-mail of student number',
  unknown_area: 'is not the name of an area',
  inactive_area: 'is a deactivated area',
  ambiguous_area: 'is the name of more than one active area',
  skipped_sheet: 'was skipped, because it lacks the required columns',
  repeated_row: 'is imported once; it repeats row',
  short_student_number: 'is shorter than most numbers in the file, and may have lost leading zeros',
  missing_class: 'is missing, so a new student is enrolled in no course',
  empty_class: 'has no students on the roster',
  unknown_lecturer: 'is not the e-mail of an account; import again after the lecturer signs up',
  unverified_lecturer: 'is not verified; import again after the lecturer verifies it',
};

export function describeProblem({ cause, sheet, row, column, value, conflictsWith }: ImportProblem): string {
  const parts = [
    sheet && `sheet ${JSON.stringify(sheet)}`,
    row && `row ${row}:`,
    column && COLUMN_HEADINGS[column].en,
    value && JSON.stringify(value),
    DESCRIPTIONS[cause],
    conflictsWith,
  ];
  return parts.filter(Boolean).join(' ');
}

export function sortProblems({ errors, warnings }: ProblemLists): ProblemLists {
  const compareLocations = (left: ImportProblem, right: ImportProblem): number =>
    (left.sheet ?? '').localeCompare(right.sheet ?? '') || (left.row ?? 0) - (right.row ?? 0);
  return { errors: errors.toSorted(compareLocations), warnings: warnings.toSorted(compareLocations) };
}

/** The message describes the first error, and `details.errors` lists all of them. */
export class ImportRefusal extends ApiError {
  readonly errors: ImportProblem[];

  constructor(errors: ImportProblem[]) {
    const isTooLarge = errors.some(({ cause }) => SIZE_CAUSES.includes(cause));
    const message = ['nothing was imported', ...errors.slice(0, 1).map(describeProblem)].join(': ');
    super(isTooLarge ? 'payload_too_large' : 'invalid_request', message, { details: { errors } });
    this.errors = errors;
  }
}

export function refuseFile(cause: ProblemCause, details?: Partial<ImportProblem>): never {
  throw new ImportRefusal([createImportProblem(cause, details)]);
}
