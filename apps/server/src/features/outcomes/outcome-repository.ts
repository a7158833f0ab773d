import type { ExcuseKind, MeetingFacts, StudentAttendance } from '@campus/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

export interface MeetingRow extends MeetingFacts {
  courseId: string;
  rosterEntryId: string;
  sessionId: string;
  date: string;
}

export interface MeetingFilter {
  courseIds: string[];
  rosterEntryId?: string;
  sessionId?: string;
}

const CHECK_IN_TIME = sql<Date | null>`(
  select taken_at from check_ins
  where session_id = session.id and user_id = roster_entries.user_id and status <> 'rejected'
)`;

const APPROVED_EXCUSE_KIND = sql<ExcuseKind | null>`(
  select kind from excuses
  where roster_entry_id = roster_entries.id and course_id = courses.id and status = 'approved'
    and coalesce(session_id = session.id, session.date between start_date and end_date)
  order by created_at desc
  limit 1
)`;

/** Lists one row for each student and each session that is not cancelled and falls within their enrolment. */
export function listMeetings(
  database: Database,
  { courseIds, rosterEntryId, sessionId }: MeetingFilter,
): Promise<MeetingRow[]> {
  let query = database
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .innerJoin('rosterEntries', 'rosterEntries.id', 'enrollments.rosterEntryId')
    .innerJoin('attendanceSessions as session', 'session.courseId', 'courses.id')
    .select(['enrollments.courseId', 'enrollments.rosterEntryId', 'courses.lateAfterMinutes'])
    .select(['session.id as sessionId', 'session.date', 'session.startsAt', 'session.endsAt'])
    .select([CHECK_IN_TIME.as('takenAt'), APPROVED_EXCUSE_KIND.as('excuseKind')])
    .where(
      sql<boolean>`courses.id = any(${courseIds}) and enrollments.dates @> session.date and not session.is_cancelled`,
    );
  if (rosterEntryId) query = query.where('enrollments.rosterEntryId', '=', rosterEntryId);
  if (sessionId) query = query.where('session.id', '=', sessionId);
  return query.orderBy('session.startsAt').orderBy('session.id').execute();
}

/** Includes students whose enrolment has ended. */
export function listCourseStudents(
  database: Database,
  courseId: string,
): Promise<Omit<StudentAttendance, 'meetings'>[]> {
  return database
    .selectFrom('enrollments')
    .innerJoin('rosterEntries', 'rosterEntries.id', 'enrollments.rosterEntryId')
    .select([
      'rosterEntryId',
      'studentNumber',
      'fullName',
      sql<boolean>`user_id is not null`.as('isLinked'),
      sql<string | null>`upper(dates)`.as('removedFromDate'),
    ])
    .where('courseId', '=', courseId)
    .where(sql<boolean>`not isempty(dates)`)
    .orderBy('studentNumber')
    .execute();
}
