import { listBundledDhikr, type CustomDhikr, type Dhikr, type Language } from '@campus/domain';
import type { LocalDatabase } from '../../database/local-schema';
import type { RecordKind } from '../../sync/record-kind';
import { listRecords } from '../../sync/record-repository';
import type { RecordStore } from '../../sync/record-store';
import { DHIKR_TARGET } from '../targets/target-repository';

export const CUSTOM_DHIKR: RecordKind<CustomDhikr> = { name: 'custom_dhikr' };

/** Lists the custom dhikr by title, followed by the bundled ones. */
export async function listDhikr(database: LocalDatabase, language: Language): Promise<Dhikr[]> {
  const records = await listRecords(database, CUSTOM_DHIKR);
  const customDhikrList = records
    .map(({ id, data }) => ({ ...data, id, citation: null }))
    .sort((first, second) => first.title.localeCompare(second.title));
  return [...customDhikrList, ...listBundledDhikr(language)];
}

/** Deletes the dhikr and its target. Its past counts stay in the totals. */
export function deleteCustomDhikr(records: RecordStore, dhikrId: string): Promise<void> {
  return records.runTransaction(async (_, writer) => {
    await writer.deleteRecord(CUSTOM_DHIKR, dhikrId);
    await writer.deleteRecord(DHIKR_TARGET, dhikrId);
  });
}
