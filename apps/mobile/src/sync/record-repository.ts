import type { PersonalRecord, RecordVersion } from '@campus/domain';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/local-schema';
import type { RecordKind } from './record-kind';

// Sorts after every character that a record id can contain.
const MAX_ID_CHARACTER = '~';

export interface StoredRecord<Data> {
  id: string;
  data: Data;
}

/** Both bounds are inclusive id prefixes, such as the dates at which ids start. */
interface IdRange {
  first: string;
  last: string;
}

/** Resolves to null when the record does not exist or is deleted. */
export async function findRecord<Data>(
  database: LocalDatabase,
  kind: RecordKind<Data>,
  id: string,
): Promise<Data | null> {
  const [record] = await listRecordsById(database, kind, [id]);
  return record?.data ?? null;
}

/** Lists the records that are not deleted, ordered by id. */
export async function listRecords<Data>(
  database: LocalDatabase,
  kind: RecordKind<Data>,
  { first, last }: IdRange = { first: '', last: '' },
): Promise<StoredRecord<Data>[]> {
  const rows = await database
    .selectFrom('personalRecords')
    .select(['id', 'json'])
    .where('kind', '=', kind.name)
    .where('id', '>=', first)
    .where('id', '<', last + MAX_ID_CHARACTER)
    .where('json', 'is not', null)
    .$narrowType<{ json: string }>()
    .orderBy('id')
    .execute();
  return rows.map(({ id, json }) => ({ id, data: JSON.parse(json) as Data }));
}

/** Includes tombstones. */
export async function listRecordsById<Data>(
  database: LocalDatabase,
  kind: RecordKind<Data>,
  ids: string[],
): Promise<PersonalRecord<Data>[]> {
  const rows = await database
    .selectFrom('personalRecords')
    .selectAll()
    .where('kind', '=', kind.name)
    .where('id', 'in', ids)
    .execute();
  return rows.map(({ json, ...record }) => ({
    ...record,
    data: json === null ? null : (JSON.parse(json) as Data),
  }));
}

export async function getVersionsById(
  database: LocalDatabase,
  kind: RecordKind,
  ids: string[],
): Promise<Map<string, RecordVersion>> {
  const rows = await database
    .selectFrom('personalRecords')
    .select(['id', 'version', 'replicaId', sql<number>`json is null`.as('isDeleted')])
    .where('kind', '=', kind.name)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, { ...row, isDeleted: row.isDeleted === 1 }]));
}

export async function storeRecords<Data>(
  transaction: LocalDatabase,
  kind: RecordKind<Data>,
  records: PersonalRecord<Data>[],
): Promise<void> {
  const rows = records.map(({ data, ...record }) => ({
    ...record,
    json: data === null ? null : JSON.stringify(data),
  }));
  await transaction.replaceInto('personalRecords').values(rows).execute();
  await kind.updateProjection?.(transaction, records);
}
