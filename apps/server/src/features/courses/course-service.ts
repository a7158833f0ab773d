import {
  courseSchema,
  type Course,
  type CourseChanges,
  type CourseInput,
  type EnrollmentChange,
  type Page,
  type SearchQuery,
} from '@campus/domain';
import * as v from 'valibot';
import { ApiError, requireFound } from '../../api-error.ts';
import { getCampusDate } from '../../campus-time.ts';
import { createPage, parseCursor } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import type { ServerContext } from '../../server-context.ts';
import { assertManagesCourse } from '../access/access-policy.ts';
import type { Actor } from '../auth/auth-repository.ts';
import * as enrollmentRepository from '../enrollments/enrollment-repository.ts';
import * as sessionRepository from '../sessions/session-repository.ts';
import { assertEmailVerified } from '../users/user-service.ts';
import * as courseRepository from './course-repository.ts';

const PAGE_SIZE = 50;
const sortKeySchema = v.pick(courseSchema, ['termStartDate', 'name', 'classGroup', 'id']);

export async function searchCourses(
  { database }: ServerContext,
  actor: Actor,
  { search, cursor }: SearchQuery,
): Promise<Page<Course>> {
  const filter = { search, after: parseCursor(sortKeySchema, cursor), limit: PAGE_SIZE + 1 };
  const courses = await courseRepository.searchManagedCourses(database, actor, filter);
  return createPage(courses, PAGE_SIZE, (course) => v.parse(sortKeySchema, course));
}

export async function getManagedCourse(
  { database }: ServerContext,
  actor: Actor,
  id: string,
): Promise<Course> {
  await assertManagesCourse(database, actor, id);
  return requireFound(await courseRepository.findCourse(database, id), 'course', id);
}

export async function createCourse(
  context: ServerContext,
  actor: Actor,
  input: CourseInput,
): Promise<Course> {
  const id = await context.database.transaction().execute(async (transaction) => {
    const course = await courseRepository.insertCourse(transaction, input);
    await enrollmentRepository.reconcileClassEnrollments(transaction, getCampusDate(context));
    return course.id;
  });
  return getManagedCourse(context, actor, id);
}

export async function updateCourse(
  context: ServerContext,
  actor: Actor,
  id: string,
  changes: CourseChanges,
): Promise<Course> {
  await context.database.transaction().execute(async (transaction) => {
    await courseRepository.updateCourse(transaction, id, changes);
    await enrollmentRepository.reconcileClassEnrollments(transaction, getCampusDate(context));
  });
  return getManagedCourse(context, actor, id);
}

export async function assertNoHeldSessions(
  { clock }: ServerContext,
  database: Database,
  courseIds: string[],
): Promise<void> {
  if (await sessionRepository.hasHeldSession(database, courseIds, new Date(clock.getNowMs()))) {
    throw new ApiError('has_held_sessions', 'a course with a held session cannot be deleted');
  }
}

export async function deleteCourse(context: ServerContext, id: string): Promise<void> {
  await assertNoHeldSessions(context, context.database, [id]);
  await courseRepository.deleteCourse(context.database, id);
}

export async function addLecturer(
  { database }: ServerContext,
  courseId: string,
  userId: string,
): Promise<void> {
  await assertEmailVerified(database, userId);
  await courseRepository.insertLecturer(database, courseId, userId);
}

export function removeLecturer({ database }: ServerContext, courseId: string, userId: string): Promise<void> {
  return courseRepository.deleteLecturer(database, courseId, userId);
}

export function changeEnrollment(
  { database }: ServerContext,
  courseId: string,
  change: EnrollmentChange,
): Promise<void> {
  return enrollmentRepository.changeEnrollment(database, courseId, change);
}
