import type { ImportColumn } from '@campus/domain';
import type { ProblemLists } from '../import-problems.ts';
import { createCellProblem, formatRowReference } from '../table/table-row.ts';
import type { ResolvedRow } from './resolve-references.ts';

export interface CourseDetails {
  courseCode: string;
  courseName: string;
  classGroup: string;
  lateAfterMinutes: number | null;
  lecturers: { id: string; email: string }[];
}

export interface ListedCourse extends CourseDetails {
  schedules: ResolvedRow[];
}

export function getCourseKey({ courseCode, classGroup }: CourseDetails): string {
  return JSON.stringify([courseCode, classGroup]).toLowerCase();
}

function isSameSlot(left: ResolvedRow, right: ResolvedRow): boolean {
  return (
    left.weekday === right.weekday && left.startTime === right.startTime && left.endTime === right.endTime
  );
}

/** Returns the column in which two rows of one course contradict each other, or null. */
function findConflictingColumn(left: ResolvedRow, right: ResolvedRow): ImportColumn | null {
  if (left.courseName.toLowerCase() !== right.courseName.toLowerCase()) return 'courseName';
  const hasBothLimits = left.lateAfterMinutes !== null && right.lateAfterMinutes !== null;
  if (hasBothLimits && left.lateAfterMinutes !== right.lateAfterMinutes) return 'lateAfterMinutes';
  if (isSameSlot(left, right)) return left.area.id === right.area.id ? null : 'areaName';
  const isOverlapping =
    left.weekday === right.weekday && left.startTime < right.endTime && right.startTime < left.endTime;
  return isOverlapping ? 'startTime' : null;
}

/** Rows of the same slot give one schedule, because timetables repeat a row for each of its lecturers. */
function addRow(course: ListedCourse, row: ResolvedRow, { errors }: ProblemLists): void {
  for (const earlierRow of course.schedules) {
    const column = findConflictingColumn(earlierRow, row);
    if (!column) continue;
    errors.push(
      createCellProblem('conflicting_rows', row.source, column, formatRowReference(earlierRow.source)),
    );
    return;
  }
  course.lateAfterMinutes ??= row.lateAfterMinutes;
  course.lecturers.push(...row.lecturers);
  if (!course.schedules.some((earlierRow) => isSameSlot(earlierRow, row))) course.schedules.push(row);
}

/** Combines the rows that have the same course code and class group. */
export function groupCourses(rows: ResolvedRow[], problems: ProblemLists): ListedCourse[] {
  const coursesByKey = new Map<string, ListedCourse>();
  for (const row of rows) {
    const { courseCode, courseName, classGroup, lateAfterMinutes } = row;
    const key = getCourseKey(row);
    const course = coursesByKey.get(key) ?? {
      courseCode,
      courseName,
      classGroup,
      lateAfterMinutes,
      lecturers: [],
      schedules: [],
    };
    coursesByKey.set(key, course);
    addRow(course, row, problems);
  }
  return [...coursesByKey.values()];
}
