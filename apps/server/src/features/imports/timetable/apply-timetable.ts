import { randomUUID } from 'node:crypto';
import { getLocalDate } from '@campus/domain';
import type { Database } from '../../../database/schema.ts';
import { lockActiveArea } from '../../areas/area-service.ts';
import { reconcileClassEnrollments } from '../../enrollments/enrollment-repository.ts';
import { deleteSchedule } from '../../schedules/schedule-repository.ts';
import {
  deleteGeneratedSessions,
  moveGeneratedSessions,
  reconcileSessions,
} from '../../schedules/session-generation-repository.ts';
import type { ImportRequest } from '../import-transaction.ts';
import type { CoursePlan } from './timetable-plan.ts';
import { insertLecturers, upsertCourses, upsertSchedules } from './timetable-write-repository.ts';

async function saveSchedules(transaction: Database, plans: CoursePlan[], now: Date): Promise<void> {
  const schedules = plans.flatMap(({ course, schedulePairs }) =>
    schedulePairs.map(({ listed: { area, weekday, startTime, endTime }, stored }) => ({
      id: stored?.id ?? randomUUID(),
      courseId: course.id,
      areaId: area.id,
      weekday,
      startTime,
      endTime,
    })),
  );
  for (const areaId of new Set(schedules.map((schedule) => schedule.areaId)))
    await lockActiveArea(transaction, areaId);

  for (const { id } of plans.flatMap((plan) => plan.removedSchedules)) {
    await deleteGeneratedSessions(transaction, id, now);
    await deleteSchedule(transaction, id);
  }
  for (const { listed, stored } of plans.flatMap((plan) => plan.schedulePairs)) {
    if (stored && stored.areaId !== listed.area.id)
      await moveGeneratedSessions(transaction, stored, listed.area, now);
  }
  await upsertSchedules(transaction, schedules);
}

/** Stores the courses that have a change, and updates their enrolments and future sessions. */
export async function applyTimetable(
  transaction: Database,
  termId: string,
  plans: CoursePlan[],
  { campusTime, isDryRun }: ImportRequest,
): Promise<void> {
  const changedPlans = plans.filter(({ rows }) => rows.some(({ change }) => change !== 'unchanged'));
  if (changedPlans.length === 0) return;
  const courses = changedPlans.map((plan) => plan.course);
  const courseIds = courses.map(({ id }) => id);
  const lecturers = courses.flatMap((course) =>
    course.lecturers.map(({ id }) => ({ courseId: course.id, userId: id })),
  );

  await upsertCourses(transaction, termId, courses);
  await insertLecturers(transaction, lecturers);
  await saveSchedules(transaction, changedPlans, campusTime.now);
  await reconcileSessions(transaction, courseIds, campusTime);
  // Enrolments take half of the time, and a preview does not show them.
  if (isDryRun) return;
  await reconcileClassEnrollments(transaction, getLocalDate(campusTime.now.getTime(), campusTime.timeZone));
}
