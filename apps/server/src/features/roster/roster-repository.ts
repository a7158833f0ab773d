import type { RosterEntry, RosterEntryInput } from '@campus/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import { createSubstringPattern } from '../../database/substring-pattern.ts';
import { translateUniqueViolation } from '../../database/unique-violation.ts';

interface RosterFilter {
  search: string;
  after: { studentNumber: string } | undefined;
  limit: number;
}

const translateConflict = translateUniqueViolation(
  'roster_entry_exists',
  'studentNumber or email already belongs to a roster entry',
);

function selectEntries(database: Database): SelectQueryBuilder<Tables, 'rosterEntries', RosterEntry> {
  return database
    .selectFrom('rosterEntries')
    .select(['id', 'studentNumber', 'fullName', 'classGroup', 'email'])
    .select(
      sql<string | null>`(select users.email from users where users.id = roster_entries.user_id)`.as(
        'accountEmail',
      ),
    );
}

export function findEntry(database: Database, id: string): Promise<RosterEntry | undefined> {
  return selectEntries(database).where('id', '=', id).executeTakeFirst();
}

export function findLinkedEntry(database: Database, userId: string): Promise<RosterEntry | undefined> {
  return selectEntries(database).where('userId', '=', userId).executeTakeFirst();
}

export function searchEntries(
  database: Database,
  { search, after, limit }: RosterFilter,
): Promise<RosterEntry[]> {
  const pattern = createSubstringPattern(search);
  const sortKey = sql`lower(student_number)`;
  return selectEntries(database)
    .where((builder) =>
      builder('fullName', 'ilike', pattern)
        .or('studentNumber', 'ilike', pattern)
        .or('classGroup', 'ilike', pattern),
    )
    .where(sortKey, '>', sql`lower(${after?.studentNumber ?? ''})`)
    .orderBy(sortKey)
    .limit(limit)
    .execute();
}

export function insertEntry(database: Database, entry: RosterEntryInput): Promise<{ id: string }> {
  return database
    .insertInto('rosterEntries')
    .values(entry)
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(translateConflict);
}

export async function updateEntry(database: Database, id: string, entry: RosterEntryInput): Promise<void> {
  await database
    .updateTable('rosterEntries')
    .set(entry)
    .where('id', '=', id)
    .execute()
    .catch(translateConflict);
}

export async function deleteEntry(database: Database, id: string): Promise<void> {
  await database.deleteFrom('rosterEntries').where('id', '=', id).execute();
}
