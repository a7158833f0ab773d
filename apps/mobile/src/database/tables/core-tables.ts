import type { Generated } from 'kysely';

export interface CoreTables {
  settings: {
    key: string;
    json: string;
  };
  outboxEntries: {
    id: Generated<number>;
    kind: string;
    recordId: string;
    attemptCount: Generated<number>;
    /** Set when the server refused the record for good. */
    errorCode: string | null;
  };
  personalRecords: {
    kind: string;
    id: string;
    version: number;
    replicaId: string;
    /** Null marks a tombstone. */
    json: string | null;
  };
}
