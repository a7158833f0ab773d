import { DAILY_TARGET_ID, getTasbihDayId, type DhikrTarget } from '@campus/domain';
import type { UserScope } from '../../runtime/user-scope';
import { findRecord } from '../../sync/record-repository';
import { TASBIH_DAY } from '../tasbih/tasbih-repository';
import { DHIKR_TARGET } from './target-repository';

export interface TargetChange extends DhikrTarget {
  /** A dhikr id or DAILY_TARGET_ID. */
  targetId: string;
}

/** A daily target is also written to the record of `today`, from which the streak is computed. */
export function saveTarget(
  { records, replicaId }: UserScope,
  { targetId, count }: TargetChange,
  today: string,
): Promise<void> {
  return records.runTransaction(async (transaction, writer) => {
    await writer.saveRecord(DHIKR_TARGET, targetId, { count });
    if (targetId !== DAILY_TARGET_ID) return;

    const dayId = getTasbihDayId(today, replicaId);
    const storedDay = await findRecord(transaction, TASBIH_DAY, dayId);
    await writer.saveRecord(TASBIH_DAY, dayId, { counts: storedDay?.counts ?? {}, dailyTarget: count ?? 0 });
  });
}
