import {
  applyCountChanges,
  getTasbihDayDate,
  getTasbihDayId,
  mergeCounts,
  type CountChange,
  type DhikrCounts,
  type TasbihCounter,
  type TasbihDay,
} from '@campus/domain';
import type { LocalDatabase } from '../../database/local-schema';
import { writeSetting, type LocalSetting } from '../../database/local-settings';
import type { UserScope } from '../../runtime/user-scope';
import type { RecordKind } from '../../sync/record-kind';
import { findRecord, listRecords } from '../../sync/record-repository';
import { readTargets } from '../targets/target-repository';
import { storeDailyTotals } from './daily-total-repository';

/** Current counts belong to one phone, so they are a setting and not a record. */
export const TASBIH_COUNTERS: LocalSetting<TasbihCounter[]> = {
  key: 'tasbihCounters',
  defaultValue: [],
};

export const TASBIH_DAY: RecordKind<TasbihDay> = {
  name: 'tasbih_day',
  uploadRecord: (api, { id, version, replicaId, data }, timeoutMs) =>
    api.requestNoContent({
      method: 'PUT',
      path: `/tasbih/${getTasbihDayDate(id)}`,
      body: { version, replicaId, ...data },
      timeoutMs,
    }),
  async updateProjection(transaction, changedRecords) {
    const dates = changedRecords.map(({ id }) => getTasbihDayDate(id)).sort();
    const [first, last] = [dates[0], dates.at(-1)];
    if (!first || !last) return;
    await storeDailyTotals(
      transaction,
      { first, last },
      await listRecords(transaction, TASBIH_DAY, { first, last }),
    );
  },
};

/** Returns the counts of `date` on all of the user's phones. */
export async function readDayCounts(database: LocalDatabase, date: string): Promise<DhikrCounts> {
  const records = await listRecords(database, TASBIH_DAY, { first: date, last: date });
  return mergeCounts(records.map(({ data }) => data.counts));
}

/** Adds `changes` to this replica's records and stores `counters`, in one transaction. */
export function saveTasbihChanges(
  { records, replicaId }: UserScope,
  changes: CountChange[],
  counters: TasbihCounter[],
): Promise<void> {
  return records.runTransaction(async (transaction, writer) => {
    const { dailyTotal: dailyTarget } = await readTargets(transaction);
    for (const date of new Set(changes.map((change) => change.date))) {
      const id = getTasbihDayId(date, replicaId);
      const storedDay = await findRecord(transaction, TASBIH_DAY, id);
      const counts = applyCountChanges(storedDay?.counts ?? {}, date, changes);
      await writer.saveRecord(TASBIH_DAY, id, { counts, dailyTarget });
    }
    await writeSetting(transaction, TASBIH_COUNTERS, counters);
  });
}
