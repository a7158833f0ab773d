import { randomUUID } from 'node:crypto';
import type { ImportColumn, TimetableImportRow, WeeklySchedule } from '@campus/domain';
import { computeChange } from '../import-changes.ts';
import { getCourseKey, type CourseDetails, type ListedCourse } from './group-courses.ts';
import type { ResolvedRow } from './resolve-references.ts';
import type { StoredCourse } from './timetable-read-repository.ts';

/** A schedule in the file, and the stored schedule that it replaces, if any. */
interface SchedulePair {
  listed: ResolvedRow;
  stored?: WeeklySchedule;
}

export interface CoursePlan {
  /** The course as it is after the import. */
  course: CourseDetails & { id: string };
  schedulePairs: SchedulePair[];
  removedSchedules: WeeklySchedule[];
  rows: TimetableImportRow[];
}

type Schedule = ResolvedRow | WeeklySchedule;
type RowValues = Omit<TimetableImportRow, 'change' | 'differences'>;

const COMPARED_COLUMNS: ImportColumn[] = [
  'courseName',
  'weekday',
  'startTime',
  'endTime',
  'areaName',
  'lecturerEmails',
  'lateAfterMinutes',
];

/** From the closest match to the loosest, so that a corrected time or day updates a schedule instead of adding one. */
const SCHEDULE_MATCHERS: ((left: Schedule, right: Schedule) => boolean)[] = [
  (left, right) => left.weekday === right.weekday && left.startTime === right.startTime,
  (left, right) => left.weekday === right.weekday,
  () => true,
];

function pairSchedules(
  listedSchedules: ResolvedRow[],
  storedSchedules: WeeklySchedule[],
): Pick<CoursePlan, 'schedulePairs' | 'removedSchedules'> {
  const schedulePairs: SchedulePair[] = listedSchedules.map((listed) => ({ listed }));
  const unpairedSchedules = new Set(storedSchedules);
  for (const isMatch of SCHEDULE_MATCHERS) {
    for (const pair of schedulePairs) {
      pair.stored ??= unpairedSchedules.values().find((stored) => isMatch(stored, pair.listed));
      if (pair.stored) unpairedSchedules.delete(pair.stored);
    }
  }
  return { schedulePairs, removedSchedules: [...unpairedSchedules] };
}

/** Keeps the stored lecturers, and the stored lateness limit unless the file has one. */
function mergeCourse(listed: ListedCourse, stored: StoredCourse | undefined): CoursePlan['course'] {
  const { courseCode, classGroup } = stored ?? listed;
  const lecturers = [...(stored?.lecturers ?? []), ...listed.lecturers];
  return {
    id: stored?.id ?? randomUUID(),
    courseCode,
    classGroup,
    courseName: listed.courseName,
    lateAfterMinutes: listed.lateAfterMinutes ?? stored?.lateAfterMinutes ?? null,
    lecturers: [...new Map(lecturers.map((lecturer) => [lecturer.id, lecturer])).values()],
  };
}

function toRowValues(
  { courseCode, courseName, classGroup, lateAfterMinutes, lecturers }: CourseDetails,
  { weekday, startTime, endTime, areaName }: Schedule,
): RowValues {
  const lecturerEmails = lecturers.map(({ email }) => email);
  return {
    courseCode,
    courseName,
    classGroup,
    weekday,
    startTime,
    endTime,
    areaName,
    lecturerEmails,
    lateAfterMinutes,
  };
}

function planCourse(listedCourse: ListedCourse, storedCourse: StoredCourse | undefined): CoursePlan {
  const course = mergeCourse(listedCourse, storedCourse);
  const { schedulePairs, removedSchedules } = pairSchedules(
    listedCourse.schedules,
    storedCourse?.schedules ?? [],
  );

  const rows = schedulePairs.map(({ listed, stored }) => {
    const oldValues = storedCourse && stored && toRowValues(storedCourse, stored);
    const newValues = toRowValues(course, listed);
    return { ...newValues, ...computeChange(COMPARED_COLUMNS, oldValues, newValues) };
  });
  for (const schedule of removedSchedules)
    rows.push({ ...toRowValues(course, schedule), change: 'removed', differences: [] });
  return { course, schedulePairs, removedSchedules, rows };
}

/** The file defines the whole week of each course that it lists, and has no effect on other courses. */
export function planTimetable(listedCourses: ListedCourse[], storedCourses: StoredCourse[]): CoursePlan[] {
  const storedByKey = new Map(storedCourses.map((course) => [getCourseKey(course), course]));
  return listedCourses.map((course) => planCourse(course, storedByKey.get(getCourseKey(course))));
}
