import type { Decision, Excuse, ExcuseRequest } from '@campus/domain';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import { matchManagedCourse } from '../access/access-policy.ts';
import type { Actor } from '../auth/auth-repository.ts';
import { selectDecisions } from '../decisions/decision-repository.ts';

export type ExcuseRow = Selectable<Tables['excuses']> & {
  courseName: string;
  studentNumber: string;
  fullName: string;
  decisions: Decision[];
};
type ExcuseQuery = SelectQueryBuilder<Tables, 'excuses' | 'courses' | 'rosterEntries', ExcuseRow>;

export interface ExcusePageRange {
  before: Pick<Excuse, 'createdAt' | 'id'> | undefined;
  limit: number;
}

function selectExcuses(database: Database): ExcuseQuery {
  return database
    .selectFrom('excuses')
    .innerJoin('courses', 'courses.id', 'excuses.courseId')
    .innerJoin('rosterEntries', 'rosterEntries.id', 'excuses.rosterEntryId')
    .selectAll('excuses')
    .select([
      'courses.name as courseName',
      'studentNumber',
      'fullName',
      selectDecisions(sql`excuse_id = excuses.id`).as('decisions'),
    ]);
}

function listNewestFirst(query: ExcuseQuery, { before, limit }: ExcusePageRange): Promise<ExcuseRow[]> {
  const pageQuery = before
    ? query.where(sql<boolean>`(created_at, excuses.id) < (${new Date(before.createdAt)}, ${before.id})`)
    : query;
  return pageQuery.orderBy('createdAt', 'desc').orderBy('excuses.id', 'desc').limit(limit).execute();
}

export function findExcuse(database: Database, id: string): Promise<ExcuseRow | undefined> {
  return selectExcuses(database).where('excuses.id', '=', id).executeTakeFirst();
}

export function listUserExcuses(
  database: Database,
  userId: string,
  range: ExcusePageRange,
): Promise<ExcuseRow[]> {
  return listNewestFirst(selectExcuses(database).where('excuses.userId', '=', userId), range);
}

export function listManagedExcuses(
  database: Database,
  actor: Actor,
  isPending: boolean,
  range: ExcusePageRange,
): Promise<ExcuseRow[]> {
  const query = selectExcuses(database)
    .where(matchManagedCourse(actor, sql.ref('excuses.courseId')))
    .where('status', isPending ? '=' : '<>', sql.lit('pending'));
  return listNewestFirst(query, range);
}

/** Lists the courses in which the student has a session that `request` covers. With a `manager`, only those they manage. */
export function listAffectedCourses(
  database: Database,
  rosterEntryId: string,
  request: ExcuseRequest,
  manager?: Actor,
): Promise<{ courseId: string; userId: string | null }[]> {
  let query = database
    .selectFrom('enrollments')
    .innerJoin('rosterEntries', 'rosterEntries.id', 'enrollments.rosterEntryId')
    .innerJoin('attendanceSessions as session', 'session.courseId', 'enrollments.courseId')
    .select(['enrollments.courseId', 'rosterEntries.userId'])
    .distinct()
    .where('rosterEntryId', '=', rosterEntryId)
    .where((builder) => builder.between('session.date', request.startDate, request.endDate))
    .where(sql<boolean>`enrollments.dates @> session.date and not session.is_cancelled`);
  if (request.sessionId) query = query.where('session.id', '=', request.sessionId);
  if (manager) query = query.where(matchManagedCourse(manager, sql.ref('enrollments.courseId')));
  return query.execute();
}

/** Skips the excuses of a request that is already stored, and returns the others. */
export function insertExcuses(
  database: Database,
  excuses: Insertable<Tables['excuses']>[],
): Promise<{ id: string }[]> {
  return database
    .insertInto('excuses')
    .values(excuses)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
}

/** Resolves to false when the excuse already has `status`. */
export async function setStatus(database: Database, id: string, status: Excuse['status']): Promise<boolean> {
  const result = await database
    .updateTable('excuses')
    .set({ status })
    .where('id', '=', id)
    .where('status', '<>', status)
    .executeTakeFirstOrThrow();
  return result.numUpdatedRows === 1n;
}
