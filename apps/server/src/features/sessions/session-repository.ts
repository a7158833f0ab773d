import type { Area } from '@campus/domain';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';

type SessionTable = Tables['attendanceSessions'];
export type SessionRow = Selectable<SessionTable> & { areaName: string; isAreaActive: boolean };
export type StaffSessionRow = SessionRow & { checkInCount: number };
type SessionQuery<Row> = SelectQueryBuilder<Tables, 'attendanceSessions' | 'areas', Row>;

function selectSessions(database: Database): SessionQuery<SessionRow> {
  return database
    .selectFrom('attendanceSessions')
    .innerJoin('areas', 'areas.id', 'attendanceSessions.areaId')
    .selectAll('attendanceSessions')
    .select(['areas.name as areaName', 'areas.active as isAreaActive'])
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

export function listSessions(database: Database, firstDate: string, lastDate: string): Promise<SessionRow[]> {
  return selectSessions(database).where('date', '>=', firstDate).where('date', '<=', lastDate).execute();
}

export function findStaffSession(database: Database, id: string): Promise<StaffSessionRow | undefined> {
  return selectStaffSessions(database).where('attendanceSessions.id', '=', id).executeTakeFirst();
}

export function listStaffSessions(database: Database, date: string): Promise<StaffSessionRow[]> {
  return selectStaffSessions(database).where('date', '=', date).execute();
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
