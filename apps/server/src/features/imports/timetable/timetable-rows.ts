import { checkTimeRange, courseChangesSchema, lateAfterMinutesSchema } from '@campus/domain';
import * as v from 'valibot';
import type { ProblemLists } from '../import-problems.ts';
import { parseRows, type ParsedRow, type TableRow } from '../table/table-row.ts';
import { parseTime, parseWeekday, splitTimeRange } from './schedule-text.ts';

/** Text without an address, such as a name, is returned whole, so that it is reported as an unknown lecturer. */
function extractEmails(text: string): string[] {
  const emails = text
    .toLowerCase()
    .split(/[\s,;/<>()]+/)
    .filter((word) => word.includes('@'));
  return emails.length > 0 || text === '' ? emails : [text];
}

/** Returns null for an empty cell, and NaN for text that is not a number of minutes. */
function parseMinutes(text: string): number | null {
  return text === '' ? null : Number(/^(\d+)([.,]00?)? ?(min|mins|minutes|menit)?$/i.exec(text)?.[1]);
}

const timeCellSchema = v.pipe(v.string(), v.transform(parseTime), v.string());

const rowSchema = v.pipe(
  v.object({
    courseCode: courseChangesSchema.entries.code,
    courseName: courseChangesSchema.entries.name,
    classGroup: courseChangesSchema.entries.classGroup,
    weekday: v.pipe(v.string(), v.transform(parseWeekday), v.number()),
    startTime: timeCellSchema,
    endTime: timeCellSchema,
    areaName: v.pipe(v.string(), v.nonEmpty()),
    lecturerEmails: v.pipe(v.optional(v.string(), ''), v.transform(extractEmails)),
    lateAfterMinutes: v.pipe(
      v.optional(v.string(), ''),
      v.transform(parseMinutes),
      v.nullable(lateAfterMinutesSchema),
    ),
  }),
  checkTimeRange(),
);
export type TimetableRow = ParsedRow<v.InferOutput<typeof rowSchema>>;

function expandTimeRange(row: TableRow): TableRow {
  const { timeRange, ...cells } = row.cells;
  return timeRange === undefined ? row : { ...row, cells: { ...splitTimeRange(timeRange), ...cells } };
}

export function parseTimetableRows(tableRows: TableRow[], problems: ProblemLists): TimetableRow[] {
  return parseRows(tableRows.map(expandTimeRange), rowSchema, problems);
}
