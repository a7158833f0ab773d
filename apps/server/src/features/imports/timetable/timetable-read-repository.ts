import type { WeeklySchedule } from '@campus/domain';
import { sql } from 'kysely';
import type { Database } from '../../../database/schema.ts';
import type { CourseDetails } from './group-courses.ts';

export interface Account {
  id: string;
  email: string;
  isEmailVerified: boolean;
}

export interface StoredCourse extends CourseDetails {
  id: string;
  schedules: WeeklySchedule[];
}

/** Blocks changes to the term's dates and holidays, and new courses in it, until the transaction ends. */
export function lockTerm(transaction: Database, id: string): Promise<{ id: string } | undefined> {
  return transaction.selectFrom('terms').select('id').where('id', '=', id).forUpdate().executeTakeFirst();
}

export function listAccounts(database: Database, emails: string[]): Promise<Account[]> {
  return database
    .selectFrom('users')
    .select(['id', 'email', 'isEmailVerified'])
    .where(sql<boolean>`email = any(${emails})`)
    .execute();
}

/** Lists the roster's class groups in lower case. */
export async function listClassKeys(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('rosterEntries').select('classGroup').distinct().execute();
  return rows.map(({ classGroup }) => classGroup.toLowerCase());
}

export async function listStoredCourses(database: Database, termId: string): Promise<StoredCourse[]> {
  const termCourses = database.selectFrom('courses').where('termId', '=', termId);
  const courses = await termCourses
    .select(['id', 'code as courseCode', 'name as courseName', 'classGroup', 'lateAfterMinutes'])
    .execute();
  const lecturers = await termCourses
    .innerJoin('courseLecturers', 'courseLecturers.courseId', 'courses.id')
    .innerJoin('users', 'users.id', 'courseLecturers.userId')
    .select(['courseId', 'users.id', 'email'])
    .orderBy('email')
    .execute();
  const schedules = await termCourses
    .innerJoin('weeklySchedules', 'weeklySchedules.courseId', 'courses.id')
    .innerJoin('areas', 'areas.id', 'weeklySchedules.areaId')
    .selectAll('weeklySchedules')
    .select('areas.name as areaName')
    .orderBy('weekday')
    .orderBy('startTime')
    .execute();

  const lecturersByCourse = Map.groupBy(lecturers, ({ courseId }) => courseId);
  const schedulesByCourse = Map.groupBy(schedules, ({ courseId }) => courseId);
  return courses.map((course) => ({
    ...course,
    lecturers: lecturersByCourse.get(course.id) ?? [],
    schedules: schedulesByCourse.get(course.id) ?? [],
  }));
}

export async function countFutureSessions(
  database: Database,
  courseIds: string[],
  now: Date,
): Promise<number> {
  const { sessionCount } = await database
    .selectFrom('attendanceSessions')
    .select(sql<number>`count(*)`.as('sessionCount'))
    .where(sql<boolean>`course_id = any(${courseIds}) and starts_at > ${now} and not is_cancelled`)
    .executeTakeFirstOrThrow();
  return sessionCount;
}
