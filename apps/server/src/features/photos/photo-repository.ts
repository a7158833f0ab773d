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
