import {
  getRecordVersion,
  RECORD_DATA_SCHEMAS,
  shouldReplaceRecord,
  type PersonalRecord,
  type RecordChanges,
  type RecordVersion,
} from '@campus/domain';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/schema.ts';
import { parseInput } from '../../parse-input.ts';
import type { ServerContext } from '../../server-context.ts';
import * as syncRepository from './sync-repository.ts';

const PAGE_LIMITS = { maxRecordCount: 1000, maxByteCount: 512 * 1024 };
const USER_QUOTA = { maxRecordCount: 200_000, maxByteCount: 1024 ** 3 };

function getRecordKey({ kind, id }: Pick<PersonalRecord, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}

function parseRecordData(record: PersonalRecord): PersonalRecord {
  const dataSchema = RECORD_DATA_SCHEMAS.get(record.kind);
  if (!dataSchema)
    throw new ApiError('invalid_request', `kind must be a known record kind, received ${record.kind}`);
  return record.data === null ? record : { ...record, data: parseInput(dataSchema, record.data, 'data') };
}

async function assertWithinQuota(database: Database, userId: string): Promise<void> {
  const { recordCount, byteCount } = await syncRepository.getStorageUsage(database, userId);
  const { maxRecordCount, maxByteCount } = USER_QUOTA;
  if (recordCount > maxRecordCount || byteCount > maxByteCount)
    throw new ApiError(
      'payload_too_large',
      `a user can store ${maxRecordCount} records and ${maxByteCount} bytes, requested ${recordCount} and ${byteCount}`,
    );
}

/** Stores each record that wins against its stored version, and ignores the others. Repeating a call changes nothing. */
export async function saveRecords(
  { database }: ServerContext,
  userId: string,
  uploadedRecords: PersonalRecord[],
): Promise<void> {
  const records = uploadedRecords.map(parseRecordData);
  if (records.length === 0) return;

  await database.transaction().execute(async (transaction) => {
    const firstRevision = await syncRepository.reserveRevisions(transaction, userId, records.length);
    const storedVersions = await syncRepository.listStoredVersions(transaction, userId, records);
    const versionsByKey = new Map<string, RecordVersion>(
      storedVersions.map((stored) => [getRecordKey(stored), stored]),
    );

    const changesByKey = new Map<string, PersonalRecord>();
    for (const record of records) {
      const key = getRecordKey(record);
      const version = getRecordVersion(record);
      if (!shouldReplaceRecord(versionsByKey.get(key), version)) continue;
      versionsByKey.set(key, version);
      changesByKey.set(key, record);
    }

    const changes = [...changesByKey.values()].map((record, index) => ({
      ...record,
      revision: firstRevision + index,
    }));
    if (changes.length > 0) await syncRepository.upsertRecords(transaction, userId, changes);

    // A user at the quota can still delete stored records.
    const hasNewRecord = versionsByKey.size > storedVersions.length;
    if (hasNewRecord || changes.some(({ data }) => data !== null))
      await assertWithinQuota(transaction, userId);
  });
}

export async function listChanges(
  { database }: ServerContext,
  userId: string,
  afterRevision: number,
): Promise<RecordChanges> {
  const changes = await syncRepository.listChanges(database, { userId, afterRevision, ...PAGE_LIMITS });
  const endRevision = changes.at(-1)?.revision ?? afterRevision;
  const hasNextPage = changes.length > 0 && (await syncRepository.hasChanges(database, userId, endRevision));
  const endCursor = String(endRevision);
  return {
    items: changes.map(({ revision, ...record }) => record),
    nextCursor: hasNextPage ? endCursor : null,
    endCursor,
  };
}
