import {
  getRecordVersion,
  recordChangesSchema,
  shouldReplaceRecord,
  type PersonalRecord,
  type RecordChanges,
} from '@campus/domain';
import { EXTENDED_TIMEOUT_MS } from '../api/http-transport';
import type { LocalDatabase } from '../database/local-schema';
import { readSetting, writeSetting, type LocalSetting } from '../database/local-settings';
import type { SyncContext } from './outbox';
import type { RecordKind } from './record-kind';
import { getVersionsById, storeRecords } from './record-repository';

const SYNC_CURSOR: LocalSetting<string | null> = { key: 'syncCursor', defaultValue: null };

async function mergeRecords(
  transaction: LocalDatabase,
  kind: RecordKind,
  records: PersonalRecord[],
): Promise<void> {
  const storedVersions = await getVersionsById(
    transaction,
    kind,
    records.map((record) => record.id),
  );
  const changes = records.filter((record) =>
    shouldReplaceRecord(storedVersions.get(record.id), getRecordVersion(record)),
  );
  if (changes.length > 0) await storeRecords(transaction, kind, changes);
}

function requestPage({ api }: SyncContext, cursor: string | null): Promise<RecordChanges> {
  return api.requestJson(
    { path: '/sync/records', query: { cursor }, timeoutMs: EXTENDED_TIMEOUT_MS },
    recordChangesSchema,
  );
}

async function storePage(context: SyncContext, kinds: RecordKind[], page: RecordChanges): Promise<void> {
  const kindNames = new Set(page.items.map((record) => record.kind));

  await context.database.transaction().execute(async (transaction) => {
    for (const name of kindNames) {
      // A kind from a newer app version is stored too, because the cursor will not return to it.
      const kind = kinds.find((knownKind) => knownKind.name === name) ?? { name };
      await mergeRecords(
        transaction,
        kind,
        page.items.filter((record) => record.kind === name),
      );
    }
    await writeSetting(transaction, SYNC_CURSOR, page.endCursor);
  });

  for (const name of kindNames) context.notifyChange(name);
}

/** Downloads every change after the stored cursor. Each page commits with its cursor, so a restart continues there. */
export async function downloadRecords(context: SyncContext, kinds: RecordKind[]): Promise<void> {
  let page = await requestPage(context, await readSetting(context.database, SYNC_CURSOR));
  while (page.nextCursor) {
    // The next page is in transit while this one is stored.
    const [nextPage] = await Promise.all([
      requestPage(context, page.nextCursor),
      storePage(context, kinds, page),
    ]);
    page = nextPage;
  }
  await storePage(context, kinds, page);
}
