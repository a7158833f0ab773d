import type { Selectable } from 'kysely';
import type { LocalDatabase, LocalTables } from '../database/local-schema';

export type OutboxEntry = Selectable<LocalTables['outboxEntries']>;

/**
 * Call this in the transaction that writes the record. A record has at most one entry, so its edits coalesce.
 * Each call gives the entry a new id, so an upload in progress does not remove the entry of a later edit.
 */
export async function enqueueUpload(
  transaction: LocalDatabase,
  kind: string,
  recordId: string,
): Promise<void> {
  await transaction.replaceInto('outboxEntries').values({ kind, recordId }).execute();
}

/** Lists the entries with the fewest attempts first, so that one failing entry cannot block the others. */
export function listPendingEntries(
  database: LocalDatabase,
  kind: string,
  limit: number,
): Promise<OutboxEntry[]> {
  return database
    .selectFrom('outboxEntries')
    .selectAll()
    .where('kind', '=', kind)
    .where('errorCode', 'is', null)
    .orderBy('attemptCount')
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function deleteEntries(database: LocalDatabase, entryIds: number[]): Promise<void> {
  await database.deleteFrom('outboxEntries').where('id', 'in', entryIds).execute();
}

/** An entry with an `errorCode` is not attempted again until its record is edited. */
export async function recordFailedAttempt(
  database: LocalDatabase,
  entryIds: number[],
  errorCode: string | null,
): Promise<void> {
  await database
    .updateTable('outboxEntries')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1), errorCode }))
    .where('id', 'in', entryIds)
    .execute();
}
