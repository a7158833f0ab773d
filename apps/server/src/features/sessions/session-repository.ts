import type { Area } from '@campus/domain';
import {
  sql,
  type Expression,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import { matchManagedCourse } from '../access/access-policy.ts';
import type { Actor } from '../auth/auth-repository.ts';

type SessionTable = Tables['attendanceSessions'];
export type SessionRow = Selectable<SessionTable> & {
  areaName: string;
  isAreaActive: boolean;
  courseName: string | null;
  classGroup: string | null;
};
export type StaffSessionFilter = { date: string } | { courseId: string };
export type StaffSessionRow = SessionRow & { checkInCount: number };
type SessionQuery<Row> = SelectQueryBuilder<Tables, 'attendanceSessions' | 'areas', Row>;

function selectSessions(database: Database): SessionQuery<SessionRow> {
  return database
    .selectFrom('attendanceSessions')
    .innerJoin('areas', 'areas.id', 'attendanceSessions.areaId')
    .selectAll('attendanceSessions')
    .select(['areas.name as areaName', 'areas.active as isAreaActive'])
    .select([
      sql<string | null>`(select name from courses where courses.id = course_id)`.as('courseName'),
      sql<string | null>`(select class_group from courses where courses.id = course_id)`.as('classGroup'),
    ])
    .orderBy('startsAt')
    .orderBy('areas.name');
}

function selectStaffSessions(database: Database): SessionQuery<StaffSessionRow> {
  const checkInCount = sql<number>`(
    select count(*) from check_ins where session_id = attendance_sessions.id and status <> 'rejected'
  )`;
  return selectSessions(database).select(checkInCount.as('checkInCount'));
}

export function findSession(database: Database, id: string): Promise<SessionRow | undefined> {
  return selectSessions(database).where('attendanceSessions.id', '=', id).executeTakeFirst();
}

/** Holds for a session without a course, and for one in whose course the user is enrolled on its date. */
export function matchAdmittedUser(userId: string | Expression<string>): RawBuilder<boolean> {
  return sql`(
    attendance_sessions.course_id is null or exists (
      select from enrollments
      where enrollments.course_id = attendance_sessions.course_id and dates @> attendance_sessions.date
        and roster_entry_id = (select id from roster_entries where user_id = ${userId})
    )
  )`;
}

export function listUserSessions(
  database: Database,
  userId: string,
  firstDate: string,
  lastDate: string,
): Promise<SessionRow[]> {
  // Implied by matchAdmittedUser, but lets PostgreSQL use the course index instead of testing every course's sessions.
  const isCandidate = sql<boolean>`(
    course_id is null or course_id = any(array(
      select course_id from enrollments
      where roster_entry_id = (select id from roster_entries where user_id = ${userId})
    ))
  )`;
  return selectSessions(database)
    .where((builder) => builder.between('date', firstDate, lastDate))
    .where(isCandidate)
    .where(matchAdmittedUser(userId))
    .execute();
}

export function findStaffSession(database: Database, id: string): Promise<StaffSessionRow | undefined> {
  return selectStaffSessions(database).where('attendanceSessions.id', '=', id).executeTakeFirst();
}

export function listStaffSessions(
  database: Database,
  actor: Actor,
  filter: StaffSessionFilter,
): Promise<StaffSessionRow[]> {
  return selectStaffSessions(database)
    .where((builder) => builder.and(filter))
    .where(matchManagedCourse(actor, sql.ref('attendanceSessions.courseId')))
    .execute();
}

export function insertSession(
  database: Database,
  session: Insertable<SessionTable>,
): Promise<{ id: string }> {
  return database.insertInto('attendanceSessions').values(session).returning('id').executeTakeFirstOrThrow();
}

export async function updateSession(
  database: Database,
  id: string,
  changes: Updateable<SessionTable>,
): Promise<void> {
  await database.updateTable('attendanceSessions').set(changes).where('id', '=', id).execute();
}

export async function copyCircleToFutureSessions(database: Database, area: Area, now: Date): Promise<void> {
  await database
    .updateTable('attendanceSessions')
    .set({ lat: area.lat, lng: area.lng, radiusM: area.radiusM })
    .where('areaId', '=', area.id)
    .where('startsAt', '>', now)
    .execute();
}

/** A cancelled session counts only if it has check-ins. */
export async function hasHeldSession(database: Database, courseIds: string[], now: Date): Promise<boolean> {
  const { rows } = await sql`
    select from attendance_sessions as session
    where course_id = any(${courseIds}) and starts_at <= ${now}
      and (not is_cancelled or exists (select from check_ins where session_id = session.id))
    limit 1
  `.execute(database);
  return rows.length > 0;
}
