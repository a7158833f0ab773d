import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import { createSubstringPattern } from '../../database/substring-pattern.ts';

export type UserRow = Selectable<Tables['users']>;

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
    .executeTakeFirst();
}

export function findUser(database: Database, id: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function updateUser(
  database: Database,
  id: string,
  changes: Updateable<Tables['users']>,
): Promise<UserRow | undefined> {
  return database.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirst();
}

export function searchUsers(database: Database, { search, after, limit }: UserFilter): Promise<UserRow[]> {
  const pattern = createSubstringPattern(search);
  let query = database
    .selectFrom('users')
    .selectAll()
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
