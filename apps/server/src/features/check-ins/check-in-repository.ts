import type { CheckInFlag } from '@campus/domain';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';

export type CheckInRow = Selectable<Tables['checkIns']> & {
  areaName: string;
  radiusM: number;
  courseId: string | null;
};

interface HistoryFilter {
  userId: string;
  before: { takenAt: string; id: string } | undefined;
  limit: number;
}

export function selectCheckIns(
  database: Database,
): SelectQueryBuilder<Tables, 'checkIns' | 'attendanceSessions' | 'areas', CheckInRow> {
  return database
    .selectFrom('checkIns')
    .innerJoin('attendanceSessions', 'attendanceSessions.id', 'checkIns.sessionId')
    .innerJoin('areas', 'areas.id', 'attendanceSessions.areaId')
    .selectAll('checkIns')
    .select(['areas.name as areaName', 'attendanceSessions.radiusM', 'attendanceSessions.courseId']);
}

export function findCheckIn(database: Database, id: string): Promise<CheckInRow | undefined> {
  return selectCheckIns(database).where('checkIns.id', '=', id).executeTakeFirst();
}

export function listUserCheckIns(
  database: Database,
  { userId, before, limit }: HistoryFilter,
): Promise<CheckInRow[]> {
  let query = selectCheckIns(database).where('userId', '=', userId);
  if (before)
    query = query.where(sql<boolean>`(taken_at, check_ins.id) < (${new Date(before.takenAt)}, ${before.id})`);
  return query.orderBy('takenAt', 'desc').orderBy('checkIns.id', 'desc').limit(limit).execute();
}

/** Resolves to false when the check-in already has a thumbnail, or no longer has a photo. */
export async function setThumbnailKey(
  database: Database,
  id: string,
  thumbnailKey: string,
): Promise<boolean> {
  const result = await database
    .updateTable('checkIns')
    .set({ thumbnailKey })
    .where('id', '=', id)
    .where('thumbnailKey', 'is', null)
    .where('photoKey', 'is not', null)
    .executeTakeFirstOrThrow();
  return result.numUpdatedRows === 1n;
}

export async function addFlag(database: Database, id: string, flag: CheckInFlag): Promise<void> {
  await database
    .updateTable('checkIns')
    .set({ flags: sql`array_append(array_remove(flags, ${flag}), ${flag})` })
    .where('id', '=', id)
    .execute();
}
