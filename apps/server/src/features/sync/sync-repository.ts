import type { PersonalRecord, RecordVersion } from '@campus/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

type RevisedRecord = PersonalRecord & { revision: number };
type StoredVersion = RecordVersion & Pick<PersonalRecord, 'kind' | 'id'>;

interface ChangeFilter {
  userId: string;
  afterRevision: number;
  maxRecordCount: number;
  maxByteCount: number;
}

/**
 * Reserves `count` revisions and returns the first. The counter's row stays locked until the transaction ends,
 * so one user's revisions commit in order and a cursor cannot skip one.
 */
export async function reserveRevisions(
  transaction: Database,
  userId: string,
  count: number,
): Promise<number> {
  const { revision } = await transaction
    .insertInto('syncCounters')
    .values({ userId, revision: count })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ revision: sql`sync_counters.revision + ${count}` }),
    )
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision - count + 1;
}

export function listStoredVersions(
  database: Database,
  userId: string,
  records: PersonalRecord[],
): Promise<StoredVersion[]> {
  const keys = records.map(({ kind, id }) => sql`(${kind}, ${id})`);
  return database
    .selectFrom('personalRecords')
    .select(['kind', 'id', 'version', 'replicaId', sql<boolean>`data is null`.as('isDeleted')])
    .where('userId', '=', userId)
    .where(sql<boolean>`(kind, id) in (values ${sql.join(keys)})`)
    .execute();
}

export async function upsertRecords(
  database: Database,
  userId: string,
  records: RevisedRecord[],
): Promise<void> {
  const rows = records.map((record) => {
    const data = record.data === null ? null : JSON.stringify(record.data);
    return { ...record, userId, data, byteCount: Buffer.byteLength(data ?? '') };
  });
  await database
    .insertInto('personalRecords')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'kind', 'id']).doUpdateSet({
        version: sql`excluded.version`,
        replicaId: sql`excluded.replica_id`,
        data: sql`excluded.data`,
        byteCount: sql`excluded.byte_count`,
        revision: sql`excluded.revision`,
      }),
    )
    .execute();
}

/** `recordCount` includes tombstones. */
export function getStorageUsage(
  database: Database,
  userId: string,
): Promise<{ recordCount: number; byteCount: number }> {
  return database
    .selectFrom('personalRecords')
    .select([
      sql<number>`count(*)`.as('recordCount'),
      sql<number>`coalesce(sum(byte_count), 0)`.as('byteCount'),
    ])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Stops after the record that reaches `maxByteCount`, so a larger record is still returned. */
export function listChanges(database: Database, filter: ChangeFilter): Promise<RevisedRecord[]> {
  const changes = database
    .selectFrom('personalRecords')
    .selectAll()
    .select(sql<number>`sum(byte_count) over (order by revision) - byte_count`.as('precedingByteCount'))
    .where('userId', '=', filter.userId)
    .where('revision', '>', filter.afterRevision)
    .orderBy('revision')
    .limit(filter.maxRecordCount);
  return database
    .selectFrom(changes.as('changes'))
    .select(['kind', 'id', 'version', 'replicaId', 'data', 'revision'])
    .where('precedingByteCount', '<', filter.maxByteCount)
    .orderBy('revision')
    .execute();
}

export async function hasChanges(
  database: Database,
  userId: string,
  afterRevision: number,
): Promise<boolean> {
  const change = await database
    .selectFrom('personalRecords')
    .select('revision')
    .where('userId', '=', userId)
    .where('revision', '>', afterRevision)
    .limit(1)
    .executeTakeFirst();
  return change !== undefined;
}
