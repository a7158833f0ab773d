import { EMPTY_RAMADAN_DAY, type RamadanDay, type RamadanLog } from '@campus/domain';
import type { LocalDatabase } from '../../database/local-schema';
import { findRecord, listRecords } from '../../sync/record-repository';
import type { RecordStore } from '../../sync/record-store';
import { RAMADAN_DAY } from './ramadan-record-kinds';

/** Computes changes from the stored entry, so that rapid taps do not overwrite each other. */
export type RamadanDayUpdater = (storedDay: RamadanDay) => Partial<RamadanDay>;

export async function readRamadanLog(database: LocalDatabase): Promise<RamadanLog> {
  const records = await listRecords(database, RAMADAN_DAY);
  return Object.fromEntries(records.map(({ id, data }) => [id, data]));
}

export function updateRamadanDay(
  records: RecordStore,
  date: string,
  computeChanges: RamadanDayUpdater,
): Promise<void> {
  return records.runTransaction(async (transaction, writer) => {
    const storedDay = (await findRecord(transaction, RAMADAN_DAY, date)) ?? EMPTY_RAMADAN_DAY;
    await writer.saveRecord(RAMADAN_DAY, date, { ...storedDay, ...computeChanges(storedDay) });
  });
}
