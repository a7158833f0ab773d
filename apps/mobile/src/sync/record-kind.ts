import type { PersonalRecord } from '@campus/domain';
import type { ApiClient } from '../api/api-client';
import type { LocalDatabase } from '../database/local-schema';

/** A kind of personal record that is stored locally, uploaded through the outbox and restored on other phones. */
export interface RecordKind<Data = unknown> {
  /** A key of RECORD_DATA_SCHEMAS. Queries whose key starts with this name are refetched after each change. */
  name: string;
  /** Uploads through the kind's own route, one record a request, instead of `POST /sync/records`. */
  uploadRecord?(
    api: ApiClient,
    record: PersonalRecord<Data> & { data: Data },
    timeoutMs: number,
  ): Promise<void>;
  /** Keeps the feature's derived tables current, in the transaction of each local or downloaded change. */
  updateProjection?(transaction: LocalDatabase, changedRecords: PersonalRecord<Data>[]): Promise<void>;
}
