import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

/** Returns JSON text, because parsing years of run routes only to serialize them again would take ten times the memory. */
export async function getPersonalRecordsJson(database: Database, userId: string): Promise<string> {
  const { json } = await database
    .selectFrom('personalRecords')
    .select(
      sql<string>`coalesce(json_agg(json_build_object('kind', kind, 'id', id, 'data', data) order by kind, id), '[]')::text`.as(
        'json',
      ),
    )
    .where('userId', '=', userId)
    .where('data', 'is not', null)
    .executeTakeFirstOrThrow();
  return json;
}
