import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import { createSubstringPattern } from '../../database/substring-pattern.ts';

export type UserRow = Selectable<Tables['users']> & {
  isLecturer: boolean;
  isLinked: boolean;
  hasRoster: boolean;
};

const DERIVED_COLUMNS = [
  sql<boolean>`exists (select from course_lecturers where user_id = users.id)`.as('isLecturer'),
  sql<boolean>`exists (select from roster_entries where user_id = users.id)`.as('isLinked'),
  sql<boolean>`exists (select from roster_entries)`.as('hasRoster'),
] as const;

const HAS_DUPLICATE_NUMBER = sql<boolean>`exists (
  select from users as other
  where lower(other.student_number) = lower(users.student_number) and other.id <> users.id
)`;

interface UserFilter {
  search: string;
  after: { fullName: string; id: string } | undefined;
  limit: number;
}

/** Resolves to undefined when the e-mail already belongs to an account. */
export function insertUser(
  database: Database,
  user: Insertable<Tables['users']>,
): Promise<UserRow | undefined> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .returning(DERIVED_COLUMNS)
    .executeTakeFirst();
}

export function findUser(database: Database, id: string): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .select(DERIVED_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .select(DERIVED_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function lockUser(transaction: Database, id: string): Promise<void> {
  await transaction.selectFrom('users').select('id').where('id', '=', id).forUpdate().execute();
}

export async function updateUser(
  database: Database,
  id: string,
  changes: Updateable<Tables['users']>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', id).execute();
}

export async function deleteUser(database: Database, id: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', id).execute();
}

export function searchUsers(
  database: Database,
  { search, after, limit }: UserFilter,
): Promise<(UserRow & { hasDuplicateNumber: boolean })[]> {
  const pattern = createSubstringPattern(search);
  let query = database
    .selectFrom('users')
    .selectAll()
    .select([...DERIVED_COLUMNS, HAS_DUPLICATE_NUMBER.as('hasDuplicateNumber')])
    .where((builder) =>
      builder('fullName', 'ilike', pattern)
        .or('email', 'ilike', pattern)
        .or('studentNumber', 'ilike', pattern),
    );
  if (after)
    query = query.where(sql<boolean>`(lower(full_name), id) > (lower(${after.fullName}), ${after.id})`);
  return query
    .orderBy(sql`lower(full_name)`)
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** Locks every administrator's row until the transaction ends. */
export async function lockAdministratorIds(transaction: Database): Promise<string[]> {
  const rows = await transaction
    .selectFrom('users')
    .select('id')
    .where('isAdmin', '=', true)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map((row) => row.id);
}
