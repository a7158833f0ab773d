// JSON.stringify escapes terminal control characters in users' text.
import {
  COLUMN_HEADINGS,
  countImportChanges,
  type ImportDifference,
  type ImportProblem,
  type ImportResult,
  type ImportRow,
} from '@campus/domain';
import { Info } from 'luxon';
import { describeProblem } from '../features/imports/import-problems.ts';

const WEEKDAY_NAMES = Info.weekdays('long', { locale: 'en' });

function formatDifference({ column, oldValue, newValue }: ImportDifference): string {
  const formatValue = (value: string): string =>
    JSON.stringify(column === 'weekday' ? WEEKDAY_NAMES[Number(value) - 1] : value);
  return `  ${COLUMN_HEADINGS[column].en}: ${formatValue(oldValue)} -> ${formatValue(newValue)}`;
}

function listRowValues(row: ImportRow): (string | null)[] {
  if ('studentNumber' in row) return [row.studentNumber, row.fullName, row.classGroup, row.email];
  const slot = `${WEEKDAY_NAMES[row.weekday - 1]} ${row.startTime}-${row.endTime}`;
  return [row.courseCode, row.courseName, row.classGroup, slot, row.areaName, ...row.lecturerEmails];
}

function formatRow(row: ImportRow): string[] {
  if (row.change === 'unchanged') return [];
  const values = listRowValues(row)
    .filter(Boolean)
    .map((value) => JSON.stringify(value));
  return [`${row.change}: ${values.join(' ')}`, ...row.differences.map(formatDifference)];
}

function formatCounts(result: ImportResult): string {
  const counts = Object.entries(countImportChanges(result.rows)).map(
    ([change, count]) => `${count} ${change}`,
  );
  const rowSummary = `Rows: ${counts.join(', ')}.`;
  return 'sessionCount' in result
    ? `${rowSummary} Courses: ${result.courseCount}. Future sessions: ${result.sessionCount}.`
    : rowSummary;
}

export function formatResult(result: ImportResult, isDryRun: boolean): string {
  return [
    ...result.rows.flatMap(formatRow),
    ...result.warnings.map((warning) => `warning: ${describeProblem(warning)}`),
    formatCounts(result),
    isDryRun ? 'This is a preview. Add --apply to import the file.' : 'The file was imported.',
  ].join('\n');
}

export function formatErrors(errors: ImportProblem[]): string {
  return [...errors.map((error) => `error: ${describeProblem(error)}`), 'Nothing was imported.'].join('\n');
}
