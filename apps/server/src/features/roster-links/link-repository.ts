import {
  MAX_LINK_COUNT,
  type LinkRequest,
  type LinkRequestCount,
  type LinkRequestFilter,
  type RosterLink,
} from '@campus/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import { translateUniqueViolation } from '../../database/unique-violation.ts';
import { matchManagedCourse } from '../access/access-policy.ts';
import type { Actor } from '../auth/auth-repository.ts';

const IS_ACCOUNT_UNLINKED = sql<boolean>`not exists (select from roster_entries as linked where linked.user_id = users.id)`;

/** A lecturer sees the requests of the students enrolled in their courses. */
function selectRequests(
  database: Database,
  actor: Actor,
  courseId?: string,
): SelectQueryBuilder<Tables, 'rosterEntries' | 'users', object> {
  const isEnrolled = sql<boolean>`exists (
    select from enrollments
    where roster_entry_id = roster_entries.id and upper_inf(dates)
      and ${matchManagedCourse(actor, sql.ref('enrollments.courseId'))}
      and course_id = coalesce(${courseId ?? null}, course_id)
  )`;
  const query = database
    .selectFrom('rosterEntries')
    .innerJoin('users', (join) =>
      join.on(sql<boolean>`lower(users.student_number) = lower(roster_entries.student_number)`),
    )
    .where('rosterEntries.userId', 'is', null)
    .where(IS_ACCOUNT_UNLINKED);
  return actor.isAdmin && !courseId ? query : query.where(isEnrolled);
}

export function countRequestsByClass(database: Database, actor: Actor): Promise<LinkRequestCount[]> {
  return selectRequests(database, actor)
    .select(['classGroup', sql<number>`count(*)`.as('requestCount')])
    .groupBy('classGroup')
    .orderBy('classGroup')
    .execute();
}

export function listRequests(
  database: Database,
  actor: Actor,
  { courseId, classGroup }: LinkRequestFilter,
): Promise<LinkRequest[]> {
  let query = selectRequests(database, actor, courseId);
  if (classGroup !== undefined) query = query.where('classGroup', '=', classGroup);
  return query
    .select([
      'users.id as userId',
      'rosterEntries.id as rosterEntryId',
      'rosterEntries.studentNumber',
      'rosterEntries.fullName as rosterName',
      'users.fullName as accountName',
      'users.email',
      'users.isEmailVerified',
    ])
    .orderBy('rosterEntries.studentNumber')
    .orderBy('users.email')
    .limit(MAX_LINK_COUNT)
    .execute();
}

/** Resolves to false unless the link is a current request that `actor` can see. */
export async function confirmRequest(
  database: Database,
  actor: Actor,
  { userId, rosterEntryId }: RosterLink,
): Promise<boolean> {
  const requestedEntryIds = selectRequests(database, actor)
    .select('rosterEntries.id')
    .where('users.id', '=', userId);
  const result = await database
    .updateTable('rosterEntries')
    .set({ userId })
    .where('id', '=', rosterEntryId)
    .where('userId', 'is', null)
    .where('id', 'in', requestedEntryIds)
    .executeTakeFirstOrThrow()
    .catch(translateUniqueViolation('link_conflict', `user ${userId} is already linked`));
  return result.numUpdatedRows === 1n;
}

export async function copyNumbersToAccounts(database: Database, entryIds: string[]): Promise<void> {
  await sql`
    update users set student_number = entry.student_number
    from roster_entries as entry
    where entry.id = any(${entryIds}) and entry.user_id = users.id and entry.student_number <> users.student_number
  `.execute(database);
}

/** Links each unlinked entry to the unlinked account that has verified the entry's e-mail. */
export async function linkByVerifiedEmail(
  database: Database,
  filter: { userId: string } | { entryIds: string[] },
): Promise<void> {
  const condition =
    'userId' in filter ? sql`users.id = ${filter.userId}` : sql`entry.id = any(${filter.entryIds})`;
  const { rows } = await sql<{ id: string }>`
    update roster_entries as entry set user_id = users.id
    from users
    where ${condition} and users.email = entry.email and users.is_email_verified
      and entry.user_id is null and ${IS_ACCOUNT_UNLINKED}
    returning entry.id
  `.execute(database);
  await copyNumbersToAccounts(
    database,
    rows.map((row) => row.id),
  );
}

export async function unlinkEntry(database: Database, entryId: string): Promise<void> {
  await database.updateTable('rosterEntries').set({ userId: null }).where('id', '=', entryId).execute();
}
