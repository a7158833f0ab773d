import type { ColumnType } from 'kysely';

export interface SyncTables {
  syncCounters: {
    userId: string;
    revision: number;
  };
  personalRecords: {
    userId: string;
    kind: string;
    id: string;
    version: number;
    replicaId: string;
    /** Written as JSON text and read as its value. Null marks a tombstone. */
    data: ColumnType<unknown, string | null, string | null>;
    byteCount: number;
    revision: number;
  };
}
