import type { Area, AreaChanges, AreaInput } from '@campus/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

export function listAreas(database: Database): Promise<Area[]> {
  return database
    .selectFrom('areas')
    .selectAll()
    .orderBy('active', 'desc')
    .orderBy(sql`lower(name)`)
    .execute();
}

/** Blocks edits of the area until the transaction ends, so that a session copies its current circle. */
export function lockArea(transaction: Database, id: string): Promise<Area | undefined> {
  return transaction.selectFrom('areas').selectAll().where('id', '=', id).forShare().executeTakeFirst();
}

export function insertArea(database: Database, area: AreaInput): Promise<Area> {
  return database.insertInto('areas').values(area).returningAll().executeTakeFirstOrThrow();
}

export function updateArea(database: Database, id: string, changes: AreaChanges): Promise<Area | undefined> {
  // Assigning id keeps the statement valid when changes is empty.
  return database
    .updateTable('areas')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
