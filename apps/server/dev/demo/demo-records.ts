import { saveRecords } from '../../src/features/sync/sync-service.ts';
import type { ServerContext } from '../../src/server-context.ts';

/** The phone on which the demo student wrote their personal records. */
export const DEMO_REPLICA_ID = '00000000-0000-4000-8000-000000000001';

export function saveDemoRecords(
  context: ServerContext,
  userId: string,
  kind: string,
  records: { id: string; data: unknown }[],
): Promise<void> {
  return saveRecords(
    context,
    userId,
    records.map((record) => ({ ...record, kind, version: 1, replicaId: DEMO_REPLICA_ID })),
  );
}
