import {
  computeOutcome,
  MINUTE_MS,
  type Meeting,
  type Page,
  type StudentAttendance,
  type StudentCourse,
} from '@campus/domain';
import { getCampusDate } from '../../campus-time.ts';
import type { ServerContext } from '../../server-context.ts';
import { assertManagesCourse } from '../access/access-policy.ts';
import type { Actor } from '../auth/auth-repository.ts';
import * as courseRepository from '../courses/course-repository.ts';
import * as rosterRepository from '../roster/roster-repository.ts';
import { getManagedSession } from '../sessions/session-service.ts';
import * as outcomeRepository from './outcome-repository.ts';

async function groupMeetings(
  { database, clock }: ServerContext,
  filter: outcomeRepository.MeetingFilter,
  groupKey: 'courseId' | 'rosterEntryId',
): Promise<Map<string, Meeting[]>> {
  const nowMs = clock.getNowMs();
  const toMeeting = (row: outcomeRepository.MeetingRow): Meeting => ({
    sessionId: row.sessionId,
    date: row.date,
    durationMinutes: (row.endsAt.getTime() - row.startsAt.getTime()) / MINUTE_MS,
    outcome: computeOutcome(row, nowMs),
    excuseKind: row.excuseKind,
  });
  const groups = Map.groupBy(await outcomeRepository.listMeetings(database, filter), (row) => row[groupKey]);
  return new Map([...groups].map(([id, rows]) => [id, rows.map(toMeeting)]));
}

async function listStudents(
  context: ServerContext,
  courseId: string,
  sessionId?: string,
): Promise<StudentAttendance[]> {
  const students = await outcomeRepository.listCourseStudents(context.database, courseId);
  const meetingsByStudent = await groupMeetings(
    context,
    { courseIds: [courseId], sessionId },
    'rosterEntryId',
  );
  return students.map((student) => ({
    ...student,
    meetings: meetingsByStudent.get(student.rosterEntryId) ?? [],
  }));
}

export async function listOwnCourses(context: ServerContext, userId: string): Promise<Page<StudentCourse>> {
  const entry = await rosterRepository.findLinkedEntry(context.database, userId);
  if (!entry) return { items: [], nextCursor: null };
  const courses = await courseRepository.listCurrentCourses(
    context.database,
    entry.id,
    getCampusDate(context),
  );
  const meetingsByCourse = await groupMeetings(
    context,
    { courseIds: courses.map(({ id }) => id), rosterEntryId: entry.id },
    'courseId',
  );
  return {
    items: courses.map((course) => ({ ...course, meetings: meetingsByCourse.get(course.id) ?? [] })),
    nextCursor: null,
  };
}

/** Omits a student who was removed before their first meeting. */
export async function listCourseAttendance(
  context: ServerContext,
  actor: Actor,
  courseId: string,
): Promise<Page<StudentAttendance>> {
  await assertManagesCourse(context.database, actor, courseId);
  const students = await listStudents(context, courseId);
  return {
    items: students.filter((student) => student.meetings.length > 0 || !student.removedFromDate),
    nextCursor: null,
  };
}

/** Each student has exactly one meeting. A session without a course has no list. */
export async function listSessionAttendance(
  context: ServerContext,
  actor: Actor,
  sessionId: string,
): Promise<Page<StudentAttendance>> {
  const { courseId } = await getManagedSession(context.database, actor, sessionId);
  const students = courseId ? await listStudents(context, courseId, sessionId) : [];
  return { items: students.filter((student) => student.meetings.length > 0), nextCursor: null };
}
