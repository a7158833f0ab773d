import { DAILY_TARGET_ID, type DhikrCounts, type DhikrTarget, type DhikrTargets } from '@campus/domain';
import type { LocalDatabase } from '../../database/local-schema';
import type { RecordKind } from '../../sync/record-kind';
import { listRecords } from '../../sync/record-repository';

/** Each target is a record of its own, so that edits to different targets on two phones both survive. */
export const DHIKR_TARGET: RecordKind<DhikrTarget> = { name: 'dhikr_target' };

export async function readTargets(database: LocalDatabase): Promise<DhikrTargets> {
  const countsByTargetId: DhikrCounts = {};
  for (const { id, data } of await listRecords(database, DHIKR_TARGET)) {
    if (data.count !== null) countsByTargetId[id] = data.count;
  }
  const { [DAILY_TARGET_ID]: dailyTotal = 0, ...perDhikr } = countsByTargetId;
  return { dailyTotal, perDhikr };
}
