import { classGroupSchema, emailSchema, fullNameSchema, studentNumberSchema } from '@campus/domain';
import * as v from 'valibot';
import type { ProblemLists } from '../import-problems.ts';
import {
  createCellProblem,
  formatRowReference,
  parseRows,
  type ParsedRow,
  type TableRow,
} from '../table/table-row.ts';

export const ROSTER_VALUE_COLUMNS: ('fullName' | 'classGroup' | 'email')[] = [
  'fullName',
  'classGroup',
  'email',
];

/** Exports write '0012345 or ="0012345", so that a spreadsheet program keeps the leading zeros. */
function removeTextMarker(text: string): string {
  return text.replace(/^['’`]/, '').replace(/^="(.*)"$/, '$1');
}

const rowSchema = v.object({
  studentNumber: v.pipe(v.string(), v.transform(removeTextMarker), studentNumberSchema),
  fullName: fullNameSchema,
  classGroup: v.optional(classGroupSchema, ''),
  email: v.optional(v.union([v.literal(''), emailSchema]), ''),
});
export type RosterRow = ParsedRow<v.InferOutput<typeof rowSchema>>;

/** Returns one valid row for each student number. */
export function parseRosterRows(tableRows: TableRow[], problems: ProblemLists): RosterRow[] {
  const rowsByNumber = new Map<string, RosterRow>();
  for (const row of parseRows(tableRows, rowSchema, problems)) {
    const key = row.studentNumber.toLowerCase();
    const firstRow = rowsByNumber.get(key);
    if (!firstRow) {
      rowsByNumber.set(key, row);
      continue;
    }
    const reference = formatRowReference(firstRow.source);
    if (ROSTER_VALUE_COLUMNS.every((column) => row[column] === firstRow[column]))
      problems.warnings.push(createCellProblem('repeated_row', row.source, 'studentNumber', reference));
    else problems.errors.push(createCellProblem('conflicting_rows', row.source, 'studentNumber', reference));
  }
  return [...rowsByNumber.values()];
}
