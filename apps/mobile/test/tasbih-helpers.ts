import { getTasbihDayId } from '@campus/domain';
import { sql } from 'kysely';
import { TASBIH_DAY } from '../src/features/tasbih/tasbih-repository';

export const TAHLIL_COUNTER = { groupId: 'tahlil', dhikrId: 'tahlil' };

/** Taps tahlil and attempts a write after each tap, as happens at a person's tapping speed. */
export async function tapTahlil(store, tapCount) {
  for (let index = 0; index < tapCount; index++) {
    store.addTap(TAHLIL_COUNTER);
    await store.saveNow();
  }
}

export async function saveDailyTotals({ records, replicaId }, totalsByDate, dailyTarget = 0) {
  for (const [date, total] of Object.entries(totalsByDate)) {
    await records.saveRecord(TASBIH_DAY, getTasbihDayId(date, replicaId), {
      counts: { tahlil: total },
      dailyTarget,
    });
  }
}

/** While `isReadOnly` is true, every write fails, as it does on a full disk. */
export function setDatabaseReadOnly({ database }, isReadOnly) {
  return sql`pragma query_only = ${sql.lit(isReadOnly)}`.execute(database);
}
