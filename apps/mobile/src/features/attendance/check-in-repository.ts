import type { CheckIn } from '@campus/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { LocalDatabase, LocalTables } from '../../database/local-schema';
import { enqueueUpload } from '../../sync/outbox-repository';

export const CHECK_IN_KIND = 'check_in';

type CheckInRow = LocalTables['checkIns'];

/** `refused`: the server did not store the check-in. `rejected`: it did, and staff rejected it. */
export type CheckInStatus = CheckInRow['status'] | 'refused';

export interface LocalCheckIn extends Omit<CheckInRow, 'status'> {
  status: CheckInStatus;
  errorCode: string | null;
  uploadAttemptCount: number | null;
}

function selectCheckIns(database: LocalDatabase): SelectQueryBuilder<LocalTables, 'checkIns', LocalCheckIn> {
  const outboxEntry = sql`from outbox_entries where kind = ${CHECK_IN_KIND} and record_id = check_ins.id`;
  return database
    .selectFrom('checkIns')
    .select([
      'id',
      'sessionId',
      'areaName',
      'radiusM',
      'distanceM',
      'accuracyM',
      'takenAt',
      'takenAtMs',
      'rejectReason',
      'submissionJson',
    ])
    .select([
      sql<string | null>`(select error_code ${outboxEntry})`.as('errorCode'),
      sql<number | null>`(select attempt_count ${outboxEntry})`.as('uploadAttemptCount'),
      sql<CheckInStatus>`iif((select error_code ${outboxEntry}) is null, status, 'refused')`.as('status'),
    ])
    .orderBy('takenAtMs', 'desc')
    .orderBy('id', 'desc');
}

export async function findCheckIn(database: LocalDatabase, id: string): Promise<LocalCheckIn | null> {
  return (await selectCheckIns(database).where('id', '=', id).executeTakeFirst()) ?? null;
}

export function listRecentCheckIns(database: LocalDatabase, limit: number): Promise<LocalCheckIn[]> {
  return selectCheckIns(database).limit(limit).execute();
}

export function listSessionCheckIns(database: LocalDatabase, sessionId: string): Promise<LocalCheckIn[]> {
  return selectCheckIns(database).where('sessionId', '=', sessionId).execute();
}

export function insertPendingCheckIn(
  database: LocalDatabase,
  checkIn: Omit<CheckInRow, 'status' | 'rejectReason' | 'takenAtMs'>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('checkIns')
      .values({ ...checkIn, takenAtMs: Date.parse(checkIn.takenAt), status: 'pending_upload' })
      .execute();
    await enqueueUpload(transaction, CHECK_IN_KIND, checkIn.id);
  });
}

export async function storeServerCheckIns(database: LocalDatabase, checkIns: CheckIn[]): Promise<void> {
  if (checkIns.length === 0) return;
  const rows = checkIns.map(({ userId, lat, lng, photoKey, ...checkIn }) => ({
    ...checkIn,
    takenAtMs: Date.parse(checkIn.takenAt),
  }));
  await database.replaceInto('checkIns').values(rows).execute();
}
