import type { ActiveRun, ActiveRunUpdate, KeptPoint } from '@campus/domain';
import type { LocalDatabase } from '../../database/local-schema';
import { readSetting, writeSetting, type LocalSetting } from '../../database/local-settings';

export const ACTIVE_RUN_KEY = 'activeRun';

const ACTIVE_RUN: LocalSetting<ActiveRun | null> = { key: ACTIVE_RUN_KEY, defaultValue: null };

export function findActiveRun(database: LocalDatabase): Promise<ActiveRun | null> {
  return readSetting(database, ACTIVE_RUN);
}

export async function hasActiveRun(database: LocalDatabase): Promise<boolean> {
  return (await findActiveRun(database)) !== null;
}

/** Replaces the run's state and appends its new points. It reads and rewrites no earlier point. */
export function storeActiveRun(database: LocalDatabase, { run, keptPoints }: ActiveRunUpdate): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await writeSetting(transaction, ACTIVE_RUN, run);
    for (const { point, isSegmentStart } of keptPoints) {
      await transaction
        .insertInto('activeRunPoints')
        .values({ ...point, isSegmentStart: Number(isSegmentStart) })
        .execute();
    }
  });
}

export async function listKeptPoints(
  database: LocalDatabase,
  afterId = 0,
): Promise<(KeptPoint & { id: number })[]> {
  const rows = await database
    .selectFrom('activeRunPoints')
    .selectAll()
    .where('id', '>', afterId)
    .orderBy('id')
    .execute();
  return rows.map(({ id, isSegmentStart, ...point }) => ({
    id,
    point,
    isSegmentStart: isSegmentStart === 1,
  }));
}

export async function deleteActiveRun(transaction: LocalDatabase): Promise<void> {
  await writeSetting(transaction, ACTIVE_RUN, null);
  await transaction.deleteFrom('activeRunPoints').execute();
}
