import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { PHOTO_COLUMNS } from './photo-columns.ts';

export async function filterUnreferencedKeys(database: Database, keys: string[]): Promise<string[]> {
  const conditions = PHOTO_COLUMNS.map(
    ({ table, keyColumn }) =>
      sql`not exists (select from ${sql.table(table)} where ${sql.ref(keyColumn)} = candidate.key)`,
  );
  const { rows } = await sql<{ key: string }>`
    select key from unnest(${keys}::text[]) as candidate (key) where ${sql.join(conditions, sql` and `)}
  `.execute(database);
  return rows.map((row) => row.key);
}

/** Locks the rows too, so that no thumbnail is added between this call and their deletion. */
export async function lockUserPhotoKeys(transaction: Database, userId: string): Promise<string[]> {
  const keys: (string | null)[] = [];
  for (const { table, keyColumn, ownerColumn } of PHOTO_COLUMNS) {
    const { rows } = await sql<{ key: string | null }>`
      select ${sql.ref(keyColumn)} as key from ${sql.table(table)} where ${sql.ref(ownerColumn)} = ${userId} for update
    `.execute(transaction);
    keys.push(...rows.map((row) => row.key));
  }
  return keys.filter((key) => key !== null);
}

export async function insertScheduledDeletions(database: Database, keys: string[]): Promise<void> {
  await sql`insert into photo_deletions select unnest(${keys}::text[]) on conflict do nothing`.execute(
    database,
  );
}

export async function listScheduledDeletions(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('photoDeletions').select('key').execute();
  return rows.map((row) => row.key);
}

export async function completeDeletion(database: Database, key: string): Promise<void> {
  await database.deleteFrom('photoDeletions').where('key', '=', key).execute();
}
